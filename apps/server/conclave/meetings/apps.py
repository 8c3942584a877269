from importlib import import_module

from django.apps import AppConfig


class MeetingsConfig(AppConfig):
    name = "conclave.meetings"

    def ready(self) -> None:
        import_module("conclave.meetings.receivers")
