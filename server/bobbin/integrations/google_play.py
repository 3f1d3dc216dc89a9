"""A client of the Google Play Developer API."""

from collections.abc import Iterator
from datetime import UTC, datetime
from http import HTTPStatus
from typing import Any, Final

import requests
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials
from pydantic import FilePath
from pydantic_settings import BaseSettings, SettingsConfigDict

from bobbin.integrations.stores import (
    FULL_MILLIPERCENT,
    STORE_TIMEOUT_SECONDS,
    InvalidReceiptError,
    RefundEvent,
    StoreUnavailableError,
    VerifiedPurchase,
)

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
UNKNOWN_PURCHASE_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}
# Indexed by `purchaseState`.
PURCHASE_STATES: Final = ("purchased", "revoked", "pending")
TEST_PURCHASE_TYPE = 0
CONSUMED_STATE = 1


class GooglePlaySettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    google_play_package_name: str
    google_play_service_account_path: FilePath
    google_play_url: str = "https://androidpublisher.googleapis.com"


class GooglePlayClient:
    def __init__(self, settings: GooglePlaySettings) -> None:
        credentials = Credentials.from_service_account_file(
            settings.google_play_service_account_path, scopes=[OAUTH_SCOPE]
        )
        self._session: requests.Session = AuthorizedSession(credentials)
        self._base_url = (
            f"{settings.google_play_url}/androidpublisher/v3/applications/{settings.google_play_package_name}/purchases"
        )

    def fetch_purchase(self, pack_id: str, transaction_id: str) -> VerifiedPurchase:
        purchase = self._send_request("GET", _build_purchase_path(pack_id, transaction_id)).json()
        return VerifiedPurchase(
            transaction_id=transaction_id,
            pack_id=purchase.get("productId", pack_id),
            quantity=purchase.get("quantity", 1),
            account_id=purchase.get("obfuscatedExternalAccountId", ""),
            state=PURCHASE_STATES[purchase["purchaseState"]],
            is_test=purchase.get("purchaseType") == TEST_PURCHASE_TYPE,
        )

    def consume_purchase(self, pack_id: str, transaction_id: str) -> None:
        path = _build_purchase_path(pack_id, transaction_id)
        if self._send_request("GET", path).json()["consumptionState"] != CONSUMED_STATE:
            self._send_request("POST", f"{path}:consume")

    def list_refunds(self) -> Iterator[RefundEvent]:
        page_token = None
        while True:
            page = self._send_request(
                "GET", "voidedpurchases", includeQuantityBasedPartialRefund="true", token=page_token
            ).json()
            yield from map(_build_refund_event, page.get("voidedPurchases", []))
            page_token = page.get("tokenPagination", {}).get("nextPageToken")
            if not page_token:
                return

    def _send_request(self, method: str, path: str, **query: str | None) -> requests.Response:
        try:
            response = self._session.request(
                method, f"{self._base_url}/{path}", params=query, timeout=STORE_TIMEOUT_SECONDS
            )
        except (requests.RequestException, GoogleAuthError) as error:
            raise StoreUnavailableError(f"The Google Play request failed with {type(error).__name__}") from error
        if not response.ok:
            error_class = (
                InvalidReceiptError if response.status_code in UNKNOWN_PURCHASE_STATUSES else StoreUnavailableError
            )
            raise error_class(f"Google Play answered with status {response.status_code}")
        return response


def _build_purchase_path(pack_id: str, purchase_token: str) -> str:
    return f"products/{pack_id}/tokens/{purchase_token}"


def _build_refund_event(voided_purchase: dict[str, Any]) -> RefundEvent:
    quantity = voided_purchase.get("voidedQuantity", 0)
    voided_millis = int(voided_purchase["voidedTimeMillis"])
    return RefundEvent(
        transaction_id=voided_purchase["purchaseToken"],
        event_id=f"{voided_millis}:{quantity}",
        occurred_at=datetime.fromtimestamp(voided_millis / 1000, UTC),
        total_millipercent=None if quantity else FULL_MILLIPERCENT,
        additional_quantity=quantity,
    )
