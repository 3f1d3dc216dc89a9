import re

from tests.support.accounts import build_incorrect_code, read_latest_code


def request_code_on_page(anonymous, email):
    page = anonymous.post("/account/delete", data={"email": email}).text
    return re.search(r'name="challenge_id" value="(.+?)"', page)[1]


def test_web_page_deletes_the_account(anonymous, member):
    challenge_id = request_code_on_page(anonymous, f" {member.user.auth_subject.upper()} ")

    anonymous.post(
        "/account/delete", data={"challenge_id": challenge_id, "code": " ".join(read_latest_code(anonymous))}
    )

    assert member.get("/me").status_code == 401


def test_web_page_refuses_an_incorrect_code(anonymous, member):
    challenge_id = request_code_on_page(anonymous, member.user.auth_subject)
    incorrect_code = build_incorrect_code(read_latest_code(anonymous))

    page = anonymous.post("/account/delete", data={"challenge_id": challenge_id, "code": incorrect_code}).text

    assert "That code isn’t right" in page
    assert member.get("/me").status_code == 200


def test_web_page_escapes_an_invalid_address(anonymous):
    page = anonymous.post("/account/delete", data={"email": '"><script>'}).text

    assert "Enter an email address" in page
    assert "<script>" not in page
