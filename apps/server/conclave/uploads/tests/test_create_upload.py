import pytest

from conclave.common.tests.client import get_error_code
from conclave.uploads.models import Attachment

ENCRYPTED_SIZE_LIMIT = 5_368_709_120 + 5120 * 28


def test_upload_at_the_size_limit_is_created(api_client):
    response = api_client.post("/uploads", {"size_bytes": ENCRYPTED_SIZE_LIMIT})

    assert response.status_code == 201
    assert response.json()["part_count"] == 640


def test_upload_over_the_size_limit_is_refused(api_client):
    response = api_client.post("/uploads", {"size_bytes": ENCRYPTED_SIZE_LIMIT + 1})

    assert get_error_code(response) == "file_too_large"
    assert not Attachment.objects.exists()


@pytest.mark.parametrize("size_bytes", [0, -1, "large", None])
def test_invalid_size_is_refused(api_client, size_bytes):
    response = api_client.post("/uploads", {"size_bytes": size_bytes})

    assert response.status_code == 400
