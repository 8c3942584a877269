from importlib import import_module

from django.apps import AppConfig


class UploadsConfig(AppConfig):
    name = "conclave.uploads"

    def ready(self) -> None:
        import_module("conclave.uploads.receivers")
