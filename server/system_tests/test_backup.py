"""Follows "Backup and restore" in docs/deployment.md."""

import subprocess

from dev.databases import create_database_if_missing, drop_database
from system_tests.clients import wait_until_published
from tests.support.media import download_image
from tests.support.messaging import build_message_draft, list_message_texts, open_conversation
from tests.support.posts import create_photo_post


def test_backup_restores_rows_photos_and_encrypted_messages(deployment, member, other_member, tmp_path):
    post = wait_until_published(member, create_photo_post(member)["id"])
    conversation_id = open_conversation(member, other_member)
    with member.connect_socket() as socket:
        socket.call("message:send", build_message_draft(conversation_id, "Backed up"))
    database_url, dump_path = deployment.database_url, tmp_path / "bobbin.dump"
    subprocess.run(["pg_dump", "--format=custom", f"--file={dump_path}", database_url], check=True)
    content_by_key = {item.key: item.get()["Body"].read() for item in deployment.bucket.objects.all()}
    drop_database(database_url)
    deployment.bucket.objects.delete()

    create_database_if_missing(database_url)
    subprocess.run(
        ["pg_restore", "--no-owner", "--single-transaction", f"--dbname={database_url}", dump_path], check=True
    )
    for key, content in content_by_key.items():
        deployment.bucket.put_object(Key=key, Body=content)
    deployment.wait_until_ready()

    assert member.get(f"/posts/{post['id']}").json == post
    assert download_image(member, post["media"][0]["image"]["largeUrl"]).size == (400, 300)
    assert list_message_texts(other_member, conversation_id) == ["Backed up"]
