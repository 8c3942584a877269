"""Adds the socket events to the OpenAPI file, so that the app's types for them are generated."""

from typing import Any

from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction
from rest_framework.serializers import Serializer
from rest_framework.views import APIView

from conclave.realtime.dispatch import HEARTBEAT_EVENT_TYPE
from conclave.realtime.events import EmptySerializer, server_events
from conclave.realtime.handlers import event_handlers


def add_socket_events(
    result: dict[str, Any], generator: SchemaGenerator, **kwargs: Any
) -> dict[str, Any]:
    """Declares `ClientEvents` and `ServerEvents`, which map a frame's `type` to its `data`."""
    auto_schema = AutoSchema()
    auto_schema.view = APIView(request=None)
    auto_schema.registry = generator.registry

    def describe_events(serializers: dict[str, Serializer], direction: Direction) -> dict[str, Any]:
        properties = {}
        for event_type in sorted(serializers):
            component = auto_schema.resolve_serializer(serializers[event_type], direction)
            properties[event_type] = component.ref if component else {"type": "object"}
        return {"type": "object", "properties": properties, "required": list(properties)}

    client_events = describe_events(
        {event_type: handler.serializer for event_type, handler in event_handlers.items()}
        | {HEARTBEAT_EVENT_TYPE: EmptySerializer()},
        "request",
    )
    published_events = describe_events(
        {event_type: event.serializer for event_type, event in server_events.items()}, "response"
    )
    schemas = (
        generator.registry.build({})["schemas"]
        | result["components"]["schemas"]
        | {"ClientEvents": client_events, "ServerEvents": published_events}
    )
    result["components"]["schemas"] = dict(sorted(schemas.items()))
    return result
