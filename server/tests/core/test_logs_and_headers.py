import json
import re

from bobbin.core.logs import JsonFormatter


def test_log_of_an_unhandled_error_has_its_type_but_no_message_or_path(
    anonymous, unpaid_order, gateway, caplog, monkeypatch
):
    def raise_error(_payment):
        raise ValueError("alex@example.com")

    monkeypatch.setattr(gateway, "render_payment_options", raise_error)
    caplog.handler.setFormatter(JsonFormatter())

    anonymous.get(unpaid_order["paymentUrl"])

    assert json.loads(caplog.text)["error"] == "ValueError"
    assert [value for value in ("alex@", unpaid_order["paymentUrl"][-32:]) if value in caplog.text] == []


def test_malformed_request_id_is_replaced(anonymous):
    response = anonymous.get("/health/live", headers={"X-Request-ID": "alex@example.com"})

    assert re.fullmatch("[0-9a-f]{32}", response.headers["X-Request-ID"])


def test_api_response_is_not_cached_or_sniffed(member):
    headers = member.get("/me").headers

    assert (headers["Cache-Control"], headers["X-Content-Type-Options"]) == ("no-store", "nosniff")


def test_other_origin_is_not_allowed(member):
    assert "Access-Control-Allow-Origin" not in member.get("/me", headers={"Origin": "https://example.com"}).headers


def test_forwarded_address_is_ignored_without_a_trusted_proxy(anonymous, settings):
    settings.sign_in_rate_limit_per_ip = "1/hour"
    anonymous.post("/auth/code", json={"email": "a@example.com"})

    response = anonymous.post("/auth/code", json={"email": "b@example.com"}, headers={"X-Forwarded-For": "203.0.113.1"})

    assert response.status_code == 429
