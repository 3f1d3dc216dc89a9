from sqlalchemy import ARRAY, DateTime, and_, bindparam, func, select

from bobbin.analytics.bookings import BOOKINGS
from bobbin.analytics.periods import Period
from bobbin.analytics.schemas import AnalyticsResponse, DailySalesResponse, PeriodTotalsResponse, TopProductResponse
from bobbin.analytics.visits import count_viewers
from bobbin.core.database import db
from bobbin.core.money import TOKEN_CURRENCY
from bobbin.media.urls import build_thumbnail_url
from bobbin.models.media import Media
from bobbin.models.orders import OrderItem
from bobbin.models.products import Product
from bobbin.models.shops import Shop

TOP_PRODUCT_COUNT = 5
NO_SALES = {"revenue_minor": 0, "revenue_tokens": 0, "order_count": 0, "post_order_count": 0}

_revenue = func.sum(BOOKINGS.c.sign * BOOKINGS.c.subtotal_minor)
_is_paid_order = and_(BOOKINGS.c.sign > 0, BOOKINGS.c.subtotal_minor > 0)
_is_in_tokens = BOOKINGS.c.currency == TOKEN_CURRENCY
# The start of each date is a parameter, so the result does not depend on PostgreSQL's time zone data.
_day_number = func.width_bucket(BOOKINGS.c.booked_at, bindparam("start_times", type_=ARRAY(DateTime(timezone=True))))
DAILY_SALES_QUERY = select(
    _day_number.label("day_number"),
    func.coalesce(_revenue.filter(~_is_in_tokens), 0).label("revenue_minor"),
    func.coalesce(_revenue.filter(_is_in_tokens), 0).label("revenue_tokens"),
    func.count().filter(_is_paid_order).label("order_count"),
    func.count().filter(_is_paid_order, BOOKINGS.c.is_from_post).label("post_order_count"),
).group_by("day_number")

_item_qty = func.sum(BOOKINGS.c.sign * OrderItem.qty)
_item_revenue = func.sum(BOOKINGS.c.sign * OrderItem.qty * OrderItem.unit_minor)
_product_sales = (
    select(
        OrderItem.product_id,
        BOOKINGS.c.currency,
        _item_qty.label("qty"),
        _item_revenue.label("revenue_minor"),
        func.row_number()
        .over(partition_by=BOOKINGS.c.currency, order_by=(_item_revenue.desc(), _item_qty.desc()))
        .label("rank"),
    )
    .join_from(BOOKINGS, OrderItem, OrderItem.order_id == BOOKINGS.c.order_id)
    .group_by(OrderItem.product_id, BOOKINGS.c.currency)
    .having(_item_qty > 0)
    .subquery()
)
TOP_PRODUCTS_QUERY = (
    select(_product_sales, Product.title, Media.rendition_prefix)
    .join_from(_product_sales, Product, Product.id == _product_sales.c.product_id)
    .outerjoin(Media, Media.key == Product.cover_key)
    .where(_product_sales.c.rank <= TOP_PRODUCT_COUNT)
    .order_by(_product_sales.c.rank)
)


def load_analytics(shop: Shop, day_count: int) -> AnalyticsResponse:
    days = _load_daily_sales(shop, Period.from_last_days(2 * day_count, shop.time_zone))
    previous_days, current_days = days[:day_count], days[day_count:]
    return AnalyticsResponse(
        currency=shop.currency,
        days=current_days,
        totals=_load_totals(shop, current_days),
        previous_totals=_load_totals(shop, previous_days),
        top_products=_load_top_products(shop, Period.from_last_days(day_count, shop.time_zone)),
    )


def _load_daily_sales(shop: Shop, period: Period) -> list[DailySalesResponse]:
    start_times = period.list_start_times()
    rows = db.session.execute(
        DAILY_SALES_QUERY, {"shop_id": shop.id, "start_time": start_times[0], "start_times": start_times}
    )
    sales_by_day_number = {row.day_number: row._asdict() for row in rows}
    return [
        DailySalesResponse(date=day, **sales_by_day_number.get(day_number, NO_SALES))
        for day_number, day in enumerate(period.dates, start=1)
    ]


def _load_totals(shop: Shop, days: list[DailySalesResponse]) -> PeriodTotalsResponse:
    order_count = sum(day.order_count for day in days)
    viewer_count = count_viewers(shop, days[0].date, days[-1].date)
    return PeriodTotalsResponse(
        revenue_minor=sum(day.revenue_minor for day in days),
        revenue_tokens=sum(day.revenue_tokens for day in days),
        order_count=order_count,
        post_order_count=sum(day.post_order_count for day in days),
        viewer_count=viewer_count,
        conversion=order_count / viewer_count if viewer_count else None,
    )


def _load_top_products(shop: Shop, period: Period) -> list[TopProductResponse]:
    rows = db.session.execute(TOP_PRODUCTS_QUERY, {"shop_id": shop.id, "start_time": period.list_start_times()[0]})
    return [
        TopProductResponse(**row._asdict(), thumbnail_url=build_thumbnail_url(row.rendition_prefix)) for row in rows
    ]
