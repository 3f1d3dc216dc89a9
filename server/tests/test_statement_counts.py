"""No read takes more than five SQL statements, however many items it returns."""

from bobbin.trending.tasks import refresh_trends
from dev.statements import record_statements
from tests.support.posts import create_collection, create_photo_post, submit_comment, submit_post

MAX_STATEMENT_COUNT = 5
ITEM_COUNT = MAX_STATEMENT_COUNT + 1


def count_statements(client, path):
    with record_statements() as statements:
        assert client.get(path).status_code == 200
    return len(statements)


def test_reads_stay_within_the_statement_limit(author, moderator, create_member, post_id):
    comment_id = submit_comment(author, post_id).json["id"]
    member_post_ids = []
    for index in range(ITEM_COUNT):
        member = create_member()
        member_post_ids.append(submit_post(member, caption=f"#pottery #pottery{index}").json["id"])
        create_photo_post(author)
        member.put(f"/posts/{post_id}/like")
        member.put(f"/users/{author.user.id}/follow")
        author.put(f"/users/{member.user.id}/follow")
        author.put(f"/posts/{member_post_ids[-1]}/bookmark")
        submit_comment(member, post_id)
        submit_comment(member, post_id, parentId=comment_id)
        submit_post(create_member())
        collection_id = create_collection(moderator, *member_post_ids)
    refresh_trends()
    paths = [
        "/activity",
        "/activity/unread-count",
        "/collections",
        "/feed/following",
        "/me/blocks",
        "/me/bookmarks",
        "/posts?hashtag=pottery",
        "/search/hashtags?text=pot",
        "/search/related-hobbies?text=pot",
        "/search/users?text=member",
        "/trending",
        "/trending/creators",
        f"/collections/{collection_id}",
        f"/collections/{collection_id}/posts",
        f"/comments/{comment_id}",
        f"/comments/{comment_id}/replies",
        f"/posts/{post_id}/comments",
        f"/posts/{post_id}/likes",
        *(f"/users/{author.user.id}{suffix}" for suffix in ("", "/posts", "/followers", "/following")),
    ]

    assert [path for path in paths if count_statements(author, path) > MAX_STATEMENT_COUNT] == []
