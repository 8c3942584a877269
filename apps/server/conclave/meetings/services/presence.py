"""Mirrors the relay's connections, from its webhooks and from a periodic comparison."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone
from livekit.api import WebhookEvent

from conclave.meetings import relay
from conclave.meetings.models import Meeting, Participant
from conclave.meetings.relay_tasks import remove_relay_participant
from conclave.meetings.selectors import lock_meetings
from conclave.meetings.services.lifecycle import record_meeting_event
from conclave.meetings.services.publishing import save_participant

DISCONNECTION_EVENTS = ("participant_left", "participant_connection_aborted")


@transaction.atomic
def handle_relay_event(event: WebhookEvent) -> None:
    if event.event not in ("participant_joined", *DISCONNECTION_EVENTS):
        return
    try:
        meeting_id, participant_id = UUID(event.room.name), UUID(event.participant.identity)
    except ValueError:
        # The room is not a meeting, or the identity is the meeting agent's.
        return
    meeting = lock_meetings().filter(id=meeting_id, state=Meeting.State.LIVE).first()
    participant = meeting.participants.filter(id=participant_id).first() if meeting else None
    if meeting is None or participant is None:
        return

    if event.event == "participant_joined":
        _mark_connected(participant, event.participant.sid)
    # After a rejoin, the old connection's event can arrive later than the new one's.
    elif participant.relay_session_id == event.participant.sid:
        mark_disconnected(participant)
    _update_empty_since(meeting)


def synchronise_presence(meeting: Meeting) -> None:
    """Corrects what lost webhooks left behind. The caller holds the meeting's row lock."""
    connections = relay.list_participants(room_name=meeting.room_name)
    session_ids = {connection.identity: connection.sid for connection in connections}
    for participant in meeting.participants.select_related("user"):
        session_id = session_ids.get(str(participant.id), "")
        if session_id:
            _mark_connected(participant, session_id)
        elif participant.relay_session_id:
            mark_disconnected(participant)
    _update_empty_since(meeting)


def evict_participant(participant: Participant) -> None:
    """Saves the participant as disconnected, and has the relay revoke their tokens."""
    mark_disconnected(participant)
    transaction.on_commit(
        lambda: remove_relay_participant.delay(
            room_name=participant.meeting.room_name, identity=str(participant.id)
        )
    )


def mark_disconnected(participant: Participant) -> None:
    if participant.relay_session_id:
        participant.relay_session_id = ""
        participant.left_at = timezone.now()
    save_participant(participant)


def _mark_connected(participant: Participant, session_id: str) -> None:
    if participant.state != Participant.State.ADMITTED:
        evict_participant(participant)
        return
    if participant.relay_session_id == session_id:
        return
    if participant.joined_at is None:
        participant.joined_at = timezone.now()
        record_meeting_event(
            action="meeting.joined",
            actor=participant.user,
            meeting=participant.meeting,
            participant_id=str(participant.id),
        )
    participant.relay_session_id = session_id
    participant.left_at = None
    save_participant(participant)


def _update_empty_since(meeting: Meeting) -> None:
    is_occupied = Participant.objects.connected().filter(meeting=meeting).exists()
    meeting.empty_since = None if is_occupied else meeting.empty_since or timezone.now()
    meeting.save(update_fields=["empty_since"])
