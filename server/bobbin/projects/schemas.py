from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from bobbin.accounts.schemas import UserSummaryResponse
from bobbin.content_links import ProductLinkResponse
from bobbin.core.schemas import IdempotencyKey, IntegerId, RequestSchema, ResponseSchema
from bobbin.core.text import UserText
from bobbin.hobbies.schemas import HobbyResponse
from bobbin.models.moderation import ModerationState
from bobbin.models.projects import ProjectStatus
from bobbin.products.schemas import MAX_TITLE_GRAPHEMES
from bobbin.relationships.schemas import FollowStateResponse

MAX_MATERIAL_COUNT = 30


class MaterialRequest(RequestSchema):
    name: Annotated[str, UserText(max_graphemes=MAX_TITLE_GRAPHEMES, is_required=True)]
    product_id: UUID | None = None


class ProjectRequest(RequestSchema):
    title: Annotated[str, UserText(max_graphemes=80, is_required=True)]
    hobby_id: IntegerId
    status: ProjectStatus
    materials: list[MaterialRequest] = Field(max_length=MAX_MATERIAL_COUNT)


class CreateProjectRequest(ProjectRequest):
    idempotency_key: IdempotencyKey


class ProjectSummaryResponse(ResponseSchema):
    id: UUID
    title: str
    status: ProjectStatus
    moderation_state: ModerationState
    hobby: HobbyResponse
    post_count: int
    first_post_at: datetime | None
    last_post_at: datetime | None
    thumbnail_urls: list[str] = Field(description="Of the latest posts, newest first.")


class ProjectPageResponse(ResponseSchema):
    items: list[ProjectSummaryResponse]
    next_cursor: str | None


class MaterialResponse(ResponseSchema):
    name: str
    product_id: UUID | None
    product: ProductLinkResponse | None


class ProjectResponse(ProjectSummaryResponse, FollowStateResponse):
    owner: UserSummaryResponse
    materials: list[MaterialResponse]
    product: ProductLinkResponse | None = Field(description="The newest listed product that was made from the project.")
