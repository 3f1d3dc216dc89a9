from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from bobbin.accounts.schemas import UserSummaryResponse
from bobbin.core.pagination import PageQuery
from bobbin.core.schemas import MAX_INTEGER_COLUMN_VALUE, IdempotencyKey, RequestSchema, ResponseSchema
from bobbin.core.text import UserText
from bobbin.media.schemas import ImageResponse, MediaKey
from bobbin.models.media import MediaStatus
from bobbin.models.messaging import MessageType
from bobbin.notifications.schemas import UnreadCount

MAX_GROUP_MEMBER_COUNT = 50

SequenceNumber = Annotated[int, Field(ge=0, le=MAX_INTEGER_COLUMN_VALUE)]


class ConversationsQuery(PageQuery):
    text: Annotated[str, UserText(max_graphemes=100)] = Field(default="", description="Filters by title.")


class RenameGroupRequest(RequestSchema):
    name: Annotated[str, UserText(max_graphemes=50, is_required=True)]


class AddMembersRequest(RequestSchema):
    member_ids: list[UUID] = Field(min_length=1, max_length=MAX_GROUP_MEMBER_COUNT - 1)


class CreateGroupRequest(RenameGroupRequest, AddMembersRequest):
    idempotency_key: IdempotencyKey


class MuteRequest(RequestSchema):
    is_muted: bool


class SendMessageRequest(RequestSchema):
    conversation_id: UUID
    idempotency_key: IdempotencyKey
    text: Annotated[str, UserText(max_graphemes=2000, is_multiline=True)] = ""
    image_key: MediaKey | None = None
    post_id: UUID | None = None
    product_id: UUID | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        attachment_count = sum(attachment is not None for attachment in (self.image_key, self.post_id, self.product_id))
        if attachment_count > 1:
            raise ValueError("a message has at most one image or card")
        if not self.text and attachment_count == 0:
            raise ValueError("a message requires text, an image or a card")
        return self


class MarkConversationReadRequest(RequestSchema):
    conversation_id: UUID
    sequence: SequenceNumber


class TypingRequest(RequestSchema):
    conversation_id: UUID


class MessageResponse(ResponseSchema):
    id: UUID
    conversation_id: UUID
    sequence: int = Field(description="Orders the messages of a conversation.")
    type: MessageType
    is_hidden: bool = Field(description="By moderation. A hidden message has no text, image or card.")
    sender: UserSummaryResponse
    text: str = Field(description="For `group_renamed`, the new name.")
    image_status: MediaStatus | None
    image: ImageResponse | None = Field(description="Set when `imageStatus` is `ready`. The URLs expire.")
    post_id: UUID | None = Field(description="Each reader loads the post, and gets 404 if it is hidden from them.")
    product_id: UUID | None = Field(description="Each reader loads the product, as with `postId`.")
    target_name: str | None = Field(description="The member who was added or removed.")
    idempotency_key: str | None
    created_at: datetime


class MessagePageResponse(ResponseSchema):
    items: list[MessageResponse]
    next_cursor: str | None


class ConversationBase(ResponseSchema):
    id: UUID
    is_group: bool
    title: str = Field(description="The name of the group, or of the other member.")
    preview_members: list[UserSummaryResponse] = Field(description="Up to two members other than the caller.")
    is_muted: bool


class ConversationSummaryResponse(ConversationBase):
    unread_count: UnreadCount
    last_message: MessageResponse | None


class ConversationPageResponse(ResponseSchema):
    items: list[ConversationSummaryResponse]
    next_cursor: str | None


class ConversationMemberResponse(UserSummaryResponse):
    read_sequence: int | None = Field(description="Null if the member receives no messages from the caller.")


class ConversationResponse(ConversationBase):
    owner_id: UUID | None
    members: list[ConversationMemberResponse]
    can_send: bool


class ConversationUpdatedEvent(ResponseSchema):
    conversation_id: UUID


class TypingEvent(ResponseSchema):
    conversation_id: UUID
    user_id: UUID


class ConversationReadEvent(ResponseSchema):
    conversation_id: UUID
    user_id: UUID
    sequence: int
