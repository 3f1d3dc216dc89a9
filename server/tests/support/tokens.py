from uuid import uuid4

from dev.sandbox_store import build_sandbox_receipt
from tests.support.commands import run_command
from tests.support.commerce import create_listed_product
from tests.support.factories import POTTERY_ID
from tests.support.media import upload_file, upload_photo
from tests.support.videos import encode_video

TOKEN_PRODUCT_DETAILS = {"hobbyId": POTTERY_ID, "title": "Ash glazes", "description": "", "tokenPrice": 100}


def build_receipt(client, pack_id="tokens_100"):
    return build_sandbox_receipt(client.user.id, pack_id).model_dump(by_alias=True)


def submit_receipt(client, receipt):
    return client.post("/tokens/receipts", json=receipt)


def buy_tokens(client, pack_id="tokens_100"):
    receipt = build_receipt(client, pack_id)
    submit_receipt(client, receipt)
    return receipt


def get_wallet(client):
    return client.get("/tokens/wallet").json


def get_balance(client):
    return get_wallet(client)["balance"]


def send_tokens(sender, recipient, token_count, **fields):
    body = {"idempotencyKey": uuid4().hex, "recipientId": recipient.user.id, "tokenCount": token_count, "note": ""}
    return sender.post("/tokens/transfers", json={**body, **fields})


def create_token_product(seller, token_price=100, **column_values):
    """Insert a listed digital product directly, without its files."""
    values = {"type": "digital", "price_minor": None, "stock": None, "content_count": 1, **column_values}
    return create_listed_product(seller, token_price=token_price, **values)


def submit_unlock(buyer, *product_ids, token_price=100, **fields):
    items = [{"productId": product_id, "tokenPrice": token_price} for product_id in product_ids]
    return buyer.post("/unlocks", json={"idempotencyKey": uuid4().hex, "items": items, **fields})


def buy_and_unlock(buyer, product_id):
    buy_tokens(buyer)
    return submit_unlock(buyer, product_id).json


def upload_download(seller, content=b"First edition", **fields):
    key = upload_file(seller, content, "application/octet-stream")
    return {"title": "Recipes.pdf", "isPreview": False, "mediaKey": key, **fields}


def upload_lesson(seller, content=None, **fields):
    key = upload_file(seller, content or encode_video(size=(64, 48)), "video/mp4", isLesson=True)
    return {"title": "Centring", "isPreview": False, "mediaKey": key, **fields}


def submit_token_product(seller, *contents, **fields):
    body = {
        **TOKEN_PRODUCT_DETAILS,
        "idempotencyKey": uuid4().hex,
        "type": "digital",
        "media": [{"key": upload_photo(seller)}],
        "contents": contents,
        "shouldPublish": True,
    }
    return seller.post("/seller/token-products", json={**body, **fields})


def update_contents(seller, product, *contents):
    body = {**TOKEN_PRODUCT_DETAILS, "media": [{"key": product["media"][0]["key"]}], "contents": contents}
    return seller.put(f"/seller/token-products/{product['id']}", json=body)


def list_contents(client, product):
    return client.get(f"/products/{product['id']}/contents").json["contents"]


def download_content(client, content_id):
    """Return the bytes, or None if the request for the URL gets a 404."""
    response = client.get(f"/contents/{content_id}/url")
    return None if response.status_code == 404 else client.get(response.json["url"]).data


def run_reconciliation(app):
    return run_command(app, "reconcile")
