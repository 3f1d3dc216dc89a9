def test_api_response_is_not_cached_or_sniffed(member):
    headers = member.get("/me").headers

    assert (headers["Cache-Control"], headers["X-Content-Type-Options"]) == ("no-store", "nosniff")


def test_other_origin_is_not_allowed(member):
    assert "Access-Control-Allow-Origin" not in member.get("/me", headers={"Origin": "https://example.com"}).headers
