"""The host's SIP controls. They change `SipLine` rows, which the gateway follows."""

from dataclasses import dataclass
from uuid import UUID

from django.db import transaction
from django.db.models import OuterRef, QuerySet, Subquery
from django.shortcuts import get_object_or_404

from conclave.accounts.models import User
from conclave.meetings.models import Meeting
from conclave.meetings.selectors import lock_hosted_meeting
from conclave.meetings.services.equipment import require_open_to_equipment
from conclave.meetings.services.lifecycle import record_meeting_event
from conclave.sip.exceptions import SipNotAllowed
from conclave.sip.heartbeat import require_gateway_host
from conclave.sip.models import SipLine, SipSystem


@dataclass(frozen=True)
class DialIn:
    address: str
    pin: str


@dataclass(frozen=True)
class SipStatus:
    dial_in: DialIn | None
    systems: list[SipSystem]


@transaction.atomic
def get_status(*, meeting_id: UUID, host: User) -> SipStatus:
    meeting = _lock_sip_meeting(meeting_id, host)
    lines = SipLine.objects.filter(meeting=meeting)
    line = lines.dial_in().waiting().first()
    call_state = Subquery(lines.filter(system=OuterRef("id")).values("state"))
    return SipStatus(
        dial_in=DialIn(f"sip:{line.number}@{require_gateway_host()}", line.pin) if line else None,
        systems=list(_get_systems(meeting, host).annotate(call_state=call_state).order_by("name")),
    )


@transaction.atomic
def enable_dial_in(*, meeting_id: UUID, host: User) -> None:
    meeting = _lock_sip_meeting(meeting_id, host)
    ensure_waiting_line(meeting)
    record_meeting_event(action="meeting.configured", actor=host, meeting=meeting, dial_in=True)


@transaction.atomic
def disable_dial_in(*, meeting_id: UUID, host: User) -> None:
    meeting = lock_hosted_meeting(meeting_id=meeting_id, host=host)
    SipLine.objects.dial_in().filter(meeting=meeting).delete()
    record_meeting_event(action="meeting.configured", actor=host, meeting=meeting, dial_in=False)


@transaction.atomic
def dial_system(*, meeting_id: UUID, host: User, system_id: UUID) -> None:
    meeting = _lock_sip_meeting(meeting_id, host)
    system = get_object_or_404(_get_systems(meeting, host), id=system_id)
    system.lines.filter(meeting=meeting, state=SipLine.State.FAILED).delete()
    _, is_created = system.lines.get_or_create(meeting=meeting)
    if is_created:
        record_meeting_event(
            action="sip_system.dialled", actor=host, meeting=meeting, sip_system_id=str(system.id)
        )


@transaction.atomic
def hang_up_system(*, meeting_id: UUID, host: User, system_id: UUID) -> None:
    meeting = lock_hosted_meeting(meeting_id=meeting_id, host=host)
    SipLine.objects.filter(meeting=meeting, system_id=system_id).delete()


def ensure_waiting_line(meeting: Meeting) -> None:
    """While dial-in is on, a meeting has a free line. The caller holds the meeting's row lock."""
    if not SipLine.objects.dial_in().waiting().filter(meeting=meeting).exists():
        SipLine.objects.create(meeting=meeting)


def _lock_sip_meeting(meeting_id: UUID, host: User) -> Meeting:
    meeting = lock_hosted_meeting(meeting_id=meeting_id, host=host)
    require_open_to_equipment(meeting)
    if not meeting.policy.sip_allowed:
        raise SipNotAllowed
    require_gateway_host()
    return meeting


def _get_systems(meeting: Meeting, host: User) -> QuerySet[SipSystem]:
    """A member of another organisation who was made host sees no systems."""
    if meeting.organisation is None or meeting.organisation_id != host.organisation_id:
        return SipSystem.objects.none()
    return meeting.organisation.sip_systems.all()
