import base64
import hashlib
import os

from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey

from conclave.devices.models import Identity
from conclave.devices.serializers import DeviceListSerializer
from conclave.devices.signatures import hash_device_list
from conclave.devices.tests.factories import DeviceFactory


def encode_base64(value):
    return base64.b64encode(value).decode()


def create_keyed_device(**kwargs):
    """Creates an addressable device, and an unsigned identity if its user has none."""
    device = DeviceFactory(identity_public_key=os.urandom(64), **kwargs)
    account_key = os.urandom(32)
    Identity.objects.get_or_create(
        user=device.user,
        defaults={
            "account_key": account_key,
            "key_hash": hashlib.sha384(account_key).digest(),
            "version": 1,
            "revision": 1,
            "devices": [],
            "signature": b"",
        },
    )
    return device


def create_prekey_body(key_id):
    return {
        "key_id": key_id,
        "dh_public_key": encode_base64(os.urandom(32)),
        "kem_public_key": encode_base64(os.urandom(1568)),
        "signature": encode_base64(os.urandom(64)),
    }


def create_prekeys_body(one_time_key_ids=(2, 3)):
    return {
        "signed_prekey": create_prekey_body(1),
        "one_time_prekeys": [create_prekey_body(key_id) for key_id in one_time_key_ids],
    }


class AccountKey:
    """Signs with Ed25519. The ML-DSA-87 parts, which only clients verify, are zeros."""

    def __init__(self):
        self.private_key = Ed25519PrivateKey.generate()
        self.public_key = self.private_key.public_key().public_bytes_raw() + bytes(2592)

    def sign_device_list(self, devices, version=1):
        device_list = {
            "account_key": self.public_key,
            "version": version,
            "devices": [
                {"id": device.id, "identity_key": device.id.bytes * 4, "is_retired": False}
                for device in devices
            ],
        }
        digest = hash_device_list(user_id=devices[0].user_id, device_list=device_list)
        signature = self.private_key.sign(digest) + bytes(4627)
        return DeviceListSerializer({**device_list, "signature": signature}).data


def enrol_device(client, device_list):
    return client.put(
        "/keys/identity", {"device_list": device_list, "prekeys": create_prekeys_body()}
    )
