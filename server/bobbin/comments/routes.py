from uuid import UUID

from flask import Blueprint

from bobbin.authentication import get_current_user
from bobbin.comments.queries import load_comment, load_post_comments, load_replies
from bobbin.comments.schemas import CommentPageResponse, CommentResponse, CreateCommentRequest, UpdateCommentRequest
from bobbin.comments.writing import edit_comment, remove_comment, submit_comment
from bobbin.core.api import api_operation
from bobbin.core.pagination import PageQuery
from bobbin.posts.access import load_published_post

blueprint = Blueprint("comments", __name__)


@blueprint.get("/posts/<uuid:post_id>/comments")
@api_operation
def list_comments(post_id: UUID, query: PageQuery) -> CommentPageResponse:
    """List a post's top-level comments, newest first."""
    return load_post_comments(get_current_user(), post_id, query)


@blueprint.post("/posts/<uuid:post_id>/comments")
@api_operation
def create_comment(post_id: UUID, json: CreateCommentRequest) -> CommentResponse:
    """Comment on a post, or reply to one of its comments."""
    comment_id = submit_comment(get_current_user(), load_published_post(get_current_user(), post_id), json)
    return load_comment(get_current_user(), comment_id)


@blueprint.get("/comments/<uuid:comment_id>")
@api_operation
def get_comment(comment_id: UUID) -> CommentResponse:
    """Return one comment."""
    return load_comment(get_current_user(), comment_id)


@blueprint.get("/comments/<uuid:comment_id>/replies")
@api_operation
def list_replies(comment_id: UUID, query: PageQuery) -> CommentPageResponse:
    """List the replies to a top-level comment, oldest first."""
    return load_replies(get_current_user(), comment_id, query)


@blueprint.put("/comments/<uuid:comment_id>")
@api_operation
def update_comment(comment_id: UUID, json: UpdateCommentRequest) -> CommentResponse:
    """Change one of the caller's comments."""
    edit_comment(get_current_user(), comment_id, json.body)
    return load_comment(get_current_user(), comment_id)


@blueprint.delete("/comments/<uuid:comment_id>")
@api_operation
def delete_comment(comment_id: UUID) -> None:
    """Delete a comment that the caller wrote, or that is on the caller's post or in the caller's channel."""
    remove_comment(get_current_user(), comment_id)
