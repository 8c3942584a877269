import pytest

from conclave.audit.models import AuditEvent
from conclave.common.tests.client import get_error_code
from conclave.meetings import relay
from conclave.meetings.models import AI_FLAGS
from conclave.meetings.tests.factories import GuestFactory
from conclave.meetings.tests.helpers import get_recipient_ids, reload_row, update_row
from conclave.meetings.views.hosting import PARTICIPANT_ACTIONS


def perform_action(client, participant, action):
    path = f"/meetings/{participant.meeting_id}/participants/{participant.id}/actions"
    return client.post(path, {"action": action})


def update_settings(client, meeting, **changes):
    return client.patch(f"/meetings/{meeting.id}/settings", changes)


@pytest.mark.parametrize("action", PARTICIPANT_ACTIONS)
def test_participant_action_requires_host(member_client, member, guest, action):
    assert get_error_code(perform_action(member_client, guest, action)) == "host_required"


@pytest.mark.parametrize("path", ["mute-all", "end"])
def test_meeting_action_requires_host(member_client, member, meeting, path):
    assert get_error_code(member_client.post(f"/meetings/{meeting.id}/{path}")) == "host_required"


def test_settings_require_host(member_client, member, meeting):
    response = update_settings(member_client, meeting, ai_minutes=True)

    assert get_error_code(response) == "host_required"


@pytest.mark.parametrize(("action", "expected_state"), [("admit", "admitted"), ("deny", "denied")])
def test_host_decides_on_waiting_guest(api_client, meeting, action, expected_state):
    guest = GuestFactory(meeting=meeting, is_waiting=True)

    perform_action(api_client, guest, action)

    assert reload_row(guest).state == expected_state


def test_removal_revokes_relay_access(api_client, meeting, guest, fake_relay):
    perform_action(api_client, guest, "remove")

    assert reload_row(guest).state == "removed"
    fake_relay.remove_participant.assert_called_once_with(
        room_name=str(meeting.id), identity=str(guest.id)
    )


def test_removal_fails_if_relay_does_not_confirm(api_client, guest, fake_relay):
    fake_relay.remove_participant.side_effect = relay.RelayUnavailable
    api_client.raise_request_exception = False

    assert get_error_code(perform_action(api_client, guest, "remove")) == "relay_unavailable"
    assert reload_row(guest).state == "admitted"


def test_mute_reaches_only_its_target(api_client, member, guest, fake_relay):
    perform_action(api_client, guest, "mute")

    assert fake_relay.mute_microphones.call_args.kwargs["identities"] == [str(guest.id)]


def test_mute_all_excludes_host(api_client, meeting, host_participant, guest, fake_relay):
    api_client.post(f"/meetings/{meeting.id}/mute-all")

    assert fake_relay.mute_microphones.call_args.kwargs["identities"] == [str(guest.id)]


def test_handover_makes_previous_host_an_invitee(api_client, user, meeting, member):
    perform_action(api_client, member, "make_host")

    assert reload_row(meeting).host == member.user
    assert list(meeting.invitees.all()) == [user]


def test_guest_cannot_become_host(api_client, guest):
    assert get_error_code(perform_action(api_client, guest, "make_host")) == "invalid_host"


def test_end_reaches_waiting_participants(api_client, meeting, published_events):
    guest = GuestFactory(meeting=meeting, is_waiting=True)

    api_client.post(f"/meetings/{meeting.id}/end")

    assert get_recipient_ids(published_events, "meeting.end") == {str(guest.id)}


def test_end_deletes_relay_room(api_client, meeting, fake_relay):
    api_client.post(f"/meetings/{meeting.id}/end")

    assert reload_row(meeting).state == "ended"
    fake_relay.delete_room.assert_called_once_with(room_name=str(meeting.id))


@pytest.mark.parametrize("flag", AI_FLAGS)
def test_enabling_ai_flag_is_stored_and_audited(api_client, meeting, flag):
    assert update_settings(api_client, meeting, **{flag: True}).json()[flag] is True
    assert AuditEvent.objects.get(action="meeting.configured").metadata == {flag: True}


@pytest.mark.parametrize("flag", AI_FLAGS)
def test_ai_flag_is_refused_in_e2ee_meeting(api_client, meeting, flag):
    update_row(meeting, e2ee=True)

    response = update_settings(api_client, meeting, **{flag: True})

    assert get_error_code(response) == "ai_unavailable_with_e2ee"


def test_ai_flag_is_refused_by_policy(api_client, meeting, organisation):
    update_row(organisation, ai_allowed=False)

    assert get_error_code(update_settings(api_client, meeting, ai_minutes=True)) == "ai_not_allowed"


def test_settings_cannot_change_e2ee(api_client, meeting):
    update_row(meeting, e2ee=True)

    update_settings(api_client, meeting, e2ee=False)

    assert reload_row(meeting).e2ee


def test_only_host_keeps_screen_sharing_when_it_is_disallowed(
    api_client, meeting, host_participant, guest, fake_relay
):
    update_settings(api_client, meeting, screen_sharing_allowed=False)

    calls = fake_relay.set_screen_share_permission.call_args_list
    permissions = {call.kwargs["identity"]: call.kwargs["can_share_screen"] for call in calls}
    assert permissions == {str(host_participant.id): True, str(guest.id): False}
