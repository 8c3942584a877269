"""Saves a row and tells everyone who shows it. Callers hold the meeting's row lock."""

from uuid import UUID

from conclave.meetings.events import MEETING_LIST_CHANGE, MEETING_PARTICIPANT, MEETING_UPDATE
from conclave.meetings.models import Meeting, Participant, ParticipantQuerySet
from conclave.meetings.signals import meeting_updated, participant_updated


def get_recipient_ids(participants: ParticipantQuerySet) -> set[UUID]:
    return {participant.recipient_id for participant in participants.only("id", "device_id")}


def save_meeting(meeting: Meeting) -> None:
    meeting.save()
    recipients = Participant.objects.admitted().filter(meeting=meeting)
    MEETING_UPDATE.publish(recipient_ids=get_recipient_ids(recipients), data=meeting)
    meeting_updated.send(sender=Meeting, meeting=meeting)


def save_participant(participant: Participant) -> None:
    participant.save()
    recipients = Participant.objects.admitted().filter(meeting_id=participant.meeting_id)
    if participant.state not in (Participant.State.ADMITTED, Participant.State.REMOVED):
        recipients = recipients.filter(user_id=participant.meeting.host_id)
    MEETING_PARTICIPANT.publish(
        recipient_ids={participant.recipient_id, *get_recipient_ids(recipients)}, data=participant
    )
    participant_updated.send(sender=Participant, participant=participant)


def publish_list_change(meeting: Meeting) -> None:
    invitee_ids = meeting.invitees.values_list("id", flat=True)
    MEETING_LIST_CHANGE.publish(recipient_ids=[meeting.host_id, *invitee_ids], data=meeting)
