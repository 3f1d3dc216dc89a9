from datetime import date, timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import bindparam, delete, func, or_, select
from sqlalchemy.dialects.postgresql import insert

from bobbin.analytics.periods import get_local_date
from bobbin.analytics.schemas import PeriodDays
from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.models.accounts import User
from bobbin.models.analytics import PostReferral, ShopVisit
from bobbin.models.products import Product
from bobbin.models.shops import Shop
from bobbin.products.referrals import ATTRIBUTION_PERIOD
from bobbin.visibility import VIEWER_ID, is_product_listed_to_viewer

# The longest period and the one before it, in any time zone.
VISIT_RETENTION = timedelta(days=2 * max(PeriodDays) + 1)

_last_visit_on = select(func.max(ShopVisit.visited_on)).where(
    ShopVisit.shop_id == Shop.id, ShopVisit.viewer_id == VIEWER_ID
)
VISITED_SHOP_QUERY = (
    select(Shop.id, Shop.time_zone, _last_visit_on.label("last_visit_on"))
    .join_from(Shop, Product)
    .where(Product.id == bindparam("product_id"), is_product_listed_to_viewer(), Shop.owner_id != VIEWER_ID)
)
INSERT_VISIT = insert(ShopVisit).on_conflict_do_nothing()
VIEWER_COUNT_QUERY = select(func.count()).where(
    ShopVisit.shop_id == bindparam("shop_id"),
    ShopVisit.visited_on.between(bindparam("first_date"), bindparam("last_date")),
    or_(ShopVisit.previous_visit_on.is_(None), ShopVisit.previous_visit_on < bindparam("first_date")),
)


def record_shop_visit(viewer: User, product_id: UUID) -> None:
    shop = db.session.execute(VISITED_SHOP_QUERY, {"viewer_id": viewer.id, "product_id": product_id}).one_or_none()
    if shop:
        db.session.execute(
            INSERT_VISIT,
            {
                "shop_id": shop.id,
                "visited_on": get_local_date(shop.time_zone),
                "viewer_id": viewer.id,
                "previous_visit_on": shop.last_visit_on,
            },
        )


def count_viewers(shop: Shop, first_date: date, last_date: date) -> int:
    return db.session.scalars(
        VIEWER_COUNT_QUERY, {"shop_id": shop.id, "first_date": first_date, "last_date": last_date}
    ).one()


@shared_task
def delete_expired_visits() -> None:
    db.session.execute(delete(ShopVisit).where(ShopVisit.visited_on < get_current_time().date() - VISIT_RETENTION))
    db.session.execute(delete(PostReferral).where(PostReferral.created_at < get_current_time() - ATTRIBUTION_PERIOD))
