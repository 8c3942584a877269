from importlib import import_module

from django.apps import AppConfig


class BackupsConfig(AppConfig):
    name = "conclave.backups"

    def ready(self) -> None:
        import_module("conclave.backups.receivers")
