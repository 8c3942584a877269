from argparse import BooleanOptionalAction
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from conclave.accounts.models import User
from conclave.audit.services import record_event
from conclave.console.management.users import get_user_by_email


class Command(BaseCommand):
    help = "Grants or removes console access of an existing account."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--vendor-staff", action=BooleanOptionalAction)
        parser.add_argument("--administrator", action=BooleanOptionalAction)

    def handle(self, *args: Any, **options: Any) -> None:
        user = get_user_by_email(options["email"])
        if options["vendor_staff"] and not user.is_email_confirmed:
            raise CommandError(f"{user.email} has not confirmed the e-mail address.")
        if options["administrator"] and user.organisation is None:
            raise CommandError(f"{user.email} is not a member of an organisation.")

        if options["vendor_staff"] is not None:
            user.is_vendor_staff = options["vendor_staff"]
        if options["administrator"] is not None:
            user.role = User.Role.ADMIN if options["administrator"] else User.Role.MEMBER
        access = {"role": user.role, "is_vendor_staff": user.is_vendor_staff}
        user.save(update_fields=access.keys())
        record_event(
            action="console.access_changed",
            actor=None,
            target=user,
            organisation=user.organisation,
            metadata=access,
        )
        self.stdout.write(f"{user.email}: role={user.role}, is_vendor_staff={user.is_vendor_staff}")
