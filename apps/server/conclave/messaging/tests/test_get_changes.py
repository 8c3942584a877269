import pytest
from django.utils import timezone

from conclave.devices.models import Identity
from conclave.devices.revocation import revoke_devices
from conclave.devices.tests.keys import create_keyed_device
from conclave.messaging.services import sync


def list_kinds(changes):
    return [message["kind"] for message in changes["messages"]]


def test_non_member_gets_not_found(other_peer, conversation, fetch_changes):
    assert fetch_changes(other_peer, conversation)["errors"][0]["code"] == "not_found"


def test_cursor_covers_blocked_message_after_unblock(
    device, peer, conversation, send_message, set_block, fetch_changes
):
    set_block(peer, device)
    send_message(device, conversation)
    set_block(peer, device, blocked=False)

    changes = fetch_changes(peer, conversation)

    assert (changes["messages"], changes["cursor"]) == ([], 1)


def test_newcomer_gets_whole_roster_but_no_earlier_message(
    device, group, send_message, change_roster, fetch_changes
):
    newcomer = create_keyed_device()
    send_message(device, group)
    change_roster(device, group.id, "add", [newcomer])
    send_message(device, group, kind="poll")

    assert list_kinds(fetch_changes(newcomer, group)) == ["roster", "roster", "poll"]


def test_removed_member_gets_nothing_after_removal(
    device, peer, group, send_message, change_roster, fetch_changes
):
    change_roster(device, group.id, "remove", [peer])
    change_roster(device, group.id, "add", [create_keyed_device()])
    send_message(device, group)

    changes = fetch_changes(peer, group)

    assert (list_kinds(changes), len(changes["members"])) == (["roster", "roster"], 3)


def test_messages_from_before_start_fresh_are_omitted(
    device, peer, conversation, send_message, fetch_changes
):
    send_message(device, conversation)

    Identity.objects.filter(user=peer.user).update(history_starts_at=timezone.now())

    assert fetch_changes(peer, conversation)["messages"] == []


def test_only_changed_members_are_listed(device, peer, group, fetch_changes):
    revoke_devices(user=peer.user, device_ids=[peer.id], actor=peer.user)

    [member] = fetch_changes(device, group, after_version=group.recipient_version)["members"]

    assert (member["user"]["id"], member["identity_revision"]) == (str(peer.user_id), 2)


@pytest.mark.parametrize(
    ("limit_name", "limit"), [("MAX_PAGE_MESSAGE_COUNT", 2), ("MAX_PAGE_BYTES", 15)]
)
def test_full_page_ends_at_its_last_message(
    device, conversation, send_message, fetch_changes, monkeypatch, limit_name, limit
):
    monkeypatch.setattr(sync, limit_name, limit)
    for _ in range(3):
        send_message(device, conversation)

    pages = [fetch_changes(device, conversation, after_sequence=cursor) for cursor in (0, 2)]

    assert [(len(page["messages"]), page["cursor"]) for page in pages] == [(2, 2), (1, 3)]


def test_query_count_is_constant(
    api_client, peer, other_peer, group, send_message, django_assert_num_queries
):
    for sender in (peer, other_peer) * 3:
        send_message(sender, group)

    with django_assert_num_queries(4):
        assert len(api_client.get(f"/conversations/{group.id}/changes").json()["messages"]) == 7
