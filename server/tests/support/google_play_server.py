"""A local server that follows the Google Play Developer API and its OAuth token endpoint."""

import json
from functools import cache

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from flask import Blueprint, Flask, abort, request

from bobbin.integrations.google_play import GooglePlaySettings

PACKAGE_NAME = "example.bobbin"
ACCESS_TOKEN = "access-token"


@cache
def get_private_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


class GooglePlayServer:
    def __init__(self):
        # By product ID and purchase token.
        self.purchases = {}
        # Each is served on a page of its own.
        self.voided_purchases = []
        self.error_status_by_method = {}

        api = Blueprint("api", __name__, url_prefix=f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases")
        api.before_request(self._check_request)
        api.get("/products/<product_id>/tokens/<token>")(self._get_purchase)
        api.post("/products/<product_id>/tokens/<token>:consume")(self._consume_purchase)
        api.get("/voidedpurchases")(self._list_voided_purchases)
        self.wsgi_app = Flask(__name__)
        self.wsgi_app.register_blueprint(api)
        self.wsgi_app.post("/token")(self._issue_access_token)

    def create_settings(self, base_url, key_directory):
        key = get_private_key().private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
        account = {"client_email": "server@example.com", "private_key": key, "token_uri": f"{base_url}/token"}
        path = key_directory / "service_account.json"
        path.write_text(json.dumps(account))
        return GooglePlaySettings(
            google_play_package_name=PACKAGE_NAME, google_play_service_account_path=path, google_play_url=base_url
        )

    def _issue_access_token(self):
        claims = jwt.decode(
            request.form["assertion"],
            jwt.Key.load(get_private_key().public_key(), "RS256"),
            options={"verify_aud": False},
        )
        if claims["scope"] != "https://www.googleapis.com/auth/androidpublisher":
            abort(400)
        return {"access_token": ACCESS_TOKEN, "expires_in": 3600}

    def _check_request(self):
        if request.authorization.token != ACCESS_TOKEN:
            abort(401)
        if request.method in self.error_status_by_method:
            abort(self.error_status_by_method[request.method])

    def _get_purchase(self, product_id, token):
        return self.purchases.get((product_id, token)) or abort(400)

    def _consume_purchase(self, product_id, token):
        purchase = self._get_purchase(product_id, token)
        if purchase["consumptionState"] == 1:
            abort(400)
        purchase["consumptionState"] = 1
        return "", 204

    def _list_voided_purchases(self):
        includes_partial = request.args.get("includeQuantityBasedPartialRefund") == "true"
        items = [item for item in self.voided_purchases if includes_partial or "voidedQuantity" not in item]
        index = request.args.get("token", 0, int)
        page = {"voidedPurchases": [items[index]]} if items else {}
        return {**page, "tokenPagination": {"nextPageToken": str(index + 1)}} if index + 1 < len(items) else page
