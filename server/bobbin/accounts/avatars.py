"""A new avatar stays pending, and the previous one in use, until it has passed the media pipeline."""

from sqlalchemy import func, select, update

from bobbin.core.database import db
from bobbin.media.attachments import attach_media, delete_media
from bobbin.media.results import media_processed
from bobbin.models.accounts import User
from bobbin.models.media import Media, MediaStatus


def set_pending_avatar(user: User, media_key: str) -> None:
    attach_media(user, [media_key])
    _lock_avatar_keys(user)
    _delete_avatars(user.pending_avatar_key)
    user.pending_avatar_key = media_key


def clear_avatar(user: User) -> None:
    _lock_avatar_keys(user)
    _delete_avatars(user.pending_avatar_key, user.avatar_key)
    user.pending_avatar_key = None
    user.avatar_key = None


@media_processed.connect
def promote_pending_avatar(media: Media) -> None:
    user = db.session.scalar(select(User).where(User.pending_avatar_key == media.key).with_for_update(key_share=True))
    if user is None or media.status is not MediaStatus.READY:
        return
    _delete_avatars(user.avatar_key)
    user.avatar_key = media.key
    user.pending_avatar_key = None


@media_processed.connect
def unpublish_unapproved_avatar(media: Media) -> None:
    """A moderator can reverse their approval."""
    if media.status is not MediaStatus.READY:
        pending_key = func.coalesce(User.pending_avatar_key, media.key)
        db.session.execute(
            update(User).filter_by(avatar_key=media.key).values(avatar_key=None, pending_avatar_key=pending_key)
        )


def _lock_avatar_keys(user: User) -> None:
    """Reload `user`, whose pending avatar a worker may have promoted. The locks are taken in the worker's order."""
    if user.pending_avatar_key:
        db.session.get(Media, user.pending_avatar_key, with_for_update=True)
    db.session.refresh(user, with_for_update={"key_share": True})


def _delete_avatars(*media_keys: str | None) -> None:
    delete_media([media_key for media_key in media_keys if media_key])
