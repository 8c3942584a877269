from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import F, Q, QuerySet, Sum, Window
from django.db.models.functions import Coalesce, Length

from conclave.devices.models import Device, Identity
from conclave.messaging.models import Membership, Message

MAX_PAGE_MESSAGE_COUNT = 200
MAX_PAGE_BYTES = 4 * 1024 * 1024


@dataclass(frozen=True)
class ConversationChanges:
    membership: Membership
    members: list[Membership]
    messages: list[Message]
    cursor: int


def get_visible_memberships(*, user_id: UUID) -> QuerySet[Membership]:
    return Membership.objects.visible().filter(user_id=user_id).select_related("conversation")


def get_sync_status(*, device: Device) -> dict[str, Any]:
    change_count = Coalesce(
        F("left_sequence") + F("changed_version"),
        F("conversation__last_sequence") + F("conversation__recipient_version"),
    )
    memberships = get_visible_memberships(user_id=device.user_id)
    totals = memberships.aggregate(change_count=Sum(change_count, default=0))
    return {**totals, "has_envelopes": device.envelopes.exists()}


def get_changes(
    *, membership: Membership, after_sequence: int, after_version: int
) -> ConversationChanges:
    members = (
        Membership.objects.filter(
            conversation_id=membership.conversation_id,
            changed_version__gt=after_version,
            joined_sequence__lte=membership.visible_sequence,
        )
        .select_related("user__organisation")
        .annotate(
            identity_revision=F("user__identity__revision"),
            identity_key_hash=F("user__identity__key_hash"),
        )
    )
    # The page ends with the first message that takes the running total past MAX_PAGE_BYTES.
    page = list(
        _get_visible_messages(membership)
        .filter(sequence__gt=after_sequence)
        .annotate(total_bytes=Window(Sum(Length("ciphertext")), order_by="sequence"))
        .filter(total_bytes__lt=Length("ciphertext") + MAX_PAGE_BYTES)
        .order_by("sequence")[:MAX_PAGE_MESSAGE_COUNT]
    )
    is_full = page and (
        len(page) == MAX_PAGE_MESSAGE_COUNT or page[-1].total_bytes >= MAX_PAGE_BYTES
    )
    cursor = page[-1].sequence if is_full else membership.visible_sequence
    return ConversationChanges(membership, list(members), list(page), cursor)


def _get_visible_messages(membership: Membership) -> QuerySet[Message]:
    """Members see the whole roster, which they verify, but no message from before they joined."""
    identity = Identity.objects.filter(user_id=membership.user_id)
    is_recipient = Q(
        ~Q(hidden_from__contains=[membership.user_id]),
        sequence__gt=membership.joined_sequence,
        sent_at__gte=identity.values("history_starts_at"),
    )
    return Message.objects.filter(
        Q(kind=Message.Kind.ROSTER) | is_recipient,
        conversation_id=membership.conversation_id,
        sequence__lte=membership.visible_sequence,
    )
