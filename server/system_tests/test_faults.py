"""Each test causes one fault. To skip a waiting period, it backdates a row and runs the periodic task itself."""

from concurrent.futures import FIRST_COMPLETED, ThreadPoolExecutor, wait
from contextlib import ExitStack
from uuid import uuid4

import pytest

from bobbin.media.tasks import requeue_overdue_media
from bobbin.orders.refunds import requeue_overdue_refunds
from bobbin.outbox import requeue_outbox_tasks
from bobbin.payouts.scheduling import enqueue_due_payouts
from bobbin.payouts.sending import requeue_overdue_payouts
from dev.production_processes import wait_until
from system_tests.clients import notify_payment, sign_in, wait_until_published
from tests.support.app_store_server import build_transaction
from tests.support.clients import get_error, list_values
from tests.support.commerce import (
    add_to_cart,
    build_confirmation,
    get_product,
    perform_action,
    ship_order,
    submit_address,
)
from tests.support.media import upload_photo
from tests.support.messaging import build_message_draft, list_message_texts, open_conversation
from tests.support.posts import create_photo_post, submit_post
from tests.support.tokens import get_balance, submit_receipt

BUYER_COUNT = 5


@pytest.fixture(scope="module", autouse=True)
def reconcile_ledgers_on_teardown(deployment):
    yield
    deployment.run_command("reconcile")


@pytest.fixture
def transfer_ids(deployment):
    deployment.providers.transfer_ids.clear()
    return deployment.providers.transfer_ids


@pytest.fixture(params=["kill", "timeout"])
def interrupt_transfer(request, deployment, transfer_ids):
    """Returns a function that starts a transfer, whose worker never learns that the processor has made it."""

    def run_interrupted_transfer(start_transfer):
        timeout_count = deployment.default_worker.read_log().count("ReadTimeout")
        with deployment.providers.withhold_responses():
            start_transfer()
            wait_until(lambda: transfer_ids)
            if request.param == "kill":
                deployment.default_worker.kill_and_restart()
            else:
                wait_until(lambda: deployment.default_worker.read_log().count("ReadTimeout") > timeout_count)

    return run_interrupted_transfer


def requeue_media(deployment):
    deployment.run_sql("UPDATE media SET enqueued_at = now() - interval '1 hour' WHERE status = 'processing'")
    deployment.enqueue_task(requeue_overdue_media)


def test_checkouts_that_an_api_crash_interrupts_are_placed_once(deployment, seller, product_id):
    crashing_process, other_process = deployment.api_processes
    buyers = [sign_in(deployment) for _ in range(BUYER_COUNT)]
    for buyer in buyers:
        submit_address(buyer)
        add_to_cart(buyer, product_id)
    confirmations = {buyer: build_confirmation(buyer, seller) for buyer in buyers}
    stock = get_product(seller, product_id)["stock"]

    with ThreadPoolExecutor(BUYER_COUNT) as executor:
        attempts = {buyer: executor.submit(buyer.post, "/orders", json=body) for buyer, body in confirmations.items()}
        wait(attempts.values(), return_when=FIRST_COMPLETED)
        crashing_process.kill_and_restart()
    deployment.wait_until_ready()
    for buyer, body in confirmations.items():
        buyer.base_url = other_process.base_url
        assert buyer.post("/orders", json=body).status_code == 200

    order_ids = [order_id for buyer in buyers for order_id in list_values(buyer, "/orders", "id")]
    assert {attempt.result().json["id"] for attempt in attempts.values() if not attempt.exception()} <= set(order_ids)
    assert (len(order_ids), get_product(seller, product_id)["stock"]) == (BUYER_COUNT, stock - BUYER_COUNT)


def test_photo_is_published_after_its_worker_is_killed(deployment, member):
    media = [{"key": upload_photo(member)}]
    with deployment.storage.pause():
        post_id = submit_post(member, media=media).json["id"]
        wait_until(lambda: deployment.count_queued_tasks("media") == 0)
        deployment.media_worker.kill_and_restart()

    requeue_media(deployment)

    assert len(wait_until_published(member, post_id)["media"]) == 1


def test_photo_is_published_after_storage_times_out(deployment, member):
    media = [{"key": upload_photo(member)}]
    with deployment.storage.pause():
        post_id = submit_post(member, media=media).json["id"]
        wait_until(lambda: "ReadTimeoutError" in deployment.media_worker.read_log())

    requeue_media(deployment)

    assert len(wait_until_published(member, post_id)["media"]) == 1


