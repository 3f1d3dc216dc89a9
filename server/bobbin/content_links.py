"""Links between posts, projects and products."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, case, func, select

from bobbin.core.database import db
from bobbin.core.errors import ApiError, ErrorCode
from bobbin.core.money import TOKEN_CURRENCY
from bobbin.core.schemas import ResponseSchema
from bobbin.media.urls import build_thumbnail_url
from bobbin.models.accounts import User
from bobbin.models.media import Media
from bobbin.models.products import Product, ProductType
from bobbin.models.projects import Project
from bobbin.models.shops import Shop
from bobbin.visibility import is_product_listed_to_viewer

PRICE_COLUMNS = (
    func.coalesce(Product.price_minor, Product.token_price).label("price_minor"),
    case((Product.token_price.is_(None), Shop.currency), else_=TOKEN_CURRENCY).label("currency"),
)


class ProductLinkResponse(ResponseSchema):
    id: UUID
    type: ProductType
    title: str
    price_minor: int
    currency: str
    stock: int | None
    thumbnail_url: str | None


def select_product_link(product_id: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    """Select one JSON value for `build_product_link`. It is null unless the product is listed to the viewer."""
    link = (
        select(Product.id, Product.type, Product.title, *PRICE_COLUMNS, Product.stock, Media.rendition_prefix)
        .join_from(Product, Shop)
        .join(Media, Media.key == Product.cover_key)
        .where(Product.id == product_id, is_product_listed_to_viewer())
        .correlate_except(Product, Shop, Media)
        .subquery()
    )
    return case((product_id.is_not(None), select(func.to_json(link.table_valued())).scalar_subquery()))


def build_product_link(link: dict[str, Any] | None) -> ProductLinkResponse | None:
    return ProductLinkResponse(**link, thumbnail_url=build_thumbnail_url(link["rendition_prefix"])) if link else None


def require_listed_products(viewer: User, product_ids: Iterable[UUID | None]) -> None:
    if expected_ids := set(filter(None, product_ids)):
        query = select(Product.id).join(Shop).where(Product.id.in_(expected_ids), is_product_listed_to_viewer())
        if missing_ids := expected_ids.difference(db.session.scalars(query, {"viewer_id": viewer.id})):
            raise ApiError(ErrorCode.LINK_UNAVAILABLE, f"No listed product with id={missing_ids.pop()}")


def require_own_project(owner_id: UUID, project_id: UUID | None) -> None:
    """The lock keeps the project from being deleted before the caller's row refers to it."""
    query = select(Project.id).filter_by(id=project_id, owner_id=owner_id).with_for_update(read=True, key_share=True)
    if project_id and db.session.scalar(query) is None:
        raise ApiError(ErrorCode.LINK_UNAVAILABLE, f"The caller has no project with id={project_id}")
