import os
from getpass import getpass
from typing import Any

from django.conf import settings
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import transaction
from django.utils import timezone

from conclave.accounts.models import User
from conclave.audit.services import record_event
from conclave.common.text import normalise_email, normalise_name, normalise_password
from conclave.organisations.models import Organisation


class Command(BaseCommand):
    help = (
        "Creates an organisation and its first administrator. "
        "The password is read from ADMIN_PASSWORD, or from the terminal."
    )

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--name", required=True)
        parser.add_argument("--code", required=True, help="What members type, such as RIVERS-7K2M.")
        parser.add_argument("--email-domain", action="append", default=[], help="Repeatable.")
        parser.add_argument("--admin-email", required=True)
        parser.add_argument("--admin-name", required=True)

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        organisation = Organisation(
            name=normalise_name(options["name"]),
            code=options["code"].strip().upper(),
            deployment=settings.DEPLOYMENT,
            email_domains=options["email_domain"],
        )
        administrator = User(
            email=normalise_email(options["admin_email"]),
            display_name=normalise_name(options["admin_name"]),
            role=User.Role.ADMIN,
            email_confirmed_at=timezone.now(),
        )
        try:
            organisation.full_clean(exclude=["normalised_code"])
            administrator.full_clean(exclude=["password"])
            administrator.set_password(read_password())
        except ValidationError as error:
            raise CommandError(" ".join(error.messages)) from error

        organisation.save()
        administrator.organisation = organisation
        administrator.save()
        record_event(
            action="organisation.created",
            actor=None,
            target=administrator,
            organisation=organisation,
        )
        self.stdout.write(f"Created {organisation.name}. Sign in at {settings.PUBLIC_URL}/console/")


def read_password() -> str:
    password = os.environ.get("ADMIN_PASSWORD")
    if password is None:
        password = getpass("Administrator's password: ")
        if getpass("Repeat the password: ") != password:
            raise ValidationError("The two passwords differ.")
    validate_password(password)
    return normalise_password(password)
