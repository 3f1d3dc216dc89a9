"""A gateway without a vendor: buyers transfer to the operator's account, and the operator does the rest by command."""

from base64 import b64encode
from uuid import UUID

import zxingcpp
from flask import render_template
from markupsafe import Markup
from pydantic import Field, TypeAdapter
from pydantic_settings import BaseSettings, SettingsConfigDict
from schwifty import BIC, IBAN

from bobbin.core.money import CurrencyCode, convert_to_major_units
from bobbin.core.settings import load_settings
from bobbin.integrations.payment_gateway import (
    AccountVerification,
    BankAccount,
    PaymentRequest,
    PayoutResult,
    Transfer,
    TransferResult,
)

# The limit of an EPC QR code.
MAX_HOLDER_NAME_LENGTH = 70
# Service tag, version, character set (UTF-8) and SEPA credit transfer.
EPC_HEADER_LINES = ("BCD", "002", "1", "SCT")

_account_adapter = TypeAdapter(BankAccount)


class BankTransferSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    bank_account_holder: str = Field(max_length=MAX_HOLDER_NAME_LENGTH)
    bank_iban: IBAN
    bank_bic: BIC
    bank_currencies: list[CurrencyCode] = ["EUR"]


def parse_account_ref(account_ref: str) -> BankAccount:
    return _account_adapter.validate_json(account_ref)


def build_account_ref(account: BankAccount) -> str:
    """Without a vendor that keeps the account, the reference is the account itself."""
    return _account_adapter.dump_json(account).decode()


class BankTransferGateway:
    def __init__(self, settings: BankTransferSettings | None = None) -> None:
        self._settings = settings or load_settings(BankTransferSettings)

    def supports_currency(self, currency: str) -> bool:
        return currency in self._settings.bank_currencies

    def render_payment_options(self, payment: PaymentRequest) -> Markup:
        qr_code_url = create_qr_code_url(self._format_epc_payload(payment)) if payment.currency == "EUR" else None
        html = render_template(
            "payments/bank_transfer.html", payment=payment, account=self._settings, qr_code_url=qr_code_url
        )
        return Markup(html)  # noqa: S704  # Jinja has escaped the values.

    def refund_payment(self, payment_ref: str, transfer: Transfer) -> TransferResult:
        return "pending"

    def verify_payout_account(self, account_id: UUID, account: BankAccount) -> AccountVerification:
        return AccountVerification("pending", build_account_ref(account))

    def send_payout(self, account_ref: str, transfer: Transfer) -> PayoutResult:
        return PayoutResult("pending")

    def _format_epc_payload(self, payment: PaymentRequest) -> str:
        """The lines are those of the European Payments Council's guidelines, EPC069-12."""
        purpose_code = creditor_reference = ""
        lines = [
            *EPC_HEADER_LINES,
            self._settings.bank_bic,
            self._settings.bank_account_holder,
            self._settings.bank_iban,
            f"EUR{convert_to_major_units(payment.amount_minor, 'EUR')}",
            purpose_code,
            creditor_reference,
            payment.order_number,
        ]
        return "\n".join(lines)


def create_qr_code_url(payload: str) -> str:
    # The payload names its own character set, so the code must have no ECI marker.
    qr_code = zxingcpp.create_barcode(payload.encode(), zxingcpp.BarcodeFormat.QRCode, ec_level="M", eci=0)
    return f"data:image/svg+xml;base64,{b64encode(qr_code.to_svg().encode()).decode()}"
