"""The host's controls."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from conclave.accounts.models import User
from conclave.meetings import exceptions, relay
from conclave.meetings.models import AI_FLAGS, Meeting, Participant
from conclave.meetings.selectors import lock_hosted_meeting
from conclave.meetings.services.admission import can_share_screen
from conclave.meetings.services.lifecycle import end_meeting, grant_admission, record_meeting_event
from conclave.meetings.services.presence import mark_disconnected
from conclave.meetings.services.publishing import (
    publish_list_change,
    save_meeting,
    save_participant,
)


@transaction.atomic
def update_settings(*, meeting_id: UUID, host: User, changes: dict[str, Any]) -> Meeting:
    meeting = lock_hosted_meeting(meeting_id=meeting_id, host=host)
    if any(changes.get(flag) for flag in AI_FLAGS):
        if meeting.e2ee:
            raise exceptions.AiUnavailableWithEncryption
        if not meeting.policy.ai_allowed:
            raise exceptions.AiNotAllowed
    for field, value in changes.items():
        setattr(meeting, field, value)
    save_meeting(meeting)

    if flags := {field: value for field, value in changes.items() if isinstance(value, bool)}:
        record_meeting_event(action="meeting.configured", actor=host, meeting=meeting, **flags)
    if "screen_sharing_allowed" in changes:
        _update_permissions(meeting.participants.filter(state=Participant.State.ADMITTED))
    return meeting


@transaction.atomic
def admit_participant(*, meeting_id: UUID, host: User, participant_id: UUID) -> None:
    participant = _lock_target(meeting_id, host, participant_id)
    is_live = participant.meeting.state == Meeting.State.LIVE
    if is_live and participant.state in Participant.WAITING_STATES:
        grant_admission(participant)
        _record_action("participant.admitted", host, participant)


@transaction.atomic
def deny_participant(*, meeting_id: UUID, host: User, participant_id: UUID) -> None:
    participant = _lock_target(meeting_id, host, participant_id)
    if participant.state in Participant.WAITING_STATES:
        participant.state = Participant.State.DENIED
        save_participant(participant)
        _record_action("participant.denied", host, participant)


@transaction.atomic
def remove_participant(*, meeting_id: UUID, host: User, participant_id: UUID) -> None:
    participant = _lock_target(meeting_id, host, participant_id)
    participant.state = Participant.State.REMOVED
    mark_disconnected(participant)
    _record_action("participant.removed", host, participant)
    # Inside the transaction: if the relay does not confirm, the host must not be told it worked.
    relay.remove_participant(room_name=participant.meeting.room_name, identity=str(participant.id))


@transaction.atomic
def mute_participant(*, meeting_id: UUID, host: User, participant_id: UUID) -> None:
    participant = _lock_target(meeting_id, host, participant_id)
    room_name = participant.meeting.room_name
    relay.mute_microphones(room_name=room_name, identities=[str(participant.id)])


@transaction.atomic
def transfer_host(*, meeting_id: UUID, host: User, participant_id: UUID) -> None:
    successor = _lock_target(meeting_id, host, participant_id)
    if successor.user is None or not successor.relay_session_id:
        raise exceptions.InvalidHost
    meeting = successor.meeting
    meeting.host = successor.user
    meeting.invitees.add(host)
    meeting.invitees.remove(successor.user)
    save_meeting(meeting)
    publish_list_change(meeting)
    _record_action("participant.promoted", host, successor)
    if not meeting.screen_sharing_allowed:
        _update_permissions(meeting.participants.filter(user__in=[host, successor.user]))


@transaction.atomic
def mute_all(*, meeting_id: UUID, host: User) -> None:
    meeting = lock_hosted_meeting(meeting_id=meeting_id, host=host)
    participant_ids = meeting.participants.exclude(user=host).values_list("id", flat=True)
    relay.mute_microphones(room_name=meeting.room_name, identities=list(map(str, participant_ids)))


@transaction.atomic
def end_for_all(*, meeting_id: UUID, host: User) -> None:
    end_meeting(meeting=lock_hosted_meeting(meeting_id=meeting_id, host=host), actor=host)


def _lock_target(meeting_id: UUID, host: User, participant_id: UUID) -> Participant:
    meeting = lock_hosted_meeting(meeting_id=meeting_id, host=host)
    return get_object_or_404(meeting.participants.exclude(user=host), id=participant_id)


def _update_permissions(participants: Iterable[Participant]) -> None:
    for participant in participants:
        relay.set_screen_share_permission(
            room_name=participant.meeting.room_name,
            identity=str(participant.id),
            can_share_screen=can_share_screen(participant),
        )


def _record_action(action: str, host: User, participant: Participant) -> None:
    record_meeting_event(
        action=action, actor=host, meeting=participant.meeting, participant_id=str(participant.id)
    )
