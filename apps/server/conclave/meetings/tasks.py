from uuid import UUID

from celery import shared_task

from conclave.meetings.models import Meeting
from conclave.meetings.services import sweeps


@shared_task
def sweep_meetings() -> None:
    sweeps.send_due_reminders()
    sweeps.expire_unstarted_meetings()
    for meeting_id in Meeting.objects.filter(state=Meeting.State.LIVE).values_list("id", flat=True):
        close_meeting_if_empty.delay(str(meeting_id))


@shared_task
def close_meeting_if_empty(meeting_id: str) -> None:
    sweeps.close_meeting_if_empty(UUID(meeting_id))
