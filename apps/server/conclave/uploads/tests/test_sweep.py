from datetime import timedelta

import pytest
from django.core.files.base import ContentFile
from django.utils import timezone

from conclave.uploads.models import Attachment
from conclave.uploads.services import store_part
from conclave.uploads.tasks import delete_abandoned_uploads


@pytest.fixture
def run_sweep(django_capture_on_commit_callbacks, time_machine):
    def run(*, days_later):
        time_machine.move_to(timezone.now() + timedelta(days=days_later))
        with django_capture_on_commit_callbacks() as callbacks:
            delete_abandoned_uploads()
        # S3 refuses requests that are signed with a different time.
        time_machine.shift(timedelta(days=-days_later))
        for callback in callbacks:
            callback()

    return run


def test_abandoned_upload_is_deleted_with_its_parts(storage, attachment, run_sweep):
    store_part(attachment=attachment, part_number=1, content=ContentFile(b"data"))
    object_key = attachment.parts.get().object_key

    run_sweep(days_later=8)

    assert not Attachment.objects.exists()
    assert not storage.exists(object_key)


def test_abandoned_upload_without_parts_is_deleted(storage, attachment, run_sweep):
    run_sweep(days_later=8)

    assert not Attachment.objects.exists()


def test_recent_upload_is_kept(attachment, run_sweep):
    run_sweep(days_later=6)

    assert Attachment.objects.exists()


def test_upload_that_a_message_refers_to_is_kept(sent_attachment, run_sweep):
    run_sweep(days_later=8)

    assert Attachment.objects.exists()
