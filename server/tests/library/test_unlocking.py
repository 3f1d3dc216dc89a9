from functools import partial

import pytest

from tests.support.clients import get_error, list_values, run_concurrently
from tests.support.commerce import (
    add_to_cart,
    get_order,
    perform_action,
    submit_payout_account,
    submit_review,
    submit_shop,
)
from tests.support.tokens import (
    buy_and_unlock,
    buy_tokens,
    create_token_product,
    get_balance,
    get_wallet,
    send_tokens,
    submit_unlock,
)


@pytest.fixture
def download_id(seller):
    return create_token_product(seller)


@pytest.fixture
def order(buyer, download_id):
    return buy_and_unlock(buyer, download_id)


def test_unlock_moves_the_price_and_the_creators_share(buyer, seller, order):
    assert (get_balance(buyer), get_wallet(seller)["payableBalance"]) == (0, 80)


def test_unlock_adds_the_product_to_the_library(buyer, download_id, order):
    assert list_values(buyer, "/me/library", "id") == [download_id]


def test_unlock_can_be_reviewed(buyer, order):
    assert submit_review(buyer, order).json["verified"]


def test_receipt_email_has_the_price_in_tokens(inbox, order):
    assert "1 × Moon jar: 100 tokens\nTotal: 100 tokens" in inbox.emails[0].text


def test_balance_below_the_price_is_refused(buyer, author, download_id):
    buy_tokens(buyer)
    send_tokens(buyer, author, 50)

    assert get_error(submit_unlock(buyer, download_id)) == (409, "insufficient_tokens")
    assert (get_balance(buyer), list_values(buyer, "/orders", "id")) == (50, [])


def test_free_product_needs_no_tokens(buyer, seller):
    assert submit_unlock(buyer, create_token_product(seller, 0), token_price=0).json["status"] == "delivered"


def test_product_unlocks_once(buyer, download_id, order):
    buy_tokens(buyer)

    assert get_error(submit_unlock(buyer, download_id)) == (409, "already_unlocked")


def test_repeated_request_returns_the_first_order(buyer, download_id):
    buy_tokens(buyer)

    first, second = (submit_unlock(buyer, download_id, idempotencyKey="k" * 16).json for _ in range(2))

    assert second["id"] == first["id"]


def test_changed_price_is_refused(buyer, download_id):
    buy_tokens(buyer)

    assert get_error(submit_unlock(buyer, download_id, token_price=60)) == (409, "checkout_changed")


def test_physical_product_cannot_be_unlocked(buyer, product_id):
    assert get_error(submit_unlock(buyer, product_id, token_price=0)) == (409, "checkout_changed")


def test_seller_cannot_unlock_their_own_product(seller, download_id):
    assert get_error(submit_unlock(seller, download_id)) == (403, "forbidden")


def test_products_of_two_shops_are_refused(buyer, create_seller, download_id):
    response = submit_unlock(buyer, download_id, create_token_product(create_seller()))

    assert get_error(response) == (422, "invalid_request")


def test_shop_without_a_shipping_option_sells_for_tokens(member, viewer):
    member.shop_id = submit_shop(member).json["id"]
    submit_payout_account(member)

    product_id = create_token_product(member)

    assert list_values(viewer, "/products", "id") == [product_id]


def test_cart_separates_token_items_from_physical_ones(buyer, product_id, download_id):
    add_to_cart(buyer, product_id)

    groups = add_to_cart(buyer, download_id, qty=3).json["groups"]

    assert [(group["subtotalMinor"], group["currency"]) for group in groups] == [(100, "TOKEN"), (12000, "EUR")]


def test_unlock_removes_the_product_from_the_cart(buyer, download_id):
    add_to_cart(buyer, download_id)

    buy_and_unlock(buyer, download_id)

    assert buyer.get("/cart").json["groups"] == []


def test_twenty_concurrent_unlocks_cannot_overspend(buyer, seller, worker):
    buy_tokens(buyer, "tokens_500")
    worker.stop()

    responses = run_concurrently([partial(submit_unlock, buyer, create_token_product(seller)) for _ in range(20)])

    assert sorted(response.status_code for response in responses) == [200] * 5 + [409] * 15
    assert (get_balance(buyer), get_balance(seller)) == (0, 400)


def test_repeated_refund_reverses_both_entries_once(buyer, seller, order):
    perform_action(seller, order, "refund")
    perform_action(seller, order, "refund")

    assert (get_balance(buyer), get_balance(seller)) == (100, 0)


def test_refund_does_not_make_purchased_tokens_payable(buyer, seller, order):
    perform_action(seller, order, "refund")

    assert get_wallet(buyer)["payableBalance"] == 0


def test_refund_that_the_sellers_balance_does_not_cover_is_refused(buyer, seller, author, order):
    send_tokens(seller, author, 80)

    assert get_error(perform_action(seller, order, "refund")) == (409, "insufficient_tokens")
    assert (get_balance(buyer), get_order(buyer, order)["status"]) == (0, "delivered")


def test_second_unlock_after_a_refund_allows_no_second_review(buyer, seller, download_id, order):
    submit_review(buyer, order)
    perform_action(seller, order, "refund")

    assert get_error(submit_review(buyer, submit_unlock(buyer, download_id).json)) == (409, "already_reviewed")
