from datetime import timedelta
from io import BytesIO
from secrets import token_hex

from sqlalchemy import select

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode, NotFoundError
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.integrations.object_storage import ObjectNotFoundError
from bobbin.integrations.registry import get_integrations
from bobbin.media.object_keys import Rendition, get_rendition_key, get_upload_key
from bobbin.media.schemas import (
    MAX_CONTENT_BYTES,
    MAX_PHOTO_BYTES,
    MAX_VIDEO_BYTES,
    UploadUrlRequest,
    UploadUrlResponse,
)
from bobbin.models.accounts import User
from bobbin.models.media import Media, MediaStatus, MediaType

UPLOAD_URL_LIFETIME = timedelta(hours=1)
MAX_BYTES_BY_TYPE = {
    MediaType.IMAGE: MAX_PHOTO_BYTES,
    MediaType.VIDEO: MAX_VIDEO_BYTES,
    MediaType.LESSON: MAX_CONTENT_BYTES,
    MediaType.FILE: MAX_CONTENT_BYTES,
}


def start_upload(uploader: User, upload: UploadUrlRequest) -> UploadUrlResponse:
    settings = get_settings()
    media_type = _get_media_type(upload)
    max_bytes = MAX_BYTES_BY_TYPE[media_type]
    if upload.byte_size > max_bytes:
        raise ApiError(ErrorCode.MEDIA_TOO_LARGE, f"byteSize exceeds the {media_type} limit of {max_bytes} bytes")
    enforce_rate_limit(settings.upload_rate_limit, f"upload:{uploader.id}")

    media = Media(
        key=token_hex(16),
        uploader_id=uploader.id,
        type=media_type,
        byte_size=upload.byte_size,
        cleanup_due_at=get_current_time() + timedelta(hours=settings.upload_retention_hours),
    )
    db.session.add(media)
    upload_url = get_integrations().storage.create_upload_url(
        get_upload_key(media.key), upload.content_type, upload.byte_size, UPLOAD_URL_LIFETIME
    )
    return UploadUrlResponse(key=media.key, upload_url=upload_url)


def duplicate_photo(uploader: User, source_key: str) -> str:
    prefix = db.session.scalar(
        select(Media.rendition_prefix).filter_by(
            key=source_key, uploader_id=uploader.id, type=MediaType.IMAGE, status=MediaStatus.READY
        )
    )
    if prefix is None:
        raise NotFoundError("photo", source_key)
    content = read_small_object(get_rendition_key(prefix, Rendition.LARGE))
    upload = UploadUrlRequest(content_type="image/webp", byte_size=len(content))
    key = start_upload(uploader, upload).key
    get_integrations().storage.write_object(get_upload_key(key), BytesIO(content), upload.content_type)
    return key


def read_small_object(object_key: str) -> bytes:
    content = BytesIO()
    try:
        get_integrations().storage.download_object(object_key, content)
    except ObjectNotFoundError as error:
        raise ApiError(ErrorCode.UPLOAD_NOT_FOUND, str(error)) from error
    return content.getvalue()


def _get_media_type(upload: UploadUrlRequest) -> MediaType:
    if upload.content_type.startswith("video/"):
        return MediaType.LESSON if upload.is_lesson else MediaType.VIDEO
    return MediaType.IMAGE if upload.content_type.startswith("image/") else MediaType.FILE
