import random

import pytest

from conclave.messaging.models import Membership
from conclave.uploads.models import PART_BYTES
from conclave.uploads.tests.factories import AttachmentFactory

# The synchronous test client has to buffer the asynchronous response.
pytestmark = pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume")


def test_parts_are_returned_as_uploaded(storage, api_client, put_part, user):
    expected_parts = {1: random.Random(1).randbytes(PART_BYTES), 2: b"end"}
    attachment = AttachmentFactory(owner=user, size_bytes=PART_BYTES + 3)
    for part_number, content in expected_parts.items():
        put_part(attachment, content, part_number)
    api_client.post(f"/uploads/{attachment.id}/complete")

    parts = {
        part_number: b"".join(api_client.get(f"/uploads/{attachment.id}/parts/{part_number}"))
        for part_number in expected_parts
    }

    assert parts == expected_parts


def test_incomplete_upload_is_not_found(api_client, put_part, attachment):
    put_part(attachment, b"data")

    response = api_client.get(f"/uploads/{attachment.id}/parts/1")

    assert response.status_code == 404


def test_member_of_the_conversation_can_download(api_client, sent_attachment, user):
    Membership.objects.create(conversation=sent_attachment.messages.get().conversation, user=user)

    response = api_client.get(f"/uploads/{sent_attachment.id}/parts/1")

    assert b"".join(response) == b"data"


def test_user_outside_the_conversation_cannot_download(api_client, sent_attachment):
    response = api_client.get(f"/uploads/{sent_attachment.id}/parts/1")

    assert response.status_code == 404


@pytest.mark.parametrize(("left_sequence", "expected_status"), [(1, 404), (2, 200)])
def test_former_member_can_download_only_earlier_files(
    api_client, sent_attachment, user, left_sequence, expected_status
):
    sent_attachment.messages.update(sequence=2)
    conversation = sent_attachment.messages.get().conversation
    Membership.objects.create(conversation=conversation, user=user, left_sequence=left_sequence)

    response = api_client.get(f"/uploads/{sent_attachment.id}/parts/1")

    assert response.status_code == expected_status
