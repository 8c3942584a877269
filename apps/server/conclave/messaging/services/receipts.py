from collections import defaultdict
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from conclave.messaging.events import CONVERSATION_READ, MESSAGE_ACK
from conclave.messaging.models import Message
from conclave.messaging.services.expiry import start_timers
from conclave.messaging.services.sync import get_visible_memberships

STATUS_FIELDS = ["id", "sender_id", "sequence", "state", "sent_at", "read_at"]
EARLIER_STATES = {"delivered": ["sent"], "read": ["sent", "delivered"]}

# Raw, because building this query with the ORM costs more than storing the message did. Only the
# first receipt for a message matches, so the rest of a group causes no writes.
ADVANCE_STATE_SQL = """
UPDATE messaging_message SET state = %(state)s, read_at = %(read_at)s
WHERE conversation_id = %(conversation_id)s
    AND sequence = ANY(%(sequences)s)
    AND sequence > (
        SELECT joined_sequence FROM messaging_membership
        WHERE conversation_id = %(conversation_id)s
            AND user_id = %(user_id)s
            AND left_sequence IS NULL
    )
    AND state = ANY(%(earlier_states)s)
    AND sender_id <> %(user_id)s
    AND %(user_id)s <> ALL(hidden_from)
    AND NOT EXISTS (
        SELECT FROM contacts_contact
        WHERE owner_id = %(user_id)s AND contact_id = sender_id AND blocked
    )
RETURNING id, sender_id, sequence, state, sent_at, read_at
"""


def get_message_statuses(*, sender_id: UUID, message_ids: list[UUID]) -> QuerySet[Message]:
    return Message.objects.filter(sender_id=sender_id, id__in=message_ids).only(*STATUS_FIELDS)


def record_receipt(
    *, user_id: UUID, conversation_id: UUID, state: str, sequences: list[int]
) -> None:
    """Ignores `sequences` that the user cannot see, so that a repeated receipt is harmless."""
    if state == Message.State.READ:
        _advance_read_cursor(user_id, conversation_id, max(sequences))
    parameters = {
        "conversation_id": conversation_id,
        "user_id": user_id,
        "sequences": sequences,
        "state": state,
        "earlier_states": EARLIER_STATES[state],
        "read_at": timezone.now() if state == Message.State.READ else None,
    }
    messages_by_sender = defaultdict(list)
    for message in Message.objects.raw(ADVANCE_STATE_SQL, parameters):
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
