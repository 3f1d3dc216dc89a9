import csv

import pytest

from bobbin.integrations.bank_transfer import BankTransferGateway, BankTransferSettings, create_qr_code_url
from bobbin.models.payments import Payment
from tests.support.commands import run_command
from tests.support.commerce import IBAN, get_order, perform_action, submit_payout_account, submit_shop
from tests.support.database import count_rows

OPERATOR_ACCOUNT = {
    "bank_account_holder": "Bobbin Ltd",
    "bank_iban": "DE89370400440532013000",
    "bank_bic": "COBADEFFXXX",
}


@pytest.fixture(autouse=True)
def use_bank_gateway(app, monkeypatch, seller):
    """Depends on `seller`, whose account the sandbox gateway verifies first."""
    gateway = BankTransferGateway(BankTransferSettings(**OPERATOR_ACCOUNT))
    monkeypatch.setattr(app.extensions["integrations"], "payment_gateway", gateway)


@pytest.fixture
def run_bank_command(app):
    return lambda *arguments: run_command(app, "bank", *arguments)


@pytest.fixture
def export_rows(run_bank_command):
    def parse_command_output(*arguments):
        csv_text = run_bank_command(*arguments).stdout_bytes.decode("utf-8-sig")
        return list(csv.DictReader(csv_text.splitlines()))

    return parse_command_output


@pytest.fixture
def refunded_order(seller, unpaid_order, run_bank_command):
    run_bank_command("confirm-receipt", unpaid_order["number"], "129", "EUR", "TX-1")
    return perform_action(seller, unpaid_order, "refund").json


def test_page_shows_the_account_and_reference(anonymous, unpaid_order):
    page = anonymous.get(unpaid_order["paymentUrl"]).text

    assert "DE89 3704 0044 0532 0130 00" in page
    assert f">{unpaid_order['number']}<" in page


def test_qr_code_holds_the_transfer(anonymous, unpaid_order):
    payload = (
        f"BCD\n002\n1\nSCT\nCOBADEFFXXX\nBobbin Ltd\nDE89370400440532013000\nEUR129.00\n\n\n{unpaid_order['number']}"
    )

    assert create_qr_code_url(payload) in anonymous.get(unpaid_order["paymentUrl"]).text


def test_shop_cannot_use_a_currency_that_the_account_does_not_take(member):
    assert list(submit_shop(member, currency="USD").json["fields"]) == ["currency"]


@pytest.mark.parametrize("amount", ["129", "129.00", "129,0"])
def test_receipt_in_a_bank_statements_format_pays_the_order(buyer, unpaid_order, run_bank_command, amount):
    run_bank_command("confirm-receipt", unpaid_order["number"].replace("-", " ").lower(), amount, "eur", "TX-1")

    assert get_order(buyer, unpaid_order)["status"] == "paid"


@pytest.mark.parametrize("amount", ["12.90", "1,290", "0", "1e2"])
def test_mistyped_amount_records_nothing(unpaid_order, run_bank_command, amount):
    result = run_bank_command("confirm-receipt", unpaid_order["number"], amount, "EUR", "TX-1")

    assert result.exit_code > 0
    assert count_rows(Payment) == 0


def test_confirmed_wrong_amount_is_exported_as_a_refund(unpaid_order, run_bank_command, export_rows):
    run_bank_command("confirm-receipt", unpaid_order["number"], "12.90", "EUR", "TX-1", "--refund")

    [row] = export_rows("export-transfers")
    assert (row["amount"], row["refunded_transaction_id"]) == ("12.90", "TX-1")


def test_repeated_receipt_is_reported(refunded_order, run_bank_command):
    result = run_bank_command("confirm-receipt", refunded_order["number"], "129", "EUR", "TX-1")

    assert "already been recorded" in result.output


@pytest.mark.parametrize(("options", "expected_row_count"), [([], 0), (["--all"], 1)])
def test_transfer_is_exported_again_only_on_request(refunded_order, export_rows, options, expected_row_count):
    export_rows("export-transfers")

    assert len(export_rows("export-transfers", *options)) == expected_row_count


def test_confirmed_transfer_shows_the_refund_as_sent(buyer, refunded_order, run_bank_command, export_rows):
    [row] = export_rows("export-transfers")

    run_bank_command("confirm-transfer", row["transfer_id"])

    assert get_order(buyer, refunded_order)["isRefundSent"]


def test_submitted_account_is_exported_as_text(seller, export_rows):
    submit_payout_account(seller, holderName="=Mateo")

    [row] = export_rows("export-accounts")
    assert (row["holder_name"], row["account_number"]) == ("'=Mateo", IBAN)


@pytest.mark.parametrize("status", ["verified", "rejected"])
def test_operator_reviews_an_account(seller, run_bank_command, export_rows, status):
    submit_payout_account(seller)

    run_bank_command("review-account", export_rows("export-accounts")[0]["account_id"], status)

    assert seller.get("/seller/shop").json["shop"]["payoutStatus"] == status


def test_seller_gets_an_email_about_a_rejected_account(seller, run_bank_command, export_rows, inbox):
    submit_payout_account(seller)

    run_bank_command("review-account", export_rows("export-accounts")[0]["account_id"], "rejected")

    assert "We couldn’t verify your payout account" in [email.subject for email in inbox.emails]


def test_exported_account_number_keeps_its_leading_zeros(seller, export_rows):
    submit_payout_account(seller, accountNumber="00123456", bankCode="021000021")

    assert export_rows("export-accounts")[0]["account_number"] == "'00123456"


def test_transfer_with_an_unknown_reference_can_be_refunded(run_bank_command, export_rows):
    run_bank_command("confirm-receipt", "Birthday", "20", "EUR", "TX-1", "--refund")

    assert [row["refunded_transaction_id"] for row in export_rows("export-transfers")] == ["TX-1"]
