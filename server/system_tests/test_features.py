import re
from uuid import uuid4

import httpx

from dev.production_processes import wait_until
from system_tests.clients import receive_event, wait_until_published
from tests.support.clients import list_values
from tests.support.commerce import get_order
from tests.support.media import download_image, request_upload_url, upload_photo
from tests.support.messaging import build_message_draft, open_conversation
from tests.support.posts import create_photo_post
from tests.support.tokens import get_balance


def test_uploaded_photo_is_published_at_a_public_url(member, other_member):
    post = wait_until_published(member, create_photo_post(member)["id"])

    assert post["id"] in list_values(other_member, "/feed", "id")
    assert download_image(other_member, post["media"][0]["image"]["largeUrl"]).size == (400, 300)


def test_upload_is_not_public(deployment, member):
    key = upload_photo(member)

    assert member.get(f"{deployment.environment['MEDIA_BASE_URL']}/uploads/{key}/original").status_code == 403


def test_storage_refuses_an_upload_of_another_size(member):
    upload_url = request_upload_url(member, byte_size=10).json["uploadUrl"]

    assert member.put(upload_url, data=b"x" * 11, content_type="image/jpeg").status_code == 403


def test_messages_reach_another_process_in_order(member, other_member):
    conversation_id = open_conversation(member, other_member)
    texts = [str(index) for index in range(10)]

    with member.connect_socket() as sender_socket, other_member.connect_socket() as recipient_socket:
        for text in texts:
            sender_socket.call("message:send", build_message_draft(conversation_id, text))

        assert [receive_event(recipient_socket, "message:new")["text"] for _ in texts] == texts


def test_bank_transfer_pays_an_order(deployment, member, seller, unpaid_order):
    assert unpaid_order["number"] in member.get(httpx.URL(unpaid_order["paymentUrl"]).path).text

    deployment.run_command("bank", "confirm-receipt", unpaid_order["number"], "129.00", "EUR", uuid4().hex)

    assert get_order(member, unpaid_order)["status"] == "paid"
    assert wait_until(
        lambda: f"You made a sale (order {unpaid_order['number']})" in deployment.inbox.list_subjects(seller.user.email)
    )


def test_bank_transfer_buys_a_token_pack(deployment, member):
    payment_url = member.post("/tokens/pack-orders", json={"packId": "tokens_100"}).json["paymentUrl"]
    reference = re.search(r"Order (\w{5}-\w{5})", member.get(httpx.URL(payment_url).path).text)[1]

    deployment.run_command("bank", "confirm-receipt", reference, "1.49", "EUR", uuid4().hex)

    assert get_balance(member) == 100
