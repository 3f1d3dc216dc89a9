"""The HTML pages that buyers open in their browser."""

import re
from datetime import timedelta
from http import HTTPStatus
from urllib.parse import urlencode
from uuid import UUID

from flask import Response
from sqlalchemy import bindparam, select

from bobbin.accounts.mail import use_member_language
from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.languages import format_duration
from bobbin.core.pages import APP_LINK_PREFIX, render_page
from bobbin.core.settings import get_settings
from bobbin.integrations.payment_gateway import PaymentRequest
from bobbin.integrations.registry import get_integrations
from bobbin.models.orders import Order, OrderStatus
from bobbin.orders.links import build_payment_url

# An overdue order accepts a payment until the periodic task has cancelled it.
MIN_REMAINING_TIME = timedelta(minutes=2)


ORDER_BY_TOKEN_QUERY = select(Order).where(Order.payment_token == bindparam("payment_token"))


def render_payment_page(payment_token: str, origin: str, *, is_declined: bool) -> Response:
    """`origin` is that of the web app which opened the page. Without an allowed one, links lead to the phone app."""
    order = (
        db.session.scalar(ORDER_BY_TOKEN_QUERY, {"payment_token": payment_token}) if payment_token.isalnum() else None
    )
    if order is None:
        return render_page("payments/not_found.html", HTTPStatus.NOT_FOUND, app_url=APP_LINK_PREFIX)
    with use_member_language(order.buyer_id):
        return _render_order_page(order, origin, is_declined=is_declined)


def _render_order_page(order: Order, origin: str, *, is_declined: bool) -> Response:
    query = {"origin": origin} if _is_allowed_origin(origin) else {}
    app_url = f"{origin}/orders/{order.id}" if query else _build_phone_link(order.id)
    if order.status is not OrderStatus.PENDING_PAYMENT or order.due_at is None or order.shipping_address is None:
        return render_page("payments/result.html", order=order, app_url=app_url)

    payment = PaymentRequest(
        order_id=order.id,
        order_number=order.number,
        amount_minor=order.total_minor,
        currency=order.currency,
        country_code=order.shipping_address["country_code"],
        return_url=f"{build_payment_url(order)}?{urlencode(query)}",
        declined_url=f"{build_payment_url(order)}?{urlencode({**query, 'declined': 'true'})}",
    )
    return render_page(
        "payments/payment.html",
        order=order,
        app_url=app_url,
        is_declined=is_declined,
        remaining_time=format_duration(max(order.due_at - get_current_time(), MIN_REMAINING_TIME)),
        payment_options=get_integrations().payment_gateway.render_payment_options(payment),
    )


def render_order_link_page(order_id: UUID) -> Response:
    """Mail programs remove links with an app's own scheme, so emails link to this page. It reveals nothing."""
    return render_page("payments/open_app.html", app_url=_build_phone_link(order_id))


def _build_phone_link(order_id: UUID) -> str:
    return f"{APP_LINK_PREFIX}orders/{order_id}"


def _is_allowed_origin(origin: str) -> bool:
    return any(
        re.fullmatch(allowed, origin) if allowed.startswith("^") else allowed == origin
        for allowed in get_settings().cors_origins
    )
