"""Writes a member's data and files as a ZIP archive. Both are streamed, so its size is not limited by memory."""

from collections.abc import Iterable
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import BinaryIO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

import pydantic_core
from sqlalchemy import RowMapping, select
from werkzeug.utils import secure_filename

from bobbin.core.database import db
from bobbin.core.encryption import decrypt_text
from bobbin.core.languages import translate_text, use_language
from bobbin.integrations.object_storage import ObjectNotFoundError
from bobbin.integrations.registry import get_integrations
from bobbin.media.object_keys import Rendition, get_file_key, get_rendition_key, get_upload_key, get_video_key
from bobbin.models.accounts import User
from bobbin.models.library import ProductContent
from bobbin.models.media import Media, MediaStatus, MediaType
from bobbin.privacy.exported_data import QUERY_BY_FILE_NAME
from bobbin.visibility import VIEWER_ID

ROW_BATCH_SIZE = 1000
ENCRYPTED_NAME_PREFIX = "encrypted_"

OWN_MEDIA_QUERY = (
    select(Media, ProductContent.title)
    .outerjoin(ProductContent, ProductContent.media_key == Media.key)
    .where(Media.uploader_id == VIEWER_ID, Media.status != MediaStatus.DELETED)
)


def write_archive(user: User, output_file: BinaryIO) -> None:
    with ZipFile(output_file, "w", ZIP_DEFLATED) as archive, use_language(user.locale):
        introduction = translate_text(
            "This is everything that Bobbin stores about you. The data folder has one JSON file for each kind of "
            "record, and the files folder has your photos, videos and files, named by their key in media.json. "
            "Times are in UTC, and amounts of money are in the currency’s smallest unit, such as cents."
        )
        archive.writestr("README.txt", introduction)
        for file_name, query in QUERY_BY_FILE_NAME.items():
            rows = db.session.execute(query.execution_options(yield_per=ROW_BATCH_SIZE), {"viewer_id": user.id})
            _write_rows(archive, f"data/{file_name}.json", rows.mappings())
        for media, title in db.session.execute(OWN_MEDIA_QUERY, {"viewer_id": user.id}):
            _write_media(archive, media, title)


def _write_rows(archive: ZipFile, path: str, rows: Iterable[RowMapping]) -> None:
    with archive.open(path, "w", force_zip64=True) as file:
        file.write(b"[\n")
        for index, row in enumerate(rows):
            record = {
                name.removeprefix(ENCRYPTED_NAME_PREFIX): decrypt_text(value)
                if name.startswith(ENCRYPTED_NAME_PREFIX)
                else value
                for name, value in row.items()
            }
            file.write((b",\n" if index else b"") + pydantic_core.to_json(record, indent=2))
        file.write(b"\n]\n")


def _write_media(archive: ZipFile, media: Media, title: str | None) -> None:
    object_key, file_name = _get_object_key_and_file_name(media, title)
    with TemporaryDirectory() as working_directory:
        path = Path(working_directory) / "object"
        try:
            with path.open("wb") as file:
                get_integrations().storage.download_object(object_key, file)
        except ObjectNotFoundError:
            # An upload URL may never have been used, and the original of failed media is deleted after a day.
            archive.writestr(f"files/{file_name}.missing", "")
        else:
            # Photos and videos are compressed already.
            archive.write(path, f"files/{file_name}", ZIP_STORED)


def _get_object_key_and_file_name(media: Media, title: str | None) -> tuple[str, str]:
    prefix = media.rendition_prefix
    if prefix is None:
        return get_upload_key(media.key), media.key
    if media.type is MediaType.IMAGE:
        return get_rendition_key(prefix, Rendition.LARGE), f"{media.key}.webp"
    if media.type is MediaType.FILE:
        return get_file_key(prefix), secure_filename(f"{media.key}-{title or ''}")
    return get_video_key(prefix), f"{media.key}.mp4"
