from collections import defaultdict
from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone

from conclave.contacts.services import get_blocked_ids
from conclave.messaging.events import CONVERSATION_READ, MESSAGE_ACK
from conclave.messaging.models import Message
from conclave.messaging.services.expiry import start_timers
from conclave.messaging.services.sync import get_visible_memberships

STATUS_FIELDS = ["id", "sender_id", "sequence", "state", "sent_at", "read_at"]
EARLIER_STATES = {"delivered": ["sent"], "read": ["sent", "delivered"]}


def get_message_statuses(*, sender_id: UUID, message_ids: list[UUID]) -> QuerySet[Message]:
    return Message.objects.filter(sender_id=sender_id, id__in=message_ids).only(*STATUS_FIELDS)


def record_receipt(
    *, user_id: UUID, conversation_id: UUID, state: str, sequences: list[int]
) -> None:
    """Ignores `sequences` that the user cannot see, so that a repeated receipt is harmless."""
    if state == Message.State.READ:
        _advance_read_cursor(user_id, conversation_id, max(sequences))
    # Only the first receipt for a message matches, so the rest of a group causes no writes.
    messages = list(
        Message.objects.filter(
            conversation_id=conversation_id,
            sequence__in=sequences,
            state__in=EARLIER_STATES[state],
            conversation__memberships__user_id=user_id,
            conversation__memberships__joined_sequence__lt=F("sequence"),
            conversation__memberships__left_sequence=None,
        )
        .exclude(sender_id=user_id)
        .exclude(hidden_from__contains=[user_id])
        .exclude(sender_id__in=get_blocked_ids(user_id=user_id))
        .only(*STATUS_FIELDS)
    )
    if messages:
        _advance_message_states(conversation_id, messages, state)


def _advance_message_states(conversation_id: UUID, messages: list[Message], state: str) -> None:
    read_at = timezone.now() if state == Message.State.READ else None
    Message.objects.filter(
        id__in=[message.id for message in messages], state__in=EARLIER_STATES[state]
    ).update(state=state, read_at=read_at)
    messages_by_sender = defaultdict(list)
    for message in messages:
        message.state, message.read_at = state, read_at
        messages_by_sender[message.sender_id].append(message)
    for sender_id, sent_messages in messages_by_sender.items():
        MESSAGE_ACK.publish(
            recipient_ids=[sender_id],
            data={"conversation_id": conversation_id, "messages": sent_messages},
        )


@transaction.atomic
def _advance_read_cursor(user_id: UUID, conversation_id: UUID, sequence: int) -> None:
    # The conversation is locked too, so that the last of two concurrent readers sees the other.
    membership = (
        get_visible_memberships(user_id=user_id)
        .filter(conversation_id=conversation_id)
        .select_for_update(no_key=True)
        .first()
    )
    if membership is None or not membership.read_sequence < sequence <= membership.visible_sequence:
        return
    previous_sequence = membership.read_sequence
    membership.read_sequence, membership.read_at = sequence, timezone.now()
    membership.save(update_fields=["read_sequence", "read_at"])
    start_timers(
        conversation_id=conversation_id, after_sequence=previous_sequence, last_sequence=sequence
    )
    CONVERSATION_READ.publish(recipient_ids=[user_id], data=membership)
