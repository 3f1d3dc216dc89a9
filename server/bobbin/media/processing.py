"""The media pipeline: decode an upload, classify it and store its renditions."""

import logging

from blinker import Signal
from PIL import Image
from sqlalchemy import update

from bobbin.core.database import db
from bobbin.core.settings import get_settings
from bobbin.integrations.object_storage import ObjectNotFoundError
from bobbin.integrations.registry import get_integrations
from bobbin.media.images import (
    RENDITION_CONTENT_TYPE,
    ImageTooLargeError,
    UnsupportedImageError,
    compute_thumbhash,
    decode_image,
    encode_rendition,
)
from bobbin.media.object_keys import Rendition, generate_rendition_prefix, get_rendition_key, get_upload_key
from bobbin.models.media import Media, MediaFailureCode, MediaStatus

logger = logging.getLogger(__name__)

# Sent with the Media row, in the transaction that makes it ready, held or failed.
media_processed = Signal()


def process_upload(media: Media) -> None:
    try:
        image = decode_image(get_integrations().storage.read_object(get_upload_key(media.key)))
    except ObjectNotFoundError:
        _record_result(media, status=MediaStatus.FAILED, failure_code=MediaFailureCode.UPLOAD_NOT_FOUND)
    except ImageTooLargeError:
        _record_result(media, status=MediaStatus.FAILED, failure_code=MediaFailureCode.MEDIA_TOO_LARGE)
    except UnsupportedImageError:
        _record_result(media, status=MediaStatus.FAILED, failure_code=MediaFailureCode.UNSUPPORTED_MEDIA)
    else:
        _store_image(media, image)


def _store_image(media: Media, image: Image.Image) -> None:
    is_allowed = _is_image_allowed(media, image)
    rendition_prefix = generate_rendition_prefix(media.key, is_public=is_allowed)
    for rendition in Rendition:
        get_integrations().storage.write_object(
            get_rendition_key(rendition_prefix, rendition), encode_rendition(image, rendition), RENDITION_CONTENT_TYPE
        )
    _record_result(
        media,
        status=MediaStatus.READY if is_allowed else MediaStatus.HELD,
        rendition_prefix=rendition_prefix,
        width=image.width,
        height=image.height,
        thumbhash=compute_thumbhash(image),
    )


def _is_image_allowed(media: Media, image: Image.Image) -> bool:
    try:
        return get_integrations().image_classifier.classify_image(image) < get_settings().image_hold_threshold
    except Exception:
        logger.exception("Classification failed for media_key=%s; the image is held", media.key)
        return False


def _record_result(media: Media, **column_values: object) -> None:
    """Update `media`, unless it was deleted or another worker processed it during this run."""
    updated_media = db.session.scalar(
        update(Media)
        .where(Media.key == media.key, Media.status == MediaStatus.PROCESSING)
        .values(**column_values)
        .returning(Media)
    )
    if updated_media is not None:
        media_processed.send(updated_media)
