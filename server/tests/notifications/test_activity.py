from tests.support.clients import list_all_items, list_values
from tests.support.media import upload_photo
from tests.support.posts import submit_comment, submit_post


def list_types(client):
    return list_values(client, "/activity", "type")


def get_unread_count(client):
    return client.get("/activity/unread-count").json["unreadCount"]


def mark_all_read(client):
    client.post("/activity/read", json={"until": list_values(client, "/activity", "createdAt")[0]})


def test_likes_of_one_post_are_grouped_under_the_latest_liker(author, viewer, member, post_id):
    for liker in (viewer, member, author):
        liker.put(f"/posts/{post_id}/like")

    [item] = list_all_items(author, "/activity")

    assert (item["actor"]["handle"], item["otherActorCount"]) == (member.user.handle, 1)


def test_withdrawn_like_leaves_the_activity(author, viewer, post_id):
    viewer.put(f"/posts/{post_id}/like")

    viewer.delete(f"/posts/{post_id}/like")

    assert list_types(author) == []


def test_new_liker_makes_the_group_unread_again(author, viewer, member, post_id):
    viewer.put(f"/posts/{post_id}/like")
    mark_all_read(author)

    member.put(f"/posts/{post_id}/like")

    assert get_unread_count(author) == 1


def test_following_again_does_not_notify_again(author, viewer):
    follow_path = f"/users/{author.user.id}/follow"
    viewer.put(follow_path)
    mark_all_read(author)

    viewer.delete(follow_path)
    viewer.put(follow_path)

    assert get_unread_count(author) == 0


def test_reply_notifies_each_participant_once(author, viewer, member, post_id):
    comment_id = submit_comment(viewer, post_id).json["id"]

    submit_comment(member, post_id, f"@{viewer.user.handle} @{author.user.handle}", parentId=comment_id)

    assert (list_types(viewer), list_types(author)) == (["reply"], ["comment", "comment"])


def test_withdrawn_like_does_not_leave_an_earlier_one_unread(author, viewer, member, post_id):
    viewer.put(f"/posts/{post_id}/like")
    mark_all_read(author)

    member.put(f"/posts/{post_id}/like")
    member.delete(f"/posts/{post_id}/like")

    assert get_unread_count(author) == 0


def test_like_group_does_not_count_a_blocked_member(author, viewer, member, post_id):
    viewer.put(f"/posts/{post_id}/like")
    member.put(f"/posts/{post_id}/like")

    author.put(f"/users/{member.user.id}/block")

    assert list_values(author, "/activity", "otherActorCount") == [0]


def test_own_action_does_not_notify(author, post_id):
    submit_comment(author, post_id, f"@{author.user.handle}")

    assert list_types(author) == []


def test_mention_in_a_comment_notifies(viewer, member, post_id):
    submit_comment(viewer, post_id, f"Look, @{member.user.handle}")

    assert list_types(member) == ["mention"]


def test_mention_in_a_photo_post_notifies(author, member):
    submit_post(author, caption=f"For @{member.user.handle}", media=[{"key": upload_photo(author)}])

    assert list_types(member) == ["mention"]


def test_mention_in_a_held_post_does_not_notify(author, member, image_classifier):
    image_classifier.probability = 0.9

    submit_post(author, caption=f"For @{member.user.handle}", media=[{"key": upload_photo(author)}])

    assert list_types(member) == []


def test_mention_on_the_post_of_a_blocked_member_is_hidden(author, viewer, member, post_id):
    member.put(f"/users/{author.user.id}/block")

    submit_comment(viewer, post_id, f"@{member.user.handle}")

    assert list_types(member) == []


def test_deleted_comment_is_not_counted_as_unread(author, viewer, post_id):
    comment_id = submit_comment(viewer, post_id).json["id"]

    viewer.delete(f"/comments/{comment_id}")

    assert get_unread_count(author) == 0


def test_marking_as_read_leaves_newer_notifications_unread(author, viewer, post_id):
    submit_comment(viewer, post_id)
    [seen_time] = list_values(author, "/activity", "createdAt")
    submit_comment(viewer, post_id)

    assert author.post("/activity/read", json={"until": seen_time}).json == {"unreadCount": 1}
