import shutil
from datetime import timedelta
from typing import BinaryIO, Protocol

import boto3
from boto3.s3.transfer import TransferConfig
from botocore.config import Config

# Anyone can read objects under this prefix. Every other object needs a signed URL.
PUBLIC_PREFIX = "public"

# An object never changes, but caches must drop it soon after its deletion.
CACHE_LIFETIME_SECONDS = 3600
# A multipart upload has no 5 GB limit. Without threads it holds one part in memory.
TRANSFER_CONFIG = TransferConfig(use_threads=False)


class ObjectNotFoundError(Exception):
    def __init__(self, key: str) -> None:
        super().__init__(f"No object with key={key}")


class ObjectStorage(Protocol):
    def create_upload_url(self, key: str, content_type: str, byte_size: int, lifetime: timedelta) -> str:
        """Return a URL that accepts a PUT with exactly `content_type` and `byte_size`."""

    def create_download_url(self, key: str, lifetime: timedelta) -> str: ...

    def get_public_url(self, key: str) -> str:
        """Return the stable URL of `key`, which must be under `PUBLIC_PREFIX`."""

    def download_object(self, key: str, output_file: BinaryIO) -> None:
        """Stream the content of `key` to `output_file`, or raise ObjectNotFoundError."""

    def write_object(self, key: str, content: BinaryIO, content_type: str) -> None: ...

    def move_objects(self, source_prefix: str, target_prefix: str) -> None:
        """Move every object below `source_prefix`. After an interruption, another call moves the rest."""

    def delete_objects(self, prefix: str) -> None:
        """Delete every object whose key starts with `prefix` and a slash."""


class S3Storage:
    def __init__(
        self,
        *,
        bucket: str,
        public_base_url: str,
        region: str,
        access_key_id: str,
        secret_access_key: str,
        endpoint_url: str | None,
        timeout_seconds: float,
    ) -> None:
        self._bucket = bucket
        self._public_base_url = public_base_url.rstrip("/")
        self._client = boto3.Session().client(
            "s3",
            region_name=region,
            aws_access_key_id=access_key_id,
            aws_secret_access_key=secret_access_key,
            endpoint_url=endpoint_url,
            # Only Signature Version 4 covers Content-Length.
            config=Config(
                signature_version="s3v4",
                connect_timeout=timeout_seconds,
                read_timeout=timeout_seconds,
                retries={"total_max_attempts": 2},
            ),
        )

    def create_upload_url(self, key: str, content_type: str, byte_size: int, lifetime: timedelta) -> str:
        return self._client.generate_presigned_url(
            "put_object",
            Params={"Bucket": self._bucket, "Key": key, "ContentType": content_type, "ContentLength": byte_size},
            ExpiresIn=int(lifetime.total_seconds()),
        )

    def create_download_url(self, key: str, lifetime: timedelta) -> str:
        return self._client.generate_presigned_url(
            "get_object", Params={"Bucket": self._bucket, "Key": key}, ExpiresIn=int(lifetime.total_seconds())
        )

    def get_public_url(self, key: str) -> str:
        return f"{self._public_base_url}/{key}"

    def download_object(self, key: str, output_file: BinaryIO) -> None:
        try:
            shutil.copyfileobj(self._client.get_object(Bucket=self._bucket, Key=key)["Body"], output_file)
        except self._client.exceptions.NoSuchKey as error:
            raise ObjectNotFoundError(key) from error

    def write_object(self, key: str, content: BinaryIO, content_type: str) -> None:
        headers = {"ContentType": content_type, "CacheControl": f"max-age={CACHE_LIFETIME_SECONDS}"}
        self._client.upload_fileobj(content, self._bucket, key, ExtraArgs=headers, Config=TRANSFER_CONFIG)

    def move_objects(self, source_prefix: str, target_prefix: str) -> None:
        for key in self._list_keys(source_prefix):
            target_key = target_prefix + key.removeprefix(source_prefix)
            self._client.copy_object(
                CopySource={"Bucket": self._bucket, "Key": key}, Bucket=self._bucket, Key=target_key
            )
            self._client.delete_object(Bucket=self._bucket, Key=key)

    def delete_objects(self, prefix: str) -> None:
        for key in self._list_keys(prefix):
            self._client.delete_object(Bucket=self._bucket, Key=key)

    def _list_keys(self, prefix: str) -> list[str]:
        pages = self._client.get_paginator("list_objects_v2").paginate(Bucket=self._bucket, Prefix=f"{prefix}/")
        return [stored_object["Key"] for page in pages for stored_object in page.get("Contents", [])]
