import pytest

from bobbin.models.accounts import UserStatus
from tests.support.clients import get_error, list_values
from tests.support.commerce import perform_action, set_product_status
from tests.support.database import update_row
from tests.support.posts import submit_post
from tests.support.tokens import (
    buy_and_unlock,
    download_content,
    list_contents,
    submit_token_product,
    update_contents,
    upload_download,
    upload_lesson,
)
from tests.support.videos import encode_video

DELISTING_RULES = {
    "archived": lambda buyer, seller, product: set_product_status(seller, product["id"], "archived"),
    "blocked": lambda buyer, seller, product: seller.put(f"/users/{buyer.user.id}/block"),
    "seller deleted": lambda buyer, seller, product: update_row(seller.user, status=UserStatus.DELETED),
}


@pytest.fixture
def product(seller):
    return submit_token_product(seller, upload_download(seller)).json


@pytest.fixture
def file_id(seller, product):
    return list_contents(seller, product)[0]["id"]


@pytest.fixture
def order(buyer, product):
    return buy_and_unlock(buyer, product["id"])


@pytest.fixture
def course(seller):
    lessons = [upload_lesson(seller, title="Wedging", isPreview=True), upload_lesson(seller, title="Centring")]
    return submit_token_product(seller, *lessons, type="course").json


def build_unchanged_content(content):
    return {name: content[name] for name in ("id", "title", "isPreview")}


def save_progress(client, lesson, position_seconds, is_completed=False):
    return client.put(
        f"/contents/{lesson['id']}/progress", json={"positionSec": position_seconds, "isCompleted": is_completed}
    )


def test_buyer_downloads_the_file(buyer, file_id, order):
    assert download_content(buyer, file_id) == b"First edition"


def test_member_without_an_entitlement_gets_no_file(viewer, file_id, order):
    assert download_content(viewer, file_id) is None


def test_file_url_needs_its_signature(buyer, file_id, order):
    url = buyer.get(f"/contents/{file_id}/url").json["url"]

    assert buyer.get(url.partition("?")[0]).status_code == 403


def test_refund_ends_the_access(buyer, seller, file_id, order):
    perform_action(seller, order, "refund")

    assert download_content(buyer, file_id) is None


@pytest.mark.parametrize("rule_name", DELISTING_RULES)
def test_buyer_keeps_access_to_a_delisted_product(buyer, seller, product, order, rule_name):
    DELISTING_RULES[rule_name](buyer, seller, product)

    assert download_content(buyer, list_contents(buyer, product)[0]["id"]) == b"First edition"


def test_only_the_preview_lesson_is_free(viewer, course):
    preview_lesson, paid_lesson = list_contents(viewer, course)

    assert download_content(viewer, preview_lesson["id"]) is not None
    assert download_content(viewer, paid_lesson["id"]) is None


def test_preview_of_a_draft_is_private(seller, viewer):
    draft = submit_token_product(seller, upload_download(seller, isPreview=True), shouldPublish=False).json

    assert download_content(viewer, list_contents(seller, draft)[0]["id"]) is None


def test_buyer_gets_a_replaced_file(buyer, seller, product, file_id, order):
    update_contents(seller, product, upload_download(seller, b"Second edition", id=file_id))

    assert download_content(buyer, file_id) == b"Second edition"


def test_buyer_is_notified_once_of_an_edit_with_two_files(buyer, seller, product, file_id, order):
    update_contents(seller, product, upload_download(seller, id=file_id), upload_download(seller))

    assert list_values(buyer, "/activity", "type") == ["content_update", "order"]


def test_failed_replacement_keeps_the_current_lesson(seller, course):
    first, second = list_contents(seller, course)

    update_contents(
        seller, course, upload_lesson(seller, b"not a video", id=first["id"]), build_unchanged_content(second)
    )

    lesson = list_contents(seller, course)[0]
    assert (lesson["pendingFailureCode"], lesson["durationSec"]) == ("unsupported_media", 1)


def test_repeated_edit_adds_its_file_once(seller, product, order):
    contents = [build_unchanged_content(list_contents(seller, product)[0]), upload_download(seller)]
    update_contents(seller, product, *contents)

    assert update_contents(seller, product, *contents).json["contentCount"] == 2


def test_sold_file_cannot_be_removed(seller, product, order):
    assert get_error(update_contents(seller, product, upload_download(seller))) == (409, "content_in_use")


def test_removed_file_is_deleted_from_storage(seller, product, file_id):
    url = seller.get(f"/contents/{file_id}/url").json["url"]

    update_contents(seller, product, upload_download(seller))

    assert seller.get(url).status_code == 404


def test_lessons_are_reordered(seller, viewer, course):
    update_contents(seller, course, *map(build_unchanged_content, reversed(list_contents(seller, course))))

    assert [lesson["title"] for lesson in list_contents(viewer, course)] == ["Centring", "Wedging"]


def test_content_of_another_product_is_refused(create_seller, file_id):
    other_seller = create_seller()

    response = submit_token_product(other_seller, {"id": file_id, "title": "Copy", "isPreview": True})

    assert get_error(response) == (404, "not_found")


def test_product_without_contents_cannot_be_published(seller):
    assert get_error(submit_token_product(seller)) == (422, "content_required")


def test_course_with_a_failed_lesson_is_not_for_sale(seller, viewer):
    submit_token_product(seller, upload_lesson(seller), upload_lesson(seller, b"not a video"), type="course")

    assert list_values(viewer, "/products", "id") == []


def test_lesson_can_be_longer_than_a_posts_video(seller):
    lesson = upload_lesson(seller, encode_video(size=(32, 32), seconds=190, frame_rate=1))

    course = submit_token_product(seller, lesson, type="course").json

    assert list_contents(seller, course)[0]["durationSec"] == 190


def test_unclassified_file_cannot_be_attached_to_a_post(seller):
    response = submit_post(seller, media=[{"key": upload_download(seller)["mediaKey"]}])

    assert get_error(response) == (422, "invalid_request")


def test_position_in_a_lesson_is_remembered(buyer, course):
    buy_and_unlock(buyer, course["id"])
    lesson = list_contents(buyer, course)[1]

    save_progress(buyer, lesson, 42)

    response = buyer.get(f"/products/{course['id']}/contents").json
    assert (response["lastPlayedId"], response["contents"][1]["positionSec"]) == (lesson["id"], 42)


def test_replayed_lesson_stays_completed(buyer, course):
    buy_and_unlock(buyer, course["id"])
    lesson = list_contents(buyer, course)[0]
    save_progress(buyer, lesson, 0, is_completed=True)

    save_progress(buyer, lesson, 1)

    assert list_values(buyer, "/me/library", "completedCount") == [1]
