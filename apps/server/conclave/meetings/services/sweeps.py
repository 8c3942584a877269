from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from conclave.meetings.events import MEETING_REMINDER
from conclave.meetings.models import Meeting
from conclave.meetings.relay import EMPTY_ROOM_TIMEOUT
from conclave.meetings.selectors import lock_meetings
from conclave.meetings.services.invitations import mail_reminder
from conclave.meetings.services.lifecycle import end_meeting, reset_meeting
from conclave.meetings.services.presence import synchronise_presence
from conclave.push.tasks import queue_reminder_push

REMINDER_LEAD_TIME = timedelta(minutes=10)
# How long after its planned end a meeting that nobody started can still be started.
EXPIRY_DELAY = timedelta(hours=2)


@transaction.atomic
def send_due_reminders() -> None:
    due_meetings = (
        lock_meetings()
        .not_ended()
        .filter(is_reminder_pending=True, start_at__lte=timezone.now() + REMINDER_LEAD_TIME)
    )
    for meeting in due_meetings:
        meeting.is_reminder_pending = False
        meeting.save(update_fields=["is_reminder_pending"])
        recipients = [meeting.host, *meeting.invitees.all()]
        MEETING_REMINDER.publish(recipient_ids=[user.id for user in recipients], data=meeting)
        queue_reminder_push(meeting)
        mail_reminder(meeting=meeting, recipients=recipients)


@transaction.atomic
def expire_unstarted_meetings() -> None:
    cutoff = timezone.now() - EXPIRY_DELAY
    for meeting in lock_meetings().filter(state=Meeting.State.SCHEDULED, start_at__lt=cutoff):
        if meeting.end_at < cutoff:
            end_meeting(meeting=meeting, actor=None)


@transaction.atomic
def close_meeting_if_empty(meeting_id: UUID) -> None:
    meeting = lock_meetings().filter(id=meeting_id, state=Meeting.State.LIVE).first()
    if meeting is None:
        return
    synchronise_presence(meeting)
    now = timezone.now()
    if meeting.empty_since is None or now - meeting.empty_since < EMPTY_ROOM_TIMEOUT:
        return
    if meeting.empty_since < meeting.start_at:
        reset_meeting(meeting)
    else:
        end_meeting(meeting=meeting, actor=None)
