from unittest.mock import Mock

import pytest
from asgiref.sync import async_to_sync
from hypothesis import HealthCheck, given, settings, strategies
from rest_framework import exceptions, serializers

from conclave.devices.models import Device
from conclave.realtime.dispatch import MAX_FRAME_BYTES, dispatch_frame
from conclave.realtime.handlers import EventHandler, event_handlers

VALID_FRAME = '{"type": "test.count", "data": {"count": "3"}, "ref": 7}'


class CountSerializer(serializers.Serializer):
    count = serializers.IntegerField()


@pytest.fixture
def handler(db, monkeypatch):
    function = Mock(return_value=None)
    event_handler = EventHandler(function, CountSerializer(), (Device,))
    monkeypatch.setitem(event_handlers, "test.count", event_handler)
    return function


async def test_handler_receives_validated_data(handler):
    device = Device()

    await dispatch_frame(device, VALID_FRAME)

    handler.assert_called_once_with(device, {"count": 3})


async def test_reply_repeats_the_ref(handler):
    handler.return_value = {"type": "test.counted", "data": {}}

    reply = await dispatch_frame(Device(), VALID_FRAME)

    assert reply == {"type": "test.counted", "data": {}, "ref": 7}


async def test_heartbeat_is_answered():
    reply = await dispatch_frame(Device(), '{"type": "heartbeat", "data": {}, "ref": 1}')

    assert reply == {"type": "ok", "data": {}, "ref": 1}


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("", "malformed_frame"),
        ("{", "malformed_frame"),
        ("[]", "malformed_frame"),
        pytest.param("[" * 100_000, "malformed_frame", id="deep-nesting"),
        ('{"type": 1, "data": {}}', "malformed_frame"),
        ('{"type": "heartbeat", "data": {}, "ref": "a"}', "malformed_frame"),
        ('{"type": "ready", "data": {}}', "unknown_event"),
        ('{"type": "test.count", "data": {}}', "required"),
        pytest.param(VALID_FRAME.ljust(MAX_FRAME_BYTES + 1), "frame_too_large", id="oversized"),
    ],
)
async def test_bad_frame_is_refused_with_its_cause(handler, text, expected_code):
    reply = await dispatch_frame(Device(), text)

    assert reply["data"]["code"] == expected_code


@settings(derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow])
@given(strategies.integers(0, len(VALID_FRAME)), strategies.text())
def test_arbitrary_text_causes_no_server_error(prefix_length, suffix):
    reply = async_to_sync(dispatch_frame)(Device(), VALID_FRAME[:prefix_length] + suffix)

    assert reply["data"]["status"] == 400


async def test_frame_at_the_size_limit_is_handled(handler):
    reply = await dispatch_frame(Device(), VALID_FRAME.ljust(MAX_FRAME_BYTES))

    assert reply["type"] == "ok"


async def test_other_principal_type_is_denied(handler):
    reply = await dispatch_frame(object(), VALID_FRAME)

    assert reply["data"]["code"] == "permission_denied"


async def test_api_exception_keeps_its_status(handler):
    handler.side_effect = exceptions.Throttled

    reply = await dispatch_frame(Device(), VALID_FRAME)

    assert reply["data"]["status"] == 429


async def test_unexpected_exception_is_not_disclosed(handler):
    handler.side_effect = RuntimeError("internal state")

    reply = await dispatch_frame(Device(), VALID_FRAME)

    assert reply["data"] == {"status": 500, "code": "error", "detail": "A server error occurred."}


async def test_socket_stays_open_after_a_binary_frame(connect_device, device):
    socket = await connect_device(device)

    await socket.send_to(bytes_data=b"\x00")

    assert (await socket.request("heartbeat", {}))["type"] == "ok"
