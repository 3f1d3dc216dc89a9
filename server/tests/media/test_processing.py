from io import BytesIO

import pytest
from PIL import ExifTags, Image
from sqlalchemy import update

from bobbin.media.object_keys import get_upload_key
from bobbin.media.tasks import MAX_PROCESSING_ATTEMPTS, process_image, requeue_overdue_media
from bobbin.models.media import Media
from tests.support.clock import advance_clock
from tests.support.database import session
from tests.support.media import download_image, encode_image, request_upload_url
from tests.support.posts import create_photo_post, submit_post


def test_heic_declared_as_jpeg_is_published(author):
    assert create_photo_post(author, encode_image(image_format="HEIF"))["status"] == "published"


def test_truncated_file_fails_as_unsupported_media(author):
    post = create_photo_post(author, encode_image()[:700])

    assert (post["status"], post["media"][0]["failureCode"]) == ("failed", "unsupported_media")


def test_key_without_an_uploaded_file_fails(author):
    key = request_upload_url(author, byte_size=10).json["key"]

    post_id = submit_post(author, media=[{"key": key}]).json["id"]

    assert author.get(f"/posts/{post_id}").json["media"][0]["failureCode"] == "upload_not_found"


@pytest.mark.parametrize("url_field", ["smallUrl", "mediumUrl", "largeUrl"])
def test_served_file_has_no_location_metadata(author, anonymous, url_field):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (60.0, 23.0, 22.0)}
    post = create_photo_post(author, encode_image(exif=exif, xmp=b"<exif:GPSLatitude>60</exif:GPSLatitude>"))

    served_image = download_image(anonymous, post["media"][0]["image"][url_field])

    assert not {"exif", "xmp"} & served_image.info.keys()


def test_overwriting_the_upload_does_not_change_the_published_image(author, storage):
    post = create_photo_post(author, encode_image(size=(400, 300)))
    media = post["media"][0]

    storage.write_object(get_upload_key(media["key"]), BytesIO(encode_image(size=(50, 50))), "image/jpeg")
    process_image(media["key"])

    current_url = author.get(f"/posts/{post['id']}").json["media"][0]["image"]["largeUrl"]
    assert download_image(author, current_url).size == (400, 300)


def test_flagged_image_hides_the_post(author, image_classifier):
    image_classifier.probability = 0.8

    assert create_photo_post(author)["status"] == "hidden"


def test_classifier_error_hides_the_post(author, image_classifier):
    image_classifier.error = RuntimeError("The model file is corrupt")

    assert create_photo_post(author)["status"] == "hidden"


def test_flagged_image_needs_a_signed_url(author, anonymous, image_classifier):
    image_classifier.probability = 0.9

    signed_url = create_photo_post(author)["media"][0]["image"]["mediumUrl"]

    assert anonymous.get(signed_url).status_code == 200
    assert anonymous.get(signed_url.partition("?")[0]).status_code == 403


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(1, "processing"), (6, "published")])
def test_lost_task_is_enqueued_again_once_overdue(author, worker, time_machine, elapsed_minutes, expected_status):
    worker.stop()
    post = create_photo_post(author)
    worker.start()

    advance_clock(time_machine, minutes=elapsed_minutes)
    requeue_overdue_media()

    assert author.get(f"/posts/{post['id']}").json["status"] == expected_status


def test_media_fails_after_its_last_attempt(author, worker, time_machine):
    worker.stop()
    post = create_photo_post(author)
    worker.start()
    session.execute(update(Media).values(attempt_count=MAX_PROCESSING_ATTEMPTS))

    advance_clock(time_machine, minutes=6)
    requeue_overdue_media()

    assert author.get(f"/posts/{post['id']}").json["status"] == "failed"


@pytest.mark.parametrize("size", [(1, 1), (1920, 59), (1, 8000)])
def test_photo_with_an_extreme_shape_is_published(author, size):
    assert create_photo_post(author, encode_image(size=size))["status"] == "published"
