from datetime import UTC, datetime

import pytest

from bobbin.media.urls import PRIVATE_URL_LIFETIME
from tests.support.clients import connect_socket, list_event_payloads
from tests.support.media import download_image, upload_photo
from tests.support.messaging import list_messages, send_message


@pytest.fixture
def send_image(sender, recipient, conversation_id):
    """Sends an image and returns the message as the recipient sees it after processing."""

    def send_and_load(content=None):
        send_message(sender, conversation_id, "", imageKey=upload_photo(sender, content))
        return list_messages(recipient, conversation_id)[-1]

    return send_and_load


def test_signed_url_serves_the_image(anonymous, send_image):
    assert download_image(anonymous, send_image()["image"]["largeUrl"]).size == (400, 300)


def test_image_needs_the_signature(anonymous, send_image):
    unsigned_url, _, _ = send_image()["image"]["largeUrl"].partition("?")

    assert anonymous.get(unsigned_url).status_code == 403


def test_signed_url_expires(anonymous, send_image, time_machine):
    image_url = send_image()["image"]["largeUrl"]

    time_machine.move_to(datetime.now(UTC) + 2 * PRIVATE_URL_LIFETIME)

    assert anonymous.get(image_url).status_code == 403


def test_recipient_gets_the_image_only_after_processing(recipient, send_image, worker):
    worker.stop()

    message = send_image()

    assert (message["imageStatus"], message["image"]) == ("processing", None)


def test_processed_image_is_announced(recipient, send_image):
    socket = connect_socket(recipient)

    send_image()

    assert [message["imageStatus"] for message in list_event_payloads(socket, "message:updated")] == ["ready"]


def test_flagged_image_is_withheld(send_image, image_classifier):
    image_classifier.probability = 1.0

    message = send_image()

    assert (message["imageStatus"], message["image"]) == ("held", None)


def test_damaged_image_is_reported(send_image):
    assert send_image(b"not an image")["imageStatus"] == "failed"


def test_another_members_upload_cannot_be_sent(sender, recipient, conversation_id):
    acknowledgement = send_message(sender, conversation_id, imageKey=upload_photo(recipient))

    assert acknowledgement["error"]["code"] == "upload_not_found"


def test_deleting_the_message_deletes_the_image(sender, anonymous, send_image):
    message = send_image()

    sender.delete(f"/messages/{message['id']}")

    assert anonymous.get(message["image"]["largeUrl"]).status_code == 404
