import pytest

from tests.support.clients import connect_socket, get_error, list_all_items, list_event_payloads, run_concurrently
from tests.support.tokens import buy_tokens, get_balance, get_wallet, send_tokens


@pytest.fixture(autouse=True)
def fund_sender(sender):
    buy_tokens(sender)


def test_recipient_earns_eighty_percent_rounded_down(sender, recipient):
    send_tokens(sender, recipient, 49)

    assert (get_balance(sender), get_balance(recipient)) == (51, 39)


def test_repeated_request_transfers_once(sender, recipient):
    responses = [send_tokens(sender, recipient, 100, idempotencyKey="k" * 16) for _ in range(2)]

    assert ([response.status_code for response in responses], get_balance(recipient)) == ([204, 204], 80)


def test_purchased_tokens_are_spent_before_earned_ones(sender, recipient):
    send_tokens(sender, recipient, 100)
    buy_tokens(recipient)

    send_tokens(recipient, sender, 110)

    assert get_wallet(recipient)["payableBalance"] == 70


def test_transfer_to_oneself_is_refused(sender):
    assert get_error(send_tokens(sender, sender, 10)) == (422, "invalid_request")


def test_blocked_member_cannot_send(sender, recipient):
    recipient.put(f"/users/{sender.user.id}/block")

    assert get_error(send_tokens(sender, recipient, 10)) == (404, "not_found")


def test_recipient_sees_the_amount_and_note_in_activity(sender, recipient):
    send_tokens(sender, recipient, 50, note="For the chart")

    [item] = list_all_items(recipient, "/activity")
    assert (item["tokenCount"], item["excerpt"]) == (40, "For the chart")


def test_recipients_devices_are_notified_of_the_new_balance(sender, recipient):
    socket = connect_socket(recipient)

    send_tokens(sender, recipient, 50)

    assert list_event_payloads(socket, "wallet:updated") == [{}]


def test_history_lists_entries_newest_first_with_the_other_member(sender, recipient):
    send_tokens(sender, recipient, 50)

    entries = list_all_items(sender, "/tokens/history", limit=1)

    assert [(entry["delta"], entry["title"]) for entry in entries] == [(-50, "Recipient"), (100, "")]


def test_concurrent_transfers_in_both_directions_succeed(sender, recipient, worker):
    buy_tokens(recipient)
    worker.stop()

    responses = run_concurrently(
        [lambda: send_tokens(sender, recipient, 10), lambda: send_tokens(recipient, sender, 10)] * 5
    )

    assert {response.status_code for response in responses} == {204}


def test_history_omits_the_name_and_note_of_a_blocked_member(sender, recipient):
    send_tokens(sender, recipient, 50, note="Unwelcome")
    recipient.put(f"/users/{sender.user.id}/block")

    [entry] = list_all_items(recipient, "/tokens/history")

    assert (entry["delta"], entry["title"], entry["note"]) == (40, "", "")
