import hashlib
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db import transaction
from django.db.models import F, OuterRef, QuerySet
from django.utils import timezone

from conclave.accounts.models import User
from conclave.audit.services import record_event
from conclave.common.mail import queue_mail
from conclave.devices.exceptions import InvalidDeviceList, StaleDeviceList
from conclave.devices.models import Device, Identity
from conclave.devices.prekeys import delete_prekeys, publish_prekeys
from conclave.devices.revocation import revoke_devices
from conclave.devices.serializers import ListedDeviceSerializer
from conclave.devices.signals import account_key_replaced, identity_changed
from conclave.devices.signatures import DeviceList, verify_device_list


def get_identities(*, user_ids: list[UUID]) -> QuerySet[Identity]:
    active_devices = Device.objects.addressable().filter(user_id=OuterRef("user_id"))
    return (
        Identity.objects.filter(user_id__in=user_ids)
        .select_related("user__organisation")
        .annotate(active_device_ids=ArraySubquery(active_devices.values("id")))
    )


@transaction.atomic
def publish_identity(
    *, device: Device, device_list: DeviceList, prekeys: dict[str, Any] | None = None
) -> None:
    """Replaces the user's device list. `prekeys` is given when `device` has new keys."""
    user = User.objects.select_for_update(no_key=True).get(id=device.user_id)
    verify_device_list(user_id=user.id, device_list=device_list)
    identity_keys = {
        entry["id"]: entry["identity_key"]
        for entry in device_list["devices"]
        if not entry["is_retired"]
    }
    if device.id not in identity_keys or not (prekeys or device.has_keys):
        raise InvalidDeviceList("The calling device must be in devices and must have prekeys.")

    identity = Identity.objects.filter(user=user).first() or Identity(user=user)
    is_same_key = identity.account_key == device_list["account_key"]
    is_replacement = bool(identity.account_key) and not is_same_key
    if is_same_key and device_list["version"] != identity.version + 1:
        raise StaleDeviceList

    if prekeys:
        Device.objects.filter(id=device.id).update(identity_public_key=identity_keys[device.id])
        delete_prekeys(device_ids=[device.id])
        publish_prekeys(device=device, **prekeys)
        if is_replacement:
            identity.history_starts_at = timezone.now()
    _save_device_list(identity, device_list)
    if is_replacement:
        _complete_key_replacement(user=user, device=device, listed_device_ids=list(identity_keys))
    identity_changed.send(sender=Identity, user=user)


def _save_device_list(identity: Identity, device_list: DeviceList) -> None:
    identity.account_key = device_list["account_key"]
    identity.key_hash = hashlib.sha384(device_list["account_key"]).digest()
    identity.version = device_list["version"]
    identity.devices = ListedDeviceSerializer(device_list["devices"], many=True).data
    identity.signature = device_list["signature"]
    identity.revision += 1
    identity.save()


def _complete_key_replacement(*, user: User, device: Device, listed_device_ids: list[UUID]) -> None:
    unlisted_ids = user.devices.exclude(id__in=listed_device_ids).values_list("id", flat=True)
    revoke_devices(user=user, device_ids=unlisted_ids, actor=user)
    user.devices.update(is_key_exposed=False)
    record_event(action="account.key_replaced", actor=user, target=device)
    queue_mail(
        recipient=user,
        template_name="devices/account_key_replaced.txt",
        context={"device_name": device.name},
    )
    account_key_replaced.send(sender=Identity, user=user)


def withdraw_devices(*, user: User, device_ids: list[UUID]) -> None:
    """Tells senders to stop encrypting to revoked devices, which the signed list still names."""
    delete_prekeys(device_ids=device_ids)
    if Identity.objects.filter(user=user).update(revision=F("revision") + 1):
        identity_changed.send(sender=Identity, user=user)
