"""Participants that are equipment rather than people: room devices and SIP systems."""

from django.db import transaction

from conclave.meetings.exceptions import MeetingConflict
from conclave.meetings.models import Meeting, Participant
from conclave.meetings.selectors import lock_meetings
from conclave.meetings.services.presence import evict_participant


class EquipmentUnavailableWithEncryption(MeetingConflict):
    default_code = "equipment_unavailable_with_e2ee"
    default_detail = "Room devices and SIP systems cannot join a meeting whose e2ee is true."


class MeetingNotStarted(MeetingConflict):
    default_code = "meeting_not_started"
    default_detail = "The meeting's state must be live."


def require_open_to_equipment(meeting: Meeting) -> None:
    if meeting.e2ee:
        raise EquipmentUnavailableWithEncryption
    if meeting.state != Meeting.State.LIVE:
        raise MeetingNotStarted


@transaction.atomic
def withdraw_equipment(participant: Participant) -> None:
    """Takes `participant` out of its meeting and off the relay, unless it has already left."""
    meeting = lock_meetings().not_ended().filter(id=participant.meeting_id).first()
    if meeting and Participant.objects.active().contains(participant):
        participant.refresh_from_db()
        participant.state = Participant.State.WITHDRAWN
        evict_participant(participant)
