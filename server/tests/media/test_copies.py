from tests.support.commerce import get_product, submit_product
from tests.support.media import download_image
from tests.support.posts import create_photo_post


def test_copied_photo_remains_after_its_post_is_deleted(seller):
    post = create_photo_post(seller)
    copy = seller.post("/media/copies", json={"key": post["media"][0]["key"]}).json
    product = submit_product(seller, media=[copy]).json

    seller.delete(f"/posts/{post['id']}")

    assert download_image(seller, get_product(seller, product["id"])["cover"]["largeUrl"]).size == (400, 300)


def test_photo_of_another_member_cannot_be_copied(author, member):
    key = create_photo_post(author)["media"][0]["key"]

    assert member.post("/media/copies", json={"key": key}).status_code == 404
