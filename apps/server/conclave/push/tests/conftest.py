from threading import Thread

import pytest

from conclave.calls.tests.conftest import request_call
from conclave.messaging.tests.conftest import (
    conversation,
    create_send_data,
    device,
    peer,
    send_message,
    set_block,
)
from conclave.push.tests.gorush import MockGorush

__all__ = [
    "conversation",
    "create_send_data",
    "device",
    "peer",
    "request_call",
    "send_message",
    "set_block",
]


@pytest.fixture
def gorush(settings):
    with MockGorush() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        settings.PUSH_GATEWAY_URL = server.url
        yield server
        server.shutdown()


@pytest.fixture
def subscribe_device(create_client):
    def put_subscription(subscriber, **overrides):
        body = {
            "platform": "ios",
            "token": "alert-token",
            "voip_token": "voip-token",
            "message_alert": "New message",
            "muted_conversation_ids": [],
        }
        response = create_client(subscriber).put("/push/subscription", body | overrides)
        assert response.status_code == 204

    return put_subscription
