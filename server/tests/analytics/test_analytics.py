import csv
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.clients import get_error
from tests.support.clock import advance_clock
from tests.support.commerce import create_listed_product, pay_order, perform_action, submit_order
from tests.support.tokens import buy_and_unlock, create_token_product, submit_unlock


@pytest.fixture(autouse=True)
def start_at_noon(time_machine):
    time_machine.move_to(datetime.now(UTC).replace(hour=12) + timedelta(days=1))


def get_analytics(seller, days=7):
    return seller.get(f"/seller/analytics?days={days}").json


def get_export_url(seller):
    return seller.get("/seller/analytics/export?days=7").json["url"]


def export_rows(seller):
    return list(csv.reader(seller.get(get_export_url(seller)).data.decode("utf-8-sig").splitlines()))


def create_sale(buyer, seller, qty=1, **product_values):
    order = submit_order(buyer, seller, create_listed_product(seller, stock=qty, **product_values), qty).json
    pay_order(buyer.application, order)
    return order


@pytest.mark.parametrize("days", [7, 30, 90])
def test_period_has_one_entry_for_each_day(seller, days):
    assert len(get_analytics(seller, days)["days"]) == days


@pytest.mark.parametrize("path", ["/seller/analytics", "/seller/analytics/export"])
def test_other_period_is_refused(seller, path):
    assert get_error(seller.get(f"{path}?days=8")) == (422, "invalid_request")


def test_money_and_tokens_are_separate(buyer, seller, paid_order):
    buy_and_unlock(buyer, create_token_product(seller))

    totals = get_analytics(seller)["totals"]

    assert (totals["revenueMinor"], totals["revenueTokens"], totals["orderCount"]) == (12000, 100, 2)


def test_unpaid_order_is_not_counted(seller, unpaid_order):
    assert get_analytics(seller)["totals"]["orderCount"] == 0


def test_free_unlock_is_not_a_paid_order(buyer, seller):
    submit_unlock(buyer, create_token_product(seller, 0), token_price=0)

    assert get_analytics(seller)["totals"]["orderCount"] == 0


def test_sales_of_another_shop_are_not_counted(create_seller, paid_order):
    assert get_analytics(create_seller())["totals"]["orderCount"] == 0


def test_refund_is_subtracted_in_its_own_period(seller, paid_order, time_machine):
    advance_clock(time_machine, days=7)
    perform_action(seller, paid_order, "refund")

    analytics = get_analytics(seller)

    assert [analytics[name]["revenueMinor"] for name in ("previousTotals", "totals")] == [12000, -12000]


def test_day_ends_at_midnight_in_the_shops_time_zone(buyer, create_seller, time_machine):
    seller = create_seller(countryCode="JP", timeZone="Asia/Tokyo")
    create_sale(buyer, seller)
    advance_clock(time_machine, hours=4)
    create_sale(buyer, seller)

    assert [day["orderCount"] for day in get_analytics(seller)["days"][-2:]] == [1, 1]


def test_conversion_counts_each_viewer_once_without_the_seller(
    buyer, viewer, seller, product_id, paid_order, time_machine
):
    for client in (buyer, viewer, viewer, seller):
        advance_clock(time_machine, days=1)
        client.put(f"/products/{product_id}/view")

    assert get_analytics(seller)["totals"]["conversion"] == 0.5


def test_top_products_are_ordered_by_net_revenue(buyer, seller):
    create_sale(buyer, seller, title="Jar", price_minor=5000)
    create_sale(buyer, seller, title="Mug", price_minor=3000, qty=2)
    perform_action(seller, create_sale(buyer, seller, title="Vase", price_minor=9000), "refund")

    assert [(item["title"], item["qty"]) for item in get_analytics(seller)["topProducts"]] == [("Mug", 2), ("Jar", 1)]


def test_export_streams_with_a_byte_order_mark_and_header(seller):
    response = seller.get(get_export_url(seller))

    assert (response.content_length, response.text) == (None, "\ufeffdate,product,qty,revenue,currency\r\n")


@pytest.mark.parametrize(("title", "expected_cell"), [('Écharpe, "été"', 'Écharpe, "été"'), ("+1 dice", "'+1 dice")])
def test_exported_title_is_one_cell_of_text(buyer, seller, title, expected_cell):
    create_sale(buyer, seller, title=title)

    assert export_rows(seller)[1][1] == expected_cell


@pytest.mark.parametrize(("currency", "expected_revenue"), [("JPY", "1250"), ("USD", "12.50"), ("KWD", "1.250")])
def test_exported_revenue_has_the_currencys_decimals(buyer, create_seller, currency, expected_revenue):
    seller = create_seller(currency=currency)
    create_sale(buyer, seller, price_minor=1250)

    assert export_rows(seller)[1][3:] == [expected_revenue, currency]


def test_exported_token_refund_is_a_negative_number(buyer, seller):
    perform_action(seller, buy_and_unlock(buyer, create_token_product(seller)), "refund")

    assert [row[2:] for row in export_rows(seller)[1:]] == [["1", "100", "TOKEN"], ["-1", "-100", "TOKEN"]]


def test_export_url_expires(seller, anonymous, time_machine):
    url = get_export_url(seller)

    advance_clock(time_machine, minutes=2)

    assert get_error(anonymous.get(url)) == (403, "forbidden")
