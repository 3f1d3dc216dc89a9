import pytest

from tests.support.clients import get_error, list_values
from tests.support.commerce import (
    create_listed_product,
    deliver_order,
    get_order,
    get_product,
    set_product_status,
    submit_order,
    submit_review,
)


@pytest.fixture
def review_id(buyer, delivered_order):
    return submit_review(buyer, delivered_order, rating=4).json["id"]


def submit_seller_reply(client, review_id, text):
    return client.put(f"/reviews/{review_id}/reply", json={"sellerReply": text})


def test_review_of_a_delivered_item_is_verified(viewer, product_id, review_id):
    assert list_values(viewer, f"/products/{product_id}/reviews", "verified") == [True]


def test_second_review_is_refused(buyer, delivered_order, review_id):
    assert get_error(submit_review(buyer, delivered_order)) == (409, "already_reviewed")


def test_review_before_delivery_is_refused(buyer, shipped_order):
    assert get_error(submit_review(buyer, shipped_order)) == (409, "invalid_order_status")


@pytest.mark.parametrize(("role", "expected_status"), [("seller", 403), ("viewer", 404)])
def test_only_the_buyer_reviews(request, delivered_order, role, expected_status):
    assert submit_review(request.getfixturevalue(role), delivered_order).status_code == expected_status


def test_product_must_be_in_the_order(buyer, seller, delivered_order):
    assert submit_review(buyer, delivered_order, productId=create_listed_product(seller)).status_code == 404


def test_order_shows_the_rating_of_its_item(buyer, delivered_order, review_id):
    assert get_order(buyer, delivered_order)["items"][0]["reviewRating"] == 4


def test_product_counts_the_rating(viewer, product_id, review_id):
    assert get_product(viewer, product_id)["ratingCounts"] == [0, 0, 0, 1, 0]


def test_shop_rating_adds_up_its_products(buyer, seller, review_id):
    order = deliver_order(buyer, seller, submit_order(buyer, seller, create_listed_product(seller)).json)

    submit_review(buyer, order, rating=1)

    assert buyer.get(f"/shops/{seller.shop_id}/rating").json["ratingCounts"] == [1, 0, 0, 1, 0]


def test_archiving_the_product_keeps_its_review_in_the_shop(seller, viewer, product_id, review_id):
    set_product_status(seller, product_id, "archived")

    assert list_values(viewer, f"/shops/{seller.shop_id}/reviews", "id") == [review_id]


def test_review_reaches_the_sellers_activity(seller, review_id):
    assert list_values(seller, "/activity", "type")[0] == "review"


def test_reply_reaches_the_buyers_activity(buyer, seller, review_id):
    submit_seller_reply(seller, review_id, "Thank you")

    assert list_values(buyer, "/activity", "excerpt")[0] == "Thank you"


def test_empty_reply_deletes_the_reply(seller, review_id):
    submit_seller_reply(seller, review_id, "Thank you")

    assert submit_seller_reply(seller, review_id, " ").json["sellerReply"] is None


def test_another_seller_cannot_reply(create_seller, review_id):
    assert submit_seller_reply(create_seller(), review_id, "Buy mine").status_code == 404


def test_seller_replies_to_a_reviewer_who_has_blocked_them(buyer, seller, review_id):
    buyer.put(f"/users/{seller.user.id}/block")

    submit_seller_reply(seller, review_id, "I sent a new one")

    assert list_values(seller, f"/shops/{seller.shop_id}/reviews", "sellerReply") == ["I sent a new one"]
