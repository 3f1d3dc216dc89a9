from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from bobbin.core.database import db
from bobbin.models.accounts import User
from bobbin.models.posts import Bookmark
from bobbin.posts.access import load_published_post
from bobbin.posts.schemas import BookmarkStateResponse


def add_bookmark(user: User, post_id: UUID) -> BookmarkStateResponse:
    post = load_published_post(user, post_id)
    db.session.execute(insert(Bookmark).values(user_id=user.id, post_id=post.id).on_conflict_do_nothing())
    return BookmarkStateResponse(is_bookmarked=True)


def remove_bookmark(user: User, post_id: UUID) -> BookmarkStateResponse:
    db.session.execute(delete(Bookmark).filter_by(user_id=user.id, post_id=post_id))
    return BookmarkStateResponse(is_bookmarked=False)
