"""Events that clients send. Each app registers its handlers in a `socket_handlers` module."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, TypeVar

from rest_framework.serializers import Serializer

from conclave.devices.models import Device
from conclave.realtime.events import Frame

HandlerFunction = TypeVar("HandlerFunction", bound=Callable[[Any, Any], Frame | None])


@dataclass(frozen=True)
class EventHandler:
    function: Callable[[Any, Any], Frame | None]
    serializer: Serializer
    principal_types: tuple[type, ...]


event_handlers: dict[str, EventHandler] = {}


def handle_event(
    event_type: str,
    serializer_class: type[Serializer],
    *,
    principal_types: tuple[type, ...] = (Device,),
) -> Callable[[HandlerFunction], HandlerFunction]:
    """Registers a synchronous `function(principal, validated_data)` that may return a reply.

    The principal is the instance loaded at the handshake, so its fields can be out of date.
    """

    def register_handler(function: HandlerFunction) -> HandlerFunction:
        event_handlers[event_type] = EventHandler(function, serializer_class(), principal_types)
        return function

    return register_handler
