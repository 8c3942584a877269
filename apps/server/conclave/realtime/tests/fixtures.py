import json
from dataclasses import dataclass

import pytest
from asgiref.testing import ApplicationCommunicator
from channels.testing import WebsocketCommunicator
from django.test import TestCase

from conclave.accounts.tokens import issue_tokens
from conclave.realtime import hub
from conclave.realtime.events import encode_frame
from conclave.realtime.handlers import event_handlers
from config.asgi import application

RECEIVE_TIMEOUT_SECONDS = 20


@dataclass
class PublishedEvent:
    type: str
    data: dict
    recipient_ids: set[str]


class SocketClient(WebsocketCommunicator):
    # Channels' overrides disable close_old_connections, which exhausts the connection pool.
    send_input = ApplicationCommunicator.send_input
    receive_output = ApplicationCommunicator.receive_output

    def __init__(self, token):
        super().__init__(application, "/socket", [(b"authorization", f"Bearer {token}".encode())])

    async def receive_frame(self):
        return await self.receive_json_from(RECEIVE_TIMEOUT_SECONDS)

    async def receive_close_code(self):
        return (await self.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"]

    async def request(self, event_type, data):
        await self.send_json_to({"type": event_type, "data": data, "ref": 1})
        while "ref" not in (frame := await self.receive_frame()):
            pass
        return frame


@pytest.fixture
def published_events(monkeypatch):
    """The events that committed transactions have published, in order."""
    events = []

    def record_message(message):
        if isinstance(message["item"], str):
            frame = json.loads(message["item"])
            events.append(PublishedEvent(**frame, recipient_ids=set(message["recipient_ids"])))

    monkeypatch.setattr(hub, "send_to_channel_layer", record_message)
    return events


@pytest.fixture
def send_event(db):
    """Returns a function that runs an event's handler without a socket. A refusal raises."""

    def send(principal, event_type, data):
        handler = event_handlers[event_type]
        with TestCase.captureOnCommitCallbacks(execute=True):
            reply = handler.function(principal, handler.serializer.run_validation(data))
        return reply and json.loads(encode_frame(reply))

    return send


@pytest.fixture
async def open_socket(transactional_db):
    """Returns a function that opens a socket with a token, without waiting for `ready`."""
    sockets = []

    async def open_with_token(token):
        socket = SocketClient(token)
        sockets.append(socket)
        await socket.connect(RECEIVE_TIMEOUT_SECONDS)
        return socket

    yield open_with_token
    for socket in sockets:
        await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)


@pytest.fixture
def connect_device(open_socket):
    async def connect(device):
        socket = await open_socket(issue_tokens(device).access_token)
        assert (await socket.receive_frame())["type"] == "ready"
        return socket

    return connect
