import pytest

from tests.support.channels import submit_channel, submit_thread
from tests.support.clients import get_error, list_all_items
from tests.support.commerce import submit_product, submit_review, submit_shipping_option, submit_shop
from tests.support.media import upload_photo
from tests.support.moderation import decide_case, list_cases
from tests.support.posts import edit_post, submit_comment, submit_post
from tests.support.tokens import submit_token_product, upload_download

BLOCKED_TEXT = "Buy followers here"


@pytest.mark.parametrize(
    "caption",
    [
        "butt joint",
        "bastard file",
        "nude colour yarn",
        "hilo negro",
        "garden hoe",
        "Scunthorpe",
        "faggot stitch",
        "cono de hilo",
    ],
)
def test_craft_terms_are_published(author, caption):
    assert submit_post(author, caption=caption).json["status"] == "published"


@pytest.mark.parametrize(
    "caption",
    [
        "BUY  followers!",
        "#porn",
        "pórn",
        "po\u200brn",
        "\uff50\uff4f\uff52\uff4e",
        "A bastard file, you bastard",
        "سـكـس",
    ],
)
def test_blocked_phrase_is_found_after_normalization(author, caption):
    assert submit_post(author, caption=caption).json["status"] == "hidden"


def test_flagged_post_is_queued_with_its_phrase(author, moderator):
    submit_post(author, caption=BLOCKED_TEXT)

    assert [case["reports"][0]["note"] for case in list_cases(moderator)] == ["buy followers"]


def test_flagged_post_stays_hidden_when_its_photo_passes(author, viewer):
    submit_post(author, media=[{"key": upload_photo(author), "altText": BLOCKED_TEXT}])

    assert list_all_items(viewer, "/feed") == []


def test_edit_is_filtered(author, post_id):
    assert edit_post(author, post_id, caption=BLOCKED_TEXT).json["status"] == "hidden"


def test_removing_the_phrase_releases_the_post(author, post_id):
    edit_post(author, post_id, caption=BLOCKED_TEXT)

    assert edit_post(author, post_id, caption="Glazed").json["status"] == "published"


def test_removing_the_phrase_closes_the_case(author, moderator, post_id):
    edit_post(author, post_id, caption=BLOCKED_TEXT)

    edit_post(author, post_id, caption="Glazed")

    assert list_cases(moderator) == []


def test_edit_does_not_release_a_reported_post(author, post_id, send_reports):
    send_reports("post", post_id)

    assert edit_post(author, post_id, caption="Glazed").json["status"] == "hidden"


def test_approved_phrase_is_not_held_again(author, moderator, post_id):
    edit_post(author, post_id, caption=BLOCKED_TEXT)
    decide_case(moderator, list_cases(moderator)[0], "dismiss")

    assert edit_post(author, post_id, caption=f"Never {BLOCKED_TEXT}").json["status"] == "published"


def test_flagged_comment_notifies_nobody(author, member, post_id):
    comment = submit_comment(member, post_id, BLOCKED_TEXT).json

    assert comment["moderationState"] == "held"
    assert list_all_items(author, "/activity") == []


def test_thread_is_held(author, channel_id):
    assert submit_thread(author, channel_id, title=BLOCKED_TEXT).json["status"] == "hidden"


def test_product_is_held(seller):
    assert submit_product(seller, description=BLOCKED_TEXT).json["moderationState"] == "held"


def test_file_name_holds_its_product(seller):
    assert submit_token_product(seller, upload_download(seller, title=BLOCKED_TEXT)).json["moderationState"] == "held"


def test_review_is_held(buyer, delivered_order):
    assert submit_review(buyer, delivered_order, body=BLOCKED_TEXT).json["moderationState"] == "held"


def test_handle_is_refused_with_its_phrase(member):
    response = member.put("/me/profile", json={"displayName": "Deals", "handle": "buy_followers", "bio": ""})

    assert (response.json["code"], response.json["fields"]) == ("text_not_allowed", {"handle": "buy followers"})


@pytest.mark.parametrize("submit_name", [submit_channel, submit_shop, submit_shipping_option])
def test_name_is_refused(seller, submit_name):
    assert get_error(submit_name(seller, name=BLOCKED_TEXT)) == (422, "text_not_allowed")


def test_operator_extends_the_blocklist(author, settings, tmp_path):
    settings.blocklist_path = tmp_path / "blocklist.txt"
    settings.blocklist_path.write_bytes("\ufeff偽物\r\n\r\n".encode())

    assert submit_post(author, caption="これは偽物です").json["status"] == "hidden"


def test_operator_extends_the_allowlist(author, settings, tmp_path):
    settings.allowlist_path = tmp_path / "allowlist.txt"
    settings.allowlist_path.write_text("never buy followers")

    assert submit_post(author, caption="Never buy followers").json["status"] == "published"
