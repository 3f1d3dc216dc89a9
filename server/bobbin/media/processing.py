"""The media pipeline: decode an upload, classify it and store its renditions."""

import logging
from collections.abc import Callable
from functools import partial
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

from PIL import Image

from bobbin.core.clock import get_current_time
from bobbin.core.database import commit_transaction, db
from bobbin.core.settings import get_settings
from bobbin.integrations.object_storage import ObjectNotFoundError
from bobbin.integrations.registry import get_integrations
from bobbin.media.conversion import ConvertedMedia, MediaRejectedError
from bobbin.media.images import (
    RENDITION_CONTENT_TYPE,
    compute_thumbhash,
    convert_image,
    encode_rendition,
)
from bobbin.media.object_keys import (
    Rendition,
    generate_rendition_prefix,
    get_file_key,
    get_rendition_key,
    get_upload_key,
    get_video_key,
)
from bobbin.media.results import record_failure, record_result
from bobbin.media.schemas import MAX_LESSON_SECONDS, MAX_VIDEO_SECONDS
from bobbin.media.videos import convert_video
from bobbin.models.media import Media, MediaFailureCode, MediaStatus, MediaType

logger = logging.getLogger(__name__)


# Any other type is stored unchanged and is not classified.
CONVERTER_BY_TYPE: dict[MediaType, Callable[[Path], ConvertedMedia]] = {
    MediaType.IMAGE: convert_image,
    MediaType.VIDEO: partial(convert_video, max_seconds=MAX_VIDEO_SECONDS),
    MediaType.LESSON: partial(convert_video, max_seconds=MAX_LESSON_SECONDS),
}


def process_upload(media_key: str) -> None:
    media = db.session.get(Media, media_key)
    if media is None or media.status is not MediaStatus.PROCESSING:
        return
    is_private, convert_file = media.is_private, CONVERTER_BY_TYPE.get(media.type)
    # The timeout restarts now. The early commit keeps no transaction open during a long conversion.
    media.enqueued_at = get_current_time()
    commit_transaction()

    with TemporaryDirectory() as working_directory:
        try:
            path = _download_upload(media_key, Path(working_directory))
            if convert_file:
                _store_converted_media(media_key, convert_file(path), is_private=is_private)
            else:
                _store_file(media_key, path)
        except MediaRejectedError as error:
            logger.info("Rejected media_key=%s: %s", media_key, error.code)
            record_failure(media_key, error.code)


def _download_upload(media_key: str, output_directory: Path) -> Path:
    path = output_directory / "upload"
    try:
        with path.open("wb") as output_file:
            get_integrations().storage.download_object(get_upload_key(media_key), output_file)
    except ObjectNotFoundError as error:
        raise MediaRejectedError(MediaFailureCode.UPLOAD_NOT_FOUND, str(error)) from error
    return path


def _store_file(media_key: str, path: Path) -> None:
    prefix = generate_rendition_prefix(media_key, is_public=False)
    with path.open("rb") as file:
        get_integrations().storage.write_object(get_file_key(prefix), file, "application/octet-stream")
    record_result(media_key, status=MediaStatus.READY, rendition_prefix=prefix)


def _store_converted_media(media_key: str, converted: ConvertedMedia, *, is_private: bool) -> None:
    storage = get_integrations().storage
    is_allowed = _are_images_allowed(media_key, [converted.image, *converted.sampled_frames])
    rendition_prefix = generate_rendition_prefix(media_key, is_public=is_allowed and not is_private)

    for rendition in Rendition:
        content = BytesIO(encode_rendition(converted.image, rendition))
        storage.write_object(get_rendition_key(rendition_prefix, rendition), content, RENDITION_CONTENT_TYPE)
    if converted.video_path:
        with converted.video_path.open("rb") as video_file:
            storage.write_object(get_video_key(rendition_prefix), video_file, "video/mp4")

    record_result(
        media_key,
        status=MediaStatus.READY if is_allowed else MediaStatus.HELD,
        rendition_prefix=rendition_prefix,
        width=converted.image.width,
        height=converted.image.height,
        thumbhash=compute_thumbhash(converted.image),
        duration_seconds=converted.duration_seconds,
    )


def _are_images_allowed(media_key: str, images: list[Image.Image]) -> bool:
    classifier = get_integrations().image_classifier
    try:
        return all(classifier.classify_image(image) < get_settings().image_hold_threshold for image in images)
    except Exception:
        logger.exception("Classification failed for media_key=%s; the media is held", media_key)
        return False
