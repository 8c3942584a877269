from uuid import UUID

import httpx
from celery import Task, shared_task
from django.conf import settings
from django.db import transaction

from conclave.calls.models import Call
from conclave.meetings.models import Meeting
from conclave.messaging.models import Message
from conclave.push import services

# Gives a running app time to send `push.skip`, so that it does not alert or ring twice.
PUSH_DELAY_SECONDS = 1
ALERTING_KINDS = (Message.Kind.TEXT, Message.Kind.FILE, Message.Kind.VOICE, Message.Kind.POLL)

push_task = shared_task(autoretry_for=(httpx.HTTPError,), retry_backoff=True, max_retries=5)


@push_task
def push_message(message_id: str) -> None:
    services.push_message(UUID(message_id))


@push_task
def push_reminder(meeting_id: str) -> None:
    services.push_reminder(UUID(meeting_id))


@push_task
def push_call(call_id: str) -> None:
    services.push_call(UUID(call_id))


@push_task
def push_ring_end(call_id: str) -> None:
    services.push_ring_end(UUID(call_id))


def queue_message_push(message: Message) -> None:
    if message.kind in ALERTING_KINDS:
        _queue_push(push_message, message.id)


def queue_reminder_push(meeting: Meeting) -> None:
    _queue_push(push_reminder, meeting.id)


def queue_call_push(call: Call) -> None:
    _queue_push(push_call, call.id)


def queue_ring_end_push(call: Call) -> None:
    if not call.is_blocked:
        _queue_push(push_ring_end, call.id, delay_seconds=0)


def _queue_push(task: Task, event_id: UUID, *, delay_seconds: int = PUSH_DELAY_SECONDS) -> None:
    if settings.PUSH_GATEWAY_URL:
        transaction.on_commit(
            lambda: task.apply_async((str(event_id),), countdown=delay_seconds), robust=True
        )
