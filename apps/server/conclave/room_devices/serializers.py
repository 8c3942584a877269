from rest_framework import serializers

from conclave.common.fields import CodeField, NameField
from conclave.meetings.models import Participant
from conclave.meetings.serializers.schedule import MAX_TITLE_LENGTH
from conclave.room_devices.models import RoomDevice


class RoomDeviceParticipantSerializer(serializers.ModelSerializer):
    meeting_id = serializers.UUIDField(read_only=True)
    meeting_title = serializers.CharField(source="meeting.title", read_only=True)

    class Meta:
        model = Participant
        fields = ["id", "state", "meeting_id", "meeting_title"]
        read_only_fields = fields


class RoomDevicePreviewSerializer(serializers.ModelSerializer):
    """What a member with a valid pairing code sees before confirming."""

    paired_by_id = serializers.UUIDField(read_only=True, allow_null=True)
    paired_by_name = serializers.CharField(
        source="paired_by.display_name", read_only=True, allow_null=True
    )

    class Meta:
        model = RoomDevice
        fields = ["id", "type", "name", "paired_by_id", "paired_by_name"]
        read_only_fields = fields


class RoomDeviceSerializer(RoomDevicePreviewSerializer):
    """`participant` is null unless the device is in a meeting or its waiting room."""

    is_online = serializers.BooleanField(read_only=True)
    participant = RoomDeviceParticipantSerializer(
        source="active_participant", read_only=True, allow_null=True
    )

    class Meta:
        model = RoomDevice
        fields = [*RoomDevicePreviewSerializer.Meta.fields, "paired_at", "is_online", "participant"]
        read_only_fields = fields


class PairingCodeSerializer(serializers.Serializer):
    code = serializers.CharField()
    qr_content = serializers.CharField()
    expires_at = serializers.DateTimeField()


class PairingSerializer(serializers.Serializer):
    code = CodeField()
    device_id = serializers.UUIDField(required=False, help_text="From the QR code.")


class StartOnDeviceSerializer(serializers.Serializer):
    title = NameField(max_graphemes=MAX_TITLE_LENGTH)


class CastSerializer(serializers.Serializer):
    meeting_id = serializers.UUIDField()
