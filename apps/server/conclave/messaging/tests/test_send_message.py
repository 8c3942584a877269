from functools import partial

import pytest
from django.utils import timezone
from rest_framework.exceptions import Throttled, ValidationError
from rest_framework.throttling import ScopedRateThrottle

from conclave.common.tests.concurrency import run_concurrently
from conclave.devices.revocation import revoke_devices
from conclave.devices.tests.keys import create_keyed_device, encode_base64
from conclave.messaging import exceptions
from conclave.messaging.models import Message
from conclave.messaging.serializers import MAX_CIPHERTEXT_BYTES
from conclave.uploads.models import Attachment


def test_group_message_is_one_query_one_row_and_one_event(
    device,
    peer,
    other_peer,
    group,
    send_event,
    create_send_data,
    list_recipients,
    django_assert_num_queries,
):
    own_device = create_keyed_device(user=device.user)
    data = create_send_data(group)

    with django_assert_num_queries(1):
        reply = send_event(device, "message.send", data)

    assert (reply["type"], reply["data"]["messages"][0]["state"]) == ("message.ack", "sent")
    assert Message.objects.get(kind="text").ciphertext == b"ciphertext"
    assert list_recipients("message.new") == [
        {str(own_device.id), str(peer.id), str(other_peer.id)}
    ]


def test_resend_gets_same_reply_and_publishes_nothing(
    device, conversation, send_event, create_send_data, list_recipients
):
    data = create_send_data(conversation)

    first_reply, second_reply = (send_event(device, "message.send", data) for _ in range(2))

    assert first_reply == second_reply
    assert len(list_recipients("message.new")) == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_sends_and_resends_leave_no_gap(
    device, conversation, send_event, create_send_data
):
    sends = [
        partial(send_event, device, "message.send", create_send_data(conversation))
        for _ in range(3)
    ]

    replies = run_concurrently(sends * 2)

    assert sorted(reply["data"]["messages"][0]["sequence"] for reply in replies) == [
        1,
        1,
        2,
        2,
        3,
        3,
    ]


def test_id_of_another_senders_message_is_refused(device, peer, conversation, send_message):
    message = send_message(device, conversation)

    with pytest.raises(exceptions.DuplicateMessageId):
        send_message(peer, conversation, id=str(message.id))


def test_non_member_is_refused(other_peer, conversation, send_message):
    with pytest.raises(exceptions.NotMember):
        send_message(other_peer, conversation)


def test_revoked_device_with_open_socket_is_refused(device, conversation, send_message):
    revoke_devices(user=device.user, device_ids=[device.id], actor=device.user)

    with pytest.raises(exceptions.NotMember):
        send_message(device, conversation)


def test_version_from_before_revocation_is_refused(device, peer, conversation, send_message):
    revoke_devices(user=peer.user, device_ids=[peer.id], actor=peer.user)

    with pytest.raises(exceptions.StaleRecipients):
        send_message(device, conversation, recipient_version=1)


def test_message_is_hidden_from_member_who_blocked_sender(
    device, peer, other_peer, group, set_block, send_message, list_recipients
):
    set_block(peer, device)

    message = send_message(device, group)

    assert message.hidden_from == [peer.user_id]
    assert list_recipients("message.new") == [{str(other_peer.id)}]


def test_timer_change_sets_conversation_timer_and_does_not_expire(
    device, conversation, send_message
):
    message = send_message(device, conversation, kind="system", disappear_seconds=3600)

    assert (message.conversation.disappear_seconds, message.expires_at) == (3600, None)


def test_attachment_of_another_user_is_refused(device, peer, conversation, send_message):
    attachment = Attachment.objects.create(
        owner=peer.user, size_bytes=1, completed_at=timezone.now()
    )

    with pytest.raises(exceptions.AttachmentNotFound):
        send_message(device, conversation, kind="file", attachment_id=attachment.id)


@pytest.mark.parametrize(
    "overrides",
    [
        {"kind": "roster"},
        {"disappear_seconds": 5},
        {"ciphertext": "not base64"},
        {"ciphertext": encode_base64(bytes(MAX_CIPHERTEXT_BYTES + 1))},
        {"recipient_version": 2**63},
    ],
)
def test_invalid_field_is_refused(device, conversation, send_message, overrides):
    with pytest.raises(ValidationError, match=next(iter(overrides))):
        send_message(device, conversation, **overrides)


def test_sends_are_throttled_per_account(
    device, peer, conversation, send_message, monkeypatch, time_machine
):
    time_machine.move_to(timezone.now(), tick=False)
    monkeypatch.setitem(ScopedRateThrottle.THROTTLE_RATES, "message_send", "1/min")
    send_message(device, conversation)
    send_message(peer, conversation)

    with pytest.raises(Throttled):
        send_message(create_keyed_device(user=device.user), conversation)
