import pytest

from conclave.backups.models import Backup
from conclave.devices.tests.keys import create_keyed_device, encode_base64


@pytest.fixture
def device(user):
    return create_keyed_device(user=user)


@pytest.fixture
def create_backup(api_client):
    def create():
        body = {
            "salt": encode_base64(bytes(16)),
            "memory_kib": 65_536,
            "iterations": 3,
            "parallelism": 4,
            "authentication_key": encode_base64(b"k" * 32),
            "wrapped_key": encode_base64(b"wrapped"),
        }
        return Backup.objects.get(id=api_client.post("/backups", body).json()["id"])

    return create
