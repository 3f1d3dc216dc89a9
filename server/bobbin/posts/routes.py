from uuid import UUID

from flask import Blueprint

from bobbin.authentication import get_current_user
from bobbin.core.api import api_operation
from bobbin.core.pagination import PageQuery
from bobbin.posts.bookmarks import add_bookmark, remove_bookmark
from bobbin.posts.editing import edit_post, remove_post
from bobbin.posts.likes import add_like, remove_like
from bobbin.posts.lists import load_author_posts, load_bookmarked_posts, load_hashtag_posts, load_likers
from bobbin.posts.publishing import submit_post
from bobbin.posts.queries import load_post
from bobbin.posts.schemas import (
    BookmarkStateResponse,
    CreatePostRequest,
    HashtagPostsQuery,
    LikeStateResponse,
    PostPageResponse,
    PostResponse,
    UpdatePostRequest,
)
from bobbin.relationships.schemas import UserPageResponse

blueprint = Blueprint("posts", __name__)


@blueprint.post("/posts")
@api_operation
def create_post(json: CreatePostRequest) -> PostResponse:
    """Create a post. With media it has status `processing` until the pipeline has finished."""
    post_id = submit_post(get_current_user(), json)
    return load_post(get_current_user(), post_id)


@blueprint.get("/posts/<uuid:post_id>")
@api_operation
def get_post(post_id: UUID) -> PostResponse:
    """Return a post that the caller may see."""
    return load_post(get_current_user(), post_id)


@blueprint.put("/posts/<uuid:post_id>")
@api_operation
def update_post(post_id: UUID, json: UpdatePostRequest) -> PostResponse:
    """Change the caption, hobby and alt texts of one of the caller's posts."""
    edit_post(get_current_user(), post_id, json)
    return load_post(get_current_user(), post_id)


@blueprint.delete("/posts/<uuid:post_id>")
@api_operation
def delete_post(post_id: UUID) -> None:
    """Delete one of the caller's posts with its media."""
    remove_post(get_current_user(), post_id)


@blueprint.put("/posts/<uuid:post_id>/like")
@api_operation
def like_post(post_id: UUID) -> LikeStateResponse:
    """Like a post."""
    return add_like(get_current_user(), post_id)


@blueprint.delete("/posts/<uuid:post_id>/like")
@api_operation
def unlike_post(post_id: UUID) -> LikeStateResponse:
    """Remove the caller's like."""
    return remove_like(get_current_user(), post_id)


@blueprint.get("/posts/<uuid:post_id>/likes")
@api_operation
def list_likers(post_id: UUID, query: PageQuery) -> UserPageResponse:
    """List the members who like a post."""
    return load_likers(get_current_user(), post_id, query)


@blueprint.put("/posts/<uuid:post_id>/bookmark")
@api_operation
def bookmark_post(post_id: UUID) -> BookmarkStateResponse:
    """Save a post."""
    return add_bookmark(get_current_user(), post_id)


@blueprint.delete("/posts/<uuid:post_id>/bookmark")
@api_operation
def unbookmark_post(post_id: UUID) -> BookmarkStateResponse:
    """Remove a post from the caller's saved posts."""
    return remove_bookmark(get_current_user(), post_id)


@blueprint.get("/me/bookmarks")
@api_operation
def list_bookmarked_posts(query: PageQuery) -> PostPageResponse:
    """List the caller's saved posts."""
    return load_bookmarked_posts(get_current_user(), query)


@blueprint.get("/users/<uuid:user_id>/posts")
@api_operation
def list_user_posts(user_id: UUID, query: PageQuery) -> PostPageResponse:
    """List a member's posts."""
    return load_author_posts(get_current_user(), user_id, query)


@blueprint.get("/posts")
@api_operation
def list_hashtag_posts(query: HashtagPostsQuery) -> PostPageResponse:
    """List the posts with a hashtag."""
    return load_hashtag_posts(get_current_user(), query)
