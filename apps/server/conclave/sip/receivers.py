"""Deletes the lines that a change forbids. Deleting a line ends its call."""

from typing import Any

from django.db.models.signals import pre_delete
from django.dispatch import receiver

from conclave.meetings.models import Meeting, Participant
from conclave.meetings.services.equipment import withdraw_equipment
from conclave.meetings.signals import meeting_ended, meeting_updated, participant_updated
from conclave.sip.models import SipLine


# A policy change sends `meeting_updated` for each of the organisation's live meetings.
@receiver([meeting_updated, meeting_ended])
def delete_forbidden_lines(*, meeting: Meeting, **kwargs: Any) -> None:
    if meeting.state != Meeting.State.LIVE or not meeting.policy.sip_allowed:
        SipLine.objects.filter(meeting=meeting).delete()


@receiver(participant_updated)
def delete_removed_participant_line(*, participant: Participant, **kwargs: Any) -> None:
    if participant.kind == Participant.Kind.SIP and participant.state == Participant.State.REMOVED:
        SipLine.objects.filter(participant=participant).delete()


@receiver(pre_delete, sender=SipLine)
def withdraw_line_participant(*, instance: SipLine, **kwargs: Any) -> None:
    if instance.participant:
        withdraw_equipment(instance.participant)
