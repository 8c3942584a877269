from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction

from conclave.organisations.models import Organisation
from dev import console_samples
from dev.management.commands.seed import ORGANISATION_CODE


class Command(BaseCommand):
    help = "Adds sample rows for the console's pages, once. Run `seed` first."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        if console_samples.are_samples_present():
            self.stdout.write("The sample rows exist already.")
            return
        console_samples.create_samples(Organisation.objects.get(code=ORGANISATION_CODE))
        self.stdout.write("Added the sample rows.")
