import pytest

from bobbin.models.media import Media
from tests.support.clients import get_error
from tests.support.database import count_rows
from tests.support.media import request_upload_url


@pytest.fixture
def failing_storage(storage, monkeypatch):
    def raise_error(*_):
        raise RuntimeError("internal detail")

    monkeypatch.setattr(storage, "create_upload_url", raise_error)


def test_unknown_path_has_the_error_shape(anonymous):
    assert get_error(anonymous.get("/unknown")) == (404, "not_found")


def test_form_body_is_refused(anonymous):
    assert get_error(anonymous.post("/auth/code", data={"email": "a@example.com"})) == (415, "invalid_request")


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"\xff", b"[" * 10_000, rb'{"email": "\ud800"}'],
    ids=["empty", "truncated", "invalid UTF-8", "deep nesting", "lone surrogate"],
)
def test_malformed_json_is_refused(anonymous, body):
    response = anonymous.post("/auth/code", data=body, content_type="application/json")

    assert get_error(response) == (400, "invalid_request")


def test_oversized_body_is_refused(anonymous):
    assert get_error(anonymous.post("/auth/code", json={"email": "a" * 600_000})) == (413, "request_too_large")


@pytest.mark.usefixtures("failing_storage")
def test_unexpected_exception_reveals_no_detail(member):
    response = request_upload_url(member, byte_size=1)

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text


@pytest.mark.usefixtures("failing_storage")
def test_unexpected_exception_rolls_the_transaction_back(member):
    request_upload_url(member, byte_size=1)

    assert count_rows(Media) == 0
