from importlib import import_module

from django.apps import AppConfig


class DevicesConfig(AppConfig):
    name = "conclave.devices"

    def ready(self) -> None:
        import_module("conclave.devices.receivers")
