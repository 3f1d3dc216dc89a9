"""A new avatar stays pending, and the previous one in use, until it has passed the media pipeline."""

from sqlalchemy import select

from bobbin.core.database import db
from bobbin.media.attachments import attach_media, delete_media
from bobbin.media.processing import media_processed
from bobbin.models.accounts import User
from bobbin.models.media import Media, MediaStatus


def set_pending_avatar(user: User, media_key: str) -> None:
    attach_media(user, [media_key])
    _delete_avatars(user.pending_avatar_key)
    user.pending_avatar_key = media_key


def clear_avatar(user: User) -> None:
    _delete_avatars(user.pending_avatar_key, user.avatar_key)
    user.pending_avatar_key = None
    user.avatar_key = None


@media_processed.connect
def promote_pending_avatar(media: Media) -> None:
    user = db.session.scalar(select(User).where(User.pending_avatar_key == media.key))
    if user is None or media.status is not MediaStatus.READY:
        return
    _delete_avatars(user.avatar_key)
    user.avatar_key = media.key
    user.pending_avatar_key = None


def _delete_avatars(*media_keys: str | None) -> None:
    # One at a time, so that the pending avatar is always locked before the current one.
    for media_key in filter(None, media_keys):
        delete_media([media_key])
