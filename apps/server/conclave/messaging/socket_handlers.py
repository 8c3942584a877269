from typing import Any

from conclave.devices.models import Device
from conclave.devices.permissions import require_keys
from conclave.messaging import serializers
from conclave.messaging.events import MESSAGE_ACK, SYNC_STATUS
from conclave.messaging.services.conversations import relay_presence
from conclave.messaging.services.envelopes import delete_envelopes
from conclave.messaging.services.receipts import record_receipt
from conclave.messaging.services.sending import send_message
from conclave.messaging.services.sync import get_sync_status
from conclave.messaging.throttles import check_event_rate
from conclave.realtime.events import EmptySerializer, Frame
from conclave.realtime.handlers import handle_event


@handle_event("message.send", serializers.MessageSendSerializer)
def handle_message_send(device: Device, data: dict[str, Any]) -> Frame:
    require_keys(device)
    check_event_rate(scope="message_send", user_id=device.user_id)
    message = send_message(device=device, message_id=data.pop("id"), **data)
    return MESSAGE_ACK.create_frame(
        {"conversation_id": message.conversation_id, "messages": [message]}
    )


@handle_event("message.ack", serializers.ReceiptSerializer)
def handle_message_ack(device: Device, data: dict[str, Any]) -> None:
    require_keys(device)
    record_receipt(user_id=device.user_id, **data)


@handle_event("envelope.ack", serializers.IdListSerializer)
def handle_envelope_ack(device: Device, data: dict[str, Any]) -> None:
    require_keys(device)
    delete_envelopes(device=device, envelope_ids=data["ids"])


@handle_event("presence", serializers.PresenceSerializer)
def handle_presence(device: Device, data: dict[str, Any]) -> None:
    require_keys(device)
    check_event_rate(scope="presence", user_id=device.user_id)
    relay_presence(user_id=device.user_id, **data)


@handle_event("sync.check", EmptySerializer)
def handle_sync_check(device: Device, data: dict[str, Any]) -> Frame:
    require_keys(device)
    return SYNC_STATUS.create_frame(get_sync_status(device=device))
