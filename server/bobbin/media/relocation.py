"""Moves the renditions of media between the public and the private prefix when moderation changes who may see it."""

from collections.abc import Collection

from celery import shared_task
from sqlalchemy import and_, select, update

from bobbin.core.database import acquire_advisory_lock, db
from bobbin.core.tasks import enqueue_after_commit
from bobbin.integrations.registry import get_integrations
from bobbin.media.attachments import lock_media
from bobbin.media.object_keys import replace_prefix_visibility
from bobbin.media.results import media_processed
from bobbin.models.media import Media, MediaFailureCode, MediaStatus

_is_public = and_(Media.status == MediaStatus.READY, ~Media.is_private)


def set_media_private(keys: Collection[str], *, is_private: bool) -> None:
    for media in lock_media(Media.key.in_(keys), Media.is_private != is_private):
        media.is_private = is_private
        _enqueue_relocation(media)


def set_review_result(media: Media, status: MediaStatus) -> None:
    """Apply a moderator's decision to the locked `media`, which the classifier has held."""
    if media.status is MediaStatus.DELETED:
        return
    media.status = status
    media.failure_code = MediaFailureCode.NOT_APPROVED if status is MediaStatus.FAILED else None
    _enqueue_relocation(media)
    media_processed.send(media)


@shared_task
def requeue_relocations() -> None:
    for media_key in db.session.scalars(select(Media.key).where(Media.needs_relocation)):
        enqueue_after_commit(relocate_media, media_key)


@shared_task
def relocate_media(media_key: str) -> None:
    # Two moves in opposite directions could delete each other's copies.
    acquire_advisory_lock(media_key)
    row = db.session.execute(select(Media.rendition_prefix, _is_public).where(Media.key == media_key)).one_or_none()
    if row is None:
        return
    prefix, is_public = row
    if prefix is None:
        db.session.execute(
            update(Media).filter_by(key=media_key, status=MediaStatus.FAILED).values(needs_relocation=False)
        )
        return
    target_prefix = replace_prefix_visibility(prefix, is_public=is_public)
    get_integrations().storage.move_objects(replace_prefix_visibility(prefix, is_public=not is_public), target_prefix)
    db.session.execute(
        update(Media)
        .filter_by(key=media_key)
        .values(rendition_prefix=target_prefix, needs_relocation=_is_public != is_public)
    )


def _enqueue_relocation(media: Media) -> None:
    media.needs_relocation = True
    enqueue_after_commit(relocate_media, media.key)
