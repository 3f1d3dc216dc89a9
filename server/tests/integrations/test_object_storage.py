"""The S3 implementation, on moto's in-process simulator, and the disk stand-in satisfy one contract."""

from datetime import timedelta
from io import BytesIO
from urllib.parse import parse_qs, urlsplit

import boto3
import pytest
from moto import mock_aws

from bobbin.integrations.object_storage import ObjectNotFoundError, S3Storage
from dev.disk_storage import DiskStorage
from tests.support.media import read_object


@pytest.fixture
def s3_storage(monkeypatch):
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    with mock_aws():
        boto3.client("s3", region_name="us-east-1").create_bucket(Bucket="bobbin")
        yield S3Storage(
            timeout_seconds=20,
            bucket="bobbin",
            public_base_url="https://media.example.com/",
            region="us-east-1",
            access_key_id="test",
            secret_access_key="test",
            endpoint_url=None,
        )


@pytest.fixture
def disk_storage(tmp_path):
    return DiskStorage(tmp_path, "http://localhost", "s" * 32)


@pytest.fixture(params=["s3_storage", "disk_storage"])
def storage(request):
    return request.getfixturevalue(request.param)


def test_written_object_is_readable(storage):
    storage.write_object("public/a/small.webp", BytesIO(b"content"), "image/webp")

    assert read_object(storage, "public/a/small.webp") == b"content"


def test_deleted_object_is_not_found(storage):
    storage.write_object("public/a/run/small.webp", BytesIO(b"content"), "image/webp")

    storage.delete_objects("public/a")

    with pytest.raises(ObjectNotFoundError):
        read_object(storage, "public/a/run/small.webp")


def test_moved_object_exists_only_under_its_new_prefix(storage):
    storage.write_object("public/moved/run/small.webp", BytesIO(b"content"), "image/webp")

    storage.move_objects("public/moved/run", "private/moved/run")

    assert read_object(storage, "private/moved/run/small.webp") == b"content"
    with pytest.raises(ObjectNotFoundError):
        read_object(storage, "public/moved/run/small.webp")


def test_deletion_matches_whole_path_segments(storage):
    storage.write_object("public/ab/small.webp", BytesIO(b"content"), "image/webp")

    storage.delete_objects("public/a")

    assert read_object(storage, "public/ab/small.webp") == b"content"


def test_s3_upload_url_signs_type_and_length(s3_storage):
    upload_url = s3_storage.create_upload_url("uploads/a/original", "image/jpeg", 10, timedelta(hours=1))

    assert parse_qs(urlsplit(upload_url).query)["X-Amz-SignedHeaders"] == ["content-length;content-type;host"]


def test_s3_public_url_is_under_the_base_url(s3_storage):
    assert s3_storage.get_public_url("public/a/small.webp") == "https://media.example.com/public/a/small.webp"
