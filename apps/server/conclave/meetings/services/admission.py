"""Who enters a meeting. A relay token is issued here only, and only after admission."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from conclave.devices.models import Device
from conclave.meetings import exceptions, relay
from conclave.meetings.models import MAX_PARTICIPANT_COUNT, Meeting, Participant
from conclave.meetings.selectors import get_roster, lock_meeting, require_not_ended
from conclave.meetings.services.lifecycle import start_meeting
from conclave.meetings.services.publishing import save_participant

# How long before `start_at` an invitee can start the meeting without the host.
INVITEE_START_WINDOW = timedelta(minutes=10)


@dataclass(frozen=True)
class JoinRequest:
    invite_token: str = ""
    code: str = ""
    caption_lang: str = ""
    spoken_lang: str = ""


@dataclass(frozen=True)
class RelayCredentials:
    url: str
    token: str


@dataclass
class Attendance:
    participant: Participant
    meeting: Meeting | None = None
    roster: Sequence[Participant] = ()
    relay: RelayCredentials | None = None

    @property
    def connected_participants(self) -> list[Participant]:
        return [participant for participant in self.roster if participant.is_connected]

    @property
    def connected_count(self) -> int:
        return len(self.connected_participants)


@transaction.atomic
def join_as_member(*, meeting_id: UUID, device: Device, request: JoinRequest) -> Attendance:
    meeting = lock_meeting(meeting_id)
    user = device.user
    participant = meeting.participants.filter(user=user).first() or Participant(
        meeting=meeting, caption_lang=user.caption_language, spoken_lang=user.spoken_language
    )
    participant.user = user
    participant.device = device
    is_host = meeting.host_id == user.id
    is_invited = is_host or meeting.invitees.contains(user)
    participant.state = _decide_state(participant, request, is_invited=is_invited)

    is_due = timezone.now() >= meeting.start_at - INVITEE_START_WINDOW
    can_start = is_host or (is_invited and is_due)
    if participant.state == Participant.State.AWAITING_START and can_start:
        start_meeting(meeting=meeting, actor=user)
        participant.state = Participant.State.ADMITTED
    return _complete_join(participant, request)


@transaction.atomic
def join_as_guest(
    *, meeting_id: UUID, guest_name: str, previous_guest: Participant | None, request: JoinRequest
) -> Attendance:
    meeting = lock_meeting(meeting_id)
    guest = previous_guest and meeting.participants.filter(id=previous_guest.id).first()
    guest = guest or Participant(meeting=meeting, kind=Participant.Kind.GUEST)
    # The host admitted a name, so an admitted guest cannot return under another.
    if guest.state != Participant.State.ADMITTED:
        guest.guest_name = guest_name
    guest.state = _decide_state(guest, request, is_invited=False)
    if meeting.e2ee:
        raise exceptions.AccountRequired
    if not meeting.policy.guests_allowed:
        raise exceptions.GuestsNotAllowed
    return _complete_join(guest, request)


@transaction.atomic
def reconnect_participant(participant: Participant) -> Attendance:
    return _connect_participant(lock_participant(participant), is_reconnection=True)


def get_attendance(participant: Participant) -> Attendance:
    meeting = require_not_ended(participant.meeting)
    if participant.state != Participant.State.ADMITTED:
        return Attendance(participant)
    return Attendance(participant, meeting, list(get_roster(meeting=meeting, viewer=participant)))


@transaction.atomic
def withdraw_participant(participant: Participant) -> None:
    """Takes the participant out of the waiting room. An admitted participant stays admitted."""
    participant = lock_participant(participant)
    if participant.state in Participant.WAITING_STATES:
        participant.state = Participant.State.WITHDRAWN
        save_participant(participant)


def lock_participant(participant: Participant) -> Participant:
    """Locks the participant's meeting and returns the participant as now stored."""
    meeting = lock_meeting(participant.meeting_id)
    return meeting.participants.select_related("user").get(id=participant.id)


def can_share_screen(participant: Participant) -> bool:
    meeting = participant.meeting
    is_host = participant.user_id == meeting.host_id
    return not meeting.e2ee and (is_host or meeting.screen_sharing_allowed)


def _decide_state(participant: Participant, request: JoinRequest, *, is_invited: bool) -> str:
    meeting = participant.meeting
    if participant.state == Participant.State.REMOVED:
        raise exceptions.ParticipantRemoved
    if participant.state == Participant.State.ADMITTED:
        return Participant.State.ADMITTED

    has_link = constant_time_compare(request.invite_token, meeting.invite_token)
    if not (is_invited or has_link or constant_time_compare(request.code, meeting.code)):
        raise exceptions.MeetingNotFound
    if _is_approval_required(participant, is_invited=is_invited, has_link=has_link):
        return Participant.State.AWAITING_APPROVAL
    is_live = meeting.state == Meeting.State.LIVE
    return Participant.State.ADMITTED if is_live else Participant.State.AWAITING_START


def _is_approval_required(participant: Participant, *, is_invited: bool, has_link: bool) -> bool:
    meeting = participant.meeting
    if participant.user_id == meeting.host_id:
        return False
    if meeting.waiting_room or meeting.policy.waiting_room_required:
        return True
    if is_invited:
        return False
    return (
        not has_link
        or meeting.e2ee
        or participant.state == Participant.State.DENIED
        or meeting.participants.filter(state=Participant.State.REMOVED).exists()
    )


def _complete_join(participant: Participant, request: JoinRequest) -> Attendance:
    participant.caption_lang = request.caption_lang or participant.caption_lang
    participant.spoken_lang = request.spoken_lang or participant.spoken_lang
    participant.is_hand_raised = False
    save_participant(participant)
    return _connect_participant(participant, is_reconnection=False)


def _connect_participant(participant: Participant, *, is_reconnection: bool) -> Attendance:
    attendance = get_attendance(participant)
    if meeting := attendance.meeting:
        _require_capacity(participant, attendance.connected_participants)
        # Every reconnection creates it, since a relay that restarted has lost its rooms.
        if is_reconnection or attendance.connected_count == 0:
            relay.create_room(
                room_name=meeting.room_name, max_participant_count=MAX_PARTICIPANT_COUNT
            )
        token = relay.create_token(
            room_name=meeting.room_name,
            identity=str(participant.id),
            name=participant.display_name,
            can_share_screen=can_share_screen(participant),
        )
        attendance.relay = RelayCredentials(url=settings.RELAY_URL, token=token)
    return attendance


def _require_capacity(participant: Participant, connected_participants: list[Participant]) -> None:
    """One connection is reserved for the host."""
    host_id = participant.meeting.host_id
    if participant.user_id == host_id:
        return
    other_count = sum(
        other != participant and other.user_id != host_id for other in connected_participants
    )
    if other_count >= MAX_PARTICIPANT_COUNT - 1:
        raise exceptions.MeetingFull
