from typing import Any
from uuid import UUID

from conclave.devices.models import Device
from conclave.messaging.events import ENVELOPE_NEW
from conclave.messaging.models import Envelope


def send_envelopes(*, device: Device, envelopes: list[dict[str, Any]]) -> None:
    """Stores and publishes each envelope. One for a device that is not addressable is dropped."""
    recipients = Device.objects.addressable().filter(
        id__in=[envelope["recipient_device_id"] for envelope in envelopes]
    )
    recipient_ids = set(recipients.values_list("id", flat=True))
    stored_envelopes = Envelope.objects.bulk_create(
        [
            Envelope(sender_device=device, **envelope)
            for envelope in envelopes
            if envelope["recipient_device_id"] in recipient_ids
        ],
        ignore_conflicts=True,
    )
    for envelope in stored_envelopes:
        ENVELOPE_NEW.publish(recipient_ids=[envelope.recipient_device_id], data=envelope)


def delete_envelopes(*, device: Device, envelope_ids: list[UUID]) -> None:
    device.envelopes.filter(id__in=envelope_ids).delete()
