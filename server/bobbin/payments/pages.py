"""The HTML pages that buyers open in their browser."""

import re
from datetime import timedelta
from http import HTTPStatus
from urllib.parse import urlencode
from uuid import UUID

from babel.dates import format_timedelta
from flask import Response, render_template
from sqlalchemy import bindparam, select

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.settings import get_settings
from bobbin.integrations.payment_gateway import PaymentRequest
from bobbin.integrations.registry import get_integrations
from bobbin.models.orders import Order, OrderStatus
from bobbin.orders.links import build_payment_url

APP_LINK_PREFIX = "bobbin://"
# An overdue order accepts a payment until the periodic task has cancelled it.
MIN_REMAINING_TIME = timedelta(minutes=2)

PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'",
    # The URL of a payment page contains a secret.
    "Referrer-Policy": "no-referrer",
    "Cache-Control": "no-store",
}

ORDER_BY_TOKEN_QUERY = select(Order).where(Order.payment_token == bindparam("payment_token"))


def render_payment_page(payment_token: str, origin: str, *, is_declined: bool) -> Response:
    """`origin` is that of the web app which opened the page. Without an allowed one, links lead to the phone app."""
    order = (
        db.session.scalar(ORDER_BY_TOKEN_QUERY, {"payment_token": payment_token}) if payment_token.isalnum() else None
    )
    if order is None:
        return _render_page("not_found", HTTPStatus.NOT_FOUND, app_url=APP_LINK_PREFIX)

    query = {"origin": origin} if _is_allowed_origin(origin) else {}
    app_url = f"{origin}/orders/{order.id}" if query else _build_phone_link(order.id)
    if order.status is not OrderStatus.PENDING_PAYMENT or order.due_at is None or order.shipping_address is None:
        return _render_page("result", order=order, app_url=app_url)

    payment = PaymentRequest(
        order_id=order.id,
        order_number=order.number,
        amount_minor=order.total_minor,
        currency=order.currency,
        country_code=order.shipping_address["country_code"],
        return_url=f"{build_payment_url(order)}?{urlencode(query)}",
        declined_url=f"{build_payment_url(order)}?{urlencode({**query, 'declined': 'true'})}",
    )
    return _render_page(
        "payment",
        order=order,
        app_url=app_url,
        is_declined=is_declined,
        remaining_time=format_timedelta(
            max(order.due_at - get_current_time(), MIN_REMAINING_TIME), threshold=2, locale="en"
        ),
        payment_options=get_integrations().payment_gateway.render_payment_options(payment),
    )


def render_order_link_page(order_id: UUID) -> Response:
    """Mail programs remove links with an app's own scheme, so emails link to this page. It reveals nothing."""
    return _render_page("open_app", app_url=_build_phone_link(order_id))


def _build_phone_link(order_id: UUID) -> str:
    return f"{APP_LINK_PREFIX}orders/{order_id}"


def _is_allowed_origin(origin: str) -> bool:
    return any(
        re.fullmatch(allowed, origin) if allowed.startswith("^") else allowed == origin
        for allowed in get_settings().cors_origins
    )


def _render_page(template_name: str, status: HTTPStatus = HTTPStatus.OK, **context: object) -> Response:
    return Response(render_template(f"payments/{template_name}.html", **context), status, PAGE_HEADERS)
