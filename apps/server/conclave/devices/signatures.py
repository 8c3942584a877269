import hashlib
from typing import TypedDict
from uuid import UUID

from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PublicKey

from conclave.devices.exceptions import InvalidDeviceList

ED25519_KEY_BYTES = 32
ED25519_SIGNATURE_BYTES = 64


class ListedDevice(TypedDict):
    id: UUID
    identity_key: bytes
    is_retired: bool


class DeviceList(TypedDict):
    account_key: bytes
    version: int
    devices: list[ListedDevice]
    signature: bytes


def _encode_field(field: bytes | str | int | UUID) -> bytes:
    if isinstance(field, int):
        field = field.to_bytes(8)
    elif not isinstance(field, bytes):
        field = str(field).encode()
    return len(field).to_bytes(4) + field


def hash_device_list(*, user_id: UUID, device_list: DeviceList) -> bytes:
    fields: list[bytes | str | int | UUID] = ["v1/device-list", user_id, device_list["version"]]
    for device in device_list["devices"]:
        fields += [device["id"], device["identity_key"], device["is_retired"]]
    fields.append(device_list["account_key"])
    return hashlib.sha384(b"".join(map(_encode_field, fields))).digest()


def verify_device_list(*, user_id: UUID, device_list: DeviceList) -> None:
    """Checks the Ed25519 signature, so that a password alone cannot overwrite the list.

    Clients do not rely on this check: they verify the Ed25519 and the ML-DSA-87 signature.
    """
    public_key = Ed25519PublicKey.from_public_bytes(device_list["account_key"][:ED25519_KEY_BYTES])
    digest = hash_device_list(user_id=user_id, device_list=device_list)
    try:
        public_key.verify(device_list["signature"][:ED25519_SIGNATURE_BYTES], digest)
    except InvalidSignature as error:
        raise InvalidDeviceList("signature does not verify with account_key.") from error
