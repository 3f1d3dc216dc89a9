from functools import partial
from uuid import uuid4

import pytest

from tests.support.clients import get_error, list_all_items, list_values, run_concurrently
from tests.support.commerce import add_to_cart, get_product, submit_review
from tests.support.messaging import create_group, list_message_texts, send_message
from tests.support.moderation import decide_case, get_case, list_cases, submit_report
from tests.support.posts import submit_comment


def test_third_report_removes_a_post_from_feeds(member, post_id, send_reports):
    send_reports("post", post_id)

    assert list_all_items(member, "/feed") == []


def test_three_reports_are_queued_as_one_held_case(moderator, post_id, send_reports):
    send_reports("post", post_id)

    [case] = list_cases(moderator)
    assert (case["state"], case["openReportCount"]) == ("held", 3)


def test_two_reports_hide_nothing(member, post_id, send_reports):
    send_reports("post", post_id, reporter_count=2)

    assert list_values(member, "/feed", "id") == [post_id]


def test_repeated_report_counts_once(viewer, moderator, post_id, post_case):
    submit_report(viewer, "post", post_id)

    assert get_case(moderator, post_case)["openReportCount"] == 1


def test_concurrent_reports_hide_the_post(create_member, moderator, post_id):
    run_concurrently([partial(submit_report, create_member(), "post", post_id) for _ in range(3)])

    assert [case["state"] for case in list_cases(moderator)] == ["held"]


def test_author_sees_their_held_post(author, post_id, send_reports):
    send_reports("post", post_id)

    assert author.get(f"/posts/{post_id}").json["moderationState"] == "held"


def test_own_content_cannot_be_reported(author, post_id):
    assert get_error(submit_report(author, "post", post_id)) == (422, "invalid_request")


@pytest.mark.parametrize(
    "target_type", ["post", "comment", "thread", "user", "product", "review", "message", "project"]
)
def test_unknown_item_cannot_be_reported(member, target_type):
    assert submit_report(member, target_type, uuid4()).status_code == 404


def test_message_of_another_conversation_cannot_be_reported(member, sender, conversation_id):
    message = send_message(sender, conversation_id)["data"]

    assert submit_report(member, "message", message["id"]).status_code == 404


def test_held_comment_leaves_the_list_and_the_count(member, viewer, post_id, send_reports):
    send_reports("comment", submit_comment(member, post_id).json["id"])

    assert list_all_items(viewer, f"/posts/{post_id}/comments") == []
    assert viewer.get(f"/posts/{post_id}").json["commentCount"] == 0


def test_held_comment_with_replies_is_an_empty_placeholder(member, viewer, post_id, send_reports):
    comment_id = submit_comment(member, post_id).json["id"]
    submit_comment(viewer, post_id, parentId=comment_id)

    send_reports("comment", comment_id)

    [comment] = list_all_items(viewer, f"/posts/{post_id}/comments")
    assert (comment["author"], comment["body"]) == (None, "")


def test_held_thread_is_not_found(viewer, thread_id, send_reports):
    send_reports("thread", thread_id)

    assert viewer.get(f"/threads/{thread_id}").status_code == 404


def test_held_profile_shows_only_its_handle(create_member, viewer, send_reports):
    user = create_member(display_name="Rude name", bio="Rude bio").user

    send_reports("user", user.id)

    profile = viewer.get(f"/users/{user.id}").json
    assert (profile["displayName"], profile["bio"]) == (user.handle, "")


def test_held_product_leaves_the_marketplace(buyer, product_id, send_reports):
    send_reports("product", product_id)

    assert list_all_items(buyer, "/products") == []
    assert buyer.get(f"/products/{product_id}").status_code == 404


def test_held_product_leaves_carts(buyer, product_id, send_reports):
    add_to_cart(buyer, product_id)

    send_reports("product", product_id)

    assert buyer.get("/cart").json["groups"] == []


def test_held_review_leaves_the_list_and_the_rating(buyer, viewer, product_id, delivered_order, send_reports):
    send_reports("review", submit_review(buyer, delivered_order).json["id"])

    assert list_all_items(viewer, f"/products/{product_id}/reviews") == []
    assert get_product(viewer, product_id)["ratingCounts"] == [0, 0, 0, 0, 0]


def test_held_message_has_no_text(create_member, sender):
    readers = [create_member() for _ in range(3)]
    group_id = create_group(sender, *readers)
    message = send_message(sender, group_id, "Rude")["data"]

    for reader in readers:
        submit_report(reader, "message", message["id"])

    assert list_message_texts(readers[0], group_id) == [""]


def test_dismissed_reporters_cannot_hide_the_item_again(member, moderator, post_id, send_reports):
    reporters = send_reports("post", post_id)
    decide_case(moderator, list_cases(moderator)[0], "dismiss")

    for reporter in reporters:
        submit_report(reporter, "post", post_id)

    assert list_values(member, "/feed", "id") == [post_id]


def test_three_other_members_hide_a_dismissed_item_again(member, moderator, post_id, post_case, send_reports):
    decide_case(moderator, post_case, "dismiss")

    send_reports("post", post_id)

    assert list_all_items(member, "/feed") == []
