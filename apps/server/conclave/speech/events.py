from conclave.meetings.serializers.room import MeetingIdSerializer
from conclave.realtime.events import ServerEvent
from conclave.speech.serializers import CaptionSerializer

# To the connected participants who read the caption's language.
SPEECH_CAPTION = ServerEvent("speech.caption", CaptionSerializer)
# To admitted participants, who then fetch their own status.
SPEECH_STATUS_CHANGE = ServerEvent("speech.status_change", MeetingIdSerializer)
