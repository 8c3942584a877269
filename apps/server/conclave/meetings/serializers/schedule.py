from rest_framework import serializers

from conclave.accounts.serializers import UserProfileSerializer
from conclave.common.fields import NameField
from conclave.meetings.models import MAX_PARTICIPANT_COUNT, Meeting
from conclave.meetings.serializers.room import MeetingStateSerializer
from conclave.meetings.time_zones import get_time_zone_names

MAX_TITLE_LENGTH = 100
MAX_DURATION_MIN = 24 * 60
MAX_OCCURRENCE_COUNT = 52


class MeetingSerializer(MeetingStateSerializer):
    """An item of the Meetings list. The counts are annotations of `get_visible_meetings`."""

    connected_count = serializers.IntegerField(read_only=True)
    attendee_count = serializers.IntegerField(read_only=True)
    has_attended = serializers.BooleanField(read_only=True)
    has_minutes = serializers.BooleanField(read_only=True)

    class Meta:
        model = Meeting
        fields = [
            *MeetingStateSerializer.Meta.fields,
            *("time_zone", "recurrence", "ended_at", "is_cancelled"),
            *("connected_count", "attendee_count", "has_attended", "has_minutes"),
        ]
        read_only_fields = fields


class OccurrenceSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    start_at = serializers.DateTimeField()


class MeetingDetailsSerializer(serializers.Serializer):
    meeting = MeetingSerializer()
    start_date = serializers.DateField(help_text="The date in the meeting's time zone.")
    start_time = serializers.TimeField(format="%H:%M")
    invitees = UserProfileSerializer(many=True)
    following_occurrences = OccurrenceSerializer(many=True)


class MeetingFilterSerializer(serializers.Serializer):
    period = serializers.ChoiceField(["upcoming", "past"])


class InstantMeetingSerializer(serializers.Serializer):
    title = NameField(max_graphemes=MAX_TITLE_LENGTH)
    e2ee = serializers.BooleanField()


class MeetingPlanSerializer(InstantMeetingSerializer):
    start_date = serializers.DateField(help_text="The date in `time_zone`.")
    start_time = serializers.TimeField(help_text="The wall-clock time in `time_zone`.")
    time_zone = serializers.CharField(help_text="An IANA name, such as Europe/Paris.")
    duration_min = serializers.IntegerField(min_value=5, max_value=MAX_DURATION_MIN)
    waiting_room = serializers.BooleanField()
    invitee_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_PARTICIPANT_COUNT - 1
    )

    def validate_time_zone(self, time_zone: str) -> str:
        if time_zone not in get_time_zone_names():
            raise serializers.ValidationError("Must be an IANA time zone name.")
        return time_zone


class ScheduleSerializer(MeetingPlanSerializer):
    recurrence = serializers.ChoiceField(Meeting.Recurrence.choices)
    occurrence_count = serializers.IntegerField(min_value=1, max_value=MAX_OCCURRENCE_COUNT)


class SeriesScopeSerializer(serializers.Serializer):
    include_following = serializers.BooleanField(
        help_text="Whether the change also applies to the later occurrences of the series."
    )


class MeetingEditSerializer(MeetingPlanSerializer, SeriesScopeSerializer):
    pass


class TimeZonesSerializer(serializers.Serializer):
    time_zones = serializers.ListField(child=serializers.CharField())
