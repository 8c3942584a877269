"""The gateway between a real relay and a second baresip, all on loopback."""

import socket
from dataclasses import asdict

import pytest

from conclave.common.threads import run_in_thread
from conclave.meetings.models import Participant
from conclave.meetings.services.hosting import mute_participant, remove_participant
from conclave.meetings.tests.factories import LiveMeetingFactory
from conclave.meetings.tests.helpers import update_row
from conclave.organisations.services import save_policy
from conclave.organisations.tests.factories import OrganisationFactory
from conclave.sip.gateway import call
from conclave.sip.models import SipLine
from conclave.sip.services import hosting
from conclave.sip.tests.factories import SipSystemFactory
from conclave.sip.tests.gateway.parties import create_tone, wait_until

pytestmark = [pytest.mark.integration, pytest.mark.django_db(transaction=True)]


def run_as_host(service, meeting, **arguments):
    return run_in_thread(service, meeting_id=meeting.id, host=meeting.host, **arguments)


async def enable_dial_in(meeting):
    await run_as_host(hosting.enable_dial_in, meeting)
    return asdict((await run_as_host(hosting.get_status, meeting)).dial_in)


async def dial_out(meeting, room_system):
    system = await run_in_thread(
        SipSystemFactory, organisation=meeting.organisation, uri=room_system.uri
    )
    await run_as_host(hosting.dial_system, meeting, system_id=system.id)


def find_sip_participant():
    return Participant.objects.admitted().filter(kind="sip").first()


@pytest.fixture
async def host(meeting, join_as_host):
    return await join_as_host(meeting, tone_hz=700)


@pytest.fixture
async def dial_in(meeting):
    return await enable_dial_in(meeting)


@pytest.fixture
async def caller(host, dial_in, start_room_system):
    """A room system that has dialled in and that the host hears."""
    room_system = await start_room_system(tone_hz=440)
    await room_system.dial_in(**dial_in)
    await wait_until(host.get_tones)
    return room_system


@pytest.mark.parametrize(
    ("codec", "transport"), [("PCMU", "udp"), ("G722/16000/1", "tcp"), ("opus/48000/2", "udp")]
)
async def test_dial_in_carries_a_tone_each_way(host, dial_in, start_room_system, codec, transport):
    room_system = await start_room_system(tone_hz=440, codec=codec)

    address = f"{dial_in['address']};transport={transport}"
    await room_system.dial_in(address=address, pin=f"{dial_in['pin']}#")

    await wait_until(lambda: host.get_tones() == {440})
    await wait_until(lambda: room_system.get_tones() == {700})


async def test_dial_out_carries_a_tone_each_way(meeting, host, start_room_system):
    room_system = await start_room_system(tone_hz=440)

    await dial_out(meeting, room_system)

    assert await wait_until(host.get_tones) == {440}
    assert await wait_until(room_system.get_tones) == {700}


async def test_concurrent_calls_hear_only_their_own_meeting(
    user, host, caller, join_as_host, start_room_system
):
    other_meeting = await run_in_thread(LiveMeetingFactory, host=user)
    other_host = await join_as_host(other_meeting, tone_hz=1610)
    other_caller = await start_room_system(tone_hz=1130)

    await other_caller.dial_in(**await enable_dial_in(other_meeting))

    parties = [host, caller, other_host, other_caller]
    expected_tones = [{440}, {700}, {1130}, {1610}]
    await wait_until(lambda: [party.get_tones() for party in parties] == expected_tones)


async def test_caller_hears_the_host_and_another_caller(meeting, caller, start_room_system):
    other_caller = await start_room_system(tone_hz=1130)

    await other_caller.dial_in(**await enable_dial_in(meeting))

    await wait_until(lambda: caller.get_tones() == {700, 1130})


async def test_line_in_use_refuses_a_second_caller(caller, dial_in, start_room_system):
    other_caller = await start_room_system()

    assert await other_caller.dial_address(dial_in["address"]) == "486 Max Calls"


