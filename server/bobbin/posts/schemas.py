from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from bobbin.accounts.schemas import MentionsResponse, UserSummaryResponse
from bobbin.content_links import ProductLinkResponse
from bobbin.core.pagination import PageQuery
from bobbin.core.schemas import IdempotencyKey, IntegerId, RequestSchema, ResponseSchema
from bobbin.core.text import UserText
from bobbin.core.text_links import MAX_HASHTAG_LENGTH, normalize_hashtag
from bobbin.hobbies.schemas import HobbyResponse
from bobbin.media.schemas import MAX_ATTACHMENT_COUNT, AltText, AttachmentList, MediaItemResponse
from bobbin.models.moderation import ModerationState
from bobbin.models.posts import PostStatus

Caption = Annotated[str, UserText(max_graphemes=2200, is_multiline=True)]


class PostLinksRequest(RequestSchema):
    project_id: UUID | None = None
    product_id: UUID | None = None


class CreatePostRequest(PostLinksRequest):
    idempotency_key: IdempotencyKey
    hobby_id: IntegerId
    caption: Caption = ""
    media: AttachmentList = Field(default=[])

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.caption and not self.media:
            raise ValueError("caption or media is required")
        return self


class UpdatePostRequest(PostLinksRequest):
    """An omitted link stays as it is, and null removes it."""

    hobby_id: IntegerId
    caption: Caption
    alt_texts: list[AltText] = Field(max_length=MAX_ATTACHMENT_COUNT, description="One for each media item, in order.")


class HashtagPostsQuery(PageQuery):
    hashtag: Annotated[str, UserText(max_graphemes=MAX_HASHTAG_LENGTH), AfterValidator(normalize_hashtag)]


class ProjectLinkResponse(ResponseSchema):
    id: UUID
    title: str


class PostResponse(ResponseSchema):
    id: UUID
    author: UserSummaryResponse
    hobby: HobbyResponse
    caption: str
    hashtags: list[str]
    mentions: MentionsResponse
    media: list[MediaItemResponse]
    project: ProjectLinkResponse | None
    product: ProductLinkResponse | None
    like_count: int
    comment_count: int
    is_liked: bool
    is_bookmarked: bool
    is_edited: bool
    status: PostStatus
    moderation_state: ModerationState
    created_at: datetime


class PostPageResponse(ResponseSchema):
    items: list[PostResponse]
    next_cursor: str | None


class BookmarkStateResponse(ResponseSchema):
    is_bookmarked: bool


class LikeStateResponse(ResponseSchema):
    like_count: int
    is_liked: bool
