"""Shares meetings among agent processes. Expiry uses the database's clock."""

from datetime import timedelta
from uuid import UUID

from django.db.models import Q, QuerySet
from django.db.models.functions import Now

from conclave.meetings.models import Meeting, Participant
from conclave.meetings.services.publishing import get_recipient_ids
from conclave.speech.events import SPEECH_STATUS_CHANGE
from conclave.speech.models import AgentLease, FeatureStatus

LEASE_DURATION = timedelta(seconds=15)


def get_meetings_needing_agent() -> QuerySet[Meeting]:
    is_ai_enabled = Q(ai_captions=True) | Q(ai_interpretation=True) | Q(ai_minutes=True)
    return Meeting.objects.filter(is_ai_enabled, state=Meeting.State.LIVE, e2ee=False)


def claim_meeting(*, agent_id: UUID) -> Meeting | None:
    AgentLease.objects.filter(expires_at__lte=Now()).delete()
    meeting = get_meetings_needing_agent().filter(agent_lease=None).order_by("started_at").first()
    if meeting is None:
        return None
    _, is_claimed = AgentLease.objects.get_or_create(
        meeting=meeting, defaults={"agent_id": agent_id, "expires_at": Now() + LEASE_DURATION}
    )
    return meeting if is_claimed else None


def renew_lease(*, agent_id: UUID, meeting_id: UUID) -> bool:
    """Returns False if the lease was lost, or the meeting no longer needs an agent."""
    leases = AgentLease.objects.filter(
        agent_id=agent_id, meeting__in=get_meetings_needing_agent().filter(id=meeting_id)
    )
    return leases.update(expires_at=Now() + LEASE_DURATION) > 0


def release_lease(*, agent_id: UUID, meeting_id: UUID) -> None:
    AgentLease.objects.filter(agent_id=agent_id, meeting_id=meeting_id).delete()


def report_status(*, meeting_id: UUID, **statuses: FeatureStatus) -> None:
    """Sets status fields of the meeting's lease, and tells participants if one changed."""
    if AgentLease.objects.filter(meeting_id=meeting_id).exclude(**statuses).update(**statuses):
        recipient_ids = get_recipient_ids(Participant.objects.admitted().filter(meeting=meeting_id))
        SPEECH_STATUS_CHANGE.publish(recipient_ids=recipient_ids, data={"id": meeting_id})
