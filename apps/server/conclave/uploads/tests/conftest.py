import pytest

from conclave.uploads.tests.factories import AttachmentFactory


@pytest.fixture
def attachment(user):
    return AttachmentFactory(owner=user)


@pytest.fixture
def put_part(api_client):
    def put(attachment, content, part_number=1):
        url = f"/uploads/{attachment.id}/parts/{part_number}"
        return api_client.put(url, content, content_type="application/octet-stream")

    return put
