from uuid import UUID

from flask import Blueprint, Response, stream_with_context

from bobbin.analytics.export import generate_sales_csv
from bobbin.analytics.export_urls import create_export_url, decode_export_token
from bobbin.analytics.periods import Period
from bobbin.analytics.schemas import AnalyticsQuery, AnalyticsResponse, ProductViewQuery
from bobbin.analytics.summary import load_analytics
from bobbin.analytics.visits import record_shop_visit
from bobbin.authentication import get_current_user
from bobbin.core.api import allow_anonymous, api_operation
from bobbin.core.database import db
from bobbin.core.schemas import SignedUrlResponse
from bobbin.models.shops import Shop
from bobbin.products.referrals import record_post_referral
from bobbin.shops.access import load_own_shop

blueprint = Blueprint("analytics", __name__)


@blueprint.put("/products/<uuid:product_id>/view")
@api_operation
def record_product_view(product_id: UUID, query: ProductViewQuery) -> None:
    """Count the caller as a viewer in the analytics of the product's shop."""
    record_shop_visit(get_current_user(), product_id)
    if query.post_id:
        record_post_referral(get_current_user(), product_id, query.post_id)


@blueprint.get("/seller/analytics")
@api_operation
def get_analytics(query: AnalyticsQuery) -> AnalyticsResponse:
    """Return the sales of the caller's shop in a period, and the totals of the period before it."""
    return load_analytics(load_own_shop(get_current_user()), query.days)


@blueprint.get("/seller/analytics/export")
@api_operation
def get_sales_export_url(query: AnalyticsQuery) -> SignedUrlResponse:
    """Return a signed URL of the sold and refunded items of a period, as CSV."""
    return SignedUrlResponse(url=create_export_url(load_own_shop(get_current_user()).id, query.days))


@blueprint.get("/sales-exports/<token>")
@allow_anonymous
def stream_sales_export(token: str) -> Response:
    shop_id, day_count = decode_export_token(token)
    period = Period.from_last_days(day_count, db.session.get_one(Shop, shop_id).time_zone)
    lines = stream_with_context(generate_sales_csv(shop_id, period))
    return Response(lines, mimetype="text/csv")
