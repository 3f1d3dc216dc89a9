from pydantic import Field

from bobbin.core.schemas import IntegerId, RequestSchema, ResponseSchema
from bobbin.models.hobbies import CategoryId

MAX_HOBBIES_PER_USER = 30


class HobbyResponse(ResponseSchema):
    id: int
    category_id: CategoryId
    name: str
    slug: str
    emoji: str


class CategoryResponse(ResponseSchema):
    id: CategoryId
    name: str
    emoji: str
    hobbies: list[HobbyResponse]


class CatalogResponse(ResponseSchema):
    categories: list[CategoryResponse]


class HobbySelectionRequest(RequestSchema):
    hobby_ids: list[IntegerId] = Field(min_length=1, max_length=MAX_HOBBIES_PER_USER)
