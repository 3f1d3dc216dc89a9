import pytest

from bobbin.media.schemas import MAX_PHOTO_BYTES
from tests.support.clients import get_error
from tests.support.clock import advance_clock
from tests.support.media import request_upload_url


def test_photo_over_the_size_limit_is_refused(member):
    assert get_error(request_upload_url(member, MAX_PHOTO_BYTES + 1)) == (422, "media_too_large")


def test_other_content_type_is_refused(member):
    response = member.post("/media/upload-url", json={"contentType": "image/svg+xml", "byteSize": 10})

    assert list(response.json["fields"]) == ["contentType"]


def test_uploads_are_rate_limited(member, settings):
    settings.upload_rate_limit = "1/hour"
    request_upload_url(member, byte_size=1)

    assert get_error(request_upload_url(member, byte_size=1)) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("content", "content_type", "expected_status"),
    [(b"1234", "image/jpeg", 200), (b"12345", "image/jpeg", 403), (b"1234", "text/html", 403)],
)
def test_upload_url_accepts_only_the_signed_type_and_length(member, content, content_type, expected_status):
    upload_url = request_upload_url(member, byte_size=4).json["uploadUrl"]

    assert member.put(upload_url, data=content, content_type=content_type).status_code == expected_status


def test_upload_url_expires(member, time_machine):
    upload_url = request_upload_url(member, byte_size=4).json["uploadUrl"]

    advance_clock(time_machine, hours=2)

    assert member.put(upload_url, data=b"1234", content_type="image/jpeg").status_code == 403


def test_uploaded_original_cannot_be_downloaded(member):
    upload_url = request_upload_url(member, byte_size=4).json["uploadUrl"]
    member.put(upload_url, data=b"1234", content_type="image/jpeg")

    assert member.get(upload_url).status_code == 403
