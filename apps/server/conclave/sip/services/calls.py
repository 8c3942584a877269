"""What the gateway records as a call proceeds."""

from django.db import transaction
from django.utils.crypto import constant_time_compare

from conclave.common.text import normalise_name
from conclave.meetings.models import Participant
from conclave.meetings.selectors import lock_meetings
from conclave.meetings.services.admission import RelayCredentials, reconnect_participant
from conclave.meetings.services.equipment import withdraw_equipment
from conclave.meetings.services.lifecycle import record_meeting_event
from conclave.meetings.services.publishing import save_participant
from conclave.sip.models import SipLine
from conclave.sip.services.hosting import ensure_waiting_line

# Counted for the line, since a caller's address is whatever the caller claims.
MAX_WRONG_PIN_COUNT = 9
MAX_CALLER_NAME_LENGTH = 60


@transaction.atomic
def check_pin(*, line: SipLine, pin: str) -> bool:
    """After `MAX_WRONG_PIN_COUNT` wrong PINs, a new address and PIN replace the line."""
    stored_line = _lock_line(line)
    if stored_line is None:
        return False
    if constant_time_compare(pin, stored_line.pin):
        return True
    meeting = stored_line.meeting
    record_meeting_event(action="sip_pin.refused", actor=None, meeting=meeting)
    stored_line.wrong_pin_count += 1
    stored_line.save()
    if stored_line.wrong_pin_count >= MAX_WRONG_PIN_COUNT:
        stored_line.delete()
        ensure_waiting_line(meeting)
    return False


@transaction.atomic
def admit_call(*, line: SipLine, peer_uri: str) -> RelayCredentials | None:
    """Makes the call a participant. Returns `None` if the line is no longer permitted."""
    stored_line = _lock_line(line)
    if stored_line is None:
        return None
    meeting, system = stored_line.meeting, stored_line.system
    participant = Participant(
        meeting=meeting,
        kind=Participant.Kind.SIP,
        guest_name=system.name if system else _format_caller_name(peer_uri),
        state=Participant.State.ADMITTED,
    )
    save_participant(participant)
    stored_line.participant = participant
    stored_line.state = SipLine.State.CONNECTED
    stored_line.save()
    if system is None:
        ensure_waiting_line(meeting)
    return reconnect_participant(participant).relay


@transaction.atomic
def end_call(line: SipLine) -> None:
    """Frees a dial-in line for the next call. A dial-out line is deleted, or marked as failed."""
    stored_line = _lock_line(line)
    if stored_line is None:
        return
    if stored_line.system_id and stored_line.participant:
        stored_line.delete()
        return
    if stored_line.participant:
        withdraw_equipment(stored_line.participant)
    stored_line.participant = None
    stored_line.state = SipLine.State.FAILED if stored_line.system_id else SipLine.State.WAITING
    stored_line.save()


def _lock_line(line: SipLine) -> SipLine | None:
    """Locks the line's meeting, and returns the line as now stored if it is still permitted."""
    lock_meetings().get(id=line.meeting_id)
    return SipLine.objects.permitted().filter(id=line.id).first()


def _format_caller_name(peer_uri: str) -> str:
    address = peer_uri.removeprefix("sip:").partition(";")[0]
    return normalise_name(address[:MAX_CALLER_NAME_LENGTH]) or Participant.Kind.SIP.label
