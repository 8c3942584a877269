import pytest

from conclave.common.tests.client import get_error_code
from conclave.uploads.tests.factories import AttachmentFactory


def read_objects(storage, attachment):
    _, names = storage.listdir(attachment.object_key)
    contents = []
    for name in names:
        with storage.open(f"{attachment.object_key}/{name}") as file:
            contents.append(file.read())
    return contents


def test_part_is_stored(storage, put_part, attachment):
    response = put_part(attachment, b"data")

    assert response.status_code == 204
    assert read_objects(storage, attachment) == [b"data"]


def test_retried_part_replaces_the_first_attempt(storage, put_part, attachment):
    put_part(attachment, b"1111")

    put_part(attachment, b"2222")

    assert read_objects(storage, attachment) == [b"2222"]


@pytest.mark.parametrize(
    ("content", "part_number"), [(b"", 1), (b"123", 1), (b"12345", 1), (b"1234", 0), (b"1234", 2)]
)
def test_part_with_wrong_size_or_number_is_refused(put_part, attachment, content, part_number):
    response = put_part(attachment, content, part_number)

    assert get_error_code(response) == "invalid_part"


def test_completed_upload_cannot_change(storage, api_client, put_part, attachment):
    put_part(attachment, b"1111")
    api_client.post(f"/uploads/{attachment.id}/complete")

    response = put_part(attachment, b"2222")

    assert get_error_code(response) == "upload_already_complete"
    assert read_objects(storage, attachment) == [b"1111"]


def test_upload_of_another_user_is_not_found(put_part):
    response = put_part(AttachmentFactory(), b"data")

    assert response.status_code == 404
