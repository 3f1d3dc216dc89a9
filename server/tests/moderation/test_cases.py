import pytest

from bobbin.media.relocation import requeue_relocations
from bobbin.models.accounts import UserRole
from tests.support.clients import get_error, list_all_items, list_values
from tests.support.database import update_row
from tests.support.messaging import send_message
from tests.support.moderation import decide_case, get_case, list_cases, list_notices, submit_report
from tests.support.posts import create_photo_post
from tests.support.tokens import buy_and_unlock, download_content, list_contents, submit_token_product, upload_download


@pytest.mark.parametrize("path", ["/moderation/cases?queue=reports", "/moderation/counts", "/moderation/log"])
def test_member_cannot_read_the_queue(member, path):
    assert get_error(member.get(path)) == (403, "forbidden")


def test_member_cannot_decide(member, post_case):
    assert get_error(decide_case(member, post_case, "hide")) == (403, "forbidden")


def test_moderator_gets_no_case_about_their_own_post(author, post_case):
    update_row(author.user, role=UserRole.MODERATOR)

    assert list_cases(author) == []


def test_moderator_cannot_decide_a_case_about_their_own_post(author, post_case):
    update_row(author.user, role=UserRole.MODERATOR)

    assert decide_case(author, post_case, "dismiss").status_code == 404


def test_snapshot_is_kept_after_the_deletion_of_the_post(author, moderator, post_id, post_case):
    author.delete(f"/posts/{post_id}")

    case = get_case(moderator, post_case)
    assert (case["snapshot"]["text"], case["currentContent"]["text"]) == ("Out of the kiln #pottery", "")


def test_moderator_sees_a_reported_message_and_the_five_before_it(moderator, sender, recipient, conversation_id):
    messages = [send_message(sender, conversation_id, str(index))["data"] for index in range(8)]

    submit_report(recipient, "message", messages[6]["id"])

    case = get_case(moderator, list_cases(moderator)[0])
    assert [message["text"] for message in case["previousMessages"]] == ["1", "2", "3", "4", "5"]
    assert case["snapshot"]["text"] == "6"


def test_dismiss_restores_a_held_post(member, moderator, post_id, send_reports):
    send_reports("post", post_id)

    decide_case(moderator, list_cases(moderator)[0], "dismiss")

    assert list_values(member, "/feed", "id") == [post_id]


def test_dismiss_removes_the_case_from_the_queue(moderator, post_id, send_reports):
    send_reports("post", post_id)

    decide_case(moderator, list_cases(moderator)[0], "dismiss")

    assert list_cases(moderator) == []


def test_dismiss_does_not_restore_a_deleted_post(author, member, moderator, post_id, send_reports):
    send_reports("post", post_id)
    author.delete(f"/posts/{post_id}")

    decide_case(moderator, list_cases(moderator)[0], "dismiss")

    assert list_all_items(member, "/feed") == []


def test_reopen_reverses_a_dismissal(moderator, post_id, send_reports):
    send_reports("post", post_id)
    [case] = list_cases(moderator)
    decide_case(moderator, case, "dismiss")

    decide_case(moderator, case, "reopen")

    assert [(case["state"], case["openReportCount"]) for case in list_cases(moderator)] == [("held", 3)]


def test_decided_case_refuses_the_same_decision(moderator, post_case):
    decide_case(moderator, post_case, "hide")

    assert get_error(decide_case(moderator, post_case, "hide")) == (409, "case_changed")


@pytest.fixture
def photo_url(author, viewer):
    """The public URL of a reported post's photo."""
    post = create_photo_post(author)
    submit_report(viewer, "post", post["id"])
    return post["media"][0]["image"]["largeUrl"]


def test_hide_stops_the_public_url(anonymous, moderator, photo_url):
    decide_case(moderator, list_cases(moderator)[0], "hide")

    assert anonymous.get(photo_url).status_code == 404


def test_restore_makes_the_public_url_available_again(anonymous, moderator, photo_url):
    [case] = list_cases(moderator)
    decide_case(moderator, case, "hide")

    decide_case(moderator, case, "restore")

    assert anonymous.get(photo_url).status_code == 200


def test_lost_relocation_is_enqueued_again(anonymous, moderator, photo_url, worker):
    worker.stop()
    decide_case(moderator, list_cases(moderator)[0], "hide")
    worker.start()

    requeue_relocations()

    assert anonymous.get(photo_url).status_code == 404


def test_notice_has_the_reason_and_note(author, moderator, post_case):
    decide_case(moderator, post_case, "hide", note="Post it once, please")

    assert [(notice["reason"], notice["note"]) for notice in list_notices(author)] == [("spam", "Post it once, please")]


def test_notice_reaches_the_authors_activity(author, moderator, post_case):
    decide_case(moderator, post_case, "hide")

    assert list_values(author, "/activity", "type") == ["moderation"]


def test_notice_email_names_the_rule(moderator, post_case, inbox):
    decide_case(moderator, post_case, "hide")

    assert "rule against spam" in inbox.emails[0].text


def test_log_records_an_action_and_its_reversal(moderator, post_case):
    decide_case(moderator, post_case, "hide")
    decide_case(moderator, post_case, "restore")

    entries = list_all_items(moderator, "/moderation/log")

    assert [(entry["type"], entry["isReversed"]) for entry in entries] == [("restore", False), ("hide", True)]


def test_case_counts_the_earlier_penalties_of_its_owner(author, viewer, moderator, post_case):
    decide_case(moderator, post_case, "hide")

    submit_report(viewer, "user", author.user.id)

    assert [case["penaltyCount"] for case in list_cases(moderator)] == [1]


def test_edit_of_a_hidden_profile_is_queued(member, viewer, moderator):
    submit_report(viewer, "user", member.user.id)
    decide_case(moderator, list_cases(moderator)[0], "hide")

    member.put("/me/profile", json={"displayName": "Kind name", "handle": "kind", "bio": ""})

    assert [get_case(moderator, case)["currentContent"]["title"] for case in list_cases(moderator)] == ["Kind name"]


def test_hidden_download_leaves_the_library(buyer, seller, moderator):
    product = submit_token_product(seller, upload_download(seller)).json
    buy_and_unlock(buyer, product["id"])
    [content] = list_contents(buyer, product)
    submit_report(buyer, "product", product["id"])

    decide_case(moderator, list_cases(moderator)[0], "hide")

    assert (list_all_items(buyer, "/me/library"), download_content(buyer, content["id"])) == ([], None)
