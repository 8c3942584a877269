"""Applies account, device and policy changes to scheduled and live meetings."""

from typing import Any
from uuid import UUID

from django.db.models import Q
from django.dispatch import receiver

from conclave.accounts.models import User
from conclave.accounts.signals import account_deactivated, account_erased
from conclave.devices.signals import devices_revoked
from conclave.meetings.models import CallQuality, Meeting, Participant
from conclave.meetings.selectors import lock_meetings
from conclave.meetings.services.lifecycle import end_meeting
from conclave.meetings.services.presence import evict_participant
from conclave.meetings.services.publishing import save_meeting
from conclave.organisations.models import Organisation
from conclave.organisations.signals import policy_changed


@receiver(devices_revoked)
def evict_revoked_devices(*, device_ids: list[UUID], **kwargs: Any) -> None:
    _evict_participants(Q(device_id__in=device_ids), Participant.State.WITHDRAWN)


@receiver(account_deactivated)
def evict_deactivated_user(*, user: User, **kwargs: Any) -> None:
    _evict_participants(Q(user=user), Participant.State.WITHDRAWN)


@receiver(account_deactivated)
def cancel_deleted_user_meetings(*, user: User, **kwargs: Any) -> None:
    if not user.is_deleted:
        return
    user.meeting_invitations.clear()
    for meeting in lock_meetings().filter(host=user, state=Meeting.State.SCHEDULED):
        meeting.is_cancelled = True
        end_meeting(meeting=meeting, actor=None)


@receiver(account_erased)
def anonymise_quality_reports(*, user: User, **kwargs: Any) -> None:
    CallQuality.objects.filter(user=user).update(user=None)


@receiver(policy_changed)
def apply_policy(*, organisation: Organisation, **kwargs: Any) -> None:
    is_affected = (
        Q(state=Meeting.State.LIVE)
        | Q(ai_captions=True)
        | Q(ai_interpretation=True)
        | Q(ai_minutes=True)
    )
    for meeting in lock_meetings().not_ended().filter(is_affected, organisation=organisation):
        if not organisation.ai_allowed:
            meeting.ai_captions = meeting.ai_interpretation = meeting.ai_minutes = False
        save_meeting(meeting)
    if not organisation.guests_allowed:
        guests = Q(meeting__organisation=organisation, kind=Participant.Kind.GUEST)
        _evict_participants(guests, Participant.State.REMOVED)


def _evict_participants(condition: Q, state: Participant.State) -> None:
    participants = Participant.objects.active().filter(condition)
    for meeting in lock_meetings().not_ended().filter(id__in=participants.values("meeting_id")):
        for participant in participants.filter(meeting=meeting):
            participant.state = state
            evict_participant(participant)
