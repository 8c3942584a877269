from importlib import import_module

from django.apps import AppConfig


class ConsoleConfig(AppConfig):
    name = "conclave.console"

    def ready(self) -> None:
        import_module("conclave.console.receivers")
