"""The HTML pages that buyers open in their browser."""

import re
from http import HTTPStatus
from urllib.parse import urlencode
from uuid import UUID

from flask import Response

from bobbin.core.languages import use_language
from bobbin.core.pages import APP_LINK_PREFIX, build_payment_url, render_page
from bobbin.core.settings import get_settings
from bobbin.integrations.payment_gateway import PaymentRequest
from bobbin.integrations.registry import get_integrations
from bobbin.models.orders import OrderStatus
from bobbin.payments.invoices import Invoice, build_invoice, find_order_and_language


def render_payment_page(payment_token: str, origin: str, *, is_declined: bool) -> Response:
    """`origin` is that of the web app which opened the page. Without an allowed one, links lead to the phone app."""
    row = find_order_and_language(payment_token) if payment_token.isalnum() else None
    if row is None:
        return render_page("payments/not_found.html", HTTPStatus.NOT_FOUND, app_url=APP_LINK_PREFIX)
    order, language = row
    with use_language(language):
        return _render_invoice(build_invoice(order), origin, is_declined=is_declined)


def _render_invoice(invoice: Invoice, origin: str, *, is_declined: bool) -> Response:
    order = invoice.order
    query = {"origin": origin} if _is_allowed_origin(origin) else {}
    app_url = f"{origin}/{invoice.app_path}" if query else APP_LINK_PREFIX + invoice.app_path
    if invoice.status is not OrderStatus.PENDING_PAYMENT:
        return render_page("payments/result.html", order=order, invoice=invoice, app_url=app_url)

    payment = PaymentRequest(
        order_id=order.id,
        order_number=order.number,
        amount_minor=order.total_minor,
        currency=order.currency,
        country_code=invoice.country_code,
        return_url=f"{build_payment_url(order.payment_token)}?{urlencode(query)}",
        declined_url=f"{build_payment_url(order.payment_token)}?{urlencode({**query, 'declined': 'true'})}",
    )
    return render_page(
        "payments/payment.html",
        order=order,
        invoice=invoice,
        app_url=app_url,
        is_declined=is_declined,
        payment_options=get_integrations().payment_gateway.render_payment_options(payment),
    )


def render_order_link_page(order_id: UUID) -> Response:
    """Mail programs remove links with an app's own scheme, so emails link to this page. It reveals nothing."""
    return render_page("payments/open_app.html", app_url=f"{APP_LINK_PREFIX}orders/{order_id}")


def _is_allowed_origin(origin: str) -> bool:
    return any(
        re.fullmatch(allowed, origin) if allowed.startswith("^") else allowed == origin
        for allowed in get_settings().cors_origins
    )
