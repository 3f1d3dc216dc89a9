import pytest
from sqlalchemy import Text, cast, select

from bobbin.core.database import db
from bobbin.core.encryption import decrypt_text
from bobbin.models.media import Media
from bobbin.models.payouts import Payout
from tests.support.channels import create_channel, submit_thread
from tests.support.clients import list_all_items, list_values
from tests.support.commerce import (
    create_listed_product,
    deliver_order,
    get_order,
    open_shop,
    submit_address,
    submit_order,
    submit_payout_account,
    submit_review,
)
from tests.support.database import session
from tests.support.media import upload_photo
from tests.support.messaging import open_conversation, send_message
from tests.support.moderation import decide_case, list_cases, submit_appeal, submit_dispute, submit_report
from tests.support.posts import create_photo_post, submit_comment, submit_post
from tests.support.privacy import advance_days, delete_account, download_export
from tests.support.projects import submit_project
from tests.support.tokens import (
    buy_and_unlock,
    buy_tokens,
    download_content,
    list_contents,
    run_reconciliation,
    send_tokens,
    submit_token_product,
    upload_download,
)

# Every personal value of `member_with_data` contains this.
MARKER = "zebulon"


@pytest.fixture
def erase_account(time_machine):
    def delete_and_wait(client, **fields):
        delete_account(client, **fields)
        advance_days(time_machine, 30)

    return delete_and_wait


@pytest.fixture
def member_with_data(create_member, buyer, seller, product_id, moderator, channel_id):
    """A member who has used every feature that stores their email address, name, street address or files."""
    member = open_shop(create_member(handle=MARKER, display_name="Zebulon Quill", bio="Zebulon’s bio"))
    submit_payout_account(member, holderName="Zebulon Quill")
    member.put("/me/avatar", json={"key": upload_photo(member)})
    upload_photo(member)
    create_photo_post(member)
    member.put(f"/channels/{channel_id}/membership")
    submit_thread(member, channel_id, media=[{"key": upload_photo(member), "altText": "Zebulon at work"}])
    submit_token_product(member, upload_download(member), title="Glazes by Zebulon")
    submit_address(member, name="Zebulon Quill", streetAddress="1 Zebulon Road")
    submit_review(member, deliver_order(member, seller, submit_order(member, seller, product_id).json))
    deliver_order(buyer, member, submit_order(buyer, member, create_listed_product(member)).json)
    buy_tokens(member)
    send_tokens(member, buyer, 10, note="From Zebulon")
    conversation_id = open_conversation(member, buyer)
    message = send_message(member, conversation_id, "I’m Zebulon", imageKey=upload_photo(member))["data"]
    submit_report(buyer, "message", message["id"])
    submit_report(buyer, "user", member.user.id, note="Zebulon is rude")
    decide_case(moderator, list_cases(moderator)[1], "hide", note="Dear Zebulon")
    submit_appeal(member, "Regards, Zebulon")
    create_channel(member, buyer, description="Run by Zebulon")
    submit_post(member, projectId=submit_project(member, title="Zebulon’s jar").json["id"])
    member.post("/me/export")
    return member


def read_column_text(column):
    """Return all values of `column` as one lowercase string, decrypted if necessary."""
    if column.name.startswith("encrypted_"):
        texts = [decrypt_text(value) for value in session.scalars(select(column)) if value]
    else:
        texts = [value for value in session.scalars(select(cast(column, Text))) if value]
    return " ".join(texts).lower()


def list_marked_columns(app):
    columns = [column for table in db.metadata.tables.values() for column in table.columns]
    with app.app_context():
        return {str(column) for column in columns if MARKER in read_column_text(column)}


def test_no_personal_value_is_left_in_the_database(app, member_with_data, erase_account):
    assert {"orders.shipping_address", "moderation_cases.encrypted_snapshot"} < list_marked_columns(app)

    erase_account(member_with_data)

    assert list_marked_columns(app) == set()


def test_no_file_is_left_in_storage(member_with_data, erase_account, settings):
    user_id = member_with_data.user.id
    directory_names = [str(user_id), *session.scalars(select(Media.key).filter_by(uploader_id=user_id))]

    def list_files():
        return [path for name in directory_names for path in settings.storage_directory.glob(f"*/{name}/**/*")]

    assert list_files() != []

    erase_account(member_with_data)

    assert list_files() == []


def test_ledgers_reconcile_after_the_erasure(app, member_with_data, erase_account):
    erase_account(member_with_data)

    assert run_reconciliation(app).exit_code == 0


def test_post_stays_under_an_anonymous_author(author, viewer, post_id, erase_account):
    erase_account(author)

    [post] = list_all_items(viewer, "/feed")
    assert (post["id"], post["author"]["displayName"]) == (post_id, "Former member")
    assert post["author"]["id"] != str(author.user.id)


def test_anonymous_author_has_no_profile(author, viewer, post_id, erase_account):
    erase_account(author)

    [anonymous_author] = list_values(viewer, "/feed", "author")
    assert viewer.get(f"/users/{anonymous_author['id']}").status_code == 404


def test_posts_and_threads_are_deleted_on_request(author, viewer, post_id, thread_id, erase_account):
    erase_account(author, shouldDeletePosts=True)

    assert [viewer.get(path).status_code for path in (f"/posts/{post_id}", f"/threads/{thread_id}")] == [404, 404]


def test_counts_drop_with_deleted_likes_and_comments(member, viewer, post_id, erase_account):
    member.put(f"/posts/{post_id}/like")
    submit_comment(member, post_id)

    erase_account(member, shouldDeletePosts=True)

    post = viewer.get(f"/posts/{post_id}").json
    assert (post["likeCount"], post["commentCount"]) == (0, 0)


def test_order_stays_without_the_name_and_address(buyer, seller, delivered_order, erase_account):
    erase_account(buyer)

    order = get_order(seller, delivered_order)
    assert order["totalMinor"] == 12900
    assert (order["counterpart"]["displayName"], order["shippingAddress"]) == ("Former member", None)


def test_buyer_keeps_a_download_of_a_deleted_seller(buyer, seller, erase_account):
    product = submit_token_product(seller, upload_download(seller)).json
    buy_and_unlock(buyer, product["id"])

    erase_account(seller)

    assert download_content(buyer, list_contents(buyer, product)[0]["id"]) == b"First edition"


def test_payout_account_stays_until_the_final_payout_is_sent(seller, delivered_order, gateway, erase_account):
    gateway.payout_status = "pending"

    erase_account(seller)

    assert session.scalar(select(Payout.encrypted_account_ref)) is not None


def test_open_dispute_keeps_its_evidence(buyer, seller, shipped_order, erase_account):
    submit_dispute(buyer, shipped_order)

    erase_account(buyer)

    order = get_order(seller, shipped_order)
    assert (order["dispute"]["description"], order["trackingNo"]) == ("Cracked rim", "PK 4417")


def test_export_of_another_member_does_not_identify_an_anonymous_comment(member, author, post_id, erase_account):
    submit_comment(member, post_id)

    erase_account(member)

    assert str(member.user.id).encode() not in download_export(author).read("data/notifications.json")
