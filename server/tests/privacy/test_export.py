import json
from pathlib import Path

from PIL import Image

from bobbin.privacy.exported_data import QUERY_BY_FILE_NAME
from tests.support.factories import BlockFactory
from tests.support.messaging import send_message
from tests.support.moderation import decide_case
from tests.support.posts import create_photo_post
from tests.support.privacy import advance_days, download_export
from tests.support.tokens import submit_token_product, upload_download


def read_records(archive, name):
    return json.loads(archive.read(f"data/{name}.json"))


def read_all_text(archive):
    return "".join(archive.read(name).decode() for name in archive.namelist() if name.startswith("data/"))


def test_export_contains_a_post_with_its_photo(author):
    post = create_photo_post(author)

    archive = download_export(author)

    assert [record["caption"] for record in read_records(archive, "posts")] == [post["caption"]]
    assert Image.open(archive.open(f"files/{post['media'][0]['key']}.webp")).size == (400, 300)


def test_export_contains_decrypted_messages(sender, recipient, conversation_id):
    send_message(sender, conversation_id, "مرحبا")
    send_message(recipient, conversation_id, "Hello")

    archive = download_export(sender)

    assert read_records(archive, "sent_messages")[0]["text"] == "مرحبا"
    assert read_records(archive, "received_messages")[0]["text"] == "Hello"


def test_file_name_allows_no_path_traversal(seller):
    content = upload_download(seller, title="../../Recipes.pdf")
    submit_token_product(seller, content)

    [name] = [name for name in download_export(seller).namelist() if name.endswith(".pdf")]

    assert Path(name).parent == Path("files")


def test_export_names_no_reporter_blocker_or_moderator(author, viewer, moderator, post_case):
    BlockFactory(blocker_id=viewer.user.id, blocked_id=author.user.id)
    decide_case(moderator, post_case, "hide")

    exported_text = read_all_text(download_export(author))

    private_values = [str(viewer.user.id), str(moderator.user.id), "Same link everywhere"]
    assert [value for value in private_values if value in exported_text] == []


def test_export_of_a_seller_has_no_address_of_a_buyer(seller, paid_order):
    exported_text = read_all_text(download_export(seller))

    assert paid_order["number"] in exported_text
    assert "Alder" not in exported_text


def test_export_has_nothing_of_unrelated_members(member, delivered_order, post_id, thread_id, sender, conversation_id):
    send_message(sender, conversation_id)

    archive = download_export(member)

    assert {name for name in QUERY_BY_FILE_NAME if read_records(archive, name)} == {
        "account",
        "devices",
        "hobbies",
        "exports",
    }


def test_export_needs_a_signature(member, anonymous):
    member.post("/me/export")

    assert anonymous.get(member.get("/me/export/url").json["url"].split("?")[0]).status_code == 403


def test_lost_preparation_is_enqueued_again(member, worker, time_machine):
    worker.stop()
    member.post("/me/export")
    worker.start()

    advance_days(time_machine, 1)

    assert member.get("/me/export").json["export"]["status"] == "ready"


def test_export_is_deleted_after_a_week(member, settings, time_machine):
    archive_pattern = f"exports/{member.user.id}/*"
    member.post("/me/export")
    assert list(settings.storage_directory.glob(archive_pattern)) != []

    advance_days(time_machine, 7)

    assert member.get("/me/export").json["export"] is None
    assert list(settings.storage_directory.glob(archive_pattern)) == []
