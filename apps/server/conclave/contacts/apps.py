from importlib import import_module

from django.apps import AppConfig


class ContactsConfig(AppConfig):
    name = "conclave.contacts"

    def ready(self) -> None:
        import_module("conclave.contacts.receivers")
