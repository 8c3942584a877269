from rest_framework import serializers

from conclave.accounts.serializers import UserProfileSerializer
from conclave.calls.models import Call
from conclave.meetings.serializers.room import RelayCredentialsSerializer


class CallSerializer(serializers.ModelSerializer):
    caller = UserProfileSerializer()
    callee = UserProfileSerializer()
    caller_device_id = serializers.UUIDField()
    callee_device_id = serializers.UUIDField(allow_null=True, help_text="The device that answered.")

    class Meta:
        model = Call
        fields = [
            "id",
            "caller",
            "callee",
            "caller_device_id",
            "callee_device_id",
            "has_video",
            "state",
            "remaining_ring_ms",
            "created_at",
            "answered_at",
            "ended_at",
        ]
        read_only_fields = fields


class CallStartSerializer(serializers.Serializer):
    call_id = serializers.UUIDField()
    callee_id = serializers.UUIDField()
    has_video = serializers.BooleanField()


class CallFilterSerializer(serializers.Serializer):
    filter = serializers.ChoiceField(["all", "missed"], default="all")


class CurrentCallSerializer(serializers.Serializer):
    call = CallSerializer(allow_null=True)


class CallConnectionSerializer(serializers.Serializer):
    """`relay` is set only while the call is active on the requesting device."""

    call = CallSerializer()
    relay = RelayCredentialsSerializer(allow_null=True)
