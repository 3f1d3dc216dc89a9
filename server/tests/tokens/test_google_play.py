import pytest

from bobbin.integrations.google_play import GooglePlayClient
from bobbin.integrations.stores import StoreUnavailableError
from bobbin.tokens.tasks import poll_google_play_refunds, requeue_unconsumed_purchases
from tests.support.clients import get_error, run_concurrently
from tests.support.google_play_server import GooglePlayServer
from tests.support.local_server import serve_on_loopback
from tests.support.tokens import get_balance, submit_receipt

PURCHASE_TOKEN = "opaque.AO-J1Ox_token"
RECEIPT = {"store": "google_play", "packId": "tokens_100", "transactionId": PURCHASE_TOKEN}


@pytest.fixture
def store(app, settings, monkeypatch, tmp_path):
    settings.test_purchase_emails = ["review@example.com"]
    store = GooglePlayServer()
    with serve_on_loopback(store.wsgi_app) as base_url:
        client = GooglePlayClient(store.create_settings(base_url, tmp_path))
        monkeypatch.setattr(app.extensions["integrations"], "google_play", client)
        yield store


@pytest.fixture(autouse=True)
def purchase(store, member):
    purchase = {"purchaseState": 0, "consumptionState": 0, "obfuscatedExternalAccountId": str(member.user.id)}
    store.purchases["tokens_100", PURCHASE_TOKEN] = purchase
    return purchase


def void_purchase(store, **fields):
    voided_millis = str(1000 * len(store.voided_purchases))
    store.voided_purchases.append({"purchaseToken": PURCHASE_TOKEN, "voidedTimeMillis": voided_millis, **fields})


def test_concurrent_receipts_are_credited_once(member, worker):
    worker.stop()

    responses = run_concurrently([lambda: submit_receipt(member, RECEIPT)] * 5)

    assert ({response.status_code for response in responses}, get_balance(member)) == ({200}, 100)


def test_credited_purchase_is_consumed(member, purchase):
    submit_receipt(member, RECEIPT)

    assert purchase["consumptionState"] == 1


def test_failed_consumption_is_repeated(member, store, purchase, worker):
    worker.stop()
    submit_receipt(member, RECEIPT)
    worker.start()
    store.error_status_by_method["POST"] = 503
    with pytest.raises(StoreUnavailableError):
        requeue_unconsumed_purchases()
    store.error_status_by_method.clear()

    requeue_unconsumed_purchases()

    assert purchase["consumptionState"] == 1


def test_purchase_that_the_app_has_consumed_is_accepted(member, purchase):
    purchase["consumptionState"] = 1

    assert submit_receipt(member, RECEIPT).status_code == 200


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"purchaseState": 1}, "purchase_refunded"),
        ({"purchaseState": 2}, "purchase_pending"),
        ({"purchaseType": 0}, "invalid_receipt"),
        ({"obfuscatedExternalAccountId": "another"}, "invalid_receipt"),
    ],
)
def test_invalid_purchase_is_refused(member, purchase, fields, expected_code):
    purchase.update(fields)

    assert (submit_receipt(member, RECEIPT).json["code"], get_balance(member)) == (expected_code, 0)


def test_token_of_a_smaller_pack_is_refused(member):
    assert get_error(submit_receipt(member, {**RECEIPT, "packId": "tokens_1200"})) == (422, "invalid_receipt")


@pytest.mark.parametrize("suffix", ["?", "#1", "/", "%20", "\n"])
def test_token_with_a_url_suffix_is_refused(member, suffix):
    response = submit_receipt(member, {**RECEIPT, "transactionId": PURCHASE_TOKEN + suffix})

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("status", [403, 429, 503])
def test_retryable_error_is_reported_as_unavailable(member, store, status):
    store.error_status_by_method["GET"] = status

    assert get_error(submit_receipt(member, RECEIPT)) == (503, "store_unavailable")


def test_refund_on_a_later_page_is_debited_once(member, store):
    submit_receipt(member, RECEIPT)
    void_purchase(store, purchaseToken="another")
    void_purchase(store)

    poll_google_play_refunds()
    poll_google_play_refunds()

    assert get_balance(member) == 0


def test_partial_refunds_add_up(member, store, purchase):
    purchase["quantity"] = 5
    submit_receipt(member, RECEIPT)
    void_purchase(store, voidedQuantity=1)
    void_purchase(store, voidedQuantity=2)

    poll_google_play_refunds()

    assert get_balance(member) == 200
