from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from bobbin.core.database import AnyRow, db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.hobbies.schemas import CatalogResponse, CategoryResponse, HobbyResponse
from bobbin.models.hobbies import Category, Hobby

HOBBY_COLUMNS = (
    Hobby.id.label("hobby_id"),
    Hobby.category_id,
    Hobby.name.label("hobby_name"),
    Hobby.slug.label("hobby_slug"),
    Hobby.emoji,
)


def load_catalog() -> CatalogResponse:
    query = select(Category).options(selectinload(Category.hobbies)).order_by(Category.sort_order)
    categories = db.session.scalars(query)
    return CatalogResponse(categories=[CategoryResponse.model_validate(category) for category in categories])


def build_hobby_response(row: AnyRow) -> HobbyResponse:
    """Build a hobby from a row that includes `HOBBY_COLUMNS`."""
    return HobbyResponse(
        id=row.hobby_id, category_id=row.category_id, name=row.hobby_name, slug=row.hobby_slug, emoji=row.emoji
    )


def require_known_hobbies(hobby_ids: Collection[int], field_name: str) -> None:
    """Raise `invalid_request` for `field_name` unless every ID in `hobby_ids` is in the catalog."""
    known_ids = db.session.scalars(select(Hobby.id).where(Hobby.id.in_(hobby_ids)))
    unknown_ids = set(hobby_ids).difference(known_ids)
    if unknown_ids:
        message = f"Unknown hobby IDs: {sorted(unknown_ids)}"
        raise ApiError(ErrorCode.INVALID_REQUEST, message, {field_name: message})
