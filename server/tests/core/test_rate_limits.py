from tests.support.clients import get_error


def test_request_limit_covers_all_routes_together(member, settings):
    settings.request_rate_limit = "1/hour"
    member.get("/me")

    assert get_error(member.get("/feed")) == (429, "rate_limited")


def test_members_at_one_ip_address_have_separate_limits(member, viewer, settings):
    settings.request_rate_limit = "1/hour"
    member.get("/me")

    assert viewer.get("/me").status_code == 200


def test_forwarded_address_is_ignored_without_a_trusted_proxy(anonymous, settings):
    settings.sign_in_rate_limit_per_ip = "1/hour"
    anonymous.post("/auth/code", json={"email": "a@example.com"})

    response = anonymous.post("/auth/code", json={"email": "b@example.com"}, headers={"X-Forwarded-For": "203.0.113.1"})

    assert response.status_code == 429
