import math
import uuid

from django.conf import settings
from django.db import models

MAX_PLAINTEXT_BYTES = 5_368_709_120
CHUNK_BYTES = 1024 * 1024
# The app adds a 12-byte nonce and a 16-byte tag to each chunk, and sends eight chunks in a part.
ENCRYPTED_CHUNK_BYTES = CHUNK_BYTES + 28
PART_BYTES = 8 * ENCRYPTED_CHUNK_BYTES
MAX_UPLOAD_BYTES = MAX_PLAINTEXT_BYTES // CHUNK_BYTES * ENCRYPTED_CHUNK_BYTES


class Attachment(models.Model):
    """An encrypted file. Its name, type and key travel inside the encrypted message."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="attachments"
    )
    size_bytes = models.PositiveBigIntegerField()
    updated_at = models.DateTimeField(auto_now=True, db_index=True)
    completed_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="attachment_size_is_in_range",
                condition=models.Q(size_bytes__range=(1, MAX_UPLOAD_BYTES)),
            ),
        ]

    def __str__(self) -> str:
        return self.object_key

    @property
    def object_key(self) -> str:
        """The storage prefix under which each part is an object."""
        return f"attachments/{self.id}"

    @property
    def part_count(self) -> int:
        return math.ceil(self.size_bytes / PART_BYTES)

    def get_part_size(self, part_number: int) -> int:
        return min(PART_BYTES, self.size_bytes - (part_number - 1) * PART_BYTES)


class AttachmentPart(models.Model):
    attachment = models.ForeignKey(Attachment, on_delete=models.CASCADE, related_name="parts")
    number = models.PositiveSmallIntegerField()
    object_key = models.TextField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="part_number_is_unique", fields=["attachment", "number"]),
        ]

    def __str__(self) -> str:
        return self.object_key
