from collections.abc import Iterable
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from conclave.accounts.models import User
from conclave.audit.services import record_event
from conclave.common.mail import queue_mail
from conclave.devices.models import Device
from conclave.devices.signals import devices_revoked


@transaction.atomic
def revoke_devices(*, user: User, device_ids: Iterable[UUID], actor: User) -> None:
    """Revokes those of `device_ids` that belong to `user` and are still active."""
    devices = list(Device.objects.active().filter(user=user, id__in=device_ids).select_for_update())
    if not devices:
        return
    revoked_ids = [device.id for device in devices]
    Device.objects.filter(id__in=revoked_ids).update(revoked_at=timezone.now(), push_token="")
    for device in devices:
        record_event(action="device.revoked", actor=actor, target=device)
    devices_revoked.send(sender=Device, user=user, device_ids=revoked_ids)


def revoke_all_devices(*, user: User, actor: User) -> None:
    revoke_devices(user=user, device_ids=user.devices.values_list("id", flat=True), actor=actor)


@transaction.atomic
def revoke_device_as_administrator(*, device: Device, actor: User) -> None:
    """Also asks the user to replace the account key, which only one of their phones can do."""
    if device.revoked_at is not None:
        return
    revoke_devices(user=device.user, device_ids=[device.id], actor=actor)
    if device.has_keys:
        Device.objects.filter(id=device.id).update(is_key_exposed=True)
        queue_mail(
            recipient=device.user,
            template_name="devices/device_revoked.txt",
            context={"device_name": device.name},
        )
