import jwt
import pytest

from conclave.common.tests.client import get_error_code, get_field_errors
from conclave.meetings import relay
from conclave.meetings.authentication import issue_guest_token
from conclave.meetings.models import MAX_PARTICIPANT_COUNT, Participant
from conclave.meetings.tests.factories import GuestFactory
from conclave.meetings.tests.helpers import reload_row, update_row


@pytest.fixture
def join_meeting(anonymous_client, meeting):
    def join(**overrides):
        body = {"invite_token": meeting.invite_token, "guest_name": "Guest A", **overrides}
        fields = {name: value for name, value in body.items() if value is not None}
        return anonymous_client.post(f"/meetings/{meeting.id}/guests", fields)

    return join


def get_state(response):
    return response.json()["attendance"]["participant"]["state"]


def test_link_gives_relay_token_for_one_room_and_identity(join_meeting, meeting, settings):
    attendance = join_meeting().json()["attendance"]

    claims = jwt.decode(attendance["relay"]["token"], settings.RELAY_API_SECRET, ["HS256"])
    assert (claims["sub"], claims["name"]) == (attendance["participant"]["id"], "Guest A")
    assert claims["video"]["room"] == str(meeting.id)


def test_join_stores_caption_language(join_meeting):
    join_meeting(caption_lang="pt")

    assert Participant.objects.get().caption_lang == "pt"


def test_waiting_guest_gets_no_relay_token_link_or_roster(join_meeting, meeting, host_participant):
    update_row(meeting, waiting_room=True)

    attendance = join_meeting().json()["attendance"]

    assert attendance["participant"]["state"] == "awaiting_approval"
    assert (attendance["relay"], attendance["meeting"], attendance["roster"]) == (None, None, [])


def test_code_requires_approval(join_meeting, meeting):
    typed_code = f" {meeting.code[:3]}-{meeting.code[3:]} "

    assert get_state(join_meeting(invite_token=None, code=typed_code)) == "awaiting_approval"


def test_policy_requires_approval(join_meeting, organisation):
    update_row(organisation, waiting_room_required=True)

    assert get_state(join_meeting()) == "awaiting_approval"


def test_link_requires_approval_after_a_removal(join_meeting, meeting):
    GuestFactory(meeting=meeting, state="removed")

    assert get_state(join_meeting()) == "awaiting_approval"


def test_guest_does_not_start_meeting(join_meeting, meeting):
    update_row(meeting, state="scheduled")

    assert get_state(join_meeting()) == "awaiting_start"
    assert reload_row(meeting).state == "scheduled"


def test_admitted_guest_rejoins_as_same_participant_without_approval(join_meeting, meeting, guest):
    update_row(meeting, waiting_room=True)

    response = join_meeting(guest_token=issue_guest_token(guest))

    assert get_state(response) == "admitted"
    assert Participant.objects.get() == guest


def test_removed_guest_cannot_rejoin(join_meeting, guest):
    update_row(guest, state="removed")

    response = join_meeting(guest_token=issue_guest_token(guest))

    assert get_error_code(response) == "participant_removed"


@pytest.mark.parametrize(
    ("meeting_fields", "expected_code"),
    [
        ({"state": "ended"}, "meeting_ended"),
        ({"state": "ended", "is_cancelled": True}, "meeting_cancelled"),
        ({"e2ee": True}, "e2ee_requires_account"),
    ],
)
def test_refusal_names_its_cause(join_meeting, meeting, meeting_fields, expected_code):
    update_row(meeting, **meeting_fields)

    assert get_error_code(join_meeting()) == expected_code
    assert not Participant.objects.exists()


def test_policy_refuses_guests(join_meeting, organisation):
    update_row(organisation, guests_allowed=False)

    assert get_error_code(join_meeting()) == "guests_not_allowed"


@pytest.mark.parametrize("invite_token", [None, "0" * 32, "é"])
def test_meeting_id_without_its_token_is_not_found(join_meeting, invite_token):
    assert get_error_code(join_meeting(invite_token=invite_token)) == "meeting_not_found"


@pytest.mark.parametrize(("name", "expected_code"), [(" ", "blank"), ("a" * 41, "max_length")])
def test_invalid_name_is_refused(join_meeting, name, expected_code):
    assert get_field_errors(join_meeting(guest_name=name)) == {"guest_name": expected_code}


def test_name_length_counts_graphemes(join_meeting):
    assert join_meeting(guest_name="👩🏽‍🚒" * 40).status_code == 200


@pytest.mark.parametrize(("free_count", "expected_status"), [(2, 200), (1, 409)])
def test_last_connection_is_reserved_for_host(join_meeting, meeting, free_count, expected_status):
    guests = GuestFactory.build_batch(MAX_PARTICIPANT_COUNT - free_count, meeting=meeting)
    Participant.objects.bulk_create(guests)

    assert join_meeting().status_code == expected_status


def test_unavailable_relay_leaves_no_participant(join_meeting, anonymous_client, fake_relay):
    fake_relay.create_room.side_effect = relay.RelayUnavailable
    anonymous_client.raise_request_exception = False

    assert get_error_code(join_meeting()) == "relay_unavailable"
    assert not Participant.objects.exists()
