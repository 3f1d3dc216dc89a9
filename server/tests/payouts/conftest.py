import pytest

from bobbin.payouts.scheduling import enqueue_due_payouts
from bobbin.products.price_ranking import refresh_exchange_rates
from tests.support.clock import advance_clock
from tests.support.tokens import buy_tokens, send_tokens


@pytest.fixture
def earned_tokens(member, seller):
    """`seller` has earned 960 tokens, which is 80% of a transfer of 1,200."""
    buy_tokens(member, "tokens_1200")
    send_tokens(member, seller, 1200)


@pytest.fixture
def run_weekly_task(time_machine, gateway):
    def advance_one_week(has_rates=True):
        advance_clock(time_machine, days=7)
        if has_rates:
            refresh_exchange_rates()
        enqueue_due_payouts()

    return advance_one_week


@pytest.fixture
def pending_payout_id(gateway, delivered_order, earned_tokens, run_weekly_task):
    gateway.payout_status = "pending"
    run_weekly_task()
    return str(gateway.payout_requests[0].id)
