import pytest
from sqlalchemy import select

from bobbin.models.tokens import PackOrder
from tests.support.clock import advance_clock
from tests.support.commands import run_command
from tests.support.commerce import pay_order
from tests.support.database import session
from tests.support.privacy import delete_account
from tests.support.tokens import build_receipt, get_balance, get_wallet, run_reconciliation, submit_receipt


@pytest.fixture
def payment_url(member):
    return member.post("/tokens/pack-orders", json={"packId": "tokens_500"}).json["paymentUrl"]


@pytest.fixture
def pack_order(payment_url):
    return {"id": str(session.scalar(select(PackOrder.id))), "totalMinor": 699, "currency": "USD"}


def test_payment_page_shows_the_pack_and_its_price(anonymous, payment_url):
    page = anonymous.get(payment_url).text

    assert "500 tokens" in page
    assert "$6.99" in page


def test_payment_credits_the_pack(app, member, pack_order):
    pay_order(app, pack_order)

    assert get_balance(member) == 500


def test_ledgers_reconcile_after_a_payment(app, pack_order):
    pay_order(app, pack_order)

    assert run_reconciliation(app).exit_code == 0


def test_second_payment_is_refunded(app, member, pack_order, gateway):
    pay_order(app, pack_order)

    pay_order(app, pack_order)

    assert (get_balance(member), gateway.list_refunded_amounts()) == (500, [699])


def test_wrong_amount_is_refunded(app, member, pack_order, gateway):
    pay_order(app, pack_order, amountMinor=149)

    assert (get_balance(member), gateway.list_refunded_amounts()) == (0, [149])


def test_payment_for_a_deleted_account_is_refunded(app, member, pack_order, gateway):
    delete_account(member)

    pay_order(app, pack_order)

    assert gateway.list_refunded_amounts() == [699]


def test_unpaid_order_is_used_again(member, payment_url):
    assert member.post("/tokens/pack-orders", json={"packId": "tokens_500"}).json["paymentUrl"] == payment_url


def test_packs_are_priced_in_the_currency_of_the_member(create_member):
    assert get_wallet(create_member(currency="EUR"))["packCurrency"] == "EUR"


def test_receipt_cannot_name_the_payment_page(member):
    assert submit_receipt(member, {**build_receipt(member), "store": "payment_page"}).status_code == 422


def test_reversal_debits_the_pack_once(app, member, pack_order):
    pay_order(app, pack_order)

    for _ in range(2):
        run_command(app, "bank", "reverse-pack", session.scalar(select(PackOrder.number)))

    assert (get_balance(member), run_reconciliation(app).exit_code) == (0, 0)


def test_payment_of_an_expired_order_is_refunded(app, pack_order, gateway, time_machine):
    advance_clock(time_machine, days=31)

    pay_order(app, pack_order)

    assert gateway.list_refunded_amounts() == [699]
