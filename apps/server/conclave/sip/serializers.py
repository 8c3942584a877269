from rest_framework import serializers

from conclave.sip.models import SipLine


class SipDialInSerializer(serializers.Serializer):
    address = serializers.CharField()
    pin = serializers.CharField()


class SipSystemSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    call_state = serializers.ChoiceField(SipLine.State.choices, allow_null=True)


class SipStatusSerializer(serializers.Serializer):
    dial_in = SipDialInSerializer(allow_null=True)
    systems = SipSystemSerializer(many=True)
