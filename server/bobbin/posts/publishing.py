"""Creating a post, and publishing it once its media has passed the pipeline."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from bobbin.accounts.mentions import resolve_mentions
from bobbin.content_filter.screening import screen_text
from bobbin.content_links import require_listed_products, require_own_project
from bobbin.core.database import db
from bobbin.core.rate_limits import enforce_rate_limit
from bobbin.core.settings import get_settings
from bobbin.core.text_links import extract_hashtags
from bobbin.hobbies.catalog import require_known_hobbies
from bobbin.media.attachments import attach_media, load_media_statuses, lock_attachment_owner
from bobbin.media.results import media_processed
from bobbin.models.accounts import User
from bobbin.models.channels import Thread
from bobbin.models.media import Media, MediaStatus, MediaType
from bobbin.models.moderation import ModerationState
from bobbin.models.posts import Post, PostAttachment, PostStatus
from bobbin.posts.references import sync_post_references
from bobbin.posts.schemas import CreatePostRequest


def submit_post(author: User, draft: CreatePostRequest) -> UUID:
    """Create a post and return its ID. A repeated idempotency key returns the ID of the first post."""
    enforce_post_rate_limit(author)
    require_known_hobbies([draft.hobby_id], field_name="hobbyId")
    require_own_project(author.id, draft.project_id)
    require_listed_products(author, [draft.product_id])

    post = db.session.scalar(
        insert(Post)
        .values(
            author_id=author.id,
            idempotency_key=draft.idempotency_key,
            hobby_id=draft.hobby_id,
            project_id=draft.project_id,
            product_id=draft.product_id,
            caption=draft.caption,
            hashtags=extract_hashtags(draft.caption),
            mentions=resolve_mentions(author, draft.caption),
            status=PostStatus.PROCESSING if draft.media else PostStatus.PUBLISHED,
        )
        .on_conflict_do_nothing(index_elements=[Post.author_id, Post.idempotency_key])
        .returning(Post)
    )
    if post is None:
        first_post_query = select(Post.id).filter_by(author_id=author.id, idempotency_key=draft.idempotency_key)
        return db.session.scalars(first_post_query).one()

    allowed_types = [MediaType.IMAGE, MediaType.VIDEO] if len(draft.media) == 1 else [MediaType.IMAGE]
    attach_media(author, [attachment.key for attachment in draft.media], allowed_types=allowed_types)
    db.session.add_all(
        PostAttachment(post_id=post.id, sort_order=index, media_key=attachment.key, alt_text=attachment.alt_text)
        for index, attachment in enumerate(draft.media)
    )
    sync_post_references(post)
    screen_text(post, draft.caption, *(attachment.alt_text for attachment in draft.media))
    return post.id


def enforce_post_rate_limit(author: User) -> None:
    enforce_rate_limit(get_settings().post_rate_limit, f"post:{author.id}")


@media_processed.connect
def update_post_status(media: Media) -> None:
    if post := lock_attachment_owner(Post, media):
        sync_post_status(post)


def sync_post_status(post: Post) -> None:
    post.status = derive_post_status(post)
    sync_post_references(post)


def derive_post_status(post: Post | Thread) -> PostStatus:
    if post.status is PostStatus.REMOVED:
        return PostStatus.REMOVED
    media_statuses = load_media_statuses(post.attachments)
    if MediaStatus.PROCESSING in media_statuses:
        return PostStatus.PROCESSING
    if MediaStatus.FAILED in media_statuses:
        return PostStatus.FAILED
    if MediaStatus.HELD in media_statuses or post.moderation_state is not ModerationState.VISIBLE:
        return PostStatus.HIDDEN
    return PostStatus.PUBLISHED
