import pytest

from bobbin.products.price_ranking import refresh_exchange_rates
from tests.support.clock import advance_clock


def get_rate(client, currency):
    return next(
        item["microsPerEuro"] for item in client.get("/currencies").json["currencies"] if item["code"] == currency
    )


@pytest.mark.parametrize(("currency", "expected_rate"), [("USD", 1_090_000), ("EUR", 1_000_000), ("KWD", None)])
def test_currencies_carry_the_refreshed_rates(member, currency, expected_rate):
    refresh_exchange_rates()

    assert get_rate(member, currency) == expected_rate


@pytest.mark.parametrize(("age_days", "expected_rate"), [(4, 1_090_000), (8, None)])
def test_rate_is_valid_after_4_days_and_expired_after_8(member, time_machine, age_days, expected_rate):
    refresh_exchange_rates()

    advance_clock(time_machine, days=age_days)

    assert get_rate(member, "USD") == expected_rate


@pytest.mark.parametrize(("currency", "expected_status"), [("JPY", 200), ("XAU", 422), ("dollars", 422)])
def test_member_chooses_a_real_currency(member, currency, expected_status):
    assert member.put("/me/currency", json={"currency": currency}).status_code == expected_status
