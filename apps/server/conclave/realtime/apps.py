from importlib import import_module

from django.apps import AppConfig
from django.utils.module_loading import autodiscover_modules


class RealtimeConfig(AppConfig):
    name = "conclave.realtime"

    def ready(self) -> None:
        autodiscover_modules("events", "socket_handlers")
        import_module("conclave.realtime.receivers")
