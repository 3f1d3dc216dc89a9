"""Loading a channel in order to change it or list its contents."""

from uuid import UUID

from sqlalchemy import Select, bindparam, select

from bobbin.core.database import db
from bobbin.core.errors import NotFoundError
from bobbin.models.accounts import User
from bobbin.models.channels import Channel
from bobbin.visibility import is_channel_visible

VISIBLE_CHANNEL_QUERY = select(Channel).where(Channel.id == bindparam("channel_id"), is_channel_visible())
LOCKED_CHANNEL_QUERY = VISIBLE_CHANNEL_QUERY.with_for_update(key_share=True).execution_options(populate_existing=True)


def load_visible_channel(viewer: User, channel_id: UUID) -> Channel:
    return _load_channel(VISIBLE_CHANNEL_QUERY, viewer, channel_id)


def lock_visible_channel(viewer: User, channel_id: UUID) -> Channel:
    return _load_channel(LOCKED_CHANNEL_QUERY, viewer, channel_id)


def _load_channel(query: Select[Channel], viewer: User, channel_id: UUID) -> Channel:
    channel = db.session.scalar(query, {"viewer_id": viewer.id, "channel_id": channel_id})
    if channel is None:
        raise NotFoundError("channel", channel_id)
    return channel
