import re

import pytest
from sqlalchemy import select

from bobbin.accounts.challenges import delete_expired_challenges
from bobbin.models.accounts import Challenge, User, UserStatus
from tests.support.accounts import build_incorrect_code
from tests.support.clients import get_error, run_concurrently
from tests.support.clock import advance_clock
from tests.support.database import count_rows, session
from tests.support.factories import UserFactory

EMAIL = "ingrid.solheim@example.com"


def request_code(client, email=EMAIL, ip_address="127.0.0.1"):
    return client.post("/auth/code", json={"email": email}, environ_base={"REMOTE_ADDR": ip_address})


def verify_code(client, verification):
    return client.post("/auth/verify", json=verification)


def corrupt_code(verification):
    return {**verification, "code": build_incorrect_code(verification["code"])}


@pytest.fixture
def start_verification(anonymous, inbox):
    def request_and_read_code(email=EMAIL):
        challenge = request_code(anonymous, email).json
        return {**challenge, "code": re.search(r"\d{6}", inbox.emails[0].text)[0], "deviceName": "Test phone"}

    return request_and_read_code


def test_emailed_code_returns_a_working_token(anonymous, start_verification):
    token = verify_code(anonymous, start_verification()).json["token"]

    response = anonymous.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["email"] == EMAIL


def test_requesting_a_code_creates_no_account(anonymous):
    request_code(anonymous)

    assert count_rows(User) == 0


def test_generated_names_reveal_nothing_of_the_address(anonymous, start_verification):
    account = verify_code(anonymous, start_verification()).json["account"]

    assert not re.search("ingrid|solheim|example", account["handle"] + account["displayName"], re.IGNORECASE)


def test_address_ignores_case_and_surrounding_whitespace(anonymous, start_verification):
    user = UserFactory(auth_subject=EMAIL)

    response = verify_code(anonymous, start_verification(" Ingrid.Solheim@EXAMPLE.com "))

    assert response.json["account"]["id"] == str(user.id)


@pytest.mark.parametrize("email", ["", "ingrid", "ingrid@", "a@example.com\nBcc: b@example.com", "a\x00@example.com"])
def test_invalid_address_is_a_field_error(anonymous, email):
    assert list(request_code(anonymous, email).json["fields"]) == ["email"]


def test_response_does_not_reveal_whether_an_account_exists(anonymous):
    UserFactory(auth_subject=EMAIL)

    known_response = request_code(anonymous, EMAIL)
    unknown_response = request_code(anonymous, "nobody@example.com")

    assert known_response.json.keys() == unknown_response.json.keys() == {"challengeId"}


def test_code_is_stored_hashed(start_verification):
    start_verification()

    assert re.fullmatch("[0-9a-f]{64}", session.scalar(select(Challenge.code_hash)))


def test_incorrect_code_is_refused(anonymous, start_verification):
    response = verify_code(anonymous, corrupt_code(start_verification()))

    assert get_error(response) == (422, "code_incorrect")


def test_code_works_once_under_concurrent_requests(anonymous, start_verification):
    verification = start_verification()

    responses = run_concurrently([lambda: verify_code(anonymous, verification)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


@pytest.mark.parametrize(("failed_attempt_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(anonymous, start_verification, failed_attempt_count, expected_status):
    verification = start_verification()
    for _ in range(failed_attempt_count):
        verify_code(anonymous, corrupt_code(verification))

    assert verify_code(anonymous, verification).status_code == expected_status


def test_code_expires_after_ten_minutes(anonymous, start_verification, time_machine):
    verification = start_verification()

    advance_clock(time_machine, minutes=10)

    assert get_error(verify_code(anonymous, verification)) == (422, "code_expired")


def test_another_request_for_the_address_leaves_the_code_valid(anonymous, start_verification):
    verification = start_verification()

    request_code(anonymous, ip_address="127.0.0.2")

    assert verify_code(anonymous, verification).status_code == 200


def test_suspended_member_can_sign_in(anonymous, start_verification):
    UserFactory(auth_subject=EMAIL, status=UserStatus.SUSPENDED)

    assert verify_code(anonymous, start_verification()).json["account"]["status"] == "suspended"


def test_requests_are_limited_per_address_and_ip(anonymous, settings):
    settings.sign_in_rate_limit_per_email_and_ip = "1/hour"
    request_code(anonymous)

    assert get_error(request_code(anonymous)) == (429, "rate_limited")


def test_one_ip_cannot_exhaust_the_limit_of_an_address(anonymous, settings):
    settings.sign_in_rate_limit_per_email_and_ip = "1/hour"
    settings.sign_in_rate_limit_per_email = "2/hour"
    for _ in range(5):
        request_code(anonymous, ip_address="127.0.0.2")

    assert request_code(anonymous).status_code == 200


def test_requests_are_limited_per_address(anonymous, settings):
    settings.sign_in_rate_limit_per_email = "1/hour"
    request_code(anonymous, ip_address="127.0.0.2")

    assert request_code(anonymous).status_code == 429


def test_requests_are_limited_per_ip(anonymous, settings):
    settings.sign_in_rate_limit_per_ip = "1/hour"
    request_code(anonymous, "other@example.com")

    assert request_code(anonymous).status_code == 429


def test_only_expired_challenges_are_deleted(anonymous, time_machine):
    request_code(anonymous, "expired@example.com")
    advance_clock(time_machine, minutes=11)
    request_code(anonymous, EMAIL)

    delete_expired_challenges()

    assert session.scalars(select(Challenge.email)).all() == [EMAIL]


def test_address_cannot_add_a_mail_header(anonymous):
    response = anonymous.post("/auth/code", json={"email": "alex@example.com\r\nBcc: other@example.com"})

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(("region", "expected_currency"), [("DE", "EUR"), ("ZZ", "USD")])
def test_new_member_gets_the_currency_of_their_region(anonymous, start_verification, region, expected_currency):
    session_response = verify_code(anonymous, {**start_verification(), "region": region}).json

    assert session_response["account"]["currency"] == expected_currency
