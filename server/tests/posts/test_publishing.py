from functools import partial

import pytest

from bobbin.media.tasks import process_image
from bobbin.models.posts import Post
from tests.support.clients import get_error, run_concurrently
from tests.support.database import count_rows
from tests.support.media import upload_photo
from tests.support.posts import create_photo_post, submit_post

IDEMPOTENCY_KEY = "0123456789abcdef"


def upload_attachments(client, count):
    return [{"key": upload_photo(client), "altText": f"Photo {index}"} for index in range(count)]


def test_text_post_is_published_immediately(author):
    assert submit_post(author).json["status"] == "published"


def test_post_stores_the_hashtags_of_its_caption(author):
    assert submit_post(author, caption="Heel turned #Socks #wip").json["hashtags"] == ["socks", "wip"]


def test_photos_keep_their_order_and_alt_text(author, viewer):
    attachments = upload_attachments(author, 3)[::-1]
    post_id = submit_post(author, media=attachments).json["id"]

    media = viewer.get(f"/posts/{post_id}").json["media"]

    assert [{"key": item["key"], "altText": item["altText"]} for item in media] == attachments


@pytest.mark.parametrize(("photo_count", "expected_status"), [(10, 200), (11, 422)])
def test_post_has_at_most_ten_photos(author, photo_count, expected_status):
    assert submit_post(author, media=upload_attachments(author, photo_count)).status_code == expected_status


@pytest.mark.parametrize(("letter_count", "expected_status"), [(2199, 200), (2200, 422)])
def test_caption_has_at_most_2200_graphemes(author, letter_count, expected_status):
    assert submit_post(author, caption="a" * letter_count + "👩🏽‍🎨").status_code == expected_status


def test_post_needs_a_caption_or_media(author):
    assert get_error(submit_post(author, caption=" \n")) == (422, "invalid_request")


@pytest.mark.parametrize("hobby_id", [None, 9999])
def test_post_needs_a_known_hobby(author, hobby_id):
    assert list(submit_post(author, hobbyId=hobby_id).json["fields"]) == ["hobbyId"]


def test_repeated_media_key_is_a_field_error(author):
    assert list(submit_post(author, media=upload_attachments(author, 1) * 2).json["fields"]) == ["media"]


def test_upload_of_another_member_creates_no_post(author, member):
    response = submit_post(author, media=upload_attachments(member, 1))

    assert get_error(response) == (422, "upload_not_found")
    assert count_rows(Post) == 0


def test_upload_is_attached_only_once(author):
    attachments = upload_attachments(author, 1)
    submit_post(author, media=attachments)

    assert get_error(submit_post(author, media=attachments)) == (422, "upload_not_found")


def test_retry_returns_the_first_post(author):
    submit_same_post = partial(submit_post, author, idempotencyKey=IDEMPOTENCY_KEY, media=upload_attachments(author, 1))

    assert submit_same_post().json["id"] == submit_same_post().json["id"]


def test_concurrent_retries_create_one_post(author):
    submit_same_post = partial(submit_post, author, idempotencyKey=IDEMPOTENCY_KEY, media=upload_attachments(author, 1))

    responses = run_concurrently([submit_same_post] * 4)

    assert len({response.json["id"] for response in responses}) == count_rows(Post) == 1


def test_idempotency_keys_are_separate_for_each_author(author, member):
    submit_post(author, idempotencyKey=IDEMPOTENCY_KEY)
    submit_post(member, idempotencyKey=IDEMPOTENCY_KEY)

    assert count_rows(Post) == 2


def test_posting_is_rate_limited(author, settings):
    settings.post_rate_limit = "1/hour"
    submit_post(author)

    assert get_error(submit_post(author)) == (429, "rate_limited")


def test_unprocessed_photo_has_no_image(author, worker):
    worker.stop()

    assert create_photo_post(author)["media"][0]["image"] is None


def test_post_is_processing_until_its_last_photo_is_ready(author, worker):
    worker.stop()
    attachments = upload_attachments(author, 2)
    post_id = submit_post(author, media=attachments).json["id"]

    process_image(attachments[0]["key"])

    assert author.get(f"/posts/{post_id}").json["status"] == "processing"


def test_concurrently_processed_photos_publish_the_post(author, worker):
    worker.stop()
    attachments = upload_attachments(author, 6)
    post_id = submit_post(author, media=attachments).json["id"]

    run_concurrently([partial(process_image, attachment["key"]) for attachment in attachments])

    assert author.get(f"/posts/{post_id}").json["status"] == "published"
