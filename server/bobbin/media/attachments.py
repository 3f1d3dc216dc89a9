"""Attaching media to content, and deleting it with that content.

Both lock media rows. Call them before locking the content's row, which is the order that processing uses.
"""

from collections.abc import Collection, Iterable, Sequence
from typing import TypeVar

from sqlalchemy import ColumnElement, select

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.tasks import enqueue_after_commit
from bobbin.media.tasks import delete_media_objects, enqueue_processing
from bobbin.media.uploads import UPLOAD_URL_LIFETIME
from bobbin.models.accounts import User
from bobbin.models.channels import Thread
from bobbin.models.media import Attachment, Media, MediaStatus, MediaType
from bobbin.models.posts import Post
from bobbin.models.products import Product

OwnerT = TypeVar("OwnerT", Post, Thread, Product)


def attach_media(
    uploader: User,
    keys: Collection[str],
    *,
    allowed_types: Collection[MediaType] = (MediaType.IMAGE,),
    is_private: bool = False,
) -> None:
    """Start processing the uploads `keys`. Each must belong to `uploader` and be attached nowhere else."""
    if not keys:
        return
    uploads = lock_media(Media.key.in_(keys), Media.uploader_id == uploader.id, Media.status == MediaStatus.UNATTACHED)
    unknown_keys = set(keys).difference(media.key for media in uploads)
    if unknown_keys:
        raise ApiError(ErrorCode.UPLOAD_NOT_FOUND, f"The caller has no unattached uploads {sorted(unknown_keys)}")
    for media in uploads:
        if media.type not in allowed_types:
            message = f"Expected type {' or '.join(allowed_types)} for key={media.key}, got {media.type}"
            raise ApiError(ErrorCode.INVALID_REQUEST, message)
        media.is_private = is_private
        enqueue_processing(media)


def delete_media(keys: Collection[str | None]) -> None:
    """A key of None matches nothing."""
    for media in lock_media(Media.key.in_(keys)):
        media.status = MediaStatus.DELETED
        # The periodic cleanup repeats the deletion once nothing can write to the upload URL.
        media.cleanup_due_at = get_current_time() + UPLOAD_URL_LIFETIME
        enqueue_after_commit(delete_media_objects, media.key)


def load_media_statuses(attachments: Iterable[Attachment]) -> set[MediaStatus]:
    keys = [attachment.media_key for attachment in attachments]
    return set(db.session.scalars(select(Media.status).where(Media.key.in_(keys))))


def lock_media(*conditions: ColumnElement[bool]) -> Sequence[Media]:
    return db.session.scalars(select(Media).where(*conditions).order_by(Media.key).with_for_update()).all()


def lock_attachment_owner(model: type[OwnerT], media: Media) -> OwnerT | None:
    """The row lock serializes the workers of one owner's media, so the last of them sees every result."""
    query = select(model).join(model.attachments).filter_by(media_key=media.key)
    return db.session.scalar(query.with_for_update(key_share=True, of=model))
