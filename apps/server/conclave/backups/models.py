import math
import uuid

from django.conf import settings
from django.db import models
from django.utils import timezone

MAX_UNLOCK_ATTEMPTS = 5


class Backup(models.Model):
    """An archive key, wrapped under one recovery passphrase."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="backups"
    )
    salt = models.BinaryField()
    memory_kib = models.PositiveIntegerField()
    iterations = models.PositiveSmallIntegerField()
    parallelism = models.PositiveSmallIntegerField()
    authentication_hmac = models.CharField(max_length=96)
    wrapped_key = models.BinaryField()
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    locked_until = models.DateTimeField(null=True, blank=True)
    # Null until the first archive is complete. Until then the previous backup stays in place.
    latest_archive = models.OneToOneField(
        "Archive", null=True, blank=True, on_delete=models.SET_NULL, related_name="latest_of"
    )
    # Set when the account key is replaced. The backup then restores history, but no key.
    superseded_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"Backup {self.id}"

    @property
    def remaining_attempt_count(self) -> int:
        return 0 if self.remaining_lock_seconds else MAX_UNLOCK_ATTEMPTS - self.failed_attempt_count

    @property
    def remaining_lock_seconds(self) -> int:
        if self.locked_until is None:
            return 0
        return max(0, math.ceil((self.locked_until - timezone.now()).total_seconds()))


class Archive(models.Model):
    """One encrypted snapshot. Each chunk is an object in file storage."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    backup = models.ForeignKey(Backup, on_delete=models.CASCADE, related_name="archives")
    chunk_count = models.PositiveIntegerField(default=0)
    size_bytes = models.PositiveBigIntegerField(default=0)
    created_at = models.DateTimeField(auto_now_add=True)
    is_complete = models.BooleanField(default=False)

    def __str__(self) -> str:
        return self.object_prefix

    @property
    def object_prefix(self) -> str:
        return f"backups/{self.id}"

    def get_chunk_key(self, chunk_index: int) -> str:
        return f"{self.object_prefix}/{chunk_index}"
