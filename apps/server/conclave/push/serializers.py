from rest_framework import serializers

from conclave.push.models import PushSubscription

MAX_TOKEN_LENGTH = 1024
MAX_MUTED_CONVERSATION_COUNT = 1000


class PushStatusSerializer(serializers.Serializer):
    is_enabled = serializers.BooleanField(help_text="Whether the server has a push gateway.")


class PushSubscriptionSerializer(serializers.Serializer):
    platform = serializers.ChoiceField(PushSubscription.Platform.choices)
    token = serializers.CharField(max_length=MAX_TOKEN_LENGTH)
    voip_token = serializers.CharField(max_length=MAX_TOKEN_LENGTH, allow_blank=True)
    message_alert = serializers.CharField(max_length=100, allow_blank=True)
    muted_conversation_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_MUTED_CONVERSATION_COUNT
    )


class PushSkipSerializer(serializers.Serializer):
    id = serializers.UUIDField(
        help_text="A message, call or reminder that the socket has delivered."
    )
