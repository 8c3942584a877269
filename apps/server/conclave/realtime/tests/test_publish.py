import asyncio
from uuid import uuid4

import pytest
from channels.db import database_sync_to_async
from django.db import transaction

from conclave.realtime import hub
from conclave.realtime.events import OK, READY


async def publish_event(event, *recipient_ids):
    await database_sync_to_async(event.publish)(recipient_ids=recipient_ids, data={})


@pytest.mark.parametrize("id_field", ["id", "user_id"])
async def test_event_reaches_its_recipient(connect_device, device, id_field):
    socket = await connect_device(device)

    await publish_event(OK, getattr(device, id_field))

    assert (await socket.receive_frame())["type"] == "ok"


async def test_event_does_not_reach_another_device(connect_device, device):
    socket = await connect_device(device)

    await publish_event(READY, uuid4())
    await publish_event(OK, device.id)

    assert (await socket.receive_frame())["type"] == "ok"


async def test_event_that_names_user_and_device_arrives_once(connect_device, device):
    socket = await connect_device(device)

    await publish_event(READY, device.id, device.user_id)
    await publish_event(OK, device.id)

    assert [(await socket.receive_frame())["type"] for _ in range(2)] == ["ready", "ok"]


def test_rolled_back_event_is_not_published(transactional_db, published_events):
    with transaction.atomic():
        OK.publish(recipient_ids=[uuid4()], data={})
        transaction.set_rollback(True)

    assert published_events == []


async def test_full_send_queue_ends_with_a_close_code(transactional_db, monkeypatch):
    monkeypatch.setattr(hub, "MAX_QUEUED_FRAMES", 1)
    slow_queue, marker_queue = asyncio.Queue(), asyncio.Queue()
    await hub.get_hub().subscribe(["slow"], slow_queue)
    await hub.get_hub().subscribe(["marker"], marker_queue)

    for recipient_id in ["slow", "slow", "slow", "marker"]:
        await database_sync_to_async(hub.publish_on_commit)([recipient_id], "frame")
    await marker_queue.get()

    queued_items = [slow_queue.get_nowait() for _ in range(slow_queue.qsize())]
    assert queued_items == ["frame", hub.CLOSE_CODE_TOO_SLOW]
