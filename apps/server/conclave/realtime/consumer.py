import asyncio
from contextlib import suppress
from typing import Any

from channels.consumer import get_handler_name
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import DatabaseError

from conclave.common.threads import run_in_thread
from conclave.realtime.authentication import SocketIdentity, authenticate_socket, update_last_seen
from conclave.realtime.dispatch import dispatch_frame
from conclave.realtime.events import CLOSE_CODE_UNAUTHENTICATED, READY, encode_frame
from conclave.realtime.hub import SendQueue, get_hub

REAUTHENTICATION_INTERVAL_SECONDS = 300


class SocketConsumer(AsyncWebsocketConsumer):
    # Names no layer: the hub holds one Redis subscription for all sockets of the process.
    channel_layer_alias = ""

    def __init__(self) -> None:
        super().__init__()
        self.identity: SocketIdentity | None = None
        self.send_queue: SendQueue = asyncio.Queue()
        self.tasks: list[asyncio.Task[None]] = []

    async def __call__(self, *args: Any, **kwargs: Any) -> None:
        try:
            # ASGI servers raise OSError for a send to a client that has disconnected.
            with suppress(OSError):
                await super().__call__(*args, **kwargs)
        finally:
            for task in self.tasks:
                task.cancel()
            if self.identity:
                get_hub().unsubscribe(self.identity.recipient_ids, self.send_queue)

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base method also runs close_old_connections on a thread for each frame, which
        # run_in_thread already does on the threads that use a connection.
        await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        # Accept first: a client can read a close code, but not the status of a refused handshake.
        await self.accept()
        self.identity = await self._authenticate()
        if self.identity:
            await get_hub().subscribe(self.identity.recipient_ids, self.send_queue)
        # The second check covers a revocation that was published before the subscription began.
        if not self.identity or not await self._authenticate():
            await self.close(CLOSE_CODE_UNAUTHENTICATED)
            return
        await run_in_thread(update_last_seen, self.identity)
        await self.send(encode_frame(READY.create_frame({})))
        self.tasks = [
            asyncio.create_task(self._write_queued_frames()),
            asyncio.create_task(self._close_when_token_is_invalid()),
        ]

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.identity and self._is_open():
            reply = await dispatch_frame(self.identity.principal, text_data or "")
            if reply and self._is_open():
                await self.send(encode_frame(reply))

    def _is_open(self) -> bool:
        return bool(self.tasks) and not any(task.done() for task in self.tasks)

    async def _authenticate(self) -> SocketIdentity | None:
        header = dict(self.scope["headers"]).get(b"authorization", b"").decode("latin-1")
        return await run_in_thread(authenticate_socket, header)

    async def _close_when_token_is_invalid(self) -> None:
        """Covers expiry, and a revocation whose close event Redis has lost."""
        with suppress(DatabaseError):
            await asyncio.sleep(REAUTHENTICATION_INTERVAL_SECONDS)
            while await self._authenticate():
                await asyncio.sleep(REAUTHENTICATION_INTERVAL_SECONDS)
        self.send_queue.put_nowait(CLOSE_CODE_UNAUTHENTICATED)

    async def _write_queued_frames(self) -> None:
        with suppress(OSError):
            while isinstance(item := await self.send_queue.get(), str):
                await self.send(item)
            await self.close(item)
