from uuid import UUID

from django.db import transaction

from conclave.accounts.models import User
from conclave.meetings import exceptions
from conclave.meetings.models import Meeting, Participant
from conclave.meetings.selectors import lock_meeting
from conclave.meetings.services.admission import RelayCredentials, reconnect_participant
from conclave.meetings.services.equipment import require_open_to_equipment
from conclave.meetings.services.lifecycle import record_meeting_event, start_meeting
from conclave.meetings.services.publishing import save_participant
from conclave.meetings.services.scheduling import create_instant_meeting
from conclave.room_devices.exceptions import RoomDeviceOffline
from conclave.room_devices.models import RoomDevice
from conclave.room_devices.services.pairing import leave_meeting, lock_paired_device


@transaction.atomic
def start_meeting_on_device(*, user: User, device_id: UUID, title: str) -> RoomDevice:
    meeting = create_instant_meeting(host=user, title=title, e2ee=False)
    return cast_meeting(user=user, device_id=device_id, meeting_id=meeting.id)


@transaction.atomic
def cast_meeting(*, user: User, device_id: UUID, meeting_id: UUID) -> RoomDevice:
    """Moves the device into the meeting. Its host also starts the meeting by this."""
    device = lock_paired_device(user=user, device_id=device_id)
    if not device.is_online:
        raise RoomDeviceOffline
    meeting = lock_meeting(meeting_id)
    state = _decide_state(meeting, user)
    if meeting.host_id == user.id and meeting.state == Meeting.State.SCHEDULED:
        start_meeting(meeting=meeting, actor=user)
    require_open_to_equipment(meeting)
    if device.active_participant and device.active_participant.meeting_id == meeting.id:
        return device

    leave_meeting(device)
    device.participant = Participant(
        meeting=meeting, kind=Participant.Kind.ROOM_DEVICE, guest_name=device.name, state=state
    )
    save_participant(device.participant)
    device.save(update_fields=["participant"])
    record_meeting_event(
        action="meeting.cast", actor=user, meeting=meeting, room_device_id=str(device.id)
    )
    return device


@transaction.atomic
def stop_casting(*, user: User, device_id: UUID) -> None:
    leave_meeting(lock_paired_device(user=user, device_id=device_id))


def connect_device(device: RoomDevice) -> RelayCredentials:
    participant = device.active_participant
    credentials = reconnect_participant(participant).relay if participant else None
    if credentials is None:
        raise exceptions.AdmissionRequired
    return credentials


def _decide_state(meeting: Meeting, user: User) -> Participant.State:
    """A device gets no further than the member who casts it would."""
    if meeting.host_id == user.id:
        return Participant.State.ADMITTED
    own_state = meeting.participants.filter(user=user).values_list("state", flat=True).first()
    if own_state == Participant.State.REMOVED:
        raise exceptions.ParticipantRemoved
    if own_state != Participant.State.ADMITTED and not meeting.invitees.contains(user):
        raise exceptions.MeetingNotFound
    refused_states = [Participant.State.DENIED, Participant.State.REMOVED]
    is_approval_required = (
        meeting.waiting_room
        or meeting.policy.waiting_room_required
        or meeting.participants.filter(state__in=refused_states).exists()
    )
    if is_approval_required:
        return Participant.State.AWAITING_APPROVAL
    return Participant.State.ADMITTED
