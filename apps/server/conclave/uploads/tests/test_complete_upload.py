from conclave.common.tests.client import get_error_code
from conclave.uploads.tests.factories import AttachmentFactory


def test_upload_with_a_missing_part_is_refused(api_client, attachment):
    response = api_client.post(f"/uploads/{attachment.id}/complete")

    assert get_error_code(response) == "upload_incomplete"


def test_completion_can_be_retried(api_client, put_part, attachment):
    put_part(attachment, b"data")
    api_client.post(f"/uploads/{attachment.id}/complete")

    response = api_client.post(f"/uploads/{attachment.id}/complete")

    assert response.status_code == 204


def test_upload_of_another_user_is_not_found(api_client):
    response = api_client.post(f"/uploads/{AttachmentFactory().id}/complete")

    assert response.status_code == 404
