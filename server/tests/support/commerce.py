from uuid import uuid4

from bobbin.orders.schemas import CheckoutResponse
from dev.confirmations import confirm_checkout
from dev.sandbox_gateway import build_payment_notification, sign_notification
from tests.support.factories import POTTERY_ID, MediaFactory, ProductFactory

IBAN = "ES9121000418450200051332"
SHOP_DETAILS = {
    "description": "",
    "currency": "EUR",
    "countryCode": "ES",
    "timeZone": "Europe/Madrid",
    "processingDays": 3,
    "returnPolicy": "",
}
SHIPPING_OPTION = {
    "name": "Tracked",
    "zone": "international",
    "currency": "EUR",
    "firstItemMinor": 900,
    "additionalItemMinor": 200,
}
PRODUCT_DETAILS = {
    "hobbyId": POTTERY_ID,
    "title": "Moon jar",
    "description": "",
    "priceMinor": 12000,
    "currency": "EUR",
    "media": [],
}
ADDRESS = {
    "countryCode": "US",
    "name": "Alex Rivers",
    "streetAddress": "18 Alder Street",
    "cityArea": "",
    "city": "Portland",
    "countryArea": "OR",
    "postalCode": "97204",
}


def submit_shop(seller, **fields):
    return seller.put("/seller/shop", json={**SHOP_DETAILS, "name": f"Shop of {seller.user.handle}", **fields})


def submit_payout_account(seller, **fields):
    body = {"holderName": "Mateo Ruiz", "accountNumber": IBAN, "bankCode": "", **fields}
    return seller.put("/seller/payout-account", json=body)


def submit_shipping_option(seller, **fields):
    return seller.post("/seller/shipping-options", json={**SHIPPING_OPTION, **fields})


def open_shop(seller, **fields):
    """Give `seller` a shop that takes orders, with its ID as the `shop_id` attribute."""
    shop = submit_shop(seller, **fields).json
    seller.shop_id = shop["id"]
    submit_payout_account(seller)
    submit_shipping_option(seller, currency=shop["currency"])
    return seller


def submit_product(seller, **fields):
    body = {**PRODUCT_DETAILS, "idempotencyKey": uuid4().hex, "stock": 1, "shouldPublish": False, **fields}
    return seller.post("/seller/products", json=body)


def create_listed_product(seller, **column_values):
    """Insert the rows directly, which skips the media pipeline."""
    cover = MediaFactory(uploader_id=seller.user.id)
    return str(ProductFactory(shop_id=seller.shop_id, cover_key=cover.key, **column_values).id)


def get_product(client, product_id):
    return client.get(f"/products/{product_id}").json


def set_product_status(seller, product_id, status):
    return seller.put(f"/seller/products/{product_id}/status", json={"status": status})


def submit_address(buyer, **fields):
    return buyer.post("/me/addresses", json={**ADDRESS, **fields})


def add_to_cart(buyer, product_id, qty=1):
    return buyer.put(f"/cart/items/{product_id}", json={"qty": qty})


def get_checkout(buyer, seller, **query):
    return buyer.get("/checkout", query_string={"shopId": seller.shop_id, **query}).json


def build_confirmation(buyer, seller):
    """Return the body of `POST /orders` that confirms the buyer's current checkout."""
    checkout = CheckoutResponse.model_validate(get_checkout(buyer, seller))
    return confirm_checkout(checkout).model_dump(mode="json", by_alias=True)


def submit_order(buyer, seller, product_id, qty=1):
    add_to_cart(buyer, product_id, qty)
    return buyer.post("/orders", json=build_confirmation(buyer, seller))


def get_order(client, order):
    return client.get(f"/orders/{order['id']}").json


def sign_with_app_secret(app, notification):
    return sign_notification(app.extensions["settings"].payment_webhook_secret.get_secret_value(), notification)


def post_notification(client, body, headers):
    return client.post("/payments/notify", data=body, headers=headers)


def send_notification(app, notification):
    body, headers = sign_with_app_secret(app, notification)
    return post_notification(app.test_client(), body, headers)


def build_payment(order, **fields):
    return {**build_payment_notification(order["id"], order["totalMinor"], order["currency"]), **fields}


def pay_order(app, order, **fields):
    return send_notification(app, build_payment(order, **fields))


def ship_order(seller, order, tracking_no="PK 4417"):
    return seller.put(f"/orders/{order['id']}/tracking", json={"carrier": "Correos", "trackingNo": tracking_no})


def perform_action(client, order, action):
    return client.post(f"/orders/{order['id']}/actions", json={"action": action})


def deliver_order(buyer, seller, order):
    """Take the unpaid `order` through payment and shipping to delivery."""
    pay_order(buyer.application, order)
    ship_order(seller, order)
    return perform_action(buyer, order, "confirm_delivery").json


def submit_review(client, order, **fields):
    body = {"productId": order["items"][0]["productId"], "rating": 5, "body": "Even deeper blue", **fields}
    return client.post(f"/orders/{order['id']}/reviews", json=body)
