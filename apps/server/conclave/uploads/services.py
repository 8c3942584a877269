import uuid
from contextlib import suppress
from datetime import timedelta

from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from conclave.accounts.models import User
from conclave.uploads.exceptions import (
    FileTooLarge,
    InvalidPart,
    UploadAlreadyComplete,
    UploadIncomplete,
)
from conclave.uploads.models import MAX_UPLOAD_BYTES, Attachment

ABANDONED_UPLOAD_AGE = timedelta(days=7)


def create_upload(*, owner: User, size_bytes: int) -> Attachment:
    if size_bytes > MAX_UPLOAD_BYTES:
        raise FileTooLarge(f"size_bytes must be at most {MAX_UPLOAD_BYTES}, got {size_bytes}")
    return Attachment.objects.create(owner=owner, size_bytes=size_bytes)


def store_part(*, attachment: Attachment, part_number: int, content: File) -> None:
    """Stores a part, or replaces it when the client retries."""
    _validate_part(attachment, part_number, content.size)
    # Each attempt has its own object, so an interrupted retry cannot damage an acknowledged part.
    object_key = default_storage.save(
        f"{attachment.object_key}/{part_number}-{uuid.uuid4().hex}", content
    )
    with transaction.atomic():
        # The update also locks the row against another attempt and against completion.
        is_open = Attachment.objects.filter(id=attachment.id, completed_at=None).update(
            updated_at=timezone.now()
        )
        if not is_open:
            default_storage.delete(object_key)
            raise UploadAlreadyComplete
        if previous_part := attachment.parts.filter(number=part_number).first():
            previous_part.delete()
        attachment.parts.create(number=part_number, object_key=object_key)
    if previous_part:
        default_storage.delete(previous_part.object_key)


def _validate_part(attachment: Attachment, part_number: int, size_bytes: int) -> None:
    if not 1 <= part_number <= attachment.part_count:
        raise InvalidPart(f"part_number must be in 1..{attachment.part_count}, got {part_number}")
    expected_size = attachment.get_part_size(part_number)
    if size_bytes != expected_size:
        raise InvalidPart(f"Part {part_number} must be {expected_size} bytes, got {size_bytes}")


def complete_upload(*, attachment: Attachment) -> None:
    stored_count = attachment.parts.count()
    if stored_count != attachment.part_count:
        raise UploadIncomplete(f"{stored_count} of {attachment.part_count} parts are stored")
    attachment.completed_at = attachment.completed_at or timezone.now()
    attachment.save(update_fields=["completed_at", "updated_at"])


def delete_abandoned_uploads() -> None:
    """Deletes idle uploads, complete or not, that no message refers to."""
    cutoff = timezone.now() - ABANDONED_UPLOAD_AGE
    Attachment.objects.filter(messages=None, updated_at__lt=cutoff).delete()


def delete_stored_objects(*, prefix: str) -> None:
    # A local directory exists only once a part has been stored.
    with suppress(FileNotFoundError):
        _, names = default_storage.listdir(prefix)
        for name in names:
            default_storage.delete(f"{prefix}/{name}")
        default_storage.delete(prefix)
