from functools import partial

from bobbin.models.channels import Channel
from bobbin.models.hobbies import Hobby
from tests.support.channels import create_channel, submit_channel, submit_thread
from tests.support.clients import get_error, list_all_items, list_values, run_concurrently
from tests.support.database import count_rows
from tests.support.factories import POTTERY_ID
from tests.support.media import upload_photo

NEW_DETAILS = {"hobbyId": POTTERY_ID, "name": "Glaze chemistry", "description": "Test tiles"}


def get_channel(client, channel_id):
    return client.get(f"/channels/{channel_id}").json


def test_every_hobby_has_an_official_channel(member):
    assert count_rows(Channel) == count_rows(Hobby)
    assert list_values(member, "/channels", "name", hobbyId=POTTERY_ID) == ["Pottery"]


def test_creator_owns_and_has_joined_the_channel(owner):
    channel = submit_channel(owner).json

    assert (channel["ownerId"], channel["isJoined"], channel["memberCount"]) == (str(owner.user.id), True, 1)


def test_name_is_unique_within_a_hobby_ignoring_case(owner):
    assert get_error(submit_channel(owner, name="KNITTING")) == (409, "name_taken")


def test_channel_creation_is_rate_limited(owner, settings):
    settings.channel_rate_limit = "1/day"
    submit_channel(owner)

    assert get_error(submit_channel(owner)) == (429, "rate_limited")


def test_owner_edits_the_channel(owner, channel_id):
    channel = owner.put(f"/channels/{channel_id}", json=NEW_DETAILS).json

    assert (channel["name"], channel["hobby"]["id"]) == ("Glaze chemistry", POTTERY_ID)


def test_member_cannot_edit_the_channel(author, channel_id):
    assert get_error(author.put(f"/channels/{channel_id}", json=NEW_DETAILS)) == (403, "forbidden")


def test_concurrent_joins_of_one_member_count_once(member, channel_id):
    run_concurrently([partial(member.put, f"/channels/{channel_id}/membership")] * 5)

    assert get_channel(member, channel_id)["memberCount"] == 3


def test_leaving_removes_the_channel_from_the_joined_list(author, channel_id):
    author.delete(f"/channels/{channel_id}/membership")

    assert list_all_items(author, "/me/channels") == []


def test_leaving_decrements_the_member_count(author, channel_id):
    author.delete(f"/channels/{channel_id}/membership")

    assert get_channel(author, channel_id)["memberCount"] == 1


def test_earliest_member_becomes_the_owner_when_the_owner_leaves(owner, author, member, channel_id):
    member.put(f"/channels/{channel_id}/membership")

    owner.delete(f"/channels/{channel_id}/membership")

    assert get_channel(member, channel_id)["ownerId"] == str(author.user.id)


def test_unused_channel_is_deleted_when_its_owner_leaves(owner):
    channel_id = create_channel(owner)

    owner.delete(f"/channels/{channel_id}/membership")

    assert owner.get(f"/channels/{channel_id}").status_code == 404


def test_channel_with_threads_is_kept_when_its_last_member_leaves(owner):
    channel_id = create_channel(owner)
    submit_thread(owner, channel_id)

    owner.delete(f"/channels/{channel_id}/membership")

    assert get_channel(owner, channel_id)["ownerId"] is None


def test_next_member_owns_an_abandoned_channel(owner, member):
    channel_id = create_channel(owner)
    submit_thread(owner, channel_id)
    owner.delete(f"/channels/{channel_id}/membership")

    member.put(f"/channels/{channel_id}/membership")

    assert get_channel(member, channel_id)["ownerId"] == str(member.user.id)


def test_member_list_marks_the_owner(viewer, channel_id):
    assert list_values(viewer, f"/channels/{channel_id}/members", "role", limit=1) == ["owner", "member"]


def test_suggestions_are_unjoined_channels_of_own_hobbies_largest_first(owner, author, viewer):
    create_channel(owner, name="Small")
    create_channel(owner, author, name="Large")
    create_channel(owner, viewer, name="Joined")
    create_channel(owner, name="Other hobby", hobbyId=POTTERY_ID)

    assert list_values(viewer, "/channels/suggested", "name") == ["Large", "Small", "Knitting"]


def test_new_thread_count_excludes_own_threads(owner, channel_id, thread_id):
    submit_thread(owner, channel_id)

    assert list_values(owner, "/me/channels", "newThreadCount") == [1]


def test_reading_a_channel_resets_its_new_thread_count(owner, channel_id, thread_id):
    owner.post(f"/channels/{channel_id}/read")

    assert list_values(owner, "/me/channels", "newThreadCount") == [0]


def test_channel_with_the_latest_thread_is_listed_first(owner, author, channel_id):
    newer_channel_id = create_channel(owner)

    submit_thread(author, channel_id)

    assert list_values(owner, "/me/channels", "id", limit=1) == [channel_id, newer_channel_id]


def test_cover_is_the_latest_thread_photo(author, viewer, channel_id):
    media_key = upload_photo(author)
    submit_thread(author, channel_id, media=[{"key": media_key}])
    submit_thread(author, channel_id)

    assert media_key in get_channel(viewer, channel_id)["coverUrl"]


def test_preview_omits_the_thread_of_a_blocked_author(author, viewer, channel_id):
    submit_thread(author, channel_id, media=[{"key": upload_photo(author)}])

    viewer.put(f"/users/{author.user.id}/block")

    channel = get_channel(viewer, channel_id)
    assert (channel["latestThread"], channel["coverUrl"]) == (None, None)
