"""Data that an earlier release stored is served whole after the migrations."""

from pathlib import Path

import pytest
from sqlalchemy import select, text

from bobbin.core.database import db
from bobbin.models.accounts import User
from bobbin.outbox import requeue_outbox_tasks
from dev.databases import migrate_database
from tests.support.clients import create_device_client, list_all_items, list_values
from tests.support.commerce import get_order
from tests.support.database import session
from tests.support.moderation import list_cases

FIXTURE_DIRECTORY = Path(__file__).parents[1] / "fixtures"
# A revision that changes no table has the rows of an earlier one.
FIXTURE_REVISION_BY_REVISION = {"0011": "0010"}


@pytest.fixture
def upgrade_from(app):
    """Rebuilds the test database at a revision, loads that revision's rows and migrates to the latest."""

    def rebuild_and_upgrade(revision):
        session.execute(text("DROP SCHEMA public CASCADE; CREATE SCHEMA public"))
        session.remove()
        # Open connections have prepared statements that refer to the dropped types.
        with app.app_context():
            db.engine.dispose()
        migrate_database(app, revision)
        fixture_revision = FIXTURE_REVISION_BY_REVISION.get(revision, revision)
        session.execute(text((FIXTURE_DIRECTORY / f"revision_{fixture_revision}.sql").read_text()))
        migrate_database(app)

    return rebuild_and_upgrade


def sign_in_as(app, handle):
    return create_device_client(app, session.scalar(select(User).filter_by(handle=handle)))


def test_content_of_revision_0003_is_preserved(app, upgrade_from):
    upgrade_from("0003")

    author = sign_in_as(app, "author")
    [post] = list_all_items(author, "/feed")
    assert (post["caption"], post["media"][0]["altText"]) == ("Stored caption", "Stored alt text")
    assert list_values(author, f"/posts/{post['id']}/comments", "body") == ["Stored comment"]
    assert list_values(author, "/activity", "excerpt") == ["Stored comment"]


def test_order_of_revision_0006_is_preserved(app, upgrade_from):
    upgrade_from("0006")

    buyer = sign_in_as(app, "buyer")
    order = get_order(buyer, list_all_items(buyer, "/orders")[0])
    assert (order["shippingAddress"], order["availableActions"]) == ("18 Alder Street", ["open_dispute"])


def test_message_of_revision_0006_is_preserved(app, upgrade_from):
    upgrade_from("0006")

    buyer = sign_in_as(app, "buyer")
    assert list_all_items(buyer, "/conversations")[0]["lastMessage"]["text"] == "Stored message"


def test_held_media_and_fraud_reports_of_revision_0006_are_queued(app, upgrade_from):
    upgrade_from("0006")

    media_case, user_case = list_cases(sign_in_as(app, "moderator"))

    assert [item["status"] for item in media_case["snapshot"]["media"]] == ["held"]
    assert (user_case["owner"]["handle"], user_case["reports"][0]["note"]) == ("buyer", "-70")


@pytest.mark.parametrize("revision", ["0010", "0011"])
def test_links_of_a_post_are_preserved(app, upgrade_from, revision):
    upgrade_from(revision)

    [post] = list_all_items(sign_in_as(app, "potter"), "/feed")

    assert (post["project"]["title"], post["product"]["title"]) == ("Stored project", "Moon jar")


@pytest.mark.parametrize("revision", ["0010", "0011"])
def test_product_is_found_by_its_description(app, upgrade_from, revision):
    upgrade_from(revision)

    assert list_values(sign_in_as(app, "potter"), "/search/products", "title", text="celadon") == ["Moon jar"]


@pytest.mark.parametrize("revision", ["0010", "0011"])
def test_unsent_email_is_sent(upgrade_from, inbox, revision):
    upgrade_from(revision)

    requeue_outbox_tasks()

    assert [email.subject for email in inbox.emails] == ["Stored subject"]
