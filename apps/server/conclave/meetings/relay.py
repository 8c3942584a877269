"""The LiveKit server API. It takes room names and identities, so calls can use it too."""

import time
from collections.abc import Awaitable, Callable, Iterable
from datetime import timedelta
from typing import TypeVar

import aiohttp
from asgiref.sync import async_to_sync
from django.conf import settings
from livekit import api
from rest_framework import status
from rest_framework.exceptions import APIException, PermissionDenied

# The relay refreshes the token of a connected participant, so this only has to cover connecting.
TOKEN_LIFETIME = timedelta(minutes=2)
REQUEST_TIMEOUT_SECONDS = 5
EMPTY_ROOM_TIMEOUT = timedelta(minutes=10)

Result = TypeVar("Result")


class RelayUnavailable(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "relay_unavailable"
    default_detail = "The media relay did not respond."


def call_relay(request: Callable[[api.LiveKitAPI], Awaitable[Result]]) -> Result | None:
    """Returns the result of `request`, or `None` if its room or participant does not exist."""

    async def send_request() -> Result:
        async with api.LiveKitAPI(
            settings.RELAY_API_URL,
            settings.RELAY_API_KEY,
            settings.RELAY_API_SECRET,
            timeout=aiohttp.ClientTimeout(total=REQUEST_TIMEOUT_SECONDS),
        ) as client:
            return await request(client)

    try:
        return async_to_sync(send_request)()
    except api.ServerError as error:
        if error.code == api.ServerErrorCode.NOT_FOUND:
            return None
        raise RelayUnavailable from error
    except (aiohttp.ClientError, TimeoutError) as error:
        raise RelayUnavailable from error


def create_token(*, room_name: str, identity: str, name: str, can_share_screen: bool) -> str:
    sources = [api.TrackSource.Name(source).lower() for source in _get_sources(can_share_screen)]
    return (
        api.AccessToken(settings.RELAY_API_KEY, settings.RELAY_API_SECRET)
        .with_identity(identity)
        .with_name(name)
        .with_ttl(TOKEN_LIFETIME)
        .with_grants(api.VideoGrants(room_join=True, room=room_name, can_publish_sources=sources))
        .to_jwt()
    )


def create_room(*, room_name: str, max_participant_count: int) -> None:
    """Creates the room unless it exists."""
    timeout_seconds = int(EMPTY_ROOM_TIMEOUT.total_seconds())
    request = api.CreateRoomRequest(
        name=room_name,
        max_participants=max_participant_count,
        empty_timeout=timeout_seconds,
        departure_timeout=timeout_seconds,
    )
    call_relay(lambda client: client.room.create_room(request))


def delete_room(*, room_name: str) -> None:
    call_relay(lambda client: client.room.delete_room(api.DeleteRoomRequest(room=room_name)))


def list_participants(*, room_name: str) -> list[api.ParticipantInfo]:
    request = api.ListParticipantsRequest(room=room_name)
    response = call_relay(lambda client: client.room.list_participants(request))
    return list(response.participants) if response else []


def remove_participant(*, room_name: str, identity: str) -> None:
    """Disconnects `identity` and revokes every token that it has been issued."""
    request = api.RoomParticipantIdentity(
        room=room_name, identity=identity, revoke_token_ts=int(time.time()) + 1
    )
    call_relay(lambda client: client.room.remove_participant(request))


def mute_microphones(*, room_name: str, identities: Iterable[str]) -> None:
    target_identities = set(identities)
    for participant in list_participants(room_name=room_name):
        if participant.identity not in target_identities:
            continue
        for track in participant.tracks:
            if track.source == api.TrackSource.MICROPHONE and not track.muted:
                _mute_track(room_name, participant.identity, track.sid)


def set_screen_share_permission(*, room_name: str, identity: str, can_share_screen: bool) -> None:
    """Withdrawing the permission also stops a screen that `identity` is sharing."""
    permission = api.ParticipantPermission(
        can_subscribe=True,
        can_publish=True,
        can_publish_data=True,
        can_publish_sources=_get_sources(can_share_screen),
    )
    request = api.UpdateParticipantRequest(room=room_name, identity=identity, permission=permission)
    call_relay(lambda client: client.room.update_participant(request))


def verify_webhook(*, body: bytes, authorization_header: str) -> api.WebhookEvent:
    verifier = api.TokenVerifier(settings.RELAY_API_KEY, settings.RELAY_API_SECRET)
    try:
        return api.WebhookReceiver(verifier).receive(body.decode(), authorization_header)
    # The SDK raises the base `Exception` class for a body that does not match its signed hash.
    except Exception as error:
        raise PermissionDenied("The webhook signature is invalid.") from error


def _mute_track(room_name: str, identity: str, track_id: str) -> None:
    request = api.MuteRoomTrackRequest(
        room=room_name, identity=identity, track_sid=track_id, muted=True
    )
    call_relay(lambda client: client.room.mute_published_track(request))


def _get_sources(can_share_screen: bool) -> "list[api.TrackSource]":
    sources = [api.TrackSource.CAMERA, api.TrackSource.MICROPHONE]
    return [*sources, api.TrackSource.SCREEN_SHARE] if can_share_screen else sources
