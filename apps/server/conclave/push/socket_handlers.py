from typing import Any

from conclave.devices.models import Device
from conclave.messaging.throttles import check_event_rate
from conclave.push.serializers import PushSkipSerializer
from conclave.push.services import skip_push
from conclave.realtime.handlers import handle_event


@handle_event("push.skip", PushSkipSerializer)
def handle_push_skip(device: Device, data: dict[str, Any]) -> None:
    check_event_rate(scope="push_skip", user_id=device.user_id)
    skip_push(device_id=device.id, event_id=data["id"])
