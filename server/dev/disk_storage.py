"""Stand-in for S3: objects are files, and the dev server checks the signed URLs."""

import shutil
import sys
from datetime import timedelta
from http import HTTPStatus
from pathlib import Path
from typing import IO, BinaryIO

import jwt
from flask import Blueprint, Response, abort, request, send_from_directory

from bobbin.core.api import allow_anonymous
from bobbin.core.clock import get_current_time
from bobbin.integrations.object_storage import CACHE_LIFETIME_SECONDS, PUBLIC_PREFIX, ObjectNotFoundError

URL_PREFIX = "/dev/storage"


class DiskStorage:
    def __init__(self, root_directory: Path, base_url: str, secret_key: str) -> None:
        self._root_directory = root_directory.resolve()
        self._base_url = base_url
        self._signing_key = jwt.Key.load(secret_key, "HS256")

    def create_upload_url(self, key: str, content_type: str, byte_size: int, lifetime: timedelta) -> str:
        return self._sign_url(key, f"PUT {key} {content_type} {byte_size}", lifetime)

    def create_download_url(self, key: str, lifetime: timedelta) -> str:
        return self._sign_url(key, f"GET {key}", lifetime)

    def get_public_url(self, key: str) -> str:
        return f"{self._base_url}{URL_PREFIX}/{key}"

    def download_object(self, key: str, output_file: BinaryIO) -> None:
        try:
            with (self._root_directory / key).open("rb") as stored_file:
                shutil.copyfileobj(stored_file, output_file)
        except FileNotFoundError as error:
            raise ObjectNotFoundError(key) from error

    def write_object(self, key: str, content: IO[bytes], content_type: str) -> None:
        path = self._root_directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as stored_file:
            shutil.copyfileobj(content, stored_file)

    def move_objects(self, source_prefix: str, target_prefix: str) -> None:
        target_directory = self._root_directory / target_prefix
        for path in (self._root_directory / source_prefix).glob("*"):
            target_directory.mkdir(parents=True, exist_ok=True)
            path.replace(target_directory / path.name)

    def delete_objects(self, prefix: str) -> None:
        shutil.rmtree(self._root_directory / prefix, ignore_errors=True)

    def create_blueprint(self) -> Blueprint:
        blueprint = Blueprint("dev_storage", __name__, url_prefix=URL_PREFIX)

        @blueprint.put("/<path:key>")
        @allow_anonymous
        def upload_object(key: str) -> Response:
            self._require_signature(f"PUT {key} {request.content_type} {request.content_length}")
            request.max_content_length = sys.maxsize
            self.write_object(key, request.stream, request.mimetype)
            return Response()

        @blueprint.get(f"/{PUBLIC_PREFIX}/<path:relative_path>")
        @allow_anonymous
        def download_public_object(relative_path: str) -> Response:
            public_directory = self._root_directory / PUBLIC_PREFIX
            return send_from_directory(public_directory, relative_path, max_age=CACHE_LIFETIME_SECONDS)

        @blueprint.get("/<path:key>")
        @allow_anonymous
        def download_private_object(key: str) -> Response:
            self._require_signature(f"GET {key}")
            return send_from_directory(self._root_directory, key)

        return blueprint

    def _sign_url(self, key: str, operation: str, lifetime: timedelta) -> str:
        signature = jwt.encode({"aud": operation, "exp": get_current_time() + lifetime}, self._signing_key)
        return f"{self.get_public_url(key)}?signature={signature}"

    def _require_signature(self, operation: str) -> None:
        try:
            jwt.decode(request.args.get("signature", ""), self._signing_key, ["HS256"], audience=operation)
        except jwt.PyJWTError:
            abort(HTTPStatus.FORBIDDEN, f"The signature does not permit: {operation}")
