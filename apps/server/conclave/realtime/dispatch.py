"""Turns the text of a client frame into a handler call and a reply."""

import json
import logging
from typing import Any

from django.http import Http404
from drf_standardized_errors.formatter import flatten_errors
from rest_framework import exceptions, status

from conclave.common.threads import run_in_thread
from conclave.realtime.events import ERROR, OK, Frame
from conclave.realtime.handlers import EventHandler, event_handlers

MAX_FRAME_BYTES = 1024 * 1024
HEARTBEAT_EVENT_TYPE = "heartbeat"

logger = logging.getLogger(__name__)


class FrameTooLarge(exceptions.APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "frame_too_large"
    default_detail = f"A frame must be at most {MAX_FRAME_BYTES} bytes."


class MalformedFrame(exceptions.ParseError):
    default_code = "malformed_frame"
    default_detail = (
        "A frame must be JSON text of the form {type: string, data: object, ref?: int}."
    )


class UnknownEvent(exceptions.ParseError):
    default_code = "unknown_event"
    default_detail = "The frame's type is not an event that clients can send."


async def dispatch_frame(principal: object, text: str) -> Frame | None:
    """Returns the reply to `text`. A frame with a `ref` always has one, with the same `ref`."""
    ref = None
    try:
        event_type, data, ref = _parse_frame(text)
        reply = await _dispatch_event(principal, event_type, data)
    except exceptions.APIException as error:
        reply = _create_error_frame(error)
    except Http404:
        reply = _create_error_frame(exceptions.NotFound())
    except Exception:
        logger.exception("A socket event handler failed.")
        reply = _create_error_frame(exceptions.APIException())
    if ref is None:
        return reply
    return {**(reply or OK.create_frame({})), "ref": ref}


def _parse_frame(text: str) -> tuple[str, dict[str, Any], int | None]:
    if len(text.encode()) > MAX_FRAME_BYTES:
        raise FrameTooLarge
    try:
        frame = json.loads(text)
    except (ValueError, RecursionError) as error:
        raise MalformedFrame from error
    match frame:
        case {"type": str(event_type), "data": dict(data), "ref": int(ref)}:
            return event_type, data, ref
        case {"type": str(event_type), "data": dict(data)} if "ref" not in frame:
            return event_type, data, None
    raise MalformedFrame


async def _dispatch_event(principal: object, event_type: str, data: object) -> Frame | None:
    if event_type == HEARTBEAT_EVENT_TYPE:
        return None
    handler = event_handlers.get(event_type)
    if handler is None:
        raise UnknownEvent
    if not isinstance(principal, handler.principal_types):
        raise exceptions.PermissionDenied
    return await run_in_thread(_run_handler, handler, principal, data)


def _run_handler(handler: EventHandler, principal: object, data: object) -> Frame | None:
    return handler.function(principal, handler.serializer.run_validation(data))


def _create_error_frame(exception: exceptions.APIException) -> Frame:
    error = flatten_errors(exception.detail)[0]
    detail = f"{error.attr}: {error.detail}" if error.attr else error.detail
    return ERROR.create_frame(
        {"status": exception.status_code, "code": error.code, "detail": detail}
    )
