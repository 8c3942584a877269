from uuid import UUID

import pytest

from conclave.accounts.services.lifecycle import delete_account, erase_account
from conclave.common.tests.client import get_error_code
from conclave.messaging.exceptions import NotMember
from conclave.messaging.models import Conversation, Membership, Message
from conclave.messaging.services.conversations import derive_direct_conversation_id


def test_both_users_open_same_conversation(create_client, device, peer):
    for caller, other in ((device, peer), (peer, device)):
        create_client(caller).post("/conversations/direct", {"peer_id": other.user_id})

    assert Conversation.objects.get().memberships.count() == 2


def test_direct_id_cannot_be_group_id():
    assert derive_direct_conversation_id(UUID(int=1), UUID(int=2)).version == 8


def test_cannot_open_conversation_with_self(api_client, user):
    assert (
        get_error_code(api_client.post("/conversations/direct", {"peer_id": user.id}))
        == "user_not_found"
    )


def test_rename_is_announced_to_peers(api_client, user, peer, conversation, list_recipients):
    api_client.patch("/account", {"display_name": "Ana Lima"})

    assert list_recipients("conversation.changed") == [{str(user.id), str(peer.user_id)}]


def test_erased_account_leaves_groups_and_its_messages_stay(device, group, send_message):
    message = send_message(device, group)

    delete_account(user=device.user)
    erase_account(user_id=device.user_id)

    assert not Membership.objects.active().filter(user=device.user).exists()
    assert message in Message.objects.all()


def test_conversation_is_erased_with_its_last_member(device, peer, conversation, send_message):
    send_message(device, conversation)

    for member in (device, peer):
        delete_account(user=member.user)
        erase_account(user_id=member.user_id)

    assert not Message.objects.exists()


@pytest.mark.parametrize("is_sender_blocker", [True, False])
def test_presence_does_not_cross_block(
    device, peer, other_peer, group, set_block, send_event, list_recipients, is_sender_blocker
):
    set_block(*((device, peer) if is_sender_blocker else (peer, device)))

    send_event(device, "presence", {"conversation_id": group.id, "state": "typing"})

    assert list_recipients("presence") == [{str(other_peer.user_id)}]


def test_presence_of_non_member_is_refused(other_peer, conversation, send_event):
    with pytest.raises(NotMember):
        send_event(other_peer, "presence", {"conversation_id": conversation.id, "state": "query"})
