from uuid import UUID

from flask import Blueprint

from bobbin.authentication import get_current_user
from bobbin.comments.queries import load_comment, load_thread_comments
from bobbin.comments.schemas import CommentPageResponse, CommentResponse, CreateCommentRequest
from bobbin.comments.writing import submit_comment
from bobbin.core.api import api_operation
from bobbin.core.pagination import PageQuery
from bobbin.threads.access import load_published_thread
from bobbin.threads.editing import edit_thread, remove_thread, set_thread_flags
from bobbin.threads.publishing import submit_thread
from bobbin.threads.queries import load_channel_threads, load_thread
from bobbin.threads.schemas import (
    CreateThreadRequest,
    ModerateThreadRequest,
    ThreadPageResponse,
    ThreadResponse,
    UpdateThreadRequest,
)

blueprint = Blueprint("threads", __name__)


@blueprint.get("/channels/<uuid:channel_id>/threads")
@api_operation
def list_threads(channel_id: UUID, query: PageQuery) -> ThreadPageResponse:
    """List a channel's threads by their latest reply. The first page starts with the pinned ones, beyond `limit`."""
    return load_channel_threads(get_current_user(), channel_id, query)


@blueprint.post("/channels/<uuid:channel_id>/threads")
@api_operation
def create_thread(channel_id: UUID, json: CreateThreadRequest) -> ThreadResponse:
    """Start a thread in a joined channel. With photos it has status `processing` until the pipeline has finished."""
    thread_id = submit_thread(get_current_user(), channel_id, json)
    return load_thread(get_current_user(), thread_id)


@blueprint.get("/threads/<uuid:thread_id>")
@api_operation
def get_thread(thread_id: UUID) -> ThreadResponse:
    """Return one thread."""
    return load_thread(get_current_user(), thread_id)


@blueprint.put("/threads/<uuid:thread_id>")
@api_operation
def update_thread(thread_id: UUID, json: UpdateThreadRequest) -> ThreadResponse:
    """Change the title and body of one of the caller's threads."""
    edit_thread(get_current_user(), thread_id, json)
    return load_thread(get_current_user(), thread_id)


@blueprint.patch("/threads/<uuid:thread_id>/moderation")
@api_operation
def moderate_thread(thread_id: UUID, json: ModerateThreadRequest) -> ThreadResponse:
    """Pin or lock a thread in a channel that the caller moderates."""
    set_thread_flags(get_current_user(), thread_id, json)
    return load_thread(get_current_user(), thread_id)


@blueprint.delete("/threads/<uuid:thread_id>")
@api_operation
def delete_thread(thread_id: UUID) -> None:
    """Delete a thread that the caller wrote, or that is in a channel that the caller moderates."""
    remove_thread(get_current_user(), thread_id)


@blueprint.get("/threads/<uuid:thread_id>/comments")
@api_operation
def list_thread_comments(thread_id: UUID, query: PageQuery) -> CommentPageResponse:
    """List a thread's top-level comments, oldest first."""
    return load_thread_comments(get_current_user(), thread_id, query)


@blueprint.post("/threads/<uuid:thread_id>/comments")
@api_operation
def create_thread_comment(thread_id: UUID, json: CreateCommentRequest) -> CommentResponse:
    """Reply to a thread, or to one of its comments."""
    comment_id = submit_comment(get_current_user(), load_published_thread(get_current_user(), thread_id), json)
    return load_comment(get_current_user(), comment_id)
