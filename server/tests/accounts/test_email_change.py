from tests.support.accounts import read_latest_code, verify_latest_code
from tests.support.clients import get_error

NEW_EMAIL = "new@example.com"


def change_email(client, email=NEW_EMAIL):
    challenge = client.post("/me/email/code", json={"email": email}).json
    return client.put("/me/email", json={**challenge, "code": read_latest_code(client)})


def test_code_changes_the_email_address(member):
    assert change_email(member, "New@Example.com").json["email"] == NEW_EMAIL


def test_previous_address_is_notified_of_the_change(member, inbox):
    change_email(member)

    assert inbox.emails[0].recipient == member.user.auth_subject
    assert NEW_EMAIL in inbox.emails[0].text


def test_address_of_another_account_is_refused(member, viewer):
    assert get_error(change_email(member, viewer.user.auth_subject)) == (409, "email_taken")


def test_code_for_an_email_change_does_not_sign_in(member, anonymous):
    challenge = member.post("/me/email/code", json={"email": NEW_EMAIL}).json

    response = verify_latest_code(anonymous, challenge)

    assert get_error(response) == (422, "code_expired")
