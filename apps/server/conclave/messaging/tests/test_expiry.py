from datetime import timedelta

import pytest
from django.utils import timezone

from conclave.messaging.models import Message
from conclave.messaging.tasks import delete_expired_messages
from conclave.uploads.models import Attachment


@pytest.fixture
def exists_after_sweep(time_machine):
    def sweep(message, **age):
        time_machine.move_to(message.sent_at + timedelta(**age))
        delete_expired_messages.delay()
        return Message.objects.filter(id=message.id).exists()

    return sweep


def test_message_is_deleted_one_timer_after_it_was_read(
    device, peer, conversation, send_message, send_receipt, exists_after_sweep
):
    message = send_message(device, conversation, disappear_seconds=3600)

    send_receipt(peer, message, "read")

    assert exists_after_sweep(message, minutes=59)
    assert not exists_after_sweep(message, minutes=61)


def test_group_message_waits_for_last_reader(
    device, peer, other_peer, group, send_message, send_receipt, exists_after_sweep
):
    message = send_message(device, group, disappear_seconds=3600)
    send_receipt(peer, message, "read")
    assert exists_after_sweep(message, hours=2)

    send_receipt(other_peer, message, "read")

    assert not exists_after_sweep(message, hours=3, minutes=1)


def test_unread_message_is_deleted_after_30_days_and_timer(
    device, conversation, send_message, exists_after_sweep
):
    message = send_message(device, conversation, disappear_seconds=3600)

    assert exists_after_sweep(message, days=30, minutes=59)
    assert not exists_after_sweep(message, days=30, minutes=61)


def test_message_without_timer_stays(
    device, peer, conversation, send_message, send_receipt, exists_after_sweep
):
    message = send_message(device, conversation)

    send_receipt(peer, message, "read")

    assert exists_after_sweep(message, days=365)


def test_attachment_is_deleted_with_message(device, conversation, send_message, exists_after_sweep):
    attachment = Attachment.objects.create(
        owner=device.user, size_bytes=1, completed_at=timezone.now()
    )
    message = send_message(
        device, conversation, disappear_seconds=3600, attachment_id=attachment.id
    )

    assert not exists_after_sweep(message, days=31)
    assert not Attachment.objects.exists()
