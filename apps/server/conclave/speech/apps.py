from importlib import import_module

from django.apps import AppConfig


class SpeechConfig(AppConfig):
    name = "conclave.speech"

    def ready(self) -> None:
        import_module("conclave.speech.receivers")
