"""What an admitted participant changes or reports about themselves."""

from typing import Any

from django.db import transaction

from conclave.meetings.exceptions import AdmissionRequired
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


def require_admitted(participant: Participant) -> None:
    if participant.state != Participant.State.ADMITTED:
        raise AdmissionRequired
