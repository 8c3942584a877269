import pytest
from channels.db import database_sync_to_async
from django.db import transaction
from django.utils import timezone

from conclave.accounts.signals import account_deactivated, password_changed
from conclave.accounts.tokens import issue_tokens
from conclave.devices.revocation import revoke_devices
from conclave.devices.tests.factories import DeviceFactory
from conclave.realtime import consumer
from conclave.realtime.events import CLOSE_CODE_UNAUTHENTICATED


async def test_access_token_is_answered_with_ready(open_socket, device):
    socket = await open_socket(issue_tokens(device).access_token)

    assert await socket.receive_frame() == {"type": "ready", "data": {}}


@pytest.mark.parametrize("token", ["", "not-a-token"])
async def test_invalid_token_is_refused(open_socket, token):
    socket = await open_socket(token)

    assert await socket.receive_close_code() == CLOSE_CODE_UNAUTHENTICATED


async def test_refresh_token_is_refused(open_socket, device):
    socket = await open_socket(issue_tokens(device).refresh_token)

    assert await socket.receive_close_code() == CLOSE_CODE_UNAUTHENTICATED


async def test_non_member_of_private_deployment_is_refused(open_socket, settings):
    settings.DEPLOYMENT = "private"
    device = await database_sync_to_async(DeviceFactory)(user__organisation=None)

    socket = await open_socket(issue_tokens(device).access_token)

    assert await socket.receive_close_code() == CLOSE_CODE_UNAUTHENTICATED


async def test_connecting_updates_last_seen(connect_device, device):
    previous_last_seen = device.last_seen

    await connect_device(device)

    await database_sync_to_async(device.refresh_from_db)()
    assert device.last_seen > previous_last_seen


async def test_revocation_closes_the_socket(connect_device, device):
    socket = await connect_device(device)

    await database_sync_to_async(revoke_devices)(
        user=device.user, device_ids=[device.id], actor=device.user
    )

    assert await socket.receive_close_code() == CLOSE_CODE_UNAUTHENTICATED


@pytest.mark.parametrize("signal", [account_deactivated, password_changed])
async def test_losing_account_access_closes_the_socket(connect_device, device, signal):
    socket = await connect_device(device)

    await database_sync_to_async(transaction.atomic(signal.send))(sender=None, user=device.user)

    assert await socket.receive_close_code() == CLOSE_CODE_UNAUTHENTICATED


async def test_revocation_without_an_event_closes_the_socket(connect_device, device, monkeypatch):
    monkeypatch.setattr(consumer, "REAUTHENTICATION_INTERVAL_SECONDS", 0.01)
    socket = await connect_device(device)

    device.revoked_at = timezone.now()
    await database_sync_to_async(device.save)()

    assert await socket.receive_close_code() == CLOSE_CODE_UNAUTHENTICATED
