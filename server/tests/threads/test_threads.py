from uuid import uuid4

import pytest

from bobbin.threads.editing import MAX_PINNED_THREAD_COUNT
from tests.support.channels import moderate_thread, submit_reply, submit_thread
from tests.support.clients import get_error, list_values
from tests.support.factories import POTTERY_ID
from tests.support.media import upload_photo

EDITED_TEXT = {"title": "Ladderback", "body": "Is it worth learning?"}


@pytest.fixture
def official_thread_id(author):
    [channel_id] = list_values(author, "/channels", "id", hobbyId=POTTERY_ID)
    author.put(f"/channels/{channel_id}/membership")
    return submit_thread(author, channel_id).json["id"]


def create_threads(author, channel_id, *titles):
    return [submit_thread(author, channel_id, title=title).json["id"] for title in titles]


def create_photo_thread(author, channel_id):
    return submit_thread(author, channel_id, media=[{"key": upload_photo(author)}]).json["id"]


def list_titles(client, channel_id):
    return list_values(client, f"/channels/{channel_id}/threads", "title", limit=1)


def test_starting_a_thread_requires_membership(viewer, channel_id):
    assert get_error(submit_thread(viewer, channel_id)) == (403, "membership_required")


def test_repeated_idempotency_key_creates_one_thread(author, channel_id):
    idempotency_key = uuid4().hex

    for _ in range(2):
        submit_thread(author, channel_id, title="Once", idempotencyKey=idempotency_key)

    assert list_titles(author, channel_id) == ["Once"]


def test_threads_are_ordered_by_pin_then_latest_reply(owner, author, channel_id):
    pinned_id, answered_id, _ = create_threads(author, channel_id, "Pinned", "Answered", "Newest")

    moderate_thread(owner, pinned_id, pinned=True)
    submit_reply(owner, answered_id)

    assert list_titles(author, channel_id) == ["Pinned", "Answered", "Newest"]


def test_photo_thread_is_published_after_processing(author, viewer, channel_id):
    thread = viewer.get(f"/threads/{create_photo_thread(author, channel_id)}").json

    assert (thread["status"], thread["media"][0]["image"]["width"]) == ("published", 400)


def test_only_the_author_sees_a_processing_thread(owner, author, channel_id, worker):
    worker.stop()

    create_photo_thread(author, channel_id)

    assert (len(list_titles(author, channel_id)), len(list_titles(owner, channel_id))) == (1, 0)


def test_flagged_photo_hides_the_thread(author, viewer, channel_id, image_classifier):
    image_classifier.probability = 1.0

    thread_id = create_photo_thread(author, channel_id)

    assert viewer.get(f"/threads/{thread_id}").status_code == 404


def test_mention_in_the_body_notifies_the_member(author, viewer, channel_id):
    thread_id = submit_thread(author, channel_id, body=f"Ask @{viewer.user.handle}").json["id"]

    assert list_values(viewer, "/activity", "threadId") == [thread_id]


def test_author_edits_the_thread(author, thread_id):
    thread = author.put(f"/threads/{thread_id}", json=EDITED_TEXT).json

    assert (thread["title"], thread["isEdited"]) == ("Ladderback", True)


def test_owner_cannot_edit_another_members_thread(owner, thread_id):
    assert owner.put(f"/threads/{thread_id}", json=EDITED_TEXT).status_code == 404


def test_locked_thread_cannot_be_edited(owner, author, thread_id):
    moderate_thread(owner, thread_id, locked=True)

    assert get_error(author.put(f"/threads/{thread_id}", json=EDITED_TEXT)) == (422, "thread_locked")


@pytest.mark.parametrize(
    ("role", "expected_status"), [("owner", 200), ("author", 404), ("viewer", 404), ("moderator", 404)]
)
def test_only_the_owner_pins(request, thread_id, role, expected_status):
    assert moderate_thread(request.getfixturevalue(role), thread_id, pinned=True).status_code == expected_status


def test_moderator_pins_in_an_official_channel(moderator, official_thread_id):
    assert moderate_thread(moderator, official_thread_id, pinned=True).json["pinned"]


def test_blocked_moderator_still_locks_a_thread_in_an_official_channel(author, moderator, official_thread_id):
    author.put(f"/users/{moderator.user.id}/block")

    assert moderate_thread(moderator, official_thread_id, locked=True).json["locked"]


def test_moderator_cannot_delete_a_thread_outside_a_case(moderator, official_thread_id):
    assert moderator.delete(f"/threads/{official_thread_id}").status_code == 404


def test_blocked_moderator_still_sees_a_reply_in_an_official_channel(member, moderator, official_thread_id):
    submit_reply(member, official_thread_id, "Cheap watches")

    member.put(f"/users/{moderator.user.id}/block")

    assert list_values(moderator, f"/threads/{official_thread_id}/comments", "body") == ["Cheap watches"]


def test_locking_keeps_the_pin(owner, thread_id):
    moderate_thread(owner, thread_id, pinned=True)

    assert moderate_thread(owner, thread_id, locked=True).json["pinned"]


def test_pin_beyond_the_limit_is_refused(owner, author, channel_id, thread_id):
    for pinned_id in create_threads(author, channel_id, *["Pinned"] * MAX_PINNED_THREAD_COUNT):
        moderate_thread(owner, pinned_id, pinned=True)

    assert get_error(moderate_thread(owner, thread_id, pinned=True)) == (422, "pin_limit_reached")


@pytest.mark.parametrize(("role", "expected_status"), [("owner", 204), ("author", 204), ("viewer", 404)])
def test_owner_and_author_remove_a_thread(request, thread_id, role, expected_status):
    assert request.getfixturevalue(role).delete(f"/threads/{thread_id}").status_code == expected_status


def test_removed_thread_leaves_the_list(owner, author, channel_id, thread_id):
    owner.delete(f"/threads/{thread_id}")

    assert list_titles(author, channel_id) == []


def test_removal_deletes_the_photos(owner, author, anonymous, channel_id):
    thread_id = create_photo_thread(author, channel_id)
    photo_url = owner.get(f"/threads/{thread_id}").json["media"][0]["image"]["smallUrl"]

    owner.delete(f"/threads/{thread_id}")

    assert anonymous.get(photo_url).status_code == 404


def test_author_cannot_keep_a_thread_public_by_blocking_the_owner(owner, author, viewer, channel_id, thread_id):
    author.put(f"/users/{owner.user.id}/block")

    assert list_titles(viewer, channel_id) == []
