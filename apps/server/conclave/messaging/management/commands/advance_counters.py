from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction
from django.db.models import F

from conclave.devices.models import Identity
from conclave.messaging.models import Conversation

INCREMENT = 1_000_000


class Command(BaseCommand):
    help = (
        "Run after restoring the database and before starting the server. Phones ignore sequences "
        "and versions that they have already seen, so this skips those issued since the backup."
    )

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        Conversation.objects.update(
            last_sequence=F("last_sequence") + INCREMENT,
            recipient_version=F("recipient_version") + INCREMENT,
        )
        Identity.objects.update(revision=F("revision") + INCREMENT)
