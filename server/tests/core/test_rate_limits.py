from tests.support.clients import get_error


def test_request_limit_covers_all_routes_together(member, settings):
    settings.request_rate_limit = "1/hour"
    member.get("/me")

    assert get_error(member.get("/feed")) == (429, "rate_limited")


def test_members_at_one_ip_address_have_separate_limits(member, viewer, settings):
    settings.request_rate_limit = "1/hour"
    member.get("/me")

    assert viewer.get("/me").status_code == 200
