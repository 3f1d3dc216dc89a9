import pytest

from tests.support.clients import connect_socket, create_device_client, get_error, list_event_payloads, list_values
from tests.support.messaging import send_message
from tests.support.posts import submit_comment
from tests.support.privacy import read_latest_code

NEW_EMAIL = "new@example.com"


def change_email(client, email=NEW_EMAIL):
    challenge = client.post("/me/email/code", json={"email": email}).json
    return client.put("/me/email", json={**challenge, "code": read_latest_code(client)})


def test_code_changes_the_email_address(member):
    assert change_email(member, "New@Example.com").json["email"] == NEW_EMAIL


def test_previous_address_is_told_of_the_change(member, inbox):
    change_email(member)

    assert (inbox.emails[0].recipient, NEW_EMAIL in inbox.emails[0].text) == (member.user.auth_subject, True)


def test_address_of_another_account_is_refused(member, viewer):
    assert get_error(change_email(member, viewer.user.auth_subject)) == (409, "email_taken")


def test_code_for_an_email_change_does_not_sign_in(member, anonymous):
    challenge = member.post("/me/email/code", json={"email": NEW_EMAIL}).json

    response = anonymous.post(
        "/auth/verify", json={**challenge, "code": read_latest_code(member), "deviceName": "Phone"}
    )

    assert get_error(response) == (422, "code_expired")


def test_current_device_is_listed_first(app, member):
    create_device_client(app, member.user)

    assert list_values(member, "/me/devices", "isCurrent") == [True, False]


def test_signing_out_elsewhere_keeps_the_current_device(app, member):
    other_device = create_device_client(app, member.user)

    member.delete("/me/devices")

    assert (member.get("/me").status_code, other_device.get("/me").status_code) == (200, 401)


def test_device_of_another_member_cannot_be_revoked(member, viewer):
    [device_id] = list_values(viewer, "/me/devices", "id")

    member.delete(f"/me/devices/{device_id}")

    assert viewer.get("/me").status_code == 200


def test_change_of_a_setting_reaches_other_devices(app, member):
    socket = connect_socket(create_device_client(app, member.user))

    member.put("/me/currency", json={"currency": "EUR"})

    assert list_event_payloads(socket, "account:updated") == [{}]


@pytest.fixture
def pushed_tokens(app, monkeypatch):
    tokens = []
    monkeypatch.setattr(app.extensions["integrations"].push_sender, "send_push", lambda token, _: tokens.append(token))
    return tokens


def mute_notifications(client, *categories):
    client.put("/me/device/push")
    client.put("/me/muted-notifications", json={"categories": categories})


@pytest.mark.parametrize(("category", "expected_count"), [("comments", 0), ("likes", 1)])
def test_muted_category_is_listed_but_not_pushed(author, viewer, post_id, pushed_tokens, category, expected_count):
    mute_notifications(author, category)

    submit_comment(viewer, post_id)

    assert (list_values(author, "/activity", "type"), len(pushed_tokens)) == (["comment"], expected_count)


def test_muted_messages_are_not_pushed(sender, recipient, conversation_id, pushed_tokens):
    mute_notifications(recipient, "messages")

    send_message(sender, conversation_id)

    assert pushed_tokens == []
