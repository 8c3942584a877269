from conclave.messaging import serializers
from conclave.realtime.events import ServerEvent

MESSAGE_NEW = ServerEvent("message.new", serializers.MessageSerializer)
MESSAGE_ACK = ServerEvent("message.ack", serializers.MessageAckSerializer)
ENVELOPE_NEW = ServerEvent("envelope.new", serializers.EnvelopeSerializer)
CONVERSATION_CHANGED = ServerEvent(
    "conversation.changed", serializers.ConversationReferenceSerializer
)
CONVERSATION_READ = ServerEvent("conversation.read", serializers.ConversationStatusSerializer)
PRESENCE = ServerEvent("presence", serializers.PresenceSerializer)
SYNC_STATUS = ServerEvent("sync.status", serializers.SyncStatusSerializer)
