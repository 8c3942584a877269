from datetime import timedelta

import pytest
from django.core.files.storage import default_storage
from django.utils import timezone

from conclave.accounts.services.lifecycle import delete_account, erase_account
from conclave.backups.models import Archive, Backup
from conclave.backups.tasks import delete_obsolete_backups
from conclave.common.tests.client import get_error_code
from conclave.devices.tests.factories import DeviceFactory
from conclave.devices.tests.keys import AccountKey, encode_base64, enrol_device

pytestmark = pytest.mark.usefixtures("storage")

CHUNK = {"ciphertext": encode_base64(b"chunk")}


@pytest.fixture
def upload_archive(api_client):
    def upload(backup, *, is_complete=True):
        archive_id = api_client.post(f"/backups/{backup.id}/archives").json()["id"]
        api_client.put(f"/archives/{archive_id}/chunks/0", CHUNK)
        if is_complete:
            api_client.post(f"/archives/{archive_id}/complete")
        return Archive.objects.get(id=archive_id)

    return upload


@pytest.fixture
def archive(create_backup, upload_archive):
    return upload_archive(create_backup())


def list_archive_ids(client):
    return [backup["latest_archive"]["id"] for backup in client.get("/backups").json()]


def test_new_device_can_download_but_not_delete(archive, user, create_client):
    client = create_client(DeviceFactory(user=user))

    assert client.get(f"/archives/{archive.id}/chunks/0").json() == CHUNK
    assert get_error_code(client.delete(f"/backups/{archive.backup_id}")) == "keys_required"


def test_list_does_not_reveal_keys(archive, api_client):
    [backup] = api_client.get("/backups").json()

    assert not [name for name in backup if name.endswith(("_key", "_hmac"))]


def test_another_user_cannot_download(archive, create_client):
    assert create_client(DeviceFactory()).get(f"/archives/{archive.id}/chunks/0").status_code == 404


def test_interrupted_passphrase_change_keeps_old_backup(
    archive, api_client, create_backup, upload_archive
):
    upload_archive(create_backup(), is_complete=False)

    assert list_archive_ids(api_client) == [str(archive.id)]


def test_completed_passphrase_change_deletes_old_backup(
    archive, api_client, create_backup, upload_archive
):
    new_archive = upload_archive(create_backup())

    assert list_archive_ids(api_client) == [str(new_archive.id)]
    assert not default_storage.exists(archive.get_chunk_key(0))


def test_chunk_out_of_order_is_refused(api_client, create_backup, upload_archive):
    archive = upload_archive(create_backup(), is_complete=False)

    assert (
        get_error_code(api_client.put(f"/archives/{archive.id}/chunks/2", CHUNK))
        == "invalid_archive"
    )


def test_sweep_keeps_only_latest_archive(archive, upload_archive, time_machine):
    latest_archive = upload_archive(archive.backup)
    upload_archive(archive.backup, is_complete=False)

    time_machine.move_to(timezone.now() + timedelta(days=365))
    delete_obsolete_backups.delay()

    assert list(Archive.objects.all()) == [latest_archive]


@pytest.mark.parametrize(("days", "expected_count"), [(89, 1), (91, 0)])
def test_backup_stays_90_days_after_start_fresh(
    archive, api_client, device, time_machine, days, expected_count
):
    enrol_device(api_client, AccountKey().sign_device_list([device]))

    time_machine.move_to(timezone.now() + timedelta(days=days))
    delete_obsolete_backups.delay()

    assert Backup.objects.count() == expected_count


def test_erasure_deletes_chunks(archive, user, django_capture_on_commit_callbacks):
    delete_account(user=user)

    with django_capture_on_commit_callbacks(execute=True):
        erase_account(user_id=user.id)

    assert not default_storage.exists(archive.get_chunk_key(0))
