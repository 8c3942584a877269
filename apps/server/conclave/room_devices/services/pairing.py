from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from conclave.accounts.models import User
from conclave.audit.services import record_event
from conclave.meetings.services.equipment import withdraw_equipment
from conclave.room_devices import exceptions
from conclave.room_devices.models import PairingCode, RoomDevice

# An expired code is kept for this long, so that typing it is reported as expired, not unknown.
PAIRING_CODE_RETENTION = timedelta(hours=1)


def issue_pairing_code(device: RoomDevice) -> PairingCode:
    device.pairing_codes.filter(created_at__lt=timezone.now() - PAIRING_CODE_RETENTION).delete()
    return device.pairing_codes.create()


def look_up_pairing_code(*, user: User, code: str, device_id: UUID | None = None) -> PairingCode:
    """Returns the code if `user` can pair with it. A typed code comes without `device_id`."""
    own_devices = RoomDevice.objects.filter(organisation__in=[user.organisation_id])
    codes = PairingCode.objects.select_related("device__paired_by").filter(code=code)
    pairing_code = (codes.filter(device_id=device_id) if device_id else codes).first()
    target_id = pairing_code.device_id if pairing_code else device_id
    if target_id is None:
        raise exceptions.PairingCodeNotFound
    if not own_devices.filter(id=target_id).exists():
        raise exceptions.RoomDeviceForeign
    if pairing_code is None or timezone.now() >= pairing_code.expires_at:
        raise exceptions.PairingCodeExpired
    if pairing_code.is_used:
        raise exceptions.PairingCodeUsed
    return pairing_code


@transaction.atomic
def pair_device(*, user: User, code: str, device_id: UUID | None = None) -> RoomDevice:
    pairing_code = look_up_pairing_code(user=user, code=code, device_id=device_id)
    device = RoomDevice.objects.select_for_update(no_key=True).get(id=pairing_code.device_id)
    if not PairingCode.objects.filter(id=pairing_code.id, is_used=False).update(is_used=True):
        raise exceptions.PairingCodeUsed
    if device.paired_by_id != user.id:
        unpair_device(device=device, actor=user)
    device.paired_by = user
    device.paired_at = timezone.now()
    device.save(update_fields=["paired_by", "paired_at"])
    record_event(action="room_device.paired", actor=user, target=device)
    return device


def unpair_device(*, device: RoomDevice, actor: User | None) -> None:
    """Also takes the device out of its meeting. The caller holds the device's row lock."""
    if device.paired_by_id is None:
        return
    leave_meeting(device)
    device.paired_by = device.paired_at = None
    device.save(update_fields=["paired_by", "paired_at"])
    record_event(
        action="room_device.unpaired", actor=actor, target=device, organisation=device.organisation
    )


def leave_meeting(device: RoomDevice) -> None:
    if device.participant:
        withdraw_equipment(device.participant)


def lock_paired_device(*, user: User, device_id: UUID) -> RoomDevice:
    device = user.room_devices.select_for_update(no_key=True).filter(id=device_id).first()
    if device is None:
        raise exceptions.RoomDeviceNotPaired
    return device


@transaction.atomic
def unpair_own_device(*, user: User, device_id: UUID) -> None:
    unpair_device(device=lock_paired_device(user=user, device_id=device_id), actor=user)
