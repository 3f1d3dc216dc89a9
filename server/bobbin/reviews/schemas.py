from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from bobbin.accounts.schemas import UserSummaryResponse
from bobbin.core.schemas import RequestSchema, ResponseSchema
from bobbin.core.text import UserText
from bobbin.models.moderation import ModerationState

ReviewText = Annotated[str, UserText(max_graphemes=1000, is_multiline=True)]


class CreateReviewRequest(RequestSchema):
    product_id: UUID
    rating: int = Field(ge=1, le=5)
    body: ReviewText


class ReviewReplyRequest(RequestSchema):
    seller_reply: ReviewText = Field(description="Empty text deletes the reply.")


class ReviewResponse(ResponseSchema):
    id: UUID
    product_id: UUID
    product_title: str
    author: UserSummaryResponse
    rating: int
    body: str
    verified: bool
    seller_reply: str | None
    moderation_state: ModerationState
    created_at: datetime


class ReviewPageResponse(ResponseSchema):
    items: list[ReviewResponse]
    next_cursor: str | None


class RatingSummaryResponse(ResponseSchema):
    rating_counts: list[int] = Field(description="The number of reviews with 1 to 5 stars.")
