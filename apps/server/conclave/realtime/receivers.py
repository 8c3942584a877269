from typing import Any
from uuid import UUID

from django.dispatch import receiver

from conclave.accounts.models import User
from conclave.accounts.signals import account_deactivated, password_changed
from conclave.devices.signals import devices_revoked
from conclave.realtime.events import close_sockets


@receiver(devices_revoked)
def close_device_sockets(*, device_ids: list[UUID], **kwargs: Any) -> None:
    close_sockets(recipient_ids=device_ids)


@receiver([account_deactivated, password_changed])
def close_user_sockets(*, user: User, **kwargs: Any) -> None:
    close_sockets(recipient_ids=[user.id])
