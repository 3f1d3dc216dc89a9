from uuid import UUID

from flask import Blueprint, Response, request, stream_with_context
from pydantic import ValidationError

from bobbin.analytics.export import generate_sales_csv
from bobbin.analytics.periods import Period
from bobbin.analytics.schemas import AnalyticsQuery, AnalyticsResponse
from bobbin.analytics.summary import load_analytics
from bobbin.analytics.visits import record_shop_visit
from bobbin.authentication import get_current_user
from bobbin.core.api import api_operation, convert_validation_error
from bobbin.shops.access import load_own_shop

blueprint = Blueprint("analytics", __name__)


@blueprint.put("/products/<uuid:product_id>/view")
@api_operation
def record_product_view(product_id: UUID) -> None:
    """Count the caller as a viewer in the analytics of the product's shop."""
    record_shop_visit(get_current_user(), product_id)


@blueprint.get("/seller/analytics")
@api_operation
def get_analytics(query: AnalyticsQuery) -> AnalyticsResponse:
    """Return the sales of the caller's shop in a period, and the totals of the period before it."""
    return load_analytics(load_own_shop(get_current_user()), query.days)


@blueprint.get("/seller/analytics/export")
def export_sales() -> Response:
    """Stream the sold and refunded items of a period as CSV. `api_operation` would buffer the response."""
    try:
        query = AnalyticsQuery.model_validate(request.args.to_dict())
    except ValidationError as error:
        raise convert_validation_error(error) from error
    shop = load_own_shop(get_current_user())
    lines = generate_sales_csv(shop.id, Period.from_last_days(query.days, shop.time_zone))
    return Response(stream_with_context(lines), mimetype="text/csv")
