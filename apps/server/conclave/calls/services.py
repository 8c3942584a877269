from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404
from django.utils import timezone

from conclave.accounts.models import User
from conclave.calls.events import CALL_ANSWER, CALL_CANCEL, CALL_RING
from conclave.calls.exceptions import AlreadyInCall, CalleeBlocked, DuplicateCallId
from conclave.calls.models import RING_TIMEOUT, Call
from conclave.contacts.services import get_blocked_ids
from conclave.devices.models import Device
from conclave.meetings import relay
from conclave.meetings.models import CallQuality, Meeting, Participant
from conclave.meetings.relay_tasks import delete_relay_room
from conclave.meetings.services.admission import RelayCredentials
from conclave.messaging.exceptions import UserNotFound
from conclave.push.tasks import queue_call_push, queue_ring_end_push

# Longer than a phone keeps trying to connect or reconnect.
CONNECTION_GRACE_PERIOD = timedelta(seconds=90)
# Two devices, each of which can reconnect before the relay has dropped its old connection.
MAX_CONNECTION_COUNT = 4


@transaction.atomic
def start_call(*, device: Device, call_id: UUID, callee_id: UUID, has_video: bool) -> Call:
    """Rings the callee. If they are ringing the caller already, answers and returns that call."""
    callee = _lock_users(caller_id=device.user_id, callee_id=callee_id)
    if Call.objects.filter(id=call_id).exists():
        raise DuplicateCallId
    if callee.id in get_blocked_ids(user_id=device.user_id):
        raise CalleeBlocked

    for own_call in Call.objects.locked().visible_to(device.user_id).in_progress():
        is_incoming = own_call.state == Call.State.RINGING and own_call.callee_id == device.user_id
        if is_incoming and own_call.caller_id == callee.id:
            return _activate_call(own_call, device)
        if is_incoming:
            _finish_call(own_call, Call.State.BUSY)
        elif device.id in own_call.device_ids:
            # The app restarted, or its hang-up was lost.
            _finish_call(own_call)
        else:
            raise AlreadyInCall

    is_blocked = device.user_id in get_blocked_ids(user_id=callee.id)
    is_busy = not is_blocked and _is_busy(callee)
    call = Call.objects.create(
        id=call_id,
        caller=device.user,
        callee=callee,
        caller_device=device,
        has_video=has_video,
        is_blocked=is_blocked,
    )
    if is_busy:
        _finish_call(call, Call.State.BUSY)
    elif not is_blocked:
        CALL_RING.publish(recipient_ids=[callee.id], data=call)
        queue_call_push(call)
    return call


@transaction.atomic
def answer_call(*, device: Device, call_id: UUID) -> Call:
    """Returns the call unchanged if it has ended or another device has answered it."""
    calls = Call.objects.locked().visible_to(device.user_id)
    call = get_object_or_404(calls, id=call_id, callee_id=device.user_id)
    if call.state != Call.State.RINGING:
        return call
    return _activate_call(call, device) if call.remaining_ring_ms else _finish_call(call)


@transaction.atomic
def end_call(*, device: Device, call_id: UUID) -> Call:
    """Declines, cancels or hangs up. Once a call is answered, only its two devices can end it."""
    call = get_object_or_404(Call.objects.locked().visible_to(device.user_id), id=call_id)
    if call.state == Call.State.RINGING and call.callee_id == device.user_id:
        return _finish_call(call, Call.State.DECLINED)
    if call.ended_at is None and device.id in call.device_ids:
        return _finish_call(call)
    return call


@transaction.atomic
def end_calls(condition: Q) -> None:
    for call in Call.objects.locked().filter(condition, ended_at=None):
        _finish_call(call)


def expire_unanswered_calls() -> None:
    end_calls(Q(state=Call.State.RINGING, created_at__lte=timezone.now() - RING_TIMEOUT))


def issue_relay_credentials(*, device: Device, call: Call) -> RelayCredentials | None:
    if not _is_active_on(call, device):
        return None
    relay.create_room(room_name=call.room_name, max_participant_count=MAX_CONNECTION_COUNT)
    token = relay.create_token(
        room_name=call.room_name, identity=str(device.id), name="", can_share_screen=False
    )
    return RelayCredentials(url=settings.RELAY_URL, token=token)


def record_quality(
    *, device: Device, call: Call, rtt_ms: int, loss_pct: float, resolution: str
) -> None:
    """Ignores a report unless the call is active on `device`, since one can cross a hang-up."""
    if _is_active_on(call, device):
        CallQuality.objects.create(
            organisation_id=device.user.organisation_id,
            user=device.user,
            rtt_ms=rtt_ms,
            loss_pct=loss_pct,
            resolution=resolution,
        )


def _lock_users(*, caller_id: UUID, callee_id: UUID) -> User:
    """Serialises calls that involve either user, in id order. Returns the callee."""
    users = User.objects.filter(id__in=[caller_id, callee_id]).order_by("id")
    for user in list(users.select_for_update(no_key=True)):
        if user.id != caller_id and not user.is_deleted:
            return user
    raise UserNotFound


def _is_active_on(call: Call, device: Device) -> bool:
    return call.state == Call.State.ACTIVE and device.id in call.device_ids


def _is_busy(user: User) -> bool:
    participants = Participant.objects.connected().filter(meeting__state=Meeting.State.LIVE)
    return (
        Call.objects.visible_to(user.id).in_progress().exists()
        or participants.filter(user=user).exists()
    )


def _activate_call(call: Call, device: Device) -> Call:
    call.state, call.callee_device, call.answered_at = Call.State.ACTIVE, device, timezone.now()
    call.save(update_fields=["state", "callee_device", "answered_at"])
    CALL_ANSWER.publish(recipient_ids=[call.caller_id, call.callee_id], data=call)
    queue_ring_end_push(call)
    return call


def _finish_call(call: Call, state_if_ringing: Call.State = Call.State.CANCELLED) -> Call:
    if call.state == Call.State.ACTIVE:
        call.state = Call.State.COMPLETED
        transaction.on_commit(lambda: delete_relay_room.delay(room_name=call.room_name))
    else:
        call.state = state_if_ringing if call.remaining_ring_ms else Call.State.UNANSWERED
        queue_ring_end_push(call)
    call.ended_at = timezone.now()
    call.save(update_fields=["state", "ended_at"])
    recipient_ids = [call.caller_id] if call.is_blocked else [call.caller_id, call.callee_id]
    CALL_CANCEL.publish(recipient_ids=recipient_ids, data=call)
    return call
