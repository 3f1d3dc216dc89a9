"""Loading a thread in order to change it or reply to it."""

from uuid import UUID

from sqlalchemy import Select, bindparam, or_, select

from bobbin.core.database import db
from bobbin.core.errors import NotFoundError
from bobbin.models.accounts import User
from bobbin.models.channels import Channel, Thread
from bobbin.visibility import VIEWER_ID, can_moderate_channel, is_thread_published_to_viewer, is_thread_visible

_thread_by_id = select(Thread).join(Channel).where(Thread.id == bindparam("thread_id"))
_is_own = Thread.author_id == VIEWER_ID

PUBLISHED_THREAD_QUERY = _thread_by_id.where(is_thread_published_to_viewer())
MODERATED_THREAD_QUERY = PUBLISHED_THREAD_QUERY.where(can_moderate_channel())
OWN_THREAD_QUERY = _thread_by_id.where(is_thread_visible(), _is_own)
# A moderator hides a thread through its case instead, which is logged and reversible.
REMOVABLE_THREAD_QUERY = _thread_by_id.where(is_thread_visible(), or_(_is_own, Channel.owner_id == VIEWER_ID))


def load_matching_thread(query: Select[Thread], viewer: User, thread_id: UUID) -> Thread:
    """Load the thread through `query`, which is one of this module's."""
    thread = db.session.scalar(query, {"viewer_id": viewer.id, "thread_id": thread_id})
    if thread is None:
        raise NotFoundError("thread", thread_id)
    return thread


def lock_matching_thread(query: Select[Thread], viewer: User, thread_id: UUID) -> Thread:
    locking_query = query.with_for_update(key_share=True, of=Thread).execution_options(populate_existing=True)
    return load_matching_thread(locking_query, viewer, thread_id)


def load_published_thread(viewer: User, thread_id: UUID) -> Thread:
    return load_matching_thread(PUBLISHED_THREAD_QUERY, viewer, thread_id)
