from importlib import import_module

from django.apps import AppConfig


class PushConfig(AppConfig):
    name = "conclave.push"

    def ready(self) -> None:
        import_module("conclave.push.receivers")
