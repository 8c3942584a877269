"""Relay calls that must not fail the transaction that causes them."""

from celery import shared_task

from conclave.meetings import relay


@shared_task(autoretry_for=(relay.RelayUnavailable,), retry_backoff=True, max_retries=8)
def delete_relay_room(*, room_name: str) -> None:
    relay.delete_room(room_name=room_name)


@shared_task(autoretry_for=(relay.RelayUnavailable,), retry_backoff=True, max_retries=8)
def remove_relay_participant(*, room_name: str, identity: str) -> None:
    relay.remove_participant(room_name=room_name, identity=identity)
