from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from bobbin.accounts.schemas import MentionsResponse, UserSummaryResponse
from bobbin.core.schemas import IdempotencyKey, RequestSchema, ResponseSchema
from bobbin.core.text import UserText
from bobbin.models.moderation import ModerationState


class UpdateCommentRequest(RequestSchema):
    body: Annotated[str, UserText(max_graphemes=1000, is_multiline=True, is_required=True)]


class CreateCommentRequest(UpdateCommentRequest):
    idempotency_key: IdempotencyKey
    parent_id: UUID | None = Field(default=None, description="A reply to a reply joins that reply's list.")


class CommentResponse(ResponseSchema):
    id: UUID
    post_id: UUID | None
    thread_id: UUID | None
    parent_id: UUID | None
    author: UserSummaryResponse | None = Field(
        description="Null for a deleted or hidden comment that still has replies."
    )
    body: str
    mentions: MentionsResponse
    reply_count: int
    is_edited: bool
    moderation_state: ModerationState
    created_at: datetime


class CommentPageResponse(ResponseSchema):
    items: list[CommentResponse]
    next_cursor: str | None
