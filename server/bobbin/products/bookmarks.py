from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from bobbin.core.database import db
from bobbin.models.accounts import User
from bobbin.models.products import ProductBookmark
from bobbin.products.access import load_listing


def add_product_bookmark(user: User, product_id: UUID) -> None:
    load_listing(user, product_id)
    db.session.execute(insert(ProductBookmark).values(user_id=user.id, product_id=product_id).on_conflict_do_nothing())


def remove_product_bookmark(user: User, product_id: UUID) -> None:
    db.session.execute(delete(ProductBookmark).filter_by(user_id=user.id, product_id=product_id))
