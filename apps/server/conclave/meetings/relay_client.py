"""For server processes that join a relay room themselves."""

from django.conf import settings
from livekit import rtc

CONNECT_TIMEOUT_SECONDS = 10


async def connect_to_microphones(room: rtc.Room, token: str) -> None:
    """Connects `room`, and subscribes to present and future microphone tracks only."""
    room.on("track_published", lambda publication, _: _subscribe_if_microphone(publication))
    options = rtc.RoomOptions(auto_subscribe=False, connect_timeout=CONNECT_TIMEOUT_SECONDS)
    await room.connect(settings.RELAY_API_URL, token, options)
    for connection in room.remote_participants.values():
        for publication in connection.track_publications.values():
            _subscribe_if_microphone(publication)


def _subscribe_if_microphone(publication: rtc.RemoteTrackPublication) -> None:
    if publication.source == rtc.TrackSource.SOURCE_MICROPHONE:
        publication.set_subscribed(True)
