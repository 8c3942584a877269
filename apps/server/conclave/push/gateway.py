"""Requests to gorush. Apple and Google read them, so they name no user and carry no content."""

from datetime import datetime
from typing import Any
from uuid import uuid4

import httpx
from django.conf import settings
from django.utils import timezone, translation
from django.utils.translation import gettext

from conclave.push.models import PushSubscription

Notification = dict[str, Any]

APP_NAME = "Conclave"
PLATFORM_CODES = {"ios": 1, "android": 2}
# gorush's default `core.max_notification`.
MAX_NOTIFICATIONS_PER_REQUEST = 100
REQUEST_TIMEOUT_SECONDS = 5


def build_message_notification(subscription: PushSubscription) -> Notification:
    return _build_alert(subscription, alert_type="message", text=subscription.message_alert)


def build_reminder_notification(subscription: PushSubscription) -> Notification:
    with translation.override(subscription.device.user.interface_language):
        text = gettext("A meeting starts soon")
    return _build_alert(subscription, alert_type="reminder", text=text)


def build_call_notification(
    subscription: PushSubscription, *, call_id: str, expires_at: datetime
) -> Notification:
    # The shape that expo-callkit-telecom parses to ring before JavaScript has started.
    incoming_call = {
        "eventId": call_id,
        "serverCallId": call_id,
        "hasVideo": False,
        "caller": {"id": call_id, "displayName": APP_NAME},
    }
    notification: Notification = {
        "platform": PLATFORM_CODES[subscription.platform],
        "priority": "high",
        "data": {
            "type": "call",
            "id": call_id,
            "messageType": "incomingCall",
            "incomingCall": incoming_call,
        },
    }
    if subscription.platform == PushSubscription.Platform.IOS:
        return notification | {
            "tokens": [subscription.voip_token],
            "topic": f"{settings.PUSH_IOS_BUNDLE_ID}.voip",
            "push_type": "voip",
            "expiration": int(expires_at.timestamp()),
        }
    return notification | _build_android_delivery(subscription, expires_at)


def build_ring_end_notification(
    subscription: PushSubscription, *, call_id: str, expires_at: datetime
) -> Notification:
    return {
        "platform": PLATFORM_CODES[subscription.platform],
        "priority": "high",
        # The app's patch of expo-callkit-telecom handles this type without starting JavaScript.
        "data": {"type": "call", "id": call_id, "messageType": "ringEnded"},
    } | _build_android_delivery(subscription, expires_at)


def post_notifications(notifications: list[Notification]) -> None:
    for start in range(0, len(notifications), MAX_NOTIFICATIONS_PER_REQUEST):
        httpx.post(
            f"{settings.PUSH_GATEWAY_URL}/api/push",
            json={"notifications": notifications[start : start + MAX_NOTIFICATIONS_PER_REQUEST]},
            timeout=REQUEST_TIMEOUT_SECONDS,
            trust_env=False,
        ).raise_for_status()


def _build_android_delivery(subscription: PushSubscription, expires_at: datetime) -> Notification:
    ttl_seconds = max(0, int((expires_at - timezone.now()).total_seconds()))
    return {"tokens": [subscription.device.push_token], "android": {"ttl": f"{ttl_seconds}s"}}


def _build_alert(subscription: PushSubscription, *, alert_type: str, text: str) -> Notification:
    # An alert replaces the previous one of its type.
    tag = f"{alert_type}s"
    return {
        "platform": PLATFORM_CODES[subscription.platform],
        "tokens": [subscription.device.push_token],
        "priority": "high",
        "title": APP_NAME,
        "message": text,
        "sound": "default",
        # The id of the message or meeting would reveal which devices share it.
        "data": {"type": alert_type, "id": str(uuid4())},
    } | (
        {"topic": settings.PUSH_IOS_BUNDLE_ID, "push_type": "alert", "collapse_id": tag}
        if subscription.platform == PushSubscription.Platform.IOS
        else {"android": {"notification": {"channel_id": "messages", "tag": tag}}}
    )
