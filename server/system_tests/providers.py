"""A payment processor and an App Store on loopback, which a test can make unresponsive."""

import os
from contextlib import contextmanager
from threading import Event

import httpx

from bobbin.integrations.bank_transfer import BankTransferGateway
from bobbin.integrations.payment_gateway import PayoutResult
from tests.support.app_store_server import AppStoreServer

PROCESSOR_TIMEOUT_SECONDS = 3


class Providers:
    def __init__(self):
        self.transfer_ids = []
        self.app_store = AppStoreServer()
        self.wsgi_app = self.app_store.wsgi_app
        self.wsgi_app.put("/transfers/<uuid:transfer_id>")(self._record_transfer)
        self.wsgi_app.after_request(self._wait_until_responsive)
        self._is_responsive = Event()
        self._is_responsive.set()

    def build_environment(self, base_url, key_directory):
        store_settings = self.app_store.create_settings(base_url, key_directory)
        return {
            "PAYMENT_GATEWAY": "system_tests.providers:ProcessorGateway",
            "PROCESSOR_URL": base_url,
            **{name.upper(): str(value) for name, value in store_settings},
        }

    @contextmanager
    def withhold_responses(self):
        """Requests are still carried out."""
        self._is_responsive.clear()
        try:
            yield
        finally:
            self._is_responsive.set()

    def _record_transfer(self, transfer_id):
        self.transfer_ids.append(transfer_id)
        return ""

    def _wait_until_responsive(self, response):
        self._is_responsive.wait()
        return response


class ProcessorGateway(BankTransferGateway):
    """Takes payments by bank transfer, and sends refunds and payouts through the processor."""

    def refund_payment(self, payment_ref, transfer):
        return self._send_transfer(transfer)

    def send_payout(self, account_ref, transfer):
        return PayoutResult(self._send_transfer(transfer))

    def _send_transfer(self, transfer):
        httpx.put(
            f"{os.environ['PROCESSOR_URL']}/transfers/{transfer.id}", timeout=PROCESSOR_TIMEOUT_SECONDS
        ).raise_for_status()
        return "sent"
