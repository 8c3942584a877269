from typing import Any
from uuid import UUID

from django.core.cache import cache
from django.db import transaction
from django.db.models import QuerySet

from conclave.accounts.models import User
from conclave.calls.models import RING_TIMEOUT, Call
from conclave.contacts.services import get_blocker_ids
from conclave.devices.models import Device
from conclave.meetings.models import Meeting
from conclave.messaging.models import Membership, Message
from conclave.push import gateway
from conclave.push.models import PushSubscription

SKIP_LIFETIME_SECONDS = 300


@transaction.atomic
def save_subscription(*, device: Device, token: str, **fields: Any) -> None:
    # A phone keeps its token when another account signs in on it.
    Device.objects.filter(push_token=token).update(push_token="")
    Device.objects.filter(id=device.id).update(push_token=token)
    PushSubscription.objects.update_or_create(device=device, defaults=fields)


def skip_push(*, device_id: UUID, event_id: UUID) -> None:
    cache.set(_get_skip_key(device_id, event_id), True, SKIP_LIFETIME_SECONDS)


def push_message(message_id: UUID) -> None:
    message = Message.objects.filter(id=message_id).defer("ciphertext").first()
    if message is None:
        return
    memberships = (
        Membership.objects.active()
        .filter(conversation_id=message.conversation_id, joined_sequence__lt=message.sequence)
        .filter(read_sequence__lt=message.sequence)
        .exclude(user_id__in=[message.sender_id, *message.hidden_from])
    )
    subscriptions = (
        PushSubscription.objects.filter(device__user_id__in=memberships.values("user_id"))
        .exclude(message_alert="")
        .exclude(muted_conversation_ids__contains=[message.conversation_id])
    )
    targets = _select_targets(subscriptions, sender_id=message.sender_id, event_id=message.id)
    gateway.post_notifications([gateway.build_message_notification(target) for target in targets])


def push_reminder(meeting_id: UUID) -> None:
    meeting = Meeting.objects.not_ended().filter(id=meeting_id).first()
    if meeting is None:
        return
    user_ids = [meeting.host_id, *meeting.invitees.values_list("id", flat=True)]
    subscriptions = PushSubscription.objects.filter(device__user_id__in=user_ids)
    targets = _select_targets(subscriptions, sender_id=meeting.host_id, event_id=meeting.id)
    gateway.post_notifications([gateway.build_reminder_notification(target) for target in targets])


def push_call(call_id: UUID) -> None:
    call = Call.objects.in_progress().filter(id=call_id, state=Call.State.RINGING).first()
    if call is None:
        return
    subscriptions = PushSubscription.objects.filter(device__user_id=call.callee_id).exclude(
        platform=PushSubscription.Platform.IOS, voip_token=""
    )
    expires_at = call.created_at + RING_TIMEOUT
    gateway.post_notifications(
        [
            gateway.build_call_notification(target, call_id=str(call.id), expires_at=expires_at)
            for target in _select_targets(subscriptions, sender_id=call.caller_id, event_id=call.id)
        ]
    )


def push_ring_end(call_id: UUID) -> None:
    """For Android only: on iOS the ring's push starts the app, whose socket stops the ringing."""
    call = Call.objects.filter(id=call_id).first()
    if call is None or not call.remaining_ring_ms:
        return
    subscriptions = PushSubscription.objects.filter(
        device__user_id=call.callee_id, platform=PushSubscription.Platform.ANDROID
    )
    expires_at = call.created_at + RING_TIMEOUT
    gateway.post_notifications(
        [
            gateway.build_ring_end_notification(target, call_id=str(call.id), expires_at=expires_at)
            for target in _select_targets(subscriptions, sender_id=call.caller_id, event_id=call.id)
            if target.device_id != call.callee_device_id
        ]
    )


def _select_targets(
    subscriptions: QuerySet[PushSubscription], *, sender_id: UUID, event_id: UUID
) -> list[PushSubscription]:
    candidates = (
        subscriptions.exclude(device__user_id__in=get_blocker_ids(user_id=sender_id))
        .exclude(device__push_token="")
        .filter(device__revoked_at=None, device__user__status=User.Status.ACTIVE)
        .select_related("device__user")
    )
    candidates_by_key = {_get_skip_key(each.device_id, event_id): each for each in candidates}
    skipped_keys = cache.get_many(candidates_by_key)
    return [each for key, each in candidates_by_key.items() if key not in skipped_keys]


def _get_skip_key(device_id: UUID, event_id: UUID) -> str:
    return f"push_skip_{device_id}_{event_id}"
