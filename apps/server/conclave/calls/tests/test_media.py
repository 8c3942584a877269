from livekit import api

from conclave.meetings.models import CallQuality

REPORT = {"rtt_ms": 80, "loss_pct": 1.5, "resolution": "720p"}


def test_token_admits_device_to_room_of_call(active_call_id, post_action, peer, settings):
    token = post_action(peer, active_call_id, "connect").json()["relay"]["token"]

    claims = api.TokenVerifier(settings.RELAY_API_KEY, settings.RELAY_API_SECRET).verify(token)
    assert (claims.identity, claims.video.room) == (str(peer.id), f"call-{active_call_id}")


def test_ringing_call_has_no_token(ringing_call_id, post_action, device):
    assert post_action(device, ringing_call_id, "connect").json()["relay"] is None


def test_ended_call_has_no_token(active_call_id, post_action, device):
    post_action(device, active_call_id, "end")

    assert post_action(device, active_call_id, "connect").json()["relay"] is None


def test_device_that_did_not_answer_has_no_token(active_call_id, post_action, second_peer_device):
    assert post_action(second_peer_device, active_call_id, "connect").json()["relay"] is None


def test_quality_report_is_stored_for_organisation_of_reporter(
    active_call_id, post_action, device, organisation
):
    post_action(device, active_call_id, "quality", REPORT)

    assert CallQuality.objects.filter(organisation=organisation, meeting=None, **REPORT).exists()