async def test_three_wrong_pins_end_the_call(dial_in, start_room_system):
    room_system = await start_room_system()
    wrong_pin = f"{(int(dial_in['pin']) + 1) % 10**6:06}"

    await room_system.dial_in(address=dial_in["address"], pin=wrong_pin * 3)

    await room_system.wait_for_event("CALL_CLOSED")
    assert (await run_in_thread(SipLine.objects.get)).wrong_pin_count == 3
    assert not await run_in_thread(Participant.objects.exists)


@pytest.mark.parametrize(("e2ee", "sip_allowed"), [(True, True), (False, False)])
async def test_forbidden_meeting_refuses_a_call_even_if_it_has_a_line(
    meeting, gateway_host, start_room_system, e2ee, sip_allowed
):
    organisation = await run_in_thread(OrganisationFactory, sip_allowed=sip_allowed)
    forbidden_meeting = await run_in_thread(
        LiveMeetingFactory, e2ee=e2ee, host__organisation=organisation
    )
    line = await run_in_thread(SipLine.objects.create, meeting=forbidden_meeting)
    # An answer on a later line shows that the gateway has polled since.
    await (await start_room_system()).dial_in(**await enable_dial_in(meeting))
    room_system = await start_room_system()

    assert await room_system.dial_address(f"sip:{line.number}@{gateway_host}") == "404 Not Found"


async def test_removal_ends_the_call_and_invalidates_the_address(meeting, caller, dial_in):
    participant = await run_in_thread(find_sip_participant)

    await run_as_host(remove_participant, meeting, participant_id=participant.id)

    await caller.wait_for_event("CALL_CLOSED")
    assert await caller.dial_address(dial_in["address"]) == "404 Not Found"


async def test_policy_change_ends_the_call(organisation, user, host, caller):
    organisation.sip_allowed = False

    await run_in_thread(
        save_policy, organisation=organisation, changed_fields=["sip_allowed"], actor=user
    )

    await caller.wait_for_event("CALL_CLOSED")
    await wait_until(lambda: not host.room.remote_participants)


async def test_caller_can_dial_again_after_hanging_up(caller, dial_in):
    await caller.baresip.run_commands("hangup")
    await wait_until(lambda: find_sip_participant() is None)

    await caller.dial_in(**dial_in)

    assert (await wait_until(find_sip_participant)).guest_name == "boardroom@127.0.0.1"


async def test_star_key_unmutes_a_caller_that_the_host_muted(meeting, host, caller):
    participant = await run_in_thread(find_sip_participant)
    await run_as_host(mute_participant, meeting, participant_id=participant.id)
    await wait_until(lambda: not host.get_tones())

    await caller.press_keys("*")

    assert await wait_until(host.get_tones) == {440}


async def test_caller_is_told_when_transcription_starts(monkeypatch, meeting, caller):
    clips = {call.TRANSCRIPTION_PROMPT: create_tone(1130, duration_seconds=30)}
    monkeypatch.setattr(call, "_synthesize_prompt", clips.get)

    await run_in_thread(update_row, meeting, ai_minutes=True)

    await wait_until(lambda: 1130 in caller.get_tones())


async def test_declined_dial_out_is_reported_as_failed(meeting, start_room_system):
    room_system = await start_room_system(answer_mode="manual")
    await dial_out(meeting, room_system)
    await room_system.wait_for_event("CALL_INCOMING")

    await room_system.baresip.run_commands("hangup")

    await wait_until(SipLine.objects.filter(state="failed").exists)


async def test_transfer_request_ends_the_call_without_dialling_its_target(caller):
    with socket.socket(type=socket.SOCK_DGRAM | socket.SOCK_NONBLOCK) as target:
        target.bind(("127.0.0.1", 0))

        await caller.baresip.run_commands(f"transfer sip:x@127.0.0.1:{target.getsockname()[1]}")

        await caller.wait_for_event("CALL_CLOSED")
        with pytest.raises(BlockingIOError):
            target.recv(1)
