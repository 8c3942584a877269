from uuid import UUID

import httpx
from celery import shared_task
from django.conf import settings
from django.db import transaction

from conclave.calls.models import Call
from conclave.messaging.models import Message
from conclave.push import services

# Gives a running app time to send `push.skip`, so that it does not alert or ring twice.
PUSH_DELAY_SECONDS = 1
ALERTING_KINDS = (Message.Kind.TEXT, Message.Kind.FILE, Message.Kind.VOICE, Message.Kind.POLL)


@shared_task(autoretry_for=(httpx.HTTPError,), retry_backoff=True, max_retries=5)
def push_message(message_id: str) -> None:
    services.push_message(UUID(message_id))


@shared_task(autoretry_for=(httpx.HTTPError,), retry_backoff=True, max_retries=5)
def push_call(call_id: str) -> None:
    services.push_call(UUID(call_id))


@shared_task(autoretry_for=(httpx.HTTPError,), retry_backoff=True, max_retries=5)
def push_ring_end(call_id: str) -> None:
    services.push_ring_end(UUID(call_id))


def queue_message_push(message: Message) -> None:
    if settings.PUSH_GATEWAY_URL and message.kind in ALERTING_KINDS:
        transaction.on_commit(
            lambda: push_message.apply_async((str(message.id),), countdown=PUSH_DELAY_SECONDS),
            robust=True,
        )


def queue_call_push(call: Call) -> None:
    if settings.PUSH_GATEWAY_URL:
        transaction.on_commit(
            lambda: push_call.apply_async((str(call.id),), countdown=PUSH_DELAY_SECONDS),
            robust=True,
        )


def queue_ring_end_push(call: Call) -> None:
    if settings.PUSH_GATEWAY_URL and not call.is_blocked:
        transaction.on_commit(lambda: push_ring_end.delay(str(call.id)), robust=True)
