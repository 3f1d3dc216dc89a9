from uuid import UUID

from flask import Blueprint

from bobbin.authentication import get_current_user
from bobbin.core.api import api_operation
from bobbin.posts.likes import add_like, remove_like
from bobbin.posts.publishing import submit_post
from bobbin.posts.queries import load_post
from bobbin.posts.removal import remove_post
from bobbin.posts.schemas import CreatePostRequest, LikeStateResponse, PostResponse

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
