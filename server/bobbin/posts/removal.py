from uuid import UUID

from sqlalchemy import select

from bobbin.core.database import db
from bobbin.media.attachments import delete_media
from bobbin.models.accounts import User
from bobbin.models.posts import Post, PostStatus
from bobbin.posts.queries import PostNotFoundError
from bobbin.visibility import is_post_owned_by_viewer


def remove_post(author: User, post_id: UUID) -> None:
    """Erase the text and media of one of `author`'s posts. The empty row stays for what refers to it."""
    query = select(Post).where(Post.id == post_id, is_post_owned_by_viewer())
    post = db.session.scalar(query, {"viewer_id": author.id})
    if post is None:
        raise PostNotFoundError(post_id)

    delete_media([attachment.media_key for attachment in post.attachments])
    post.attachments = []
    post.caption = ""
    post.hashtags = []
    post.status = PostStatus.REMOVED
