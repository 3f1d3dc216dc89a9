import pytest

from tests.support.clients import list_all_items
from tests.support.media import download_image, upload_photo
from tests.support.messaging import send_message
from tests.support.moderation import decide_case, get_case, list_cases
from tests.support.posts import create_photo_post


@pytest.fixture(autouse=True)
def flag_every_image(image_classifier):
    image_classifier.probability = 1.0


@pytest.fixture
def held_post(author):
    return create_photo_post(author)


def test_moderator_can_open_a_held_photo(moderator, held_post):
    [case] = list_cases(moderator)

    assert download_image(moderator, case["snapshot"]["media"][0]["image"]["largeUrl"]).size == (400, 300)


def test_dismiss_publishes_the_post_with_a_public_url(viewer, moderator, held_post):
    decide_case(moderator, list_cases(moderator)[0], "dismiss")

    [post] = list_all_items(viewer, "/feed")
    url = post["media"][0]["image"]["largeUrl"]
    assert ("signature" in url, viewer.get(url).status_code) == (False, 200)


def test_hide_fails_the_post(author, moderator, held_post):
    decide_case(moderator, list_cases(moderator)[0], "hide")

    post = author.get(f"/posts/{held_post['id']}").json
    assert (post["status"], post["media"][0]["failureCode"]) == ("failed", "not_approved")


def test_reopen_holds_the_post_again(viewer, moderator, held_post):
    [case] = list_cases(moderator)
    decide_case(moderator, case, "dismiss")

    decide_case(moderator, case, "reopen")

    assert list_all_items(viewer, "/feed") == []
    assert get_case(moderator, case)["openReportCount"] == 1


def test_reopen_withdraws_an_approved_avatar(member, moderator):
    member.put("/me/avatar", json={"key": upload_photo(member)})
    [case] = list_cases(moderator)
    decide_case(moderator, case, "dismiss")
    assert member.get("/me").json["avatarUrl"] is not None

    decide_case(moderator, case, "reopen")

    assert member.get("/me").json["avatarUrl"] is None


def test_held_chat_photo_reveals_no_message(moderator, sender, conversation_id):
    send_message(sender, conversation_id, "Private")
    send_message(sender, conversation_id, "Private", imageKey=upload_photo(sender))

    assert "Private" not in str(get_case(moderator, list_cases(moderator)[0]))
