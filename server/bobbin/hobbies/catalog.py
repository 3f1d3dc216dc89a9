from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.hobbies.schemas import CatalogResponse, CategoryResponse
from bobbin.models.hobbies import Category, Hobby


def load_catalog() -> CatalogResponse:
    query = select(Category).options(selectinload(Category.hobbies)).order_by(Category.sort_order)
    categories = db.session.scalars(query)
    return CatalogResponse(categories=[CategoryResponse.model_validate(category) for category in categories])


def require_known_hobbies(hobby_ids: Collection[int], field_name: str) -> None:
    """Raise `invalid_request` for `field_name` unless every ID in `hobby_ids` is in the catalog."""
    known_ids = db.session.scalars(select(Hobby.id).where(Hobby.id.in_(hobby_ids)))
    unknown_ids = set(hobby_ids).difference(known_ids)
    if unknown_ids:
        message = f"Unknown hobby IDs: {sorted(unknown_ids)}"
        raise ApiError(ErrorCode.INVALID_REQUEST, message, {field_name: message})
