"""Events that the server sends. Each app declares its own in an `events` module."""

import json
from collections.abc import Iterable
from typing import Any, NotRequired, TypedDict
from uuid import UUID

from rest_framework import serializers
from rest_framework.utils.encoders import JSONEncoder

from conclave.realtime.hub import publish_on_commit

CLOSE_CODE_UNAUTHENTICATED = 4401


class Frame(TypedDict):
    type: str
    data: Any
    ref: NotRequired[int]


def encode_frame(frame: Frame) -> str:
    return json.dumps(frame, cls=JSONEncoder, separators=(",", ":"))


class ServerEvent:
    def __init__(self, event_type: str, serializer_class: type[serializers.Serializer]) -> None:
        self.event_type = event_type
        # Reused for every frame: building a serializer's fields costs more than running it.
        self.serializer = serializer_class()
        server_events[event_type] = self

    def create_frame(self, data: Any) -> Frame:
        return {"type": self.event_type, "data": self.serializer.to_representation(data)}

    def publish(self, *, recipient_ids: Iterable[UUID | str], data: Any) -> None:
        """Sends the event once the transaction commits. An id names a device, user or guest."""
        publish_on_commit(recipient_ids, encode_frame(self.create_frame(data)))


server_events: dict[str, ServerEvent] = {}


def close_sockets(*, recipient_ids: Iterable[UUID | str]) -> None:
    """Closes the recipients' sockets once the transaction commits, so they authenticate again."""
    publish_on_commit(recipient_ids, CLOSE_CODE_UNAUTHENTICATED)


class EmptySerializer(serializers.Serializer):
    pass


class SocketErrorSerializer(serializers.Serializer):
    status = serializers.IntegerField(help_text="The equivalent HTTP status.")
    code = serializers.CharField()
    detail = serializers.CharField()


READY = ServerEvent("ready", EmptySerializer)
OK = ServerEvent("ok", EmptySerializer)
ERROR = ServerEvent("error", SocketErrorSerializer)