def test_interrupted_refund_is_completed_under_one_id(deployment, seller, paid_order, interrupt_transfer, transfer_ids):
    interrupt_transfer(lambda: perform_action(seller, paid_order, "refund"))

    deployment.run_sql("UPDATE refunds SET created_at = now() - interval '1 hour'")
    deployment.enqueue_task(requeue_overdue_refunds)

    wait_until(lambda: deployment.run_sql("SELECT FROM refunds WHERE status <> 'sent'") == 0)
    assert transfer_ids == [transfer_ids[0]] * 2


def test_interrupted_payout_is_completed_under_one_id(
    deployment, member, seller, paid_order, interrupt_transfer, transfer_ids
):
    ship_order(seller, paid_order)
    perform_action(member, paid_order, "confirm_delivery")
    # A shop has one payout for each due date.
    deployment.run_sql("UPDATE shops SET next_payout_on = current_date - 1 - (SELECT count(*)::int FROM payouts)")
    interrupt_transfer(lambda: deployment.enqueue_task(enqueue_due_payouts))

    deployment.run_sql("UPDATE payouts SET created_at = now() - interval '1 hour'")
    deployment.enqueue_task(requeue_overdue_payouts)

    wait_until(lambda: set(list_values(seller, "/seller/payouts", "status")) == {"sent"})
    assert transfer_ids == [transfer_ids[0]] * 2


def test_reads_and_messages_work_while_redis_is_down(deployment, member, other_member):
    conversation_id = open_conversation(member, other_member)

    with member.connect_socket() as socket, deployment.stop_redis():
        socket.call("message:send", build_message_draft(conversation_id, "Still here"))

        assert list_message_texts(other_member, conversation_id) == ["Still here"]


def test_reads_work_while_redis_is_unresponsive(deployment, member):
    with deployment.redis.pause():
        response = member.get("/feed")
    deployment.wait_for_workers()

    assert response.status_code == 200


def test_sockets_are_closed_after_a_redis_outage_so_that_apps_refetch(deployment, member):
    with member.connect_socket() as socket:
        with deployment.stop_redis():
            assert socket.connected

        assert wait_until(lambda: not socket.connected)


def test_sale_during_a_redis_outage_is_emailed_afterwards(deployment, member, seller, unpaid_order):
    expected_subject = f"You made a sale (order {unpaid_order['number']})"
    with deployment.stop_redis():
        assert notify_payment(member, unpaid_order).status_code == 200

    deployment.run_sql(
        "UPDATE outbox_tasks SET created_at = now() - interval '1 hour', enqueued_at = now() - interval '1 hour'"
    )
    deployment.enqueue_task(requeue_outbox_tasks)

    wait_until(lambda: deployment.run_sql("SELECT FROM outbox_tasks") == 0)
    assert deployment.inbox.list_subjects(seller.user.email).count(expected_subject) == 1


def test_post_that_is_retried_across_a_database_outage_exists_once(deployment, member):
    idempotency_key = uuid4().hex
    submit_post(member, idempotencyKey=idempotency_key)
    with deployment.stop_postgres():
        assert get_error(submit_post(member, idempotencyKey=idempotency_key)) == (503, "internal_error")

    post_id = submit_post(member, idempotencyKey=idempotency_key).json["id"]

    assert list_values(member, f"/users/{member.user.id}/posts", "id") == [post_id]


def test_task_that_starts_during_a_database_outage_is_retried(deployment, member):
    with ExitStack() as worker_pause:
        worker_pause.enter_context(deployment.media_worker.pause())
        post_id = create_photo_post(member)["id"]
        with deployment.stop_postgres():
            worker_pause.close()
            wait_until(lambda: "] retry" in deployment.media_worker.read_log())

    assert len(wait_until_published(member, post_id)["media"]) == 1


def test_email_is_delivered_after_smtp_times_out(deployment, member):
    deployment.inbox.ignores_next_message = True

    member.post("/me/deletion/code")

    assert len(wait_until(lambda: deployment.inbox.list_subjects(member.user.email)[1:])) == 1


def test_receipt_is_credited_once_after_the_store_times_out(deployment, member):
    receipt = {"store": "app_store", "packId": "tokens_100", "transactionId": "2000001"}
    deployment.providers.app_store.add_transaction(build_transaction(receipt["transactionId"], member.user.id))
    with deployment.providers.withhold_responses():
        assert get_error(submit_receipt(member, receipt)) == (503, "store_unavailable")

    submit_receipt(member, receipt)

    assert get_balance(member) == 100
