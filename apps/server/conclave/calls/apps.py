from importlib import import_module

from django.apps import AppConfig


class CallsConfig(AppConfig):
    name = "conclave.calls"

    def ready(self) -> None:
        import_module("conclave.calls.receivers")
