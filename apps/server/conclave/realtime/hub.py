"""Delivers channel-layer messages to the sockets of this process.

An event is published once and names its recipients. Each server process has one subscription and
looks the recipients up in memory, so the cost in Redis does not grow with their number.
"""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterable
from contextvars import ContextVar
from typing import Any
from uuid import UUID
from weakref import WeakKeyDictionary

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from redis import RedisError

GROUP_NAME = "realtime"
MAX_QUEUED_FRAMES = 1000
CLOSE_CODE_TOO_SLOW = 4408

# An item is the text of a frame to send, or the code with which to close the socket.
SendQueue = asyncio.Queue[str | int]

logger = logging.getLogger(__name__)
# Set in a socket's task, and so in the threads that run its handlers.
_socket_hub: ContextVar["Hub | None"] = ContextVar("socket_hub", default=None)


def publish_on_commit(recipient_ids: Iterable[UUID | str], item: str | int) -> None:
    message = {"recipient_ids": [str(recipient_id) for recipient_id in recipient_ids], "item": item}
    if message["recipient_ids"]:
        # robust: the write is committed, and clients catch up over HTTP if Redis is down.
        transaction.on_commit(lambda: send_to_channel_layer(message), robust=True)


def send_to_channel_layer(message: dict[str, Any]) -> None:
    if hub := _socket_hub.get():
        hub.queue_message(message)
    else:
        async_to_sync(_send_batch)([message])


async def _send_batch(messages: list[dict[str, Any]]) -> None:
    await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(GROUP_NAME, {"messages": messages})


class Hub:
    def __init__(self) -> None:
        self._queues: defaultdict[str, set[SendQueue]] = defaultdict(set)
        self._listener: asyncio.Task[None] | None = None
        self._listener_lock = asyncio.Lock()
        self._loop = asyncio.get_running_loop()
        self._outgoing_messages: list[dict[str, Any]] = []
        self._publisher: asyncio.Task[None] | None = None

    async def subscribe(self, recipient_ids: Iterable[str], queue: SendQueue) -> None:
        await self._start_listener()
        _socket_hub.set(self)
        for recipient_id in recipient_ids:
            self._queues[recipient_id].add(queue)

    def unsubscribe(self, recipient_ids: Iterable[str], queue: SendQueue) -> None:
        for recipient_id in recipient_ids:
            self._queues[recipient_id].discard(queue)
            if not self._queues[recipient_id]:
                del self._queues[recipient_id]

    def queue_message(self, message: dict[str, Any]) -> None:
        """Publishes from any thread, without waiting. Queued messages share one Redis command."""
        self._loop.call_soon_threadsafe(self._append_message, message)

    def _append_message(self, message: dict[str, Any]) -> None:
        self._outgoing_messages.append(message)
        if self._publisher is None or self._publisher.done():
            self._publisher = asyncio.create_task(self._publish_queued_messages())

    async def _publish_queued_messages(self) -> None:
        while batch := self._outgoing_messages:
            self._outgoing_messages = []
            try:
                await _send_batch(batch)
            except RedisError:
                logger.exception("Publishing %d events failed.", len(batch))

    async def _start_listener(self) -> None:
        async with self._listener_lock:
            if self._listener is None:
                layer = channel_layers[DEFAULT_CHANNEL_LAYER]
                channel_name = await layer.new_channel()
                await layer.group_add(GROUP_NAME, channel_name)
                self._listener = asyncio.create_task(self._receive_messages(channel_name))

    async def _receive_messages(self, channel_name: str) -> None:
        layer = channel_layers[DEFAULT_CHANNEL_LAYER]
        while True:
            for message in (await layer.receive(channel_name))["messages"]:
                self._deliver_item(message["recipient_ids"], message["item"])

    def _deliver_item(self, recipient_ids: list[str], item: str | int) -> None:
        queues = {queue for key in recipient_ids for queue in self._queues.get(key, ())}
        for queue in queues:
            if queue.qsize() < MAX_QUEUED_FRAMES:
                queue.put_nowait(item)
            elif queue.qsize() == MAX_QUEUED_FRAMES:
                # Later frames are dropped, so the client has to reconnect and catch up.
                queue.put_nowait(CLOSE_CODE_TOO_SLOW)


_hubs: WeakKeyDictionary[asyncio.AbstractEventLoop, Hub] = WeakKeyDictionary()


def get_hub() -> Hub:
    """Returns the hub of the running event loop, to which the layer's connections are bound."""
    return _hubs.setdefault(asyncio.get_running_loop(), Hub())
