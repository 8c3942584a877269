from celery import Task, shared_task
from django.db import transaction

from conclave.meetings.models import Meeting
from conclave.speech import minutes
from conclave.speech.models import AgentLease, Minutes


@shared_task(bind=True, max_retries=None)
def generate_minutes(task: Task, meeting_id: str) -> None:
    # The agent stores the last utterances before it releases its lease.
    if AgentLease.objects.active().filter(meeting_id=meeting_id).exists():
        raise task.retry(countdown=1)
    minutes.generate_minutes(meeting=Meeting.objects.get(id=meeting_id))


def queue_minutes(*, meeting: Meeting) -> None:
    Minutes.objects.update_or_create(
        meeting=meeting, defaults={"status": Minutes.Status.GENERATING}
    )
    transaction.on_commit(lambda: generate_minutes.delay(str(meeting.id)))
