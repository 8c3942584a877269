import pytest
from django.core.files.base import ContentFile

from conclave.devices.tests.factories import DeviceFactory
from conclave.messaging.models import Conversation
from conclave.uploads.services import complete_upload, store_part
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


@pytest.fixture
def sent_attachment(db):
    """Another user's completed upload, to which a message refers."""
    sender_device = DeviceFactory()
    attachment = AttachmentFactory(owner=sender_device.user)
    store_part(attachment=attachment, part_number=1, content=ContentFile(b"data"))
    complete_upload(attachment=attachment)
    attachment.messages.create(
        conversation=Conversation.objects.create(type="group"),
        sequence=1,
        sender=sender_device.user,
        sender_device=sender_device,
    )
    return attachment
