from uuid import UUID

from sqlalchemy import func, select

from bobbin.accounts.mentions import resolve_edited_mentions
from bobbin.channels.access import lock_visible_channel
from bobbin.comments.writing import require_unlocked_thread
from bobbin.content_filter.screening import screen_text
from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.media.attachments import delete_media
from bobbin.models.accounts import User
from bobbin.models.channels import Channel, Thread
from bobbin.models.posts import PostStatus
from bobbin.posts.publishing import enforce_post_rate_limit
from bobbin.threads.access import (
    MODERATED_THREAD_QUERY,
    OWN_THREAD_QUERY,
    REMOVABLE_THREAD_QUERY,
    load_matching_thread,
    lock_matching_thread,
)
from bobbin.threads.publishing import notify_mentioned_users
from bobbin.threads.schemas import ModerateThreadRequest, UpdateThreadRequest
from bobbin.visibility import is_thread_published_to_viewer

MAX_PINNED_THREAD_COUNT = 5


def edit_thread(author: User, thread_id: UUID, changes: UpdateThreadRequest) -> None:
    enforce_post_rate_limit(author)
    thread = lock_matching_thread(OWN_THREAD_QUERY, author, thread_id)
    require_unlocked_thread(thread)
    if (changes.title, changes.body) != (thread.title, thread.body):
        thread.mentions = resolve_edited_mentions(author, changes.body, thread.mentions)
        thread.title = changes.title
        thread.body = changes.body
        thread.is_edited = True
        notify_mentioned_users(thread)
        screen_text(thread, thread.title, thread.body, *(attachment.alt_text for attachment in thread.attachments))


def remove_thread(user: User, thread_id: UUID) -> None:
    """Erase the text and photos of a thread. The empty row stays for what refers to it."""
    attachments = load_matching_thread(REMOVABLE_THREAD_QUERY, user, thread_id).attachments
    delete_media([attachment.media_key for attachment in attachments])
    thread = lock_matching_thread(REMOVABLE_THREAD_QUERY, user, thread_id)
    thread.attachments = []
    thread.status = PostStatus.REMOVED
    thread.title = ""
    thread.body = ""
    thread.mentions = {}


def set_thread_flags(user: User, thread_id: UUID, flags: ModerateThreadRequest) -> None:
    thread = load_matching_thread(MODERATED_THREAD_QUERY, user, thread_id)
    if flags.pinned and not thread.pinned:
        _require_pin_capacity(user, thread.channel_id)
    if flags.pinned is not None:
        thread.pinned = flags.pinned
    if flags.locked is not None:
        thread.locked = flags.locked


def _require_pin_capacity(user: User, channel_id: UUID) -> None:
    lock_visible_channel(user, channel_id)
    pinned_count_query = (
        select(func.count())
        .join_from(Thread, Channel)
        .where(Channel.id == channel_id, Thread.pinned, is_thread_published_to_viewer())
    )
    if db.session.scalars(pinned_count_query, {"viewer_id": user.id}).one() >= MAX_PINNED_THREAD_COUNT:
        raise ApiError(ErrorCode.PIN_LIMIT_REACHED, f"A channel has at most {MAX_PINNED_THREAD_COUNT} pinned threads")
