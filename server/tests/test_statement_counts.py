"""The number of SQL statements has a limit, and does not grow with the number of items."""

from bobbin.trending.tasks import refresh_trends
from dev.statements import record_statements
from tests.support.channels import create_channel, submit_reply, submit_thread
from tests.support.clients import connect_socket
from tests.support.commerce import (
    add_to_cart,
    build_confirmation,
    create_listed_product,
    deliver_order,
    pay_order,
    submit_order,
    submit_review,
)
from tests.support.media import upload_photo
from tests.support.messaging import build_message_draft, create_group, open_conversation, send_message
from tests.support.posts import create_collection, create_photo_post, submit_comment, submit_post
from tests.support.tokens import buy_and_unlock, create_token_product, submit_token_product, upload_download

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


def test_channel_reads_stay_within_the_statement_limit(author, create_member, channel_id, thread_id):
    for _ in range(ITEM_COUNT):
        member = create_member()
        member.put(f"/channels/{channel_id}/membership")
        submit_thread(member, channel_id, media=[{"key": upload_photo(member)}])
        submit_thread(member, create_channel(member, author))
        submit_reply(member, thread_id)
        create_channel(member)
    paths = [
        "/channels?hobbyId=1",
        "/channels/suggested",
        "/me/channels",
        "/search/channels?text=channel",
        *(f"/channels/{channel_id}{suffix}" for suffix in ("", "/members", "/threads")),
    ]

    assert [path for path in paths if count_statements(author, path) > MAX_STATEMENT_COUNT] == []


def test_thread_with_twenty_replies_stays_within_the_statement_limit(member, thread_id):
    for _ in range(20):
        submit_reply(member, thread_id)

    counts = [count_statements(member, f"/threads/{thread_id}{suffix}") for suffix in ("", "/comments")]

    assert sum(counts) <= MAX_STATEMENT_COUNT


def test_nested_reply_takes_at_most_ten_statements(member, viewer, thread_id, worker):
    parent_id = submit_reply(viewer, thread_id).json["id"]
    worker.stop()

    with record_statements() as statements:
        assert submit_reply(member, thread_id, f"@{viewer.user.handle} Agreed", parentId=parent_id).status_code == 200

    assert len(statements) <= 10


def test_conversation_reads_stay_within_the_statement_limit(sender, create_member):
    members = [create_member() for _ in range(ITEM_COUNT)]
    group_id = create_group(sender, *members)
    for member in members:
        send_message(member, group_id, imageKey=upload_photo(member))
        send_message(member, open_conversation(member, sender))
    paths = [f"/conversations{suffix}" for suffix in ("", "/unread-count", f"/{group_id}", f"/{group_id}/messages")]

    assert [path for path in paths if count_statements(sender, path) > MAX_STATEMENT_COUNT] == []


def test_message_to_a_group_takes_at_most_eight_statements(sender, create_member, post_id):
    group_id = create_group(sender, *(create_member() for _ in range(ITEM_COUNT)))
    socket = connect_socket(sender)

    with record_statements() as statements:
        assert "data" in socket.emit("message:send", build_message_draft(group_id, postId=post_id), callback=True)

    assert len(statements) <= 8


def test_marketplace_reads_stay_within_four_statements(buyer, seller, create_seller):
    product_id = create_listed_product(seller, stock=ITEM_COUNT + 1)
    for _ in range(ITEM_COUNT):
        order = deliver_order(buyer, seller, submit_order(buyer, seller, product_id).json)
        submit_review(buyer, order)
        buyer.put(f"/products/{create_listed_product(seller)}/bookmark")
        add_to_cart(buyer, create_listed_product(create_seller()))
    buyer_paths = [
        "/cart",
        "/me/product-bookmarks",
        "/orders",
        "/products?ownHobbies=false",
        "/search/products?text=moon",
        f"/orders/{order['id']}",
        *(f"/products/{product_id}{suffix}" for suffix in ("", "/reviews")),
        *(f"/shops/{seller.shop_id}{suffix}" for suffix in ("", "/products", "/reviews", "/rating")),
    ]
    reads = [(buyer, path) for path in buyer_paths] + [
        (seller, f"/seller/{name}") for name in ("shop", "products", "orders")
    ]

    assert [path for client, path in reads if count_statements(client, path) > 4] == []


def test_adding_to_the_cart_takes_at_most_eight_statements(buyer, product_id):
    with record_statements() as statements:
        assert add_to_cart(buyer, product_id).status_code == 200

    assert len(statements) <= 8


def test_checkout_through_to_paid_takes_at_most_35_statements(app, anonymous, buyer, seller, worker):
    for index in range(ITEM_COUNT):
        add_to_cart(buyer, create_listed_product(seller, stock=1 + index % 2))
    worker.stop()

    with record_statements() as statements:
        order = buyer.post("/orders", json=build_confirmation(buyer, seller)).json
        anonymous.get(order["paymentUrl"])
        assert pay_order(app, order).status_code == 200

    assert len(statements) <= 35


def test_token_reads_stay_within_six_statements(buyer, seller):
    product_id = submit_token_product(seller, *(upload_download(seller) for _ in range(ITEM_COUNT))).json["id"]
    for _ in range(ITEM_COUNT):
        buy_and_unlock(buyer, create_token_product(seller))
    buyer_paths = ["/me/library", "/tokens/history", "/tokens/wallet", f"/products/{product_id}/contents"]
    seller_paths = ["/seller/analytics?days=90", "/seller/payouts", "/seller/payouts/next"]
    reads = [(buyer, path) for path in buyer_paths] + [(seller, path) for path in seller_paths]

    assert [path for client, path in reads if count_statements(client, path) > 6] == []


def test_moderation_queue_takes_at_most_eight_statements(moderator, author, send_reports):
    for _ in range(ITEM_COUNT):
        send_reports("post", submit_post(author).json["id"])

    assert count_statements(moderator, "/moderation/cases?queue=reports") <= 8
