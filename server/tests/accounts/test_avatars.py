from tests.support.clients import get_error
from tests.support.media import download_image, encode_image, upload_photo


def set_avatar(client, content=None):
    client.put("/me/avatar", json={"key": upload_photo(client, content)})
    return client.get("/me").json


def test_processed_avatar_is_public(member, anonymous):
    account = set_avatar(member, encode_image(size=(960, 960)))

    assert download_image(anonymous, account["avatarUrl"]).size == (480, 480)


def test_new_avatar_deletes_the_previous_one(member):
    previous_url = set_avatar(member)["avatarUrl"]

    set_avatar(member)

    assert member.get(previous_url).status_code == 404


def test_unreadable_upload_keeps_the_previous_avatar(member):
    previous_url = set_avatar(member)["avatarUrl"]

    account = set_avatar(member, b"not an image")

    assert account["avatarUrl"] == previous_url
    assert account["pendingAvatar"] == {"status": "failed", "failureCode": "unsupported_media"}


def test_flagged_avatar_stays_pending(member, image_classifier):
    image_classifier.probability = 0.9

    account = set_avatar(member)

    assert (account["avatarUrl"], account["pendingAvatar"]["status"]) == (None, "held")


def test_deleted_avatar_leaves_the_account(member):
    set_avatar(member)

    assert member.delete("/me/avatar").json["avatarUrl"] is None


def test_upload_of_another_member_is_refused(member, author):
    response = member.put("/me/avatar", json={"key": upload_photo(author)})

    assert get_error(response) == (422, "upload_not_found")
