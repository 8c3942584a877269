from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import IntegrityError
from django.utils import timezone

from conclave.devices.models import Device
from conclave.messaging.events import MESSAGE_NEW
from conclave.messaging.exceptions import (
    AttachmentNotFound,
    DuplicateMessageId,
    NotMember,
    StaleRecipients,
)
from conclave.messaging.models import Membership, Message
from conclave.push.tasks import queue_message_push
from conclave.uploads.models import Attachment

MAX_UNREAD_RETENTION = timedelta(days=30)

# A raw query, because round trips dominate the cost of a send, and the query builder
# cannot put an UPDATE and an INSERT in one statement. Every membership change raises
# `recipient_version` under the same row lock, so a matching version means `member` is current.
STORE_MESSAGE_SQL = """
WITH member AS (
    SELECT user_id, EXISTS (
        SELECT FROM contacts_contact
        WHERE owner_id = user_id AND contact_id = %(sender_id)s AND blocked
    ) AS has_blocked_sender
    FROM messaging_membership
    WHERE conversation_id = %(conversation_id)s AND left_sequence IS NULL
), device AS (
    SELECT id FROM devices_device JOIN member USING (user_id)
    WHERE revoked_at IS NULL AND NOT has_blocked_sender
), conversation AS (
    UPDATE messaging_conversation
    SET last_sequence = last_sequence + 1,
        disappear_seconds = CASE WHEN %(is_timer_change)s
            THEN %(disappear_seconds)s ELSE disappear_seconds END
    WHERE id = %(conversation_id)s
        AND recipient_version = %(recipient_version)s
        AND EXISTS (SELECT FROM device WHERE id = %(sender_device_id)s)
        AND NOT EXISTS (SELECT FROM messaging_message WHERE id = %(id)s)
    RETURNING last_sequence
)
INSERT INTO messaging_message (
    id, conversation_id, sequence, sender_id, sender_device_id, kind, ciphertext,
    attachment_id, state, disappear_seconds, sent_at, expires_at, hidden_from
)
SELECT %(id)s, %(conversation_id)s, last_sequence, %(sender_id)s, %(sender_device_id)s, %(kind)s,
    %(ciphertext)s, %(attachment_id)s, %(state)s, %(disappear_seconds)s, %(sent_at)s,
    %(expires_at)s, ARRAY(SELECT user_id FROM member WHERE has_blocked_sender)
FROM conversation
RETURNING id, sequence,
    ARRAY(SELECT id::text FROM device WHERE id <> %(sender_device_id)s) AS recipient_device_ids
"""


def send_message(
    *,
    device: Device,
    message_id: UUID,
    conversation_id: UUID,
    recipient_version: int,
    kind: str,
    ciphertext: bytes,
    disappear_seconds: int | None,
    attachment_id: UUID | None,
) -> Message:
    """Stores and publishes a message. A resend returns the stored message and publishes nothing."""
    if attachment_id:
        _validate_attachment(owner_id=device.user_id, attachment_id=attachment_id)
    is_timer_change = kind == Message.Kind.SYSTEM
    sent_at = timezone.now()
    expires_at = None
    if disappear_seconds and not is_timer_change:
        expires_at = sent_at + MAX_UNREAD_RETENTION + timedelta(seconds=disappear_seconds)
    fields = {
        "id": message_id,
        "conversation_id": conversation_id,
        "sender_id": device.user_id,
        "sender_device_id": device.id,
        "kind": kind,
        "ciphertext": ciphertext,
        "attachment_id": attachment_id,
        "state": Message.State.SENT.value,
        "disappear_seconds": disappear_seconds,
        "sent_at": sent_at,
        "expires_at": expires_at,
    }
    parameters = {"recipient_version": recipient_version, "is_timer_change": is_timer_change}
    try:
        rows: list[Any] = list(Message.objects.raw(STORE_MESSAGE_SQL, fields | parameters))
    except IntegrityError:
        # A concurrent resend stored the id after this statement took its snapshot.
        rows = []
    if not rows:
        return _get_stored_message_or_refuse(device, message_id, conversation_id)
    message = Message(sequence=rows[0].sequence, **fields)
    MESSAGE_NEW.publish(recipient_ids=rows[0].recipient_device_ids, data=message)
    queue_message_push(message)
    return message


def _validate_attachment(*, owner_id: UUID, attachment_id: UUID) -> None:
    uploads = Attachment.objects.filter(id=attachment_id, owner_id=owner_id)
    if not uploads.exclude(completed_at=None).exists():
        raise AttachmentNotFound


def _get_stored_message_or_refuse(
    device: Device, message_id: UUID, conversation_id: UUID
) -> Message:
    if message := Message.objects.filter(id=message_id).defer("ciphertext").first():
        if (message.sender_id, message.conversation_id) != (device.user_id, conversation_id):
            raise DuplicateMessageId
        return message
    memberships = Membership.objects.active().filter(conversation_id=conversation_id)
    if not memberships.filter(user__devices=device, user__devices__revoked_at=None).exists():
        raise NotMember
    raise StaleRecipients
