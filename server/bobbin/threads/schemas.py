from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from bobbin.accounts.schemas import MentionsResponse, UserSummaryResponse
from bobbin.core.schemas import IdempotencyKey, RequestSchema, ResponseSchema
from bobbin.core.text import UserText
from bobbin.media.schemas import AttachmentList, MediaItemResponse
from bobbin.models.moderation import ModerationState
from bobbin.models.posts import PostStatus


class UpdateThreadRequest(RequestSchema):
    title: Annotated[str, UserText(max_graphemes=120, is_required=True)]
    body: Annotated[str, UserText(max_graphemes=5000, is_multiline=True)]


class CreateThreadRequest(UpdateThreadRequest):
    idempotency_key: IdempotencyKey
    media: AttachmentList = Field(default=[])


class ModerateThreadRequest(RequestSchema):
    """A field that is absent or null keeps its value."""

    pinned: bool | None = None
    locked: bool | None = None


class ThreadResponse(ResponseSchema):
    id: UUID
    channel_id: UUID
    channel_name: str
    author: UserSummaryResponse
    title: str
    body: str
    mentions: MentionsResponse
    media: list[MediaItemResponse]
    pinned: bool
    locked: bool
    reply_count: int
    is_edited: bool
    status: PostStatus
    moderation_state: ModerationState
    can_moderate: bool = Field(description="Whether the caller may pin and lock it.")
    can_remove: bool = Field(description="Whether the caller may remove it and its replies, as the channel's owner.")
    last_activity_at: datetime
    created_at: datetime


class ThreadPageResponse(ResponseSchema):
    items: list[ThreadResponse]
    next_cursor: str | None
