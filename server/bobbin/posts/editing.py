from uuid import UUID

from bobbin.accounts.mentions import resolve_edited_mentions
from bobbin.content_filter.screening import screen_text
from bobbin.content_links import require_listed_products, require_own_project
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.text_links import extract_hashtags
from bobbin.hobbies.catalog import require_known_hobbies
from bobbin.media.attachments import delete_media
from bobbin.models.accounts import User
from bobbin.models.posts import Post, PostStatus
from bobbin.posts.access import load_own_post, lock_own_post
from bobbin.posts.publishing import enforce_post_rate_limit
from bobbin.posts.references import sync_post_references
from bobbin.posts.schemas import UpdatePostRequest


def edit_post(author: User, post_id: UUID, changes: UpdatePostRequest) -> None:
    enforce_post_rate_limit(author)
    require_known_hobbies([changes.hobby_id], field_name="hobbyId")
    require_own_project(author.id, changes.project_id)
    require_listed_products(author, [changes.product_id])
    post = lock_own_post(author, post_id)
    if not changes.caption and not post.attachments:
        raise ApiError(ErrorCode.INVALID_REQUEST, "caption is required for a post without media")
    if len(changes.alt_texts) != len(post.attachments):
        raise ApiError(ErrorCode.INVALID_REQUEST, f"Expected {len(post.attachments)} altTexts")

    for attachment, alt_text in zip(post.attachments, changes.alt_texts, strict=True):
        attachment.alt_text = alt_text
    post.hobby_id = changes.hobby_id
    if "project_id" in changes.model_fields_set:
        post.project_id = changes.project_id
    if "product_id" in changes.model_fields_set:
        post.product_id = changes.product_id
    if changes.caption != post.caption:
        post.is_edited = True
        _set_caption(post, author, changes.caption)
    screen_text(post, changes.caption, *changes.alt_texts)


def remove_post(author: User, post_id: UUID) -> None:
    """Erase the text and media of one of `author`'s posts. The empty row stays for what refers to it."""
    delete_media([attachment.media_key for attachment in load_own_post(author, post_id).attachments])
    post = lock_own_post(author, post_id)
    post.attachments = []
    post.status = PostStatus.REMOVED
    _set_caption(post, author, "")


def _set_caption(post: Post, author: User, caption: str) -> None:
    post.mentions = resolve_edited_mentions(author, caption, post.mentions)
    post.hashtags = extract_hashtags(caption)
    post.caption = caption
    sync_post_references(post)
