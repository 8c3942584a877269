from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from conclave.backups.services import unlock_backup
from conclave.common.tests.concurrency import run_concurrently
from conclave.devices.tests.factories import DeviceFactory
from conclave.devices.tests.keys import encode_base64

CORRECT_KEY = b"k" * 32
WRONG_KEY = b"w" * 32


@pytest.fixture
def post_unlock(create_backup, create_client, user):
    """Each attempt comes from a new device, so the count must belong to the backup."""
    backup = create_backup()

    def post(key, caller=user):
        client = create_client(DeviceFactory(user=caller))
        return client.post(
            f"/backups/{backup.id}/unlock", {"authentication_key": encode_base64(key)}
        )

    return post


def test_correct_key_releases_wrapped_key(post_unlock):
    assert post_unlock(CORRECT_KEY).json() == {"wrapped_key": encode_base64(b"wrapped")}


def test_fifth_failure_locks_out_correct_key(post_unlock):
    statuses = [post_unlock(key).status_code for key in [WRONG_KEY] * 5 + [CORRECT_KEY]]

    assert statuses == [403, 403, 403, 403, 423, 423]


def test_success_resets_count(post_unlock):
    statuses = [post_unlock(key).status_code for key in ([WRONG_KEY] * 4 + [CORRECT_KEY]) * 2]

    assert statuses == [403, 403, 403, 403, 200] * 2


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 423), (15, 200)])
def test_lock_lasts_15_minutes(post_unlock, time_machine, minutes, expected_status):
    for _ in range(5):
        post_unlock(WRONG_KEY)

    time_machine.move_to(timezone.now() + timedelta(minutes=minutes))

    assert post_unlock(CORRECT_KEY).status_code == expected_status


def test_another_user_cannot_unlock(post_unlock):
    assert post_unlock(CORRECT_KEY, DeviceFactory().user).status_code == 404


@pytest.mark.django_db(transaction=True)
def test_concurrent_attempts_cannot_exceed_five(create_backup):
    attempt = partial(unlock_backup, backup=create_backup(), authentication_key=WRONG_KEY)

    error_codes = run_concurrently([attempt] * 8)

    assert sorted(error_codes) == ["backup_locked"] * 4 + ["wrong_passphrase"] * 4
