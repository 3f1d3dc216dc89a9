import pytest

from tests.support.clients import get_error, list_values
from tests.support.clock import advance_clock
from tests.support.commerce import pay_order, submit_order, submit_product
from tests.support.factories import BlockFactory
from tests.support.posts import edit_post, submit_post


@pytest.fixture
def linking_post(author, product_id):
    return submit_post(author, productId=product_id).json


def test_feed_shows_the_linked_product(viewer, linking_post):
    [product] = list_values(viewer, "/feed", "product")

    assert (product["title"], product["priceMinor"], product["currency"]) == ("Moon jar", 12000, "EUR")


def test_link_is_hidden_from_a_member_whom_the_seller_blocked(seller, viewer, linking_post):
    BlockFactory(blocker_id=seller.user.id, blocked_id=viewer.user.id)

    assert list_values(viewer, "/feed", "product") == [None]


def test_draft_cannot_be_linked(seller):
    assert get_error(submit_post(seller, productId=submit_product(seller).json["id"])) == (422, "link_unavailable")


def test_community_posts_mark_verified_buyers(buyer, viewer, product_id, linking_post, delivered_order):
    submit_post(buyer, productId=product_id)

    assert list_values(viewer, f"/products/{product_id}/posts", "isVerifiedBuyer") == [True, False]


def test_community_posts_omit_the_seller(seller, viewer, product_id, linking_post):
    submit_post(seller, productId=product_id)

    assert list_values(viewer, f"/products/{product_id}/posts", "id") == [linking_post["id"]]


@pytest.mark.parametrize(("delay_days", "expected_count"), [(6, 1), (8, 0)])
def test_order_within_a_week_of_a_post_is_counted(
    app, buyer, seller, product_id, linking_post, time_machine, delay_days, expected_count
):
    buyer.put(f"/products/{product_id}/view", query_string={"postId": linking_post["id"]})
    advance_clock(time_machine, days=delay_days)

    pay_order(app, submit_order(buyer, seller, product_id).json)

    assert seller.get("/seller/analytics?days=7").json["totals"]["postOrderCount"] == expected_count


@pytest.mark.parametrize(("fields", "is_linked"), [({}, True), ({"productId": None}, False)])
def test_edit_removes_the_link_only_if_it_sends_null(author, linking_post, fields, is_linked):
    post = edit_post(author, linking_post["id"], **fields).json

    assert bool(post["product"]) is is_linked


def test_community_posts_omit_a_member_who_blocked_the_seller(author, seller, viewer, product_id, linking_post):
    BlockFactory(blocker_id=author.user.id, blocked_id=seller.user.id)

    assert list_values(viewer, f"/products/{product_id}/posts", "id") == []
