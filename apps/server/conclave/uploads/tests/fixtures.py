import os

import pytest
from django.core.files.storage import default_storage

from conclave.common.tests.programs import find_free_port, run_program

S3_CREDENTIALS = {"access_key": "test-access-key", "secret_key": "test-secret-key"}


@pytest.fixture(autouse=True)
def isolate_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture(scope="session")
def s3_endpoint_url(tmp_path_factory):
    s3_port = find_free_port()
    arguments = [
        *("weed", "server", "-ip=127.0.0.1", "-ip.bind=127.0.0.1", "-s3", f"-s3.port={s3_port}"),
        *(f"-{name}.port={find_free_port()}" for name in ("master", "volume", "filer")),
        *(f"-{name}.port.grpc={find_free_port()}" for name in ("master", "volume", "filer", "s3")),
        f"-dir={tmp_path_factory.mktemp('seaweedfs')}",
        "-master.volumeSizeLimitMB=64",
        "-volume.max=100",
        "-s3.port.iceberg=0",
    ]
    environment = {
        **os.environ,
        "AWS_ACCESS_KEY_ID": S3_CREDENTIALS["access_key"],
        "AWS_SECRET_ACCESS_KEY": S3_CREDENTIALS["secret_key"],
    }
    with run_program(arguments, port=s3_port, env=environment):
        yield f"http://127.0.0.1:{s3_port}"


@pytest.fixture(params=["directory", pytest.param("s3", marks=pytest.mark.integration)])
def storage(request, settings):
    """The default storage: a local directory, and then a bucket on a real S3 server."""
    if request.param == "s3":
        options = {
            **S3_CREDENTIALS,
            "endpoint_url": request.getfixturevalue("s3_endpoint_url"),
            "bucket_name": "conclave",
            "addressing_style": "path",
        }
        backend = {"BACKEND": "storages.backends.s3.S3Storage", "OPTIONS": options}
        settings.STORAGES = {**settings.STORAGES, "default": backend}
        if default_storage.bucket.creation_date is None:
            default_storage.bucket.create()
    return default_storage
