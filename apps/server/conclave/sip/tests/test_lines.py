import pytest

from conclave.meetings.models import Participant
from conclave.meetings.services.hosting import end_for_all
from conclave.meetings.tests.conftest import fake_relay
from conclave.sip.models import SipLine
from conclave.sip.services.calls import MAX_WRONG_PIN_COUNT, admit_call, check_pin
from conclave.sip.tests.factories import SipSystemFactory

__all__ = ["fake_relay"]


@pytest.fixture
def line(meeting):
    return SipLine.objects.create(meeting=meeting, pin="123456")


def enter_wrong_pins(line, count):
    for _ in range(count):
        assert not check_pin(line=line, pin="000000")


@pytest.mark.parametrize(
    ("wrong_pin_count", "is_accepted"),
    [(MAX_WRONG_PIN_COUNT - 1, True), (MAX_WRONG_PIN_COUNT, False)],
)
def test_correct_pin_works_only_below_the_limit(line, wrong_pin_count, is_accepted):
    enter_wrong_pins(line, wrong_pin_count)

    assert check_pin(line=line, pin="123456") == is_accepted


def test_guessing_moves_dial_in_to_a_new_address(line):
    enter_wrong_pins(line, MAX_WRONG_PIN_COUNT)

    assert SipLine.objects.get().number != line.number


def test_call_is_not_admitted_once_its_line_is_deleted(line):
    SipLine.objects.all().delete()

    assert admit_call(line=line, peer_uri="sip:room@127.0.0.1") is None


@pytest.mark.parametrize(
    ("peer_uri", "expected_name"),
    [
        ("sip:room@10.0.0.1;transport=tcp", "room@10.0.0.1"),
        ("sip:\u202e", "SIP system"),
        (f"sip:{'a' * 500}@host", "a" * 60),
    ],
    ids=["parameters", "invisible", "long"],
)
def test_caller_is_named_after_its_address(line, peer_uri, expected_name):
    admit_call(line=line, peer_uri=peer_uri)

    assert Participant.objects.get(kind="sip").display_name == expected_name


def test_ending_the_meeting_deletes_its_lines(meeting, line):
    end_for_all(meeting_id=meeting.id, host=meeting.host)

    assert not SipLine.objects.exists()


def test_deleting_a_system_withdraws_its_participant(meeting):
    system = SipSystemFactory(organisation=meeting.organisation)
    admit_call(line=system.lines.create(meeting=meeting), peer_uri="")

    system.delete()

    assert Participant.objects.get().state == "withdrawn"
