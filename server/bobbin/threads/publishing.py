"""Creating a thread, and publishing it once its photos have passed the pipeline."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from bobbin.accounts.mentions import resolve_mentions
from bobbin.channels.access import lock_visible_channel
from bobbin.channels.membership import find_membership
from bobbin.content_filter.screening import screen_text
from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.media.attachments import attach_media, lock_attachment_owner
from bobbin.media.results import media_processed
from bobbin.models.accounts import User
from bobbin.models.channels import Thread, ThreadAttachment
from bobbin.models.media import Media
from bobbin.models.notifications import NotificationType
from bobbin.models.posts import PostStatus
from bobbin.notifications.recording import record_notification
from bobbin.posts.publishing import derive_post_status, enforce_post_rate_limit
from bobbin.threads.schemas import CreateThreadRequest


def submit_thread(author: User, channel_id: UUID, draft: CreateThreadRequest) -> UUID:
    """Create a thread and return its ID. A repeated idempotency key returns the ID of the first thread."""
    enforce_post_rate_limit(author)
    channel = lock_visible_channel(author, channel_id)
    if find_membership(author, channel_id) is None:
        raise ApiError(ErrorCode.MEMBERSHIP_REQUIRED, f"The caller has not joined channel_id={channel_id}")

    thread = db.session.scalar(
        insert(Thread)
        .values(
            channel_id=channel_id,
            author_id=author.id,
            idempotency_key=draft.idempotency_key,
            title=draft.title,
            body=draft.body,
            mentions=resolve_mentions(author, draft.body),
            status=PostStatus.PROCESSING if draft.media else PostStatus.PUBLISHED,
        )
        .on_conflict_do_nothing(index_elements=[Thread.author_id, Thread.idempotency_key])
        .returning(Thread)
    )
    if thread is None:
        first_thread_query = select(Thread.id).filter_by(author_id=author.id, idempotency_key=draft.idempotency_key)
        return db.session.scalars(first_thread_query).one()

    attach_media(author, [attachment.key for attachment in draft.media])
    db.session.add_all(
        ThreadAttachment(thread_id=thread.id, sort_order=index, media_key=attachment.key, alt_text=attachment.alt_text)
        for index, attachment in enumerate(draft.media)
    )
    channel.last_thread_at = thread.created_at
    notify_mentioned_users(thread)
    screen_text(thread, draft.title, draft.body, *(attachment.alt_text for attachment in draft.media))
    return thread.id


def notify_mentioned_users(thread: Thread) -> None:
    if thread.status is PostStatus.PUBLISHED:
        for user_id in thread.mentions.values():
            record_notification(NotificationType.MENTION, UUID(user_id), actor_id=thread.author_id, thread_id=thread.id)


@media_processed.connect
def update_thread_status(media: Media) -> None:
    if thread := lock_attachment_owner(Thread, media):
        sync_thread_status(thread)


def sync_thread_status(thread: Thread) -> None:
    thread.status = derive_post_status(thread)
    notify_mentioned_users(thread)
