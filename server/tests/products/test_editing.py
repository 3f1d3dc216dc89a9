from uuid import uuid4

import pytest

from tests.support.clients import connect_socket, get_error, list_event_payloads, list_values
from tests.support.commerce import (
    PRODUCT_DETAILS,
    add_to_cart,
    create_listed_product,
    get_product,
    set_product_status,
    submit_order,
    submit_product,
)
from tests.support.media import upload_photo


@pytest.fixture
def photo_key(seller):
    return upload_photo(seller)


@pytest.fixture
def published_id(seller, photo_key):
    return submit_product(seller, media=[{"key": photo_key}], shouldPublish=True).json["id"]


def update_product(seller, product_id, *photo_keys, **fields):
    body = {**PRODUCT_DETAILS, "media": [{"key": key} for key in photo_keys], **fields}
    return seller.put(f"/seller/products/{product_id}", json=body)


def set_stock(seller, product_id, *, expected_stock, stock):
    return seller.put(f"/seller/products/{product_id}/stock", json={"expectedStock": expected_stock, "stock": stock})


def list_photo_keys(client, product_id):
    return [item["key"] for item in get_product(client, product_id)["media"]]


def test_product_requires_a_shop(member):
    assert submit_product(member).status_code == 404


def test_only_the_seller_sees_a_draft(seller, viewer):
    draft_id = submit_product(seller).json["id"]

    assert [client.get(f"/products/{draft_id}").status_code for client in (seller, viewer)] == [200, 404]


def test_published_product_reaches_the_marketplace(viewer, published_id):
    assert list_values(viewer, "/products", "id") == [published_id]


def test_repeated_idempotency_key_creates_one_product(seller):
    idempotency_key = uuid4().hex

    assert len({submit_product(seller, idempotencyKey=idempotency_key).json["id"] for _ in range(2)}) == 1


def test_publishing_requires_a_photo(seller):
    assert get_error(submit_product(seller, shouldPublish=True)) == (422, "photo_required")


def test_listed_product_keeps_at_least_one_photo(seller, published_id):
    assert get_error(update_product(seller, published_id)) == (422, "photo_required")


def test_product_with_only_a_flagged_photo_is_hidden(seller, viewer, photo_key, image_classifier):
    image_classifier.probability = 1.0

    product_id = submit_product(seller, media=[{"key": photo_key}], shouldPublish=True).json["id"]

    assert viewer.get(f"/products/{product_id}").status_code == 404


def test_buyers_do_not_get_an_added_photo_that_is_flagged(seller, viewer, photo_key, published_id, image_classifier):
    image_classifier.probability = 1.0

    update_product(seller, published_id, upload_photo(seller), photo_key)

    assert list_photo_keys(viewer, published_id) == [photo_key]


def test_first_photo_becomes_the_cover(seller, viewer, photo_key, published_id):
    new_key = upload_photo(seller)

    update_product(seller, published_id, new_key, photo_key)

    assert new_key in get_product(viewer, published_id)["cover"]["smallUrl"]


def test_replaced_photo_is_deleted(seller, anonymous, published_id):
    previous_url = get_product(seller, published_id)["cover"]["smallUrl"]

    update_product(seller, published_id, upload_photo(seller))

    assert anonymous.get(previous_url).status_code == 404


def test_archived_product_is_hidden(seller, viewer, published_id):
    set_product_status(seller, published_id, "archived")

    assert viewer.get(f"/products/{published_id}").status_code == 404


def test_archived_product_can_be_published_again(seller, published_id):
    set_product_status(seller, published_id, "archived")

    assert set_product_status(seller, published_id, "active").json["status"] == "active"


def test_draft_can_be_deleted(seller, photo_key):
    draft_id = submit_product(seller, media=[{"key": photo_key}]).json["id"]

    seller.delete(f"/seller/products/{draft_id}")

    assert list_values(seller, "/seller/products", "id") == []


def test_listed_product_cannot_be_deleted(seller, photo_key, published_id):
    seller.delete(f"/seller/products/{published_id}")

    assert list_photo_keys(seller, published_id) == [photo_key]


def test_another_seller_cannot_change_the_product(create_seller, photo_key, published_id):
    other_seller = create_seller()

    responses = [
        update_product(other_seller, published_id),
        set_product_status(other_seller, published_id, "archived"),
        set_stock(other_seller, published_id, expected_stock=1, stock=0),
        other_seller.delete(f"/seller/products/{published_id}"),
    ]

    assert {response.status_code for response in responses} == {404}


def test_status_follows_the_stock(seller, product_id):
    changes = [{"expected_stock": 1, "stock": 0}, {"expected_stock": 0, "stock": 2}]

    assert [set_stock(seller, product_id, **change).json["status"] for change in changes] == ["sold_out", "active"]


def test_stock_edit_does_not_overwrite_a_sale(seller, buyer):
    product_id = create_listed_product(seller, stock=5)
    submit_order(buyer, seller, product_id)

    assert get_error(set_stock(seller, product_id, expected_stock=5, stock=6)) == (409, "stock_changed")


def test_edit_without_a_stock_change_keeps_a_sale(seller, buyer, photo_key, published_id):
    submit_order(buyer, seller, published_id)

    assert update_product(seller, published_id, photo_key, title="Renamed").json["stock"] == 0


def test_price_in_another_currency_than_the_shops_is_refused(seller):
    assert get_error(submit_product(seller, currency="JPY")) == (409, "currency_changed")


def test_seller_is_notified_when_a_photo_has_been_processed(seller, photo_key):
    socket = connect_socket(seller)

    submit_product(seller, media=[{"key": photo_key}])

    assert list_event_payloads(socket, "shop:updated") == [{}]


@pytest.mark.parametrize("is_paused", [False, True])
def test_sellers_list_shows_whether_a_product_is_for_sale(seller, published_id, is_paused):
    seller.put("/seller/shop/pause", json={"isPaused": is_paused})

    assert list_values(seller, "/seller/products", "isForSale") == [not is_paused]


def test_sellers_list_shows_a_failed_photo(seller):
    submit_product(seller, media=[{"key": upload_photo(seller, b"not an image")}])

    assert list_values(seller, "/seller/products", "mediaStatuses") == [["failed"]]


def test_editing_an_archived_product_removes_it_from_carts(seller, buyer, published_id, photo_key):
    add_to_cart(buyer, published_id)
    set_product_status(seller, published_id, "archived")

    update_product(seller, published_id, photo_key, title="Unannounced")

    assert buyer.get("/cart").json["groups"] == []
