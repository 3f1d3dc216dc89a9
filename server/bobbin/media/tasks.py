from datetime import timedelta

from celery import shared_task
from sqlalchemy import select, update

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.tasks import enqueue_after_commit
from bobbin.integrations.registry import get_integrations
from bobbin.media.object_keys import get_upload_prefix, list_media_prefixes
from bobbin.media.processing import process_upload
from bobbin.models.media import Media, MediaStatus

PROCESSING_TIMEOUT = timedelta(minutes=5)


def enqueue_processing(media: Media) -> None:
    media.status = MediaStatus.PROCESSING
    media.enqueued_at = get_current_time()
    enqueue_after_commit(process_media, media.key)


@shared_task
def process_media(media_key: str) -> None:
    media = db.session.get(Media, media_key)
    if media is not None and media.status is MediaStatus.PROCESSING:
        process_upload(media)


@shared_task
def requeue_overdue_media() -> None:
    """Enqueue media again whose `process_media` task was lost or raised an exception."""
    overdue_media = db.session.scalars(
        select(Media)
        .where(Media.status == MediaStatus.PROCESSING, Media.enqueued_at < get_current_time() - PROCESSING_TIMEOUT)
        .with_for_update(skip_locked=True)
    )
    for media in overdue_media:
        enqueue_processing(media)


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
