from uuid import uuid4

import pytest

from bobbin.integrations.app_store import AppStoreClient
from tests.support.app_store_server import AppStoreServer, CertificateChain, build_transaction, generate_key
from tests.support.clients import get_error
from tests.support.local_server import serve_on_loopback
from tests.support.moderation import list_cases
from tests.support.tokens import get_balance, send_tokens, submit_receipt

RECEIPT = {"store": "app_store", "packId": "tokens_100", "transactionId": "2000001"}


@pytest.fixture
def store():
    return AppStoreServer()


@pytest.fixture(autouse=True)
def connect_client(app, settings, store, monkeypatch, tmp_path):
    """Connects at once. Calling it again makes the client trust the root of the store's current chain."""
    settings.test_purchase_emails = ["review@example.com"]
    with serve_on_loopback(store.wsgi_app) as base_url:

        def create_client():
            client = AppStoreClient(store.create_settings(base_url, tmp_path))
            monkeypatch.setattr(app.extensions["integrations"], "app_store", client)

        create_client()
        yield create_client


@pytest.fixture(autouse=True)
def transaction(store, member):
    transaction = build_transaction(RECEIPT["transactionId"], member.user.id)
    store.add_transaction(transaction)
    return transaction


@pytest.fixture
def send_notification(anonymous, store, transaction):
    def post_signed_payload(notification_type, signed_date=1000, **transaction_fields):
        payload = {
            "notificationType": notification_type,
            "notificationUUID": f"notification-{signed_date}",
            "signedDate": signed_date,
            "data": {"signedTransactionInfo": store.chain.sign_payload({**transaction, **transaction_fields})},
        }
        return anonymous.post(
            "/tokens/app-store-notifications", json={"signedPayload": store.chain.sign_payload(payload)}
        )

    return post_signed_payload


def test_repeated_receipt_is_credited_once(member):
    responses = [submit_receipt(member, RECEIPT).json for _ in range(2)]

    assert (responses, get_balance(member)) == ([{"tokenCount": 100}] * 2, 100)


def test_signed_product_and_quantity_decide_the_amount(member, store, transaction):
    store.add_transaction({**transaction, "quantity": 3})

    submit_receipt(member, {**RECEIPT, "packId": "tokens_1200"})

    assert get_balance(member) == 300


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "example.other"},
        {"productId": "stickers"},
        {"type": "Non-Consumable"},
        {"appAccountToken": str(uuid4())},
        {"environment": "Sandbox", "transactionId": "2000002"},
    ],
    ids=lambda fields: next(iter(fields)),
)
def test_transaction_with_a_wrong_field_is_refused(member, store, transaction, fields):
    transaction.update(fields)
    store.add_transaction(transaction)

    response = submit_receipt(member, {**RECEIPT, "transactionId": transaction["transactionId"]})

    assert get_error(response) == (422, "invalid_receipt")


@pytest.mark.parametrize("transaction_id", ["404", "letters"])
def test_unknown_transaction_is_refused(member, transaction_id):
    assert get_error(submit_receipt(member, {**RECEIPT, "transactionId": transaction_id})) == (422, "invalid_receipt")


def test_revoked_transaction_is_refused(member, store, transaction):
    store.add_transaction({**transaction, "revocationDate": 1000})

    assert get_error(submit_receipt(member, RECEIPT)) == (409, "purchase_refunded")


def test_allowed_sandbox_purchase_is_credited_before_the_first_release(member, settings, store, transaction):
    settings.test_purchase_emails = [member.user.auth_subject]
    store.error_by_environment["Production"] = ("", 401)
    store.add_transaction({**transaction, "environment": "Sandbox"})

    submit_receipt(member, RECEIPT)

    assert get_balance(member) == 100


@pytest.mark.parametrize(
    "error", [("", 401), ({"errorCode": 4040002}, 404), ({"errorCode": 4290000}, 429), ({"errorCode": 5000001}, 500)]
)
def test_retryable_error_is_reported_as_unavailable(member, store, error):
    store.error_by_environment["Production"] = error

    assert get_error(submit_receipt(member, RECEIPT)) == (503, "store_unavailable")


def test_chain_of_another_root_is_refused(store, send_notification):
    store.chain = CertificateChain()

    assert get_error(send_notification("REFUND")) == (403, "forbidden")


def test_signature_of_another_key_is_refused(store, send_notification):
    store.chain.key = generate_key()

    assert get_error(send_notification("REFUND")) == (403, "forbidden")


@pytest.mark.parametrize("options", [{"leaf_oid": "1.2.3"}, {"intermediate_oid": "1.2.3"}, {"valid_days": -1}])
def test_invalid_chain_of_the_trusted_root_is_refused(store, connect_client, send_notification, options):
    store.chain = CertificateChain(**options)
    connect_client()

    assert get_error(send_notification("REFUND")) == (403, "forbidden")


def test_notification_of_another_type_changes_nothing(member, send_notification):
    submit_receipt(member, RECEIPT)

    assert (send_notification("CONSUMPTION_REQUEST").status_code, get_balance(member)) == (200, 100)


@pytest.fixture
def refund_spent_tokens_twice(member, author, send_notification):
    submit_receipt(member, RECEIPT)
    send_tokens(member, author, 70)
    send_notification("REFUND")
    send_notification("REFUND")


def test_repeated_refund_is_debited_once(member, refund_spent_tokens_twice):
    assert get_balance(member) == -70


def test_negative_balance_stops_spending(member, author, refund_spent_tokens_twice):
    assert get_error(send_tokens(member, author, 5)) == (409, "insufficient_tokens")


def test_negative_balance_opens_a_fraud_report(member, moderator, refund_spent_tokens_twice):
    [case] = list_cases(moderator)

    assert case["owner"]["id"] == str(member.user.id)
    assert [(report["source"], report["note"]) for report in case["reports"]] == [("store_refund", "-70")]


def test_partial_refund_debits_its_percentage(member, send_notification):
    submit_receipt(member, RECEIPT)

    send_notification("REFUND", revocationPercentage=25_000)

    assert get_balance(member) == 75


def test_receipt_after_a_refund_is_refused(member, send_notification):
    send_notification("REFUND")

    assert get_error(submit_receipt(member, RECEIPT)) == (409, "purchase_refunded")


def test_reversal_restores_the_tokens(member, send_notification):
    submit_receipt(member, RECEIPT)
    send_notification("REFUND", signed_date=1000)

    send_notification("REFUND_REVERSED", signed_date=2000)

    assert get_balance(member) == 100


def test_refund_that_arrives_after_its_reversal_is_ignored(member, send_notification):
    submit_receipt(member, RECEIPT)
    send_notification("REFUND_REVERSED", signed_date=2000)

    send_notification("REFUND", signed_date=1000)

    assert get_balance(member) == 100


def test_reversal_credits_a_purchase_that_was_refunded_before_its_receipt(member, send_notification):
    send_notification("REFUND", signed_date=1000)

    send_notification("REFUND_REVERSED", signed_date=2000)

    assert get_balance(member) == 100
