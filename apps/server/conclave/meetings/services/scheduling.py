from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from django.db import transaction
from django.utils import timezone

from conclave.accounts.exceptions import create_field_error
from conclave.accounts.models import User
from conclave.contacts.services import get_blocker_ids
from conclave.meetings.exceptions import EncryptionLocked, MeetingAlreadyStarted
from conclave.meetings.models import Meeting, Participant
from conclave.meetings.selectors import get_following_occurrences, lock_hosted_meeting
from conclave.meetings.services.invitations import mail_cancellation, mail_invitation, mail_update
from conclave.meetings.services.lifecycle import end_meeting, record_meeting_event
from conclave.meetings.services.publishing import publish_list_change, save_participant
from conclave.meetings.services.sweeps import REMINDER_LEAD_TIME

INSTANT_MEETING_DURATION_MIN = 60
MAX_START_AGE = timedelta(minutes=15)
MAX_START_DELAY = timedelta(days=2 * 365)
RECURRENCE_INTERVALS: dict[str, timedelta] = {
    Meeting.Recurrence.NONE: timedelta(),
    Meeting.Recurrence.DAILY: timedelta(days=1),
    Meeting.Recurrence.WEEKLY: timedelta(weeks=1),
}


@dataclass(frozen=True)
class MeetingPlan:
    title: str
    start_date: date
    start_time: time
    time_zone: str
    duration_min: int
    e2ee: bool
    waiting_room: bool
    invitee_ids: list[UUID]

    def get_start_at(self, offset: timedelta) -> datetime:
        """Adds `offset` to the date, so that the wall-clock time survives a clock change."""
        return datetime.combine(self.start_date + offset, self.start_time, ZoneInfo(self.time_zone))


@transaction.atomic
def create_instant_meeting(*, host: User, title: str, e2ee: bool) -> Meeting:
    meeting = Meeting.objects.create(
        host=host,
        organisation=host.organisation,
        title=title,
        e2ee=e2ee,
        start_at=timezone.now(),
        duration_min=INSTANT_MEETING_DURATION_MIN,
    )
    record_meeting_event(action="meeting.created", actor=host, meeting=meeting)
    publish_list_change(meeting)
    return meeting


@transaction.atomic
def schedule_meeting(
    *, host: User, plan: MeetingPlan, recurrence: str, occurrence_count: int
) -> Meeting:
    """Creates every occurrence and returns the first."""
    _validate_start(plan)
    invitees = _get_invitees(host, plan)
    series_id = uuid4()
    occurrences = []
    for index in range(1 if recurrence == Meeting.Recurrence.NONE else occurrence_count):
        offset = RECURRENCE_INTERVALS[recurrence] * index
        occurrence = Meeting(
            host=host,
            organisation=host.organisation,
            recurrence=recurrence,
            series_id=series_id,
            original_start_at=plan.get_start_at(offset),
        )
        _apply_plan(occurrence, plan, offset, invitees)
        occurrences.append(occurrence)

    record_meeting_event(action="meeting.created", actor=host, meeting=occurrences[0])
    publish_list_change(occurrences[0])
    mail_invitation(occurrences=occurrences, recipients=[host, *invitees])
    return occurrences[0]


@transaction.atomic
def edit_meeting(
    *, meeting_id: UUID, host: User, plan: MeetingPlan, include_following: bool
) -> None:
    occurrences = _lock_occurrences(meeting_id, host, include_following)
    meeting = occurrences[0]
    if plan.get_start_at(timedelta()) != meeting.start_at:
        _validate_start(plan)
    invitees = _get_invitees(host, plan)
    previous_invitees = set(User.objects.filter(meeting_invitations__in=occurrences))
    # Before and after the change, to reach both removed and added invitees.
    publish_list_change(meeting)

    for occurrence in occurrences:
        _update_admission_rules(occurrence, plan)
        distance = occurrence.original_start_at - meeting.original_start_at
        occurrence.calendar_sequence += 1
        _apply_plan(occurrence, plan, timedelta(days=round(distance / timedelta(days=1))), invitees)

    record_meeting_event(action="meeting.edited", actor=host, meeting=meeting)
    publish_list_change(meeting)
    mail_update(occurrences=occurrences, recipients=[host, *invitees])
    mail_cancellation(occurrences=occurrences, recipients=previous_invitees - set(invitees))


@transaction.atomic
def cancel_meeting(*, meeting_id: UUID, host: User, include_following: bool) -> None:
    occurrences = _lock_occurrences(meeting_id, host, include_following)
    for occurrence in occurrences:
        occurrence.is_cancelled = True
        occurrence.calendar_sequence += 1
        end_meeting(meeting=occurrence, actor=host)
    invitees = User.objects.filter(meeting_invitations__in=occurrences)
    mail_cancellation(occurrences=occurrences, recipients={host, *invitees})


def _lock_occurrences(meeting_id: UUID, host: User, include_following: bool) -> list[Meeting]:
    meeting = lock_hosted_meeting(meeting_id=meeting_id, host=host)
    if meeting.state != Meeting.State.SCHEDULED:
        raise MeetingAlreadyStarted
    if not include_following:
        return [meeting]
    return [meeting, *get_following_occurrences(meeting).filter(host=host).select_for_update()]


def _validate_start(plan: MeetingPlan) -> None:
    now = timezone.now()
    if plan.start_date > (now + MAX_START_DELAY).date():
        detail = f"Must be at most {MAX_START_DELAY.days} days from now."
        raise create_field_error(field="start_date", code="start_too_late", detail=detail)
    if plan.get_start_at(timedelta()) < now - MAX_START_AGE:
        detail = "start_date and start_time must not be in the past."
        raise create_field_error(field="start_time", code="start_in_past", detail=detail)


def _get_invitees(host: User, plan: MeetingPlan) -> list[User]:
    users = User.objects.filter(id__in=plan.invitee_ids, status=User.Status.ACTIVE)
    return list(users.exclude(id=host.id).exclude(id__in=get_blocker_ids(user_id=host.id)))


def _update_admission_rules(meeting: Meeting, plan: MeetingPlan) -> None:
    """Applies stricter rules to the participants who are already waiting for the start."""
    participants = Participant.objects.filter(meeting=meeting)
    if plan.e2ee != meeting.e2ee and (participants.attended() | participants.active()).exists():
        raise EncryptionLocked
    if plan.waiting_room:
        for participant in participants.filter(state=Participant.State.AWAITING_START):
            participant.state = Participant.State.AWAITING_APPROVAL
            save_participant(participant)


def _apply_plan(
    meeting: Meeting, plan: MeetingPlan, offset: timedelta, invitees: list[User]
) -> None:
    meeting.title = plan.title
    meeting.start_at = plan.get_start_at(offset)
    meeting.time_zone = plan.time_zone
    meeting.duration_min = plan.duration_min
    meeting.waiting_room = plan.waiting_room
    meeting.is_reminder_pending = meeting.start_at > timezone.now() + REMINDER_LEAD_TIME
    meeting.e2ee = plan.e2ee
    if plan.e2ee:
        meeting.ai_captions = meeting.ai_interpretation = meeting.ai_minutes = False
    meeting.save()
    meeting.invitees.set(invitees)
