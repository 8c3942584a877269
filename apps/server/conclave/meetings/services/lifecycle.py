"""Transitions between scheduled, live and ended. Callers hold the meeting's row lock."""

from django.db import transaction
from django.utils import timezone

from conclave.accounts.models import User
from conclave.audit.services import record_event
from conclave.meetings.events import MEETING_ADMIT, MEETING_END
from conclave.meetings.models import Meeting, Participant
from conclave.meetings.relay_tasks import delete_relay_room
from conclave.meetings.services.publishing import (
    get_recipient_ids,
    publish_list_change,
    save_meeting,
    save_participant,
)
from conclave.meetings.signals import meeting_ended


def start_meeting(*, meeting: Meeting, actor: User) -> None:
    meeting.state = Meeting.State.LIVE
    meeting.started_at = meeting.empty_since = timezone.now()
    save_meeting(meeting)
    publish_list_change(meeting)
    record_meeting_event(action="meeting.started", actor=actor, meeting=meeting)
    for participant in meeting.participants.filter(state=Participant.State.AWAITING_START):
        grant_admission(participant)


def grant_admission(participant: Participant) -> None:
    participant.state = Participant.State.ADMITTED
    save_participant(participant)
    MEETING_ADMIT.publish(recipient_ids=[participant.recipient_id], data=participant)


def reset_meeting(meeting: Meeting) -> None:
    """Returns a meeting that was opened ahead of its start time to the schedule."""
    meeting.state = Meeting.State.SCHEDULED
    meeting.started_at = meeting.empty_since = None
    Participant.objects.admitted().filter(meeting=meeting).update(state=Participant.State.WITHDRAWN)
    save_meeting(meeting)
    publish_list_change(meeting)


def end_meeting(*, meeting: Meeting, actor: User | None) -> None:
    meeting.state = Meeting.State.ENDED
    meeting.ended_at = timezone.now()
    meeting.save()
    participants = Participant.objects.filter(meeting=meeting)
    participants.connected().update(relay_session_id="", left_at=meeting.ended_at)

    action = "meeting.cancelled" if meeting.is_cancelled else "meeting.ended"
    record_meeting_event(action=action, actor=actor, meeting=meeting)
    MEETING_END.publish(recipient_ids=get_recipient_ids(participants.active()), data=meeting)
    publish_list_change(meeting)
    if meeting.started_at:
        transaction.on_commit(lambda: delete_relay_room.delay(room_name=meeting.room_name))
    meeting_ended.send(sender=Meeting, meeting=meeting)


def record_meeting_event(
    *, action: str, actor: User | None, meeting: Meeting, **metadata: str | bool
) -> None:
    record_event(
        action=action,
        actor=actor,
        target=meeting,
        organisation=meeting.organisation,
        metadata=metadata,
    )
