from typing import Any
from uuid import UUID

from django.dispatch import receiver

from conclave.accounts.models import User
from conclave.accounts.signals import account_erased
from conclave.devices.identities import withdraw_devices
from conclave.devices.models import Identity
from conclave.devices.signals import devices_revoked


@receiver(devices_revoked)
def withdraw_revoked_devices(*, user: User, device_ids: list[UUID], **kwargs: Any) -> None:
    withdraw_devices(user=user, device_ids=device_ids)


@receiver(account_erased)
def erase_identity(*, user: User, **kwargs: Any) -> None:
    Identity.objects.filter(user=user).delete()
