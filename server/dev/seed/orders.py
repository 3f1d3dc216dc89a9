from uuid import uuid4

from bobbin.addresses.address_book import insert_address
from bobbin.addresses.schemas import AddressRequest
from bobbin.cart.editing import set_cart_quantity
from bobbin.core.database import db
from bobbin.models.accounts import User
from bobbin.models.orders import Order, OrderAction
from bobbin.orders.actions import request_order_action, save_tracking
from bobbin.orders.checkout import place_order
from bobbin.orders.quotes import load_checkout
from bobbin.orders.schemas import CheckoutQuery, TrackingRequest
from bobbin.payments.receipts import record_payment
from bobbin.products.bookmarks import add_product_bookmark
from bobbin.reviews.schemas import CreateReviewRequest, ReviewReplyRequest
from bobbin.reviews.writing import set_seller_reply, submit_review
from dev.confirmations import confirm_checkout
from dev.seed.data_files import ORDERS, SHOPS, SeedOrder
from dev.seed.support import backdate_events, get_user, load_product_by_title

TRACKING = TrackingRequest(carrier="Post", tracking_no="PK 4417 2290 ES")
# Each is measured from the creation of the order.
PAYMENT_DELAY_HOURS = 0.05
SHIPPING_DELAY_HOURS = 26
DELIVERY_DELAY_HOURS = 150


def create_orders() -> None:
    for seed_order in ORDERS:
        create_order(seed_order)


def fill_bookmarks_and_carts() -> None:
    """Call this after the last order, because a checkout would order the cart's items."""
    for product in (product for shop in SHOPS for product in shop.products):
        for handle in product.saved_by:
            add_product_bookmark(get_user(handle), load_product_by_title(product.title).id)
        for handle in product.in_cart_of:
            set_cart_quantity(get_user(handle), load_product_by_title(product.title).id, 1)


def create_order(seed_order: SeedOrder) -> None:
    with backdate_events(seed_order.age_hours):
        order = _place_order(get_user(seed_order.buyer), seed_order.items)
    _advance_order(order, seed_order)


def _place_order(buyer: User, qty_by_title: dict[str, int]) -> Order:
    for title, qty in qty_by_title.items():
        cart = set_cart_quantity(buyer, load_product_by_title(title).id, qty)
    address = AddressRequest(
        country_code="US",
        name=buyer.display_name,
        street_address="18 Alder Street",
        city_area="",
        city="Portland",
        country_area="OR",
        postal_code="97204",
    )
    insert_address(buyer, address)
    checkout = load_checkout(buyer, CheckoutQuery(shop_id=cart.groups[0].shop.id))
    return db.session.get_one(Order, place_order(buyer, confirm_checkout(checkout)))


def _advance_order(order: Order, seed_order: SeedOrder) -> None:
    """Pay, ship and deliver `order` until it has `seed_order.status`."""
    buyer, seller = get_user(seed_order.buyer), db.session.get_one(User, order.shop.owner_id)
    if order.status != seed_order.status:
        with backdate_events(seed_order.age_hours - PAYMENT_DELAY_HOURS):
            record_payment(order.id, f"sandbox-{uuid4().hex}", order.total_minor, order.currency)
    if order.status != seed_order.status:
        with backdate_events(seed_order.age_hours - SHIPPING_DELAY_HOURS):
            save_tracking(seller, order.id, TRACKING)
    if order.status != seed_order.status:
        with backdate_events(seed_order.age_hours - DELIVERY_DELAY_HOURS):
            request_order_action(buyer, order.id, OrderAction.CONFIRM_DELIVERY)
            if review := seed_order.review:
                draft = CreateReviewRequest(
                    product_id=order.items[0].product_id, rating=review.rating, body=review.body
                )
                set_seller_reply(
                    seller, submit_review(buyer, order.id, draft), ReviewReplyRequest(seller_reply=review.reply)
                )
