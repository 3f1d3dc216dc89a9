from typing import Annotated

from pydantic import AfterValidator, Field

from bobbin.core.schemas import IntegerId, RequestSchema, ResponseSchema
from bobbin.hobbies.names import translate_hobby_name
from bobbin.models.hobbies import CategoryId

MAX_HOBBIES_PER_USER = 30

TranslatedName = Annotated[str, AfterValidator(translate_hobby_name)]


class HobbyResponse(ResponseSchema):
    id: int
    category_id: CategoryId
    name: TranslatedName
    slug: str
    emoji: str


class CategoryResponse(ResponseSchema):
    id: CategoryId
    name: TranslatedName
    emoji: str
    hobbies: list[HobbyResponse]


class CatalogResponse(ResponseSchema):
    categories: list[CategoryResponse]


class HobbySelectionRequest(RequestSchema):
    hobby_ids: list[IntegerId] = Field(min_length=1, max_length=MAX_HOBBIES_PER_USER)
