from bobbin.media.tasks import process_image
from tests.support.posts import create_photo_post, submit_post


def test_deleted_post_is_not_found_for_its_author(author):
    post_id = submit_post(author).json["id"]

    author.delete(f"/posts/{post_id}")

    assert author.get(f"/posts/{post_id}").status_code == 404


def test_media_urls_of_a_deleted_post_stop_working(author, anonymous):
    post = create_photo_post(author)

    author.delete(f"/posts/{post['id']}")

    assert anonymous.get(post["media"][0]["image"]["mediumUrl"]).status_code == 404


def test_only_the_author_deletes_a_post(author, viewer):
    post_id = submit_post(author).json["id"]

    assert viewer.delete(f"/posts/{post_id}").status_code == 404


def test_post_deleted_during_processing_is_never_published(author, viewer, worker):
    worker.stop()
    post = create_photo_post(author)
    author.delete(f"/posts/{post['id']}")

    process_image(post["media"][0]["key"])

    assert viewer.get(f"/posts/{post['id']}").status_code == 404
