"""What an admitted participant changes about themselves, or reports."""

from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from conclave.accounts.models import User
from conclave.audit.services import record_event
from conclave.contacts.models import Report
from conclave.meetings.exceptions import AdmissionRequired, MeetingNotFound
from conclave.meetings.models import CallQuality, Participant
from conclave.meetings.selectors import require_not_ended
from conclave.meetings.services.admission import lock_participant
from conclave.meetings.services.publishing import save_participant


@transaction.atomic
def update_participant(*, participant: Participant, changes: dict[str, Any]) -> Participant:
    participant = lock_participant(participant)
    require_admitted(participant)
    for field, value in changes.items():
        setattr(participant, field, value)
    save_participant(participant)
    return participant


def record_quality(
    *, participant: Participant, rtt_ms: int, loss_pct: float, resolution: str
) -> None:
    meeting = require_not_ended(participant.meeting)
    require_admitted(participant)
    CallQuality.objects.create(
        meeting=meeting,
        organisation_id=meeting.organisation_id,
        user=participant.user,
        rtt_ms=rtt_ms,
        loss_pct=loss_pct,
        resolution=resolution,
    )


@transaction.atomic
def report_guest(
    *, reporter: User, meeting_id: UUID, participant_id: UUID, reason: str, note: str
) -> None:
    """Also works after the meeting has ended, since the reporter may still be writing the note."""
    attendees = Participant.objects.attended().filter(meeting_id=meeting_id)
    if not attendees.filter(user=reporter).exists():
        raise MeetingNotFound
    guest = get_object_or_404(attendees, id=participant_id, user=None)
    report = Report.objects.create(reporter=reporter, target_guest=guest, reason=reason, note=note)
    record_event(action="guest.reported", actor=reporter, target=report)


def require_admitted(participant: Participant) -> None:
    if participant.state != Participant.State.ADMITTED:
        raise AdmissionRequired
