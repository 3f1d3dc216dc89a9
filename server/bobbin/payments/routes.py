from uuid import UUID

from flask import Blueprint, Response, request

from bobbin.core.api import allow_anonymous, api_operation
from bobbin.core.schemas import EmptyResponse
from bobbin.payments.pages import render_order_link_page, render_payment_page
from bobbin.payments.webhooks import process_notification

blueprint = Blueprint("payments", __name__)


@blueprint.post("/payments/notify")
@api_operation
@allow_anonymous
def receive_gateway_notification() -> EmptyResponse:
    """Process a notification of the payment gateway once. Its signature is checked before its body is parsed."""
    process_notification(request.get_data(), request.headers)
    return EmptyResponse()


@blueprint.get("/pay/<payment_token>")
@allow_anonymous
def show_payment_page(payment_token: str) -> Response:
    return render_payment_page(payment_token, request.args.get("origin", ""), is_declined="declined" in request.args)


@blueprint.get("/open/orders/<uuid:order_id>")
@allow_anonymous
def show_order_link(order_id: UUID) -> Response:
    return render_order_link_page(order_id)
