from datetime import datetime
from typing import Any

from django.utils import timezone
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from conclave.accounts.serializers import UserProfileSerializer
from conclave.common.fields import Base64Field
from conclave.messaging.models import MAX_GROUP_MEMBERS, Conversation, Message

# Fits a 1 MiB socket frame as base64, and 64 KiB of JSON-escaped text with keys for 19 devices.
MAX_CIPHERTEXT_BYTES = 640 * 1024
MAX_GROUP_NAME_LENGTH = 200
MAX_ENVELOPE_BATCH_SIZE = 100
MAX_ID_BATCH_SIZE = 1000
DISAPPEAR_SECONDS_CHOICES = [3600, 86_400, 604_800, 2_592_000]
PRESENCE_STATES = ["query", "online", "typing"]


class CounterField(serializers.IntegerField):
    """A sequence or version, limited to the integers that JavaScript represents exactly."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=2**53 - 1, **kwargs)


@extend_schema_field(OpenApiTypes.INT)
class AgeField(serializers.Field):
    """The seconds since a time, which stay correct on a phone whose clock is wrong."""

    def to_representation(self, value: datetime) -> int:
        return int((timezone.now() - value).total_seconds())


class IdListSerializer(serializers.Serializer):
    ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_ID_BATCH_SIZE)


class MessageSendSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    conversation_id = serializers.UUIDField()
    recipient_version = CounterField()
    kind = serializers.ChoiceField([kind for kind in Message.Kind.values if kind != "roster"])
    ciphertext = Base64Field(max_length=MAX_CIPHERTEXT_BYTES)
    disappear_seconds = serializers.IntegerField(allow_null=True, default=None)
    attachment_id = serializers.UUIDField(allow_null=True, default=None)

    def validate_disappear_seconds(self, value: int | None) -> int | None:
        if value is not None and value not in DISAPPEAR_SECONDS_CHOICES:
            raise serializers.ValidationError(
                f"Must be null or one of {DISAPPEAR_SECONDS_CHOICES}, got {value}."
            )
        return value


class MessageSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    conversation_id = serializers.UUIDField()
    sequence = serializers.IntegerField()
    sender_id = serializers.UUIDField()
    sender_device_id = serializers.UUIDField()
    kind = serializers.ChoiceField(Message.Kind.values)
    ciphertext = Base64Field()
    disappear_seconds = serializers.IntegerField(allow_null=True)
    sent_at = serializers.DateTimeField()


class MessageStatusSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    sequence = serializers.IntegerField()
    state = serializers.ChoiceField(Message.State.values)
    sent_at = serializers.DateTimeField()
    seconds_since_read = AgeField(source="read_at", allow_null=True)


class MessageAckSerializer(serializers.Serializer):
    conversation_id = serializers.UUIDField()
    messages = MessageStatusSerializer(many=True)


class ReceiptSerializer(serializers.Serializer):
    conversation_id = serializers.UUIDField()
    state = serializers.ChoiceField(["delivered", "read"])
    sequences = serializers.ListField(
        child=CounterField(), min_length=1, max_length=MAX_ID_BATCH_SIZE
    )


class ConversationReferenceSerializer(serializers.Serializer):
    conversation_id = serializers.UUIDField()


class ConversationStatusSerializer(serializers.Serializer):
    """A conversation as one member sees it."""

    id = serializers.UUIDField(source="conversation_id")
    type = serializers.ChoiceField(Conversation.Type.values, source="conversation.type")
    last_sequence = serializers.IntegerField(source="visible_sequence")
    recipient_version = serializers.IntegerField(source="visible_version")
    disappear_seconds = serializers.IntegerField(
        source="conversation.disappear_seconds", allow_null=True
    )
    read_sequence = serializers.IntegerField()
    seconds_since_read = AgeField(source="read_at", allow_null=True)


class ConversationMemberSerializer(serializers.Serializer):
    user = UserProfileSerializer()
    identity_revision = serializers.IntegerField(allow_null=True)
    identity_key_hash = Base64Field(allow_null=True)


class ChangesQuerySerializer(serializers.Serializer):
    after_sequence = CounterField(default=0)
    after_version = CounterField(default=0)


class ConversationChangesSerializer(serializers.Serializer):
    conversation = ConversationStatusSerializer(source="membership")
    members = ConversationMemberSerializer(many=True, help_text="Current and former members.")
    messages = MessageSerializer(many=True)
    cursor = serializers.IntegerField(help_text="The sequence up to which `messages` is complete.")


class DirectConversationSerializer(serializers.Serializer):
    peer_id = serializers.UUIDField()


class RosterEntrySerializer(serializers.Serializer):
    """`entry` is what members verify. The other fields repeat its change for access control."""

    previous_sequence = CounterField()
    entry = Base64Field(max_length=MAX_CIPHERTEXT_BYTES)
    action = serializers.ChoiceField(
        ["create", "rename", "add", "remove", "promote", "demote", "approve", "leave", "succeed"]
    )
    name = serializers.CharField(max_length=MAX_GROUP_NAME_LENGTH, allow_blank=True, default="")
    user_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_GROUP_MEMBERS, default=list
    )


class OutgoingEnvelopeSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    recipient_device_id = serializers.UUIDField()
    ciphertext = Base64Field(max_length=MAX_CIPHERTEXT_BYTES)


class EnvelopeBatchSerializer(serializers.Serializer):
    envelopes = serializers.ListField(
        child=OutgoingEnvelopeSerializer(), max_length=MAX_ENVELOPE_BATCH_SIZE
    )


class EnvelopeSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    sender_id = serializers.UUIDField(source="sender_device.user_id")
    sender_device_id = serializers.UUIDField()
    ciphertext = Base64Field()


class PresenceSerializer(serializers.Serializer):
    conversation_id = serializers.UUIDField()
    user_id = serializers.UUIDField(read_only=True)
    state = serializers.ChoiceField(PRESENCE_STATES, help_text="A phone answers query with online.")


class SyncStatusSerializer(serializers.Serializer):
    change_count = serializers.IntegerField(
        help_text="The sum of last_sequence and recipient_version over GET /sync."
    )
    has_envelopes = serializers.BooleanField()
