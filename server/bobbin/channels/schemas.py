from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from bobbin.core.schemas import IntegerId, RequestSchema, ResponseSchema
from bobbin.core.text import UserText
from bobbin.hobbies.schemas import HobbyResponse
from bobbin.notifications.schemas import UnreadCount
from bobbin.relationships.schemas import UserCardResponse


class ChannelRequest(RequestSchema):
    hobby_id: IntegerId
    name: Annotated[str, UserText(max_graphemes=50, is_required=True)]
    description: Annotated[str, UserText(max_graphemes=300, is_multiline=True)]


class HobbyChannelsQuery(RequestSchema):
    hobby_id: IntegerId


class LatestThreadResponse(ResponseSchema):
    title: str
    created_at: datetime


class ChannelResponse(ResponseSchema):
    id: UUID
    name: str
    description: str
    hobby: HobbyResponse
    owner_id: UUID | None
    member_count: int
    cover_url: str | None = Field(description="A photo from one of the latest threads.")
    is_joined: bool
    new_thread_count: UnreadCount
    latest_thread: LatestThreadResponse | None


class ChannelListResponse(ResponseSchema):
    items: list[ChannelResponse]


class ChannelPageResponse(ChannelListResponse):
    next_cursor: str | None


class ChannelMemberResponse(UserCardResponse):
    role: Literal["owner", "member"]


class ChannelMemberPageResponse(ResponseSchema):
    items: list[ChannelMemberResponse]
    next_cursor: str | None
