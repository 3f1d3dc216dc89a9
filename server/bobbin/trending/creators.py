"""Suggests the authors of the best-ranked posts in the viewer's hobbies."""

from sqlalchemy import func, select, true

from bobbin.core.database import db
from bobbin.models.accounts import User
from bobbin.models.hobbies import UserHobby
from bobbin.models.posts import Post
from bobbin.relationships.queries import FOLLOWEE_IDS, USER_CARDS_QUERY, build_user_list
from bobbin.relationships.schemas import UserListResponse
from bobbin.visibility import VIEWER_ID, is_post_published_to_viewer, is_user_visible

POSTS_PER_HOBBY = 15
MAX_CREATOR_COUNT = 10

_best_posts = (
    select(Post.author_id, Post.base_score)
    .where(Post.hobby_id == UserHobby.hobby_id, is_post_published_to_viewer())
    .where(is_user_visible(Post.author_id), Post.author_id != VIEWER_ID, Post.author_id.not_in(FOLLOWEE_IDS))
    .order_by(Post.base_score.desc())
    .limit(POSTS_PER_HOBBY)
    .lateral()
)
_best_score = func.max(_best_posts.c.base_score).label("best_score")
_authors = (
    select(_best_posts.c.author_id, _best_score)
    .join_from(UserHobby, _best_posts, true())
    .where(UserHobby.user_id == VIEWER_ID)
    .group_by(_best_posts.c.author_id)
    .order_by(_best_score.desc())
    .limit(MAX_CREATOR_COUNT)
    .subquery()
)
SUGGESTED_CREATORS_QUERY = USER_CARDS_QUERY.join(_authors, _authors.c.author_id == User.id).order_by(
    _authors.c.best_score.desc()
)


def load_suggested_creators(viewer: User) -> UserListResponse:
    return build_user_list(db.session.execute(SUGGESTED_CREATORS_QUERY, {"viewer_id": viewer.id}))
