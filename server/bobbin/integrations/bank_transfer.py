"""A gateway without a vendor: buyers transfer to the operator's account, and the operator does the rest by command."""

from uuid import UUID

from flask import render_template
from markupsafe import Markup
from pydantic import Field, TypeAdapter
from pydantic_settings import BaseSettings, SettingsConfigDict
from schwifty import BIC, IBAN
from segno.helpers import make_epc_qr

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
        qr_code_url = self._create_epc_qr_code_url(payment) if payment.currency == "EUR" else None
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

    def _create_epc_qr_code_url(self, payment: PaymentRequest) -> str:
        qr_code = make_epc_qr(
            name=self._settings.bank_account_holder,
            iban=str(self._settings.bank_iban),
            bic=str(self._settings.bank_bic),
            amount=convert_to_major_units(payment.amount_minor, payment.currency),
            text=payment.order_number,
        )
        return qr_code.svg_data_uri(light="white")
