from importlib import import_module

from django.apps import AppConfig


class SipConfig(AppConfig):
    name = "conclave.sip"

    def ready(self) -> None:
        import_module("conclave.sip.receivers")
