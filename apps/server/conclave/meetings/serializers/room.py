from typing import Any

from rest_framework import serializers

from conclave.common.fields import CodeField, NameField
from conclave.common.languages import LANGUAGE_CHOICES
from conclave.contacts.models import Report
from conclave.contacts.serializers import MAX_NOTE_LENGTH
from conclave.meetings.models import AI_FLAGS, CallQuality, Meeting, Participant

MAX_GUEST_NAME_LENGTH = 40
MAX_ADMISSION_STATEMENT_LENGTH = 128 * 1024


class MeetingIdSerializer(serializers.Serializer):
    id = serializers.UUIDField()


class MeetingPreviewSerializer(serializers.ModelSerializer):
    """What anyone with the link or the code sees before joining."""

    host_id = serializers.UUIDField(read_only=True)
    host_name = serializers.CharField(source="host.display_name", read_only=True)
    guests_allowed = serializers.BooleanField(source="policy.guests_allowed", read_only=True)

    class Meta:
        model = Meeting
        fields = [
            *("id", "title", "host_id", "host_name", "state", "start_at", "duration_min"),
            *("e2ee", "guests_allowed", *AI_FLAGS),
        ]
        read_only_fields = fields


class MeetingStateSerializer(MeetingPreviewSerializer):
    """What the host, invitees and admitted participants see."""

    invite_url = serializers.CharField(read_only=True)
    ai_allowed = serializers.BooleanField(source="policy.ai_allowed", read_only=True)
    waiting_room_required = serializers.BooleanField(
        source="policy.waiting_room_required", read_only=True
    )

    class Meta:
        model = Meeting
        fields = [
            *MeetingPreviewSerializer.Meta.fields,
            *("invite_url", "code", "waiting_room", "screen_sharing_allowed", "ai_allowed"),
            *("waiting_room_required", "started_at", "updated_at"),
        ]
        read_only_fields = fields


class LiveMeetingSerializer(MeetingStateSerializer):
    class Meta:
        model = Meeting
        fields = [*MeetingStateSerializer.Meta.fields, "admission_statement"]
        read_only_fields = fields


class ParticipantSerializer(serializers.ModelSerializer):
    meeting_id = serializers.UUIDField(read_only=True)
    user_id = serializers.UUIDField(read_only=True, allow_null=True)
    display_name = serializers.CharField(read_only=True)

    class Meta:
        model = Participant
        fields = [
            *("id", "meeting_id", "kind", "user_id", "display_name", "state", "is_hand_raised"),
            *("caption_lang", "spoken_lang", "interpret_lang", "updated_at"),
        ]
        read_only_fields = fields


class RelayCredentialsSerializer(serializers.Serializer):
    url = serializers.CharField()
    token = serializers.CharField()


class AttendanceSerializer(serializers.Serializer):
    """The caller's view of a meeting. Only `participant` is set until they are admitted."""

    participant = ParticipantSerializer()
    meeting = LiveMeetingSerializer(allow_null=True)
    roster = ParticipantSerializer(many=True)
    connected_count = serializers.IntegerField()
    relay = RelayCredentialsSerializer(allow_null=True)


class GuestAttendanceSerializer(serializers.Serializer):
    guest_token = serializers.CharField()
    attendance = AttendanceSerializer()


class InviteSerializer(serializers.Serializer):
    invite_token = serializers.CharField(max_length=64, required=False)
    code = CodeField(required=False)

    def validate_invite_token(self, invite_token: str) -> str:
        return invite_token.lower()


class JoinSerializer(InviteSerializer):
    caption_lang = serializers.ChoiceField(LANGUAGE_CHOICES, required=False)
    spoken_lang = serializers.ChoiceField(LANGUAGE_CHOICES, required=False)


class GuestJoinSerializer(JoinSerializer):
    guest_name = NameField(max_graphemes=MAX_GUEST_NAME_LENGTH)
    guest_token = serializers.CharField(
        max_length=1024, required=False, help_text="The token of an earlier join, to resume it."
    )


class ParticipantUpdateSerializer(serializers.ModelSerializer):
    class Meta:
        model = Participant
        fields = ["is_hand_raised", "caption_lang", "spoken_lang", "interpret_lang"]


class MeetingSettingsSerializer(serializers.ModelSerializer):
    class Meta:
        model = Meeting
        fields = [*AI_FLAGS, "waiting_room", "screen_sharing_allowed", "admission_statement"]
        extra_kwargs = {"admission_statement": {"max_length": MAX_ADMISSION_STATEMENT_LENGTH}}


class GuestReportSerializer(serializers.Serializer):
    reason = serializers.ChoiceField(Report.Reason.choices)
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True)


class CallQualitySerializer(serializers.ModelSerializer):
    class Meta:
        model = CallQuality
        fields = ["rtt_ms", "loss_pct", "resolution"]
        extra_kwargs: dict[str, Any] = {
            "rtt_ms": {"max_value": 60_000},
            "loss_pct": {"min_value": 0, "max_value": 100},
        }
