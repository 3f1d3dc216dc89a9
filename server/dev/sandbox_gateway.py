"""Stand-in for a payment processor. It moves no money, and reports payments through the real `/payments/notify`."""

import json
from collections.abc import Mapping
from http import HTTPStatus
from uuid import UUID, uuid4

from flask import Blueprint, current_app, redirect, render_template, request
from flask.typing import ResponseReturnValue
from markupsafe import Markup
from standardwebhooks import Webhook

from bobbin.core.api import allow_anonymous
from bobbin.core.clock import get_current_time
from bobbin.integrations.bank_transfer import build_account_ref
from bobbin.integrations.payment_gateway import (
    AccountVerification,
    BankAccount,
    PaymentRequest,
    PayoutResult,
    Transfer,
    TransferResult,
)

QR_CODE_COUNTRIES = {"BR", "CN", "ID", "IN", "JP", "MY", "PH", "SG", "TH", "VN"}
NO_BANK_TRANSFER_COUNTRIES = {"CA", "US"}


def list_payment_methods(country_code: str) -> list[str]:
    methods = ["Card", "E-wallet"]
    if country_code in QR_CODE_COUNTRIES:
        methods.append("QR code")
    if country_code not in NO_BANK_TRANSFER_COUNTRIES:
        methods.append("Bank transfer")
    return methods


def sign_notification(secret: str, notification: Mapping[str, object]) -> tuple[str, dict[str, str]]:
    """Return the body and headers of a request to `/payments/notify`."""
    body, event_id, timestamp = json.dumps(notification), uuid4().hex, get_current_time()
    return body, {
        "webhook-id": event_id,
        "webhook-timestamp": str(int(timestamp.timestamp())),
        "webhook-signature": Webhook(secret).sign(event_id, timestamp, body),
    }


def build_payment_notification(order_id: str, amount_minor: int, currency: str) -> dict[str, object]:
    return {
        "type": "payment.received",
        "orderId": order_id,
        "paymentRef": f"sandbox-{uuid4().hex}",
        "amountMinor": amount_minor,
        "currency": currency,
    }


class SandboxGateway:
    def __init__(self, webhook_secret: str) -> None:
        self._webhook_secret = webhook_secret

    def supports_currency(self, currency: str) -> bool:
        return True

    def render_payment_options(self, payment: PaymentRequest) -> Markup:
        html = render_template(
            "sandbox_payment.html", payment=payment, methods=list_payment_methods(payment.country_code)
        )
        return Markup(html)  # noqa: S704  # Jinja has escaped the values.

    def refund_payment(self, payment_ref: str, transfer: Transfer) -> TransferResult:
        return "sent"

    def verify_payout_account(self, account_id: UUID, account: BankAccount) -> AccountVerification:
        """A holder named "Pending" or "Rejected" gets that status."""
        match account.holder_name.lower():
            case "pending":
                return AccountVerification("pending", build_account_ref(account))
            case "rejected":
                return AccountVerification("rejected", build_account_ref(account))
        return AccountVerification("verified", build_account_ref(account))

    def send_payout(self, account_ref: str, transfer: Transfer) -> PayoutResult:
        return PayoutResult("sent", f"sandbox-{transfer.id}")

    def create_blueprint(self) -> Blueprint:
        blueprint = Blueprint("dev_gateway", __name__, template_folder="templates")

        @blueprint.post("/dev/gateway/payments")
        @allow_anonymous
        def submit_payment() -> ResponseReturnValue:
            form = request.form
            if form["decision"] == "decline":
                return redirect(form["declined_url"], HTTPStatus.SEE_OTHER)
            notification = build_payment_notification(form["order_id"], int(form["amount_minor"]), form["currency"])
            body, headers = sign_notification(self._webhook_secret, notification)
            # A new app context gives the inner request a transaction of its own.
            with current_app.app_context():
                response = current_app.test_client().post("/payments/notify", data=body, headers=headers)
            return redirect(form["return_url"], HTTPStatus.SEE_OTHER) if response.status_code == 200 else response

        return blueprint
