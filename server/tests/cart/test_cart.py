from tests.support.clients import connect_socket, create_device_client, get_error, list_event_payloads
from tests.support.commerce import add_to_cart, create_listed_product, set_product_status, submit_order


def list_quantities(buyer):
    """Return the orderable and the requested quantity of each item."""
    groups = buyer.get("/cart").json["groups"]
    return [(item["qty"], item["requestedQty"]) for group in groups for item in group["items"]]


def test_quantity_is_capped_by_the_stock(buyer, seller):
    add_to_cart(buyer, create_listed_product(seller, stock=3), qty=5)

    assert list_quantities(buyer) == [(3, 3)]


def test_another_buyers_order_lowers_the_orderable_quantity(buyer, create_buyer, seller):
    product_id = create_listed_product(seller, stock=3)
    add_to_cart(buyer, product_id, qty=3)

    submit_order(create_buyer(), seller, product_id, qty=2)

    assert list_quantities(buyer) == [(1, 3)]


def test_archived_product_stays_but_cannot_be_ordered(buyer, seller, product_id):
    add_to_cart(buyer, product_id)

    set_product_status(seller, product_id, "archived")

    assert list_quantities(buyer) == [(0, 1)]


def test_cart_has_a_subtotal_for_each_shop(buyer, seller, create_seller, product_id):
    add_to_cart(buyer, product_id)
    add_to_cart(buyer, create_listed_product(create_seller(currency="JPY"), price_minor=500, stock=2), qty=2)

    groups = add_to_cart(buyer, create_listed_product(seller, price_minor=2800)).json["groups"]

    assert [(group["shop"]["currency"], group["subtotalMinor"]) for group in groups] == [("EUR", 14800), ("JPY", 1000)]


def test_item_can_be_removed(buyer, product_id):
    add_to_cart(buyer, product_id)

    assert buyer.delete(f"/cart/items/{product_id}").json["groups"] == []


def test_sold_out_product_is_refused(viewer, product_id, unpaid_order):
    assert get_error(add_to_cart(viewer, product_id)) == (409, "sold_out")


def test_product_of_a_paused_shop_is_refused(buyer, seller, product_id):
    seller.put("/seller/shop/pause", json={"isPaused": True})

    assert get_error(add_to_cart(buyer, product_id)) == (409, "shop_closed")


def test_own_product_is_refused(seller, product_id):
    assert get_error(add_to_cart(seller, product_id)) == (403, "forbidden")


def test_product_beyond_the_limit_is_refused(buyer, seller, product_id, monkeypatch):
    monkeypatch.setattr("bobbin.cart.editing.MAX_CART_ITEM_COUNT", 1)
    add_to_cart(buyer, product_id)

    assert get_error(add_to_cart(buyer, create_listed_product(seller))) == (422, "limit_reached")


def test_change_reaches_the_buyers_other_device(app, buyer, product_id):
    socket = connect_socket(create_device_client(app, buyer.user))

    add_to_cart(buyer, product_id)

    assert list_event_payloads(socket, "cart:updated") == [{}]
