import base64
import hashlib
import json

import pytest
from livekit.api import AccessToken

from conclave.meetings.tests.helpers import reload_row, update_row


@pytest.fixture
def send_webhook(anonymous_client, settings, meeting):
    def send(event, identity, session_id, secret=settings.RELAY_API_SECRET):
        participant = {"identity": str(identity), "sid": session_id}
        room = {"name": meeting.room_name}
        body = json.dumps({"event": event, "room": room, "participant": participant})
        body_hash = base64.b64encode(hashlib.sha256(body.encode()).digest()).decode()
        token = AccessToken(settings.RELAY_API_KEY, secret).with_sha256(body_hash).to_jwt()
        return anonymous_client.post(
            "/relay/webhook",
            body,
            content_type="application/webhook+json",
            HTTP_AUTHORIZATION=token,
        )

    return send


def test_join_event_records_attendance(send_webhook, guest):
    update_row(guest, relay_session_id="", joined_at=None)

    send_webhook("participant_joined", guest.id, "PA_new")

    assert reload_row(guest).joined_at is not None


def test_last_departure_marks_meeting_empty(send_webhook, meeting, guest):
    send_webhook("participant_left", guest.id, guest.relay_session_id)

    assert reload_row(meeting).empty_since is not None


def test_departure_of_replaced_connection_is_ignored(send_webhook, guest):
    send_webhook("participant_left", guest.id, "PA_replaced")

    assert reload_row(guest).relay_session_id == guest.relay_session_id


def test_connection_of_removed_participant_is_evicted(send_webhook, guest, fake_relay):
    update_row(guest, state="removed")

    send_webhook("participant_joined", guest.id, "PA_new")

    fake_relay.remove_participant.assert_called_once()


def test_agent_identity_is_ignored(send_webhook):
    assert send_webhook("participant_joined", "agent", "PA_agent").status_code == 204


def test_wrong_signature_is_refused(send_webhook, guest):
    assert send_webhook("participant_left", guest.id, "PA_1", secret="x" * 32).status_code == 403
