from dataclasses import dataclass
from typing import TypedDict
from uuid import UUID

from django.db import transaction

from conclave.devices.exceptions import TooManyPrekeys
from conclave.devices.models import Device, OneTimePrekey, SignedPrekey

MAX_ONE_TIME_PREKEYS = 200


class PrekeyData(TypedDict):
    key_id: int
    dh_public_key: bytes
    kem_public_key: bytes
    signature: bytes


@dataclass(frozen=True)
class PrekeyBundle:
    device_id: UUID
    signed_prekey: SignedPrekey
    one_time_prekey: OneTimePrekey | None


@transaction.atomic
def publish_prekeys(
    *, device: Device, one_time_prekeys: list[PrekeyData], signed_prekey: PrekeyData
) -> None:
    """Replaces the signed prekey and adds `one_time_prekeys`."""
    # The update also locks the device, so that concurrent calls count its prekeys one at a time.
    Device.objects.filter(id=device.id).update(pq_public_key=signed_prekey["kem_public_key"])
    total_count = device.one_time_prekeys.count() + len(one_time_prekeys)
    if total_count > MAX_ONE_TIME_PREKEYS:
        raise TooManyPrekeys(
            f"A device may have {MAX_ONE_TIME_PREKEYS} one-time prekeys, got {total_count}."
        )
    SignedPrekey(
        device=device,
        key_id=signed_prekey["key_id"],
        dh_public_key=signed_prekey["dh_public_key"],
        signature=signed_prekey["signature"],
    ).save()
    OneTimePrekey.objects.bulk_create(
        [OneTimePrekey(device=device, **prekey) for prekey in one_time_prekeys],
        ignore_conflicts=True,
    )


@transaction.atomic
def claim_prekeys(*, device_ids: list[UUID]) -> list[PrekeyBundle]:
    """Returns a bundle for each addressable device. A one-time prekey is returned only once."""
    # The signed prekeys serve as locks, because PostgreSQL cannot lock the rows of DISTINCT ON.
    signed_prekeys = list(
        SignedPrekey.objects.filter(device_id__in=device_ids)
        .select_related("device")
        .select_for_update(of=["self"])
        .order_by("device_id")
    )
    one_time_prekeys = {
        prekey.device_id: prekey
        for prekey in OneTimePrekey.objects.filter(device_id__in=device_ids)
        .order_by("device_id", "key_id")
        .distinct("device_id")
    }
    OneTimePrekey.objects.filter(id__in=[key.id for key in one_time_prekeys.values()]).delete()
    return [
        PrekeyBundle(prekey.device_id, prekey, one_time_prekeys.get(prekey.device_id))
        for prekey in signed_prekeys
    ]


def delete_prekeys(*, device_ids: list[UUID]) -> None:
    SignedPrekey.objects.filter(device_id__in=device_ids).delete()
    OneTimePrekey.objects.filter(device_id__in=device_ids).delete()
