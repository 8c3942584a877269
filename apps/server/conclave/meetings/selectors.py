from uuid import UUID

from django.db.models import Count, Exists, OuterRef, Q, QuerySet

from conclave.accounts.models import User
from conclave.meetings.exceptions import (
    HostRequired,
    MeetingCancelled,
    MeetingEnded,
    MeetingNotFound,
)
from conclave.meetings.models import Meeting, MeetingQuerySet, Participant


def get_visible_meetings(user: User) -> MeetingQuerySet:
    """Returns the meetings that `user` hosts, is invited to or attended, with their counts."""
    attendances = Participant.objects.attended().filter(user=user)
    meeting_ids = user.hosted_meetings.values("id").union(
        user.meeting_invitations.values("id"), attendances.values("meeting_id")
    )
    return (
        Meeting.objects.filter(id__in=meeting_ids)
        .select_related("host", "organisation")
        .annotate(
            connected_count=Count("participants", filter=Q(participants__relay_session_id__gt="")),
            attendee_count=Count("participants__joined_at"),
            has_attended=Exists(attendances.filter(meeting=OuterRef("id"))),
            has_minutes=Exists(Meeting.objects.filter(id=OuterRef("id"), minutes__isnull=False)),
        )
    )


def get_upcoming_meetings(user: User) -> QuerySet[Meeting]:
    """Returns live meetings, and the user's next scheduled occurrence of each series."""
    earlier_occurrences = Meeting.objects.not_ended().filter(
        Q(host=user) | Q(invitees=user),
        series_id=OuterRef("series_id"),
        start_at__lt=OuterRef("start_at"),
    )
    meetings = get_visible_meetings(user).not_ended()
    return meetings.filter(Q(state=Meeting.State.LIVE) | ~Exists(earlier_occurrences))


def get_past_meetings(user: User) -> QuerySet[Meeting]:
    return get_visible_meetings(user).filter(state=Meeting.State.ENDED).exclude(started_at=None)


def get_following_occurrences(meeting: Meeting) -> QuerySet[Meeting]:
    return Meeting.objects.filter(
        series_id=meeting.series_id,
        state=Meeting.State.SCHEDULED,
        original_start_at__gt=meeting.original_start_at,
    ).order_by("original_start_at")


def get_roster(*, meeting: Meeting, viewer: Participant) -> QuerySet[Participant]:
    """Returns the admitted participants; the host also sees the waiting room."""
    participants = Participant.objects.filter(meeting=meeting)
    is_host = viewer.user_id == meeting.host_id
    roster = participants.active() if is_host else participants.admitted()
    return roster.select_related("user").order_by("created_at")


def look_up_meeting(*, invite_token: str = "", code: str = "") -> Meeting:
    """Returns the joinable meeting with this token or, without a token, this code."""
    condition = Q(invite_token=invite_token) if invite_token else Q(code=code)
    meetings = Meeting.objects.select_related("host", "organisation").filter(condition)
    return require_not_ended(meetings.order_by("-created_at").first())


def lock_meeting(meeting_id: UUID) -> Meeting:
    """Returns the meeting under the row lock that serialises every change to it."""
    return require_not_ended(lock_meetings().filter(id=meeting_id).first())


def lock_meetings() -> MeetingQuerySet:
    return Meeting.objects.select_related("host", "organisation").select_for_update(
        of=["self"], no_key=True
    )


def lock_hosted_meeting(*, meeting_id: UUID, host: User) -> Meeting:
    meeting = lock_meeting(meeting_id)
    if meeting.host_id != host.id:
        raise HostRequired
    return meeting


def require_not_ended(meeting: Meeting | None) -> Meeting:
    if meeting is None:
        raise MeetingNotFound
    if meeting.state == Meeting.State.ENDED:
        raise MeetingCancelled if meeting.is_cancelled else MeetingEnded
    return meeting
