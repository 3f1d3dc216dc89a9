from datetime import timedelta
from secrets import token_hex

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.integrations.registry import get_integrations
from bobbin.media.object_keys import get_upload_key
from bobbin.media.schemas import UploadUrlRequest, UploadUrlResponse
from bobbin.models.accounts import User
from bobbin.models.media import Media, MediaType

MAX_PHOTO_BYTES = 25 * 1024 * 1024
UPLOAD_URL_LIFETIME = timedelta(hours=1)


def start_upload(uploader: User, upload: UploadUrlRequest) -> UploadUrlResponse:
    settings = get_settings()
    if upload.byte_size > MAX_PHOTO_BYTES:
        raise ApiError(ErrorCode.MEDIA_TOO_LARGE, f"byteSize exceeds the limit of {MAX_PHOTO_BYTES} bytes")
    enforce_rate_limit(settings.upload_rate_limit, f"upload:{uploader.id}")

    media = Media(
        key=token_hex(16),
        uploader_id=uploader.id,
        type=MediaType.IMAGE,
        cleanup_due_at=get_current_time() + timedelta(hours=settings.upload_retention_hours),
    )
    db.session.add(media)
    upload_url = get_integrations().storage.create_upload_url(
        get_upload_key(media.key), upload.content_type, upload.byte_size, UPLOAD_URL_LIFETIME
    )
    return UploadUrlResponse(key=media.key, upload_url=upload_url)
