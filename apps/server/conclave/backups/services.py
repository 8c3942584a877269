from datetime import timedelta
from typing import Any

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from conclave.accounts.models import User
from conclave.audit.services import record_event
from conclave.backups.exceptions import BackupLocked, InvalidArchive, WrongPassphrase
from conclave.backups.models import MAX_UNLOCK_ATTEMPTS, Archive, Backup

LOCK_DURATION = timedelta(minutes=15)
SUPERSEDED_RETENTION = timedelta(days=90)
UNUSED_ARCHIVE_RETENTION = timedelta(hours=6)
MAX_ARCHIVE_BYTES = 2 * 1024**3


def get_restorable_backups(*, user: User) -> QuerySet[Backup]:
    backups = user.backups.exclude(latest_archive=None).select_related("latest_archive")
    return backups.order_by("-created_at")


def _compute_hmac(*, salt: bytes | memoryview, authentication_key: bytes) -> str:
    # Keyed by the salt instead of SECRET_KEY, whose rotation would lock every backup for good.
    return salted_hmac(
        "conclave.backups", authentication_key, secret=bytes(salt), algorithm="sha384"
    ).hexdigest()


def create_backup(*, user: User, salt: bytes, authentication_key: bytes, **fields: Any) -> Backup:
    hmac = _compute_hmac(salt=salt, authentication_key=authentication_key)
    return user.backups.create(salt=salt, authentication_hmac=hmac, **fields)


def unlock_backup(*, backup: Backup, authentication_key: bytes) -> None:
    """Raises unless the caller may receive `backup.wrapped_key`."""
    # A failure is raised outside the transaction, which would otherwise undo the count.
    with transaction.atomic():
        backup = Backup.objects.select_for_update(no_key=True).get(id=backup.id)
        if backup.remaining_lock_seconds:
            raise BackupLocked
        hmac = _compute_hmac(salt=backup.salt, authentication_key=authentication_key)
        is_correct = constant_time_compare(hmac, backup.authentication_hmac)
        backup.failed_attempt_count = 0 if is_correct else backup.failed_attempt_count + 1
        if backup.failed_attempt_count == MAX_UNLOCK_ATTEMPTS:
            backup.failed_attempt_count = 0
            backup.locked_until = timezone.now() + LOCK_DURATION
        backup.save(update_fields=["failed_attempt_count", "locked_until"])
        action = "backup.unlocked" if is_correct else "backup.unlock_failed"
        record_event(action=action, actor=backup.user)
    if not is_correct:
        raise BackupLocked if backup.remaining_lock_seconds else WrongPassphrase


@transaction.atomic
def append_chunk(*, archive: Archive, chunk_index: int, ciphertext: bytes) -> None:
    archive = Archive.objects.select_for_update(no_key=True).get(id=archive.id)
    if chunk_index != archive.chunk_count:
        raise InvalidArchive(f"chunk_index must be {archive.chunk_count}, got {chunk_index}.")
    archive.chunk_count += 1
    archive.size_bytes += len(ciphertext)
    if archive.size_bytes > MAX_ARCHIVE_BYTES:
        raise InvalidArchive(f"An archive must be at most {MAX_ARCHIVE_BYTES} bytes.")
    archive.save(update_fields=["chunk_count", "size_bytes"])
    default_storage.save(archive.get_chunk_key(chunk_index), ContentFile(ciphertext))


def read_chunk(*, archive: Archive, chunk_index: int) -> bytes:
    with default_storage.open(archive.get_chunk_key(chunk_index)) as file:
        return file.read()


@transaction.atomic
def complete_archive(*, archive: Archive) -> None:
    """Makes `archive` the one to restore, and deletes the backup of an earlier passphrase."""
    if archive.chunk_count == 0:
        raise InvalidArchive("The archive has no chunks.")
    archive.is_complete = True
    archive.save(update_fields=["is_complete"])
    backup = archive.backup
    backup.latest_archive = archive
    backup.save(update_fields=["latest_archive"])
    Backup.objects.filter(
        user_id=backup.user_id, superseded_at=None, created_at__lt=backup.created_at
    ).delete()


def supersede_backups(*, user: User) -> None:
    user.backups.filter(superseded_at=None).update(superseded_at=timezone.now())


def delete_obsolete_backups() -> None:
    now = timezone.now()
    cutoff = now - UNUSED_ARCHIVE_RETENTION
    Backup.objects.filter(superseded_at__lt=now - SUPERSEDED_RETENTION).delete()
    Backup.objects.filter(latest_archive=None, created_at__lt=cutoff).delete()
    Archive.objects.filter(latest_of=None, created_at__lt=cutoff).delete()
