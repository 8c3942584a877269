from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from conclave.audit.services import record_event
from conclave.console.management.users import get_user_by_email
from conclave.console.receivers import delete_authenticators


class Command(BaseCommand):
    help = "Removes a lost authenticator. The user enrols a new one at the next console sign-in."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def handle(self, *args: Any, **options: Any) -> None:
        user = get_user_by_email(options["email"])
        delete_authenticators(user=user)
        record_event(
            action="console.authenticator_removed",
            actor=None,
            target=user,
            organisation=user.organisation,
        )
        self.stdout.write(f"Removed the authenticator of {user.email}.")
