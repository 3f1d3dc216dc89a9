from functools import partial
from uuid import UUID

import pytest

from bobbin.models.shops import Shop
from tests.support.clients import connect_socket, get_error, list_event_payloads, run_concurrently
from tests.support.commerce import (
    IBAN,
    SHIPPING_OPTION,
    add_to_cart,
    get_product,
    send_notification,
    submit_payout_account,
    submit_shipping_option,
    submit_shop,
)
from tests.support.database import session


def get_own_shop(seller):
    return seller.get("/seller/shop").json["shop"]


def get_option_path(seller):
    return f"/seller/shipping-options/{get_own_shop(seller)['shippingOptions'][0]['id']}"


def build_verification(seller):
    account_id = session.get(Shop, UUID(seller.shop_id), populate_existing=True).payout_account_id
    return {"type": "payout_account.reviewed", "accountId": str(account_id), "status": "verified"}


def test_member_starts_without_a_shop(member):
    assert get_own_shop(member) is None


def test_concurrent_setups_create_one_shop(member):
    responses = run_concurrently([partial(submit_shop, member)] * 4)

    assert len({response.json["id"] for response in responses}) == 1


def test_name_is_unique_ignoring_case(member, viewer):
    submit_shop(member, name="Slow Kiln")

    assert get_error(submit_shop(viewer, name="slow kiln")) == (409, "name_taken")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("currency", "XAU"), ("countryCode", "ZZ"), ("timeZone", "Asia/Tokyo"), ("processingDays", 0)],
)
def test_invalid_detail_is_named(member, field_name, value):
    assert list(submit_shop(member, **{field_name: value}).json["fields"]) == [field_name]


def test_profile_links_to_the_shop(seller, viewer):
    assert viewer.get(f"/users/{seller.user.id}").json["shop"]["id"] == seller.shop_id


def test_set_up_shop_is_open(seller):
    assert get_own_shop(seller)["isOpen"]


def test_paused_shop_is_closed(seller):
    assert not seller.put("/seller/shop/pause", json={"isPaused": True}).json["isOpen"]


def test_own_shop_reports_a_missing_shipping_option(seller):
    assert seller.delete(get_option_path(seller)).json["needsShippingOption"]


def test_shop_without_a_shipping_option_sells_no_physical_product(seller, buyer, product_id):
    seller.delete(get_option_path(seller))

    assert get_error(add_to_cart(buyer, product_id)) == (409, "shop_closed")


@pytest.mark.parametrize("status", ["pending", "rejected"])
def test_shop_with_an_unverified_account_is_closed(seller, status):
    shop = submit_payout_account(seller, holderName=status).json

    assert (shop["payoutStatus"], shop["isOpen"]) == (status, False)


def test_later_verification_opens_the_shop(app, seller):
    submit_payout_account(seller, holderName="Pending")

    send_notification(app, build_verification(seller))

    assert get_own_shop(seller)["isOpen"]


def test_verification_reaches_the_sellers_socket(app, seller):
    socket = connect_socket(seller)

    send_notification(app, build_verification(seller))

    assert list_event_payloads(socket, "shop:updated") == [{}]


def test_verification_of_a_replaced_account_is_ignored(app, seller):
    verification = build_verification(seller)
    submit_payout_account(seller, holderName="Pending")

    send_notification(app, verification)

    assert get_own_shop(seller)["payoutStatus"] == "pending"


@pytest.mark.parametrize(
    "fields",
    [{"accountNumber": "es91 2100 0418 4502 0005 1332"}, {"accountNumber": "0012-1332", "bankCode": "110 000"}],
)
def test_account_number_is_normalized(seller, fields):
    assert submit_payout_account(seller, **fields).json["payoutAccountLastDigits"] == "1332"


@pytest.mark.parametrize(
    ("account_number", "expected_field"),
    [(f"{IBAN[:-1]}3", "accountNumber"), ("", "accountNumber"), ("001213", "bankCode")],
)
def test_invalid_account_names_its_field(seller, account_number, expected_field):
    assert list(submit_payout_account(seller, accountNumber=account_number).json["fields"]) == [expected_field]


def test_no_response_contains_the_account_number(seller):
    assert [path for path in ("/seller/shop", f"/shops/{seller.shop_id}") if IBAN in seller.get(path).text] == []


def test_seller_edits_a_shipping_option(seller):
    shop = seller.put(get_option_path(seller), json={**SHIPPING_OPTION, "firstItemMinor": 0}).json

    assert [option["firstItemMinor"] for option in shop["shippingOptions"]] == [0]


def test_another_shops_shipping_option_is_not_found(seller, create_seller):
    assert create_seller().delete(get_option_path(seller)).status_code == 404


def test_new_currency_keeps_face_values_and_unlists_the_products(seller, product_id):
    submit_shop(seller, currency="JPY")

    product = get_product(seller, product_id)
    shipping_minor = product["shop"]["shippingOptions"][0]["firstItemMinor"]
    assert (product["status"], product["priceMinor"], shipping_minor) == ("draft", 120, 9)


def test_currency_is_fixed_after_the_first_order(seller, unpaid_order):
    assert get_error(submit_shop(seller, currency="USD")) == (409, "currency_fixed")


def test_shipping_price_in_another_currency_than_the_shops_is_refused(seller):
    assert get_error(submit_shipping_option(seller, currency="JPY")) == (409, "currency_changed")


def test_retried_shipping_option_is_added_once(seller):
    assert len(submit_shipping_option(seller).json["shippingOptions"]) == 1
