import pytest

from tests.support.commerce import create_listed_product, perform_action, submit_order


@pytest.mark.parametrize(("currency", "expected_text"), [("JPY", "¥1,250"), ("USD", "$12.50"), ("KWD", "KWD\xa01.250")])
def test_page_shows_prices_in_the_shops_currency(anonymous, buyer, create_seller, currency, expected_text):
    seller = create_seller(currency=currency)
    order = submit_order(buyer, seller, create_listed_product(seller, price_minor=1250)).json

    assert expected_text in anonymous.get(order["paymentUrl"]).text


def test_title_is_escaped_on_the_page(anonymous, buyer, seller):
    order = submit_order(buyer, seller, create_listed_product(seller, title="<i>Jar</i>")).json

    assert "&lt;i&gt;Jar&lt;/i&gt;" in anonymous.get(order["paymentUrl"]).text


def test_page_omits_the_address(anonymous, unpaid_order):
    assert "Alder" not in anonymous.get(unpaid_order["paymentUrl"]).text


def test_page_disables_caching_and_the_referrer(anonymous, unpaid_order):
    headers = anonymous.get(unpaid_order["paymentUrl"]).headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


@pytest.mark.parametrize(
    ("origin", "expected_prefix"),
    [("", "bobbin://"), ("http://localhost:8001", "http://localhost:8001/"), ("https://other.example", "bobbin://")],
)
def test_page_returns_to_the_phone_app_or_an_allowed_origin(anonymous, unpaid_order, origin, expected_prefix):
    page = anonymous.get(unpaid_order["paymentUrl"], query_string={"origin": origin})

    assert f'href="{expected_prefix}orders/{unpaid_order["id"]}"' in page.text


def test_cancelled_order_offers_no_payment(anonymous, buyer, unpaid_order):
    perform_action(buyer, unpaid_order, "cancel")

    assert "Nothing to pay" in anonymous.get(unpaid_order["paymentUrl"]).text


@pytest.mark.parametrize("token", ["0" * 32, "%00"])
def test_unknown_token_is_not_found(anonymous, token):
    assert anonymous.get(f"/pay/{token}").status_code == 404
