from importlib import import_module

from django.apps import AppConfig


class MessagingConfig(AppConfig):
    name = "conclave.messaging"

    def ready(self) -> None:
        import_module("conclave.messaging.receivers")
