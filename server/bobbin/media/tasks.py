from datetime import timedelta

from celery import shared_task
from sqlalchemy import select, update

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.tasks import enqueue_after_commit
from bobbin.integrations.registry import get_integrations
from bobbin.media.object_keys import get_upload_prefix, list_media_prefixes
from bobbin.media.results import record_failure
from bobbin.models.media import Media, MediaFailureCode, MediaStatus, MediaType

PROCESSING_TIMEOUT_BY_TYPE = {
    MediaType.IMAGE: timedelta(minutes=5),
    MediaType.VIDEO: timedelta(minutes=45),
    MediaType.LESSON: timedelta(hours=4),
    MediaType.FILE: timedelta(minutes=10),
}
MAX_PROCESSING_ATTEMPTS = 12


def enqueue_processing(media: Media) -> None:
    media.status = MediaStatus.PROCESSING
    media.attempt_count += 1
    media.enqueued_at = get_current_time()
    enqueue_after_commit(PROCESSING_TASK_BY_TYPE[media.type], media.key)


@shared_task
def process_image(media_key: str) -> None:
    _process_media(media_key)


@shared_task
def process_video(media_key: str) -> None:
    _process_media(media_key)


@shared_task
def process_lesson(media_key: str) -> None:
    _process_media(media_key)


@shared_task
def process_file(media_key: str) -> None:
    _process_media(media_key)


def _process_media(media_key: str) -> None:
    """Each type has a task of its own, because a task's name selects its queue."""
    # Imported here, so that only workers hold Pillow and FFmpeg in memory.
    from bobbin.media.processing import process_upload

    process_upload(media_key)


PROCESSING_TASK_BY_TYPE = {
    MediaType.IMAGE: process_image,
    MediaType.VIDEO: process_video,
    MediaType.LESSON: process_lesson,
    MediaType.FILE: process_file,
}


@shared_task
def requeue_overdue_media() -> None:
    """Enqueue media again whose processing task was lost or raised an exception."""
    for media_type, timeout in PROCESSING_TIMEOUT_BY_TYPE.items():
        overdue_media = db.session.scalars(
            select(Media)
            .filter_by(status=MediaStatus.PROCESSING, type=media_type)
            .where(Media.enqueued_at < get_current_time() - timeout)
            .with_for_update(skip_locked=True)
        )
        for media in overdue_media:
            if media.attempt_count < MAX_PROCESSING_ATTEMPTS:
                enqueue_processing(media)
            else:
                enqueue_after_commit(mark_media_failed, media.key)


@shared_task
def mark_media_failed(media_key: str) -> None:
    record_failure(media_key, MediaFailureCode.INTERNAL_ERROR)


@shared_task
def delete_media_objects(media_key: str) -> None:
    for prefix in list_media_prefixes(media_key):
        get_integrations().storage.delete_objects(prefix)


@shared_task
def enqueue_due_media_cleanups() -> None:
    is_due = Media.cleanup_due_at <= get_current_time()
    # Marking expired uploads first stops a request from attaching one while its file is being deleted.
    db.session.execute(
        update(Media).where(is_due, Media.status == MediaStatus.UNATTACHED).values(status=MediaStatus.DELETED)
    )
    for media_key in db.session.scalars(select(Media.key).where(is_due)):
        enqueue_after_commit(clean_up_media, media_key)


@shared_task
def clean_up_media(media_key: str) -> None:
    """Delete the uploaded original of processed media, and the files and row of deleted media."""
    media = db.session.get(Media, media_key)
    if media is None or media.status is MediaStatus.PROCESSING:
        return
    if media.status is MediaStatus.DELETED:
        delete_media_objects.run(media_key)
        db.session.delete(media)
    else:
        get_integrations().storage.delete_objects(get_upload_prefix(media_key))
        media.cleanup_due_at = None
