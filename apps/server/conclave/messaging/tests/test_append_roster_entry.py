from functools import partial
from uuid import uuid4

import pytest

from conclave.accounts.models import User
from conclave.common.tests.client import get_error_code
from conclave.common.tests.concurrency import run_concurrently
from conclave.devices.models import Identity
from conclave.devices.tests.factories import DeviceFactory
from conclave.devices.tests.keys import create_keyed_device
from conclave.messaging.models import MAX_GROUP_MEMBERS, Conversation
from conclave.messaging.services.conversations import derive_direct_conversation_id


def replace_account_key(device):
    Identity.objects.filter(user=device.user).update(key_hash=b"replaced")


def test_creator_is_only_administrator(device, group):
    assert group.memberships.get(is_administrator=True).user == device.user


@pytest.mark.parametrize(
    "action", ["rename", "add", "remove", "promote", "demote", "approve", "succeed"]
)
def test_member_cannot_administer(peer, other_peer, group, change_roster, action):
    assert (
        get_error_code(change_roster(peer, group.id, action, [other_peer])) == "not_administrator"
    )


def test_non_member_cannot_append(group, change_roster):
    assert get_error_code(change_roster(create_keyed_device(), group.id, "leave")) == "not_member"


def test_existing_group_cannot_be_created_again(group, change_roster):
    assert (
        get_error_code(change_roster(create_keyed_device(), group.id, "create")) == "stale_roster"
    )


def test_group_cannot_take_id_of_pair(device, peer, other_peer, change_roster):
    pair_id = derive_direct_conversation_id(peer.user_id, other_peer.user_id)

    assert change_roster(device, pair_id, "create").status_code == 400


def test_user_without_keys_cannot_be_added(device, change_roster):
    response = change_roster(device, uuid4(), "create", [DeviceFactory()])

    assert (get_error_code(response), Conversation.objects.count()) == ("user_not_found", 0)


def test_administrator_with_replaced_key_needs_approval(device, peer, group, change_roster):
    change_roster(device, group.id, "promote", [peer])
    replace_account_key(peer)
    assert get_error_code(change_roster(peer, group.id, "rename")) == "not_administrator"

    change_roster(device, group.id, "approve", [peer])

    assert change_roster(peer, group.id, "rename").status_code == 204


def test_only_earliest_member_succeeds(device, peer, other_peer, group, change_roster):
    earliest, latest = sorted([peer, other_peer], key=lambda member: member.user_id)
    replace_account_key(device)

    responses = [change_roster(member, group.id, "succeed") for member in (latest, earliest)]

    assert [response.status_code for response in responses] == [403, 204]


def test_removed_administrator_returns_as_member(device, peer, group, change_roster):
    for action in ("promote", "remove", "add"):
        change_roster(device, group.id, action, [peer])

    assert not group.memberships.active().get(user=peer.user).is_administrator


def test_blocker_does_not_learn_of_group(
    create_client, device, peer, set_block, change_roster, list_recipients
):
    set_block(peer, device)

    response = change_roster(device, uuid4(), "create", [peer])

    assert response.status_code == 204
    assert list_recipients("conversation.changed") == [{str(device.user_id)}]
    assert create_client(peer).get("/sync").json()["results"] == []


def test_group_holds_exactly_1000_members(device, peer, change_roster):
    users = User.objects.bulk_create(
        User(email=f"{uuid4()}@example.org") for _ in range(MAX_GROUP_MEMBERS - 1)
    )
    identities = Identity.objects.bulk_create(
        Identity(user=user, version=1, devices=[]) for user in users
    )
    group_id = uuid4()

    assert change_roster(device, group_id, "create", identities).status_code == 204
    assert get_error_code(change_roster(device, group_id, "add", [peer])) == "group_too_large"


@pytest.mark.django_db(transaction=True)
def test_only_one_of_concurrent_appends_applies(device, group, change_roster):
    appends = [
        partial(
            change_roster, device, group.id, "add", [create_keyed_device()], previous_sequence=1
        )
        for _ in range(3)
    ]

    responses = run_concurrently(appends)

    assert sorted(response.status_code for response in responses) == [204, 409, 409]
    assert group.memberships.count() == 4
