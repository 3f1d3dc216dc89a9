from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from bobbin.accounts.schemas import UserSummaryResponse
from bobbin.core.event_schemas import push_schemas
from bobbin.core.schemas import RequestSchema, ResponseSchema
from bobbin.models.notifications import NotificationCategory, NotificationType
from bobbin.models.orders import OrderAction

MAX_UNREAD_COUNT = 100

UnreadCount = Annotated[int, Field(description=f"Counting stops at {MAX_UNREAD_COUNT}.")]


class OrderActivityResponse(ResponseSchema):
    id: UUID
    number: str
    action: OrderAction


class ActivityItemResponse(ResponseSchema):
    id: UUID
    type: NotificationType
    category: NotificationCategory | None = Field(description="Null if it cannot be muted.")
    actor: UserSummaryResponse
    other_actor_count: int = Field(description="For likes, how many members besides `actor` like the post.")
    post_id: UUID | None
    thread_id: UUID | None
    comment_id: UUID | None
    product_id: UUID | None = Field(description="The product that was reviewed or updated.")
    token_count: int | None = Field(description="What the recipient of a transfer has earned.")
    order: OrderActivityResponse | None
    excerpt: str = Field(description="The start of the subject's text or title.")
    thumbnail_url: str | None
    is_read: bool
    created_at: datetime


class ActivityPageResponse(ResponseSchema):
    items: list[ActivityItemResponse]
    next_cursor: str | None


class UnreadCountResponse(ResponseSchema):
    unread_count: UnreadCount


class MarkReadRequest(RequestSchema):
    until: AwareDatetime = Field(description="The `createdAt` of the newest notification that the member has seen.")


class PushRegistrationResponse(ResponseSchema):
    push_token: str


class PushPayload(ResponseSchema):
    """One of the fields is set."""

    activity: ActivityItemResponse | None = None
    message_id: UUID | None = Field(default=None, description="The text stays private: the app loads the message.")


push_schemas.append(PushPayload)
