from importlib import import_module

from django.apps import AppConfig


class RoomDevicesConfig(AppConfig):
    name = "conclave.room_devices"

    def ready(self) -> None:
        import_module("conclave.room_devices.receivers")
