from typing import Annotated
from uuid import UUID

from pydantic import Field

from bobbin.core.pagination import PageQuery
from bobbin.core.schemas import RequestSchema, ResponseSchema
from bobbin.core.text import UserText


class CollectionRequest(RequestSchema):
    title: Annotated[str, UserText(max_graphemes=60, is_required=True)]
    description: Annotated[str, UserText(max_graphemes=200)] = ""


class CollectionsQuery(PageQuery):
    post_id: UUID | None = Field(default=None, description="The post that `containsPost` refers to.")


class CollectionResponse(ResponseSchema):
    id: UUID
    title: str
    description: str
    post_count: int
    cover_urls: list[str]
    contains_post: bool


class CollectionPageResponse(ResponseSchema):
    items: list[CollectionResponse]
    next_cursor: str | None
