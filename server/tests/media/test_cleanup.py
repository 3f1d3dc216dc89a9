import pytest

from bobbin.integrations.object_storage import ObjectNotFoundError
from bobbin.media.object_keys import get_upload_key
from bobbin.media.tasks import enqueue_due_media_cleanups
from bobbin.models.media import Media
from tests.support.clock import advance_clock
from tests.support.database import count_rows
from tests.support.media import read_object, upload_photo
from tests.support.posts import create_photo_post


@pytest.fixture
def run_cleanup_after(time_machine):
    def run_cleanup(hours):
        advance_clock(time_machine, hours=hours)
        enqueue_due_media_cleanups()

    return run_cleanup


def test_unattached_upload_is_kept_for_24_hours(member, storage, run_cleanup_after):
    key = upload_photo(member, b"content")

    run_cleanup_after(hours=23)

    assert read_object(storage, get_upload_key(key)) == b"content"


def test_unattached_upload_is_deleted_after_24_hours(member, storage, run_cleanup_after):
    key = upload_photo(member)

    run_cleanup_after(hours=24)

    assert count_rows(Media) == 0
    with pytest.raises(ObjectNotFoundError):
        read_object(storage, get_upload_key(key))


def test_original_of_a_published_photo_is_deleted(author, storage, run_cleanup_after):
    media = create_photo_post(author)["media"][0]

    run_cleanup_after(hours=24)

    with pytest.raises(ObjectNotFoundError):
        read_object(storage, get_upload_key(media["key"]))


def test_renditions_of_a_published_photo_are_kept(author, run_cleanup_after):
    media = create_photo_post(author)["media"][0]

    run_cleanup_after(hours=24)

    assert author.get(media["image"]["largeUrl"]).status_code == 200


def test_cleanup_completes_a_lost_deletion(author, worker, run_cleanup_after):
    post = create_photo_post(author)
    worker.stop()
    author.delete(f"/posts/{post['id']}")
    worker.start()

    run_cleanup_after(hours=1)

    assert author.get(post["media"][0]["image"]["largeUrl"]).status_code == 404
