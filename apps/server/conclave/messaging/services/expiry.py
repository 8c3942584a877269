from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import DateTimeField, Exists, ExpressionWrapper, F, OuterRef
from django.db.models.functions import Least
from django.utils import timezone

from conclave.messaging.models import Membership, Message
from conclave.uploads.models import Attachment

SWEEP_BATCH_SIZE = 1000


def start_timers(*, conversation_id: UUID, after_sequence: int, last_sequence: int) -> None:
    """Sets the expiry of the disappearing messages in the range that every recipient has read."""
    unread_memberships = (
        Membership.objects.active()
        .filter(
            conversation_id=conversation_id,
            joined_sequence__lt=OuterRef("sequence"),
            read_sequence__lt=OuterRef("sequence"),
        )
        .exclude(user_id=OuterRef("sender_id"))
    )
    timer_end = ExpressionWrapper(
        F("disappear_seconds") * timedelta(seconds=1) + timezone.now(), DateTimeField()
    )
    Message.objects.filter(
        ~Exists(unread_memberships),
        conversation_id=conversation_id,
        sequence__gt=after_sequence,
        sequence__lte=last_sequence,
        expires_at__isnull=False,
    ).update(expires_at=Least("expires_at", timer_end))


def delete_expired_messages() -> None:
    expired_ids = Message.objects.filter(expires_at__lte=timezone.now()).values_list(
        "id", flat=True
    )
    while message_ids := list(expired_ids[:SWEEP_BATCH_SIZE]):
        with transaction.atomic():
            Attachment.objects.filter(messages__id__in=message_ids).delete()
            Message.objects.filter(id__in=message_ids).delete()
