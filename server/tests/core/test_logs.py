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
    payment_token = unpaid_order["paymentUrl"].split("/")[-1]

    anonymous.get(unpaid_order["paymentUrl"])

    assert json.loads(caplog.text)["error"] == "ValueError"
    assert "alex@" not in caplog.text
    assert payment_token not in caplog.text


def test_malformed_request_id_is_replaced(anonymous):
    response = anonymous.get("/health/live", headers={"X-Request-ID": "alex@example.com"})

    assert re.fullmatch("[0-9a-f]{32}", response.headers["X-Request-ID"])
