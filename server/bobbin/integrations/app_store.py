"""A client of the App Store Server API and its version 2 notifications."""

from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Any

import jwt
import requests
from cryptography import x509
from pydantic import FilePath
from pydantic_settings import BaseSettings, SettingsConfigDict

from bobbin.core.clock import get_current_time
from bobbin.integrations.apple_signatures import decode_signed_data
from bobbin.integrations.stores import (
    FULL_MILLIPERCENT,
    STORE_TIMEOUT_SECONDS,
    InvalidReceiptError,
    RefundEvent,
    RefundNotification,
    StoreUnavailableError,
    VerifiedPurchase,
)

BEARER_TOKEN_LIFETIME = timedelta(minutes=5)
# An invalid transaction ID, and an unknown one. Other codes of the same statuses are retryable.
UNKNOWN_TRANSACTION_ERROR_CODES = {4000006, 4040010}


class AppStoreSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    app_store_bundle_id: str
    app_store_issuer_id: str
    app_store_key_id: str
    app_store_private_key_path: FilePath
    app_store_root_certificate_path: FilePath
    app_store_production_url: str = "https://api.storekit.apple.com"
    app_store_sandbox_url: str = "https://api.storekit-sandbox.apple.com"


class AppStoreClient:
    def __init__(self, settings: AppStoreSettings) -> None:
        self._settings = settings
        self._private_key = jwt.Key.load(settings.app_store_private_key_path.read_bytes(), "ES256")
        self._root_certificate = x509.load_der_x509_certificate(settings.app_store_root_certificate_path.read_bytes())

    def fetch_purchase(self, pack_id: str, transaction_id: str) -> VerifiedPurchase:
        response = self._request_transaction(self._settings.app_store_production_url, transaction_id)
        # App Review buys in the sandbox, and production answers 401 until the app's first release.
        if _is_transaction_unknown(response) or response.status_code == HTTPStatus.UNAUTHORIZED:
            sandbox_response = self._request_transaction(self._settings.app_store_sandbox_url, transaction_id)
            if not _is_transaction_unknown(sandbox_response):
                response = sandbox_response

        if _is_transaction_unknown(response):
            raise InvalidReceiptError("The App Store has no transaction with this transactionId")
        if response.status_code != HTTPStatus.OK:
            raise StoreUnavailableError(f"The App Store answered with status {response.status_code}")
        return self._build_purchase(self._decode_transaction(response.json()["signedTransactionInfo"]))

    def decode_notification(self, signed_payload: str) -> RefundNotification | None:
        payload = decode_signed_data(signed_payload, self._root_certificate)
        notification_type = payload.get("notificationType")
        if notification_type not in ("REFUND", "REFUND_REVERSED"):
            return None

        transaction = self._decode_transaction(payload["data"]["signedTransactionInfo"])
        refunded_millipercent = transaction.get("revocationPercentage", FULL_MILLIPERCENT)
        event = RefundEvent(
            transaction_id=transaction["transactionId"],
            event_id=payload["notificationUUID"],
            occurred_at=datetime.fromtimestamp(payload["signedDate"] / 1000, UTC),
            total_millipercent=refunded_millipercent if notification_type == "REFUND" else 0,
        )
        return RefundNotification(event, self._build_purchase(transaction))

    def _request_transaction(self, base_url: str, transaction_id: str) -> requests.Response:
        try:
            return requests.get(
                f"{base_url}/inApps/v1/transactions/{transaction_id}",
                headers={"Authorization": f"Bearer {self._create_bearer_token()}"},
                timeout=STORE_TIMEOUT_SECONDS,
            )
        except requests.RequestException as error:
            raise StoreUnavailableError(f"The App Store request failed with {type(error).__name__}") from error

    def _create_bearer_token(self) -> str:
        claims = {
            "iss": self._settings.app_store_issuer_id,
            "iat": get_current_time(),
            "exp": get_current_time() + BEARER_TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self._settings.app_store_bundle_id,
        }
        return jwt.encode(claims, self._private_key, headers={"kid": self._settings.app_store_key_id})

    def _decode_transaction(self, signed_transaction: str) -> dict[str, Any]:
        transaction = decode_signed_data(signed_transaction, self._root_certificate)
        if (transaction["bundleId"], transaction["type"]) != (self._settings.app_store_bundle_id, "Consumable"):
            raise InvalidReceiptError("The transaction is not a consumable of APP_STORE_BUNDLE_ID")
        return transaction

    @staticmethod
    def _build_purchase(transaction: dict[str, Any]) -> VerifiedPurchase:
        return VerifiedPurchase(
            transaction_id=transaction["transactionId"],
            pack_id=transaction["productId"],
            quantity=transaction["quantity"],
            account_id=transaction.get("appAccountToken", "").lower(),
            state="revoked" if "revocationDate" in transaction else "purchased",
            is_test=transaction["environment"] != "Production",
        )


def _is_transaction_unknown(response: requests.Response) -> bool:
    is_json = response.headers.get("Content-Type", "").startswith("application/json")
    return not response.ok and is_json and response.json().get("errorCode") in UNKNOWN_TRANSACTION_ERROR_CODES
