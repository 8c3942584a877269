from conclave.meetings.serializers.room import (
    LiveMeetingSerializer,
    MeetingIdSerializer,
    MeetingPreviewSerializer,
    ParticipantSerializer,
)
from conclave.realtime.events import ServerEvent

# To a participant who was waiting and may now connect.
MEETING_ADMIT = ServerEvent("meeting.admit", ParticipantSerializer)
# To the room; while the participant is waiting, only to them and the host.
MEETING_PARTICIPANT = ServerEvent("meeting.participant", ParticipantSerializer)
# To admitted participants.
MEETING_UPDATE = ServerEvent("meeting.update", LiveMeetingSerializer)
# To admitted and waiting participants.
MEETING_END = ServerEvent("meeting.end", MeetingIdSerializer)
# To the host and invitees.
MEETING_LIST_CHANGE = ServerEvent("meeting.list_change", MeetingIdSerializer)
MEETING_REMINDER = ServerEvent("meeting.reminder", MeetingPreviewSerializer)
