from uuid import uuid4

from tests.support.factories import KNITTING_ID
from tests.support.media import upload_photo


def submit_post(client, **fields):
    body = {"idempotencyKey": uuid4().hex, "hobbyId": KNITTING_ID, "caption": "A caption", **fields}
    return client.post("/posts", json=body)


def edit_post(client, post_id, **fields):
    return client.put(f"/posts/{post_id}", json={"hobbyId": KNITTING_ID, "caption": "Edited", "altTexts": [], **fields})


def create_photo_post(client, content=None):
    """Post one photo and return the post as its author sees it after processing."""
    post_id = submit_post(client, media=[{"key": upload_photo(client, content)}]).json["id"]
    return client.get(f"/posts/{post_id}").json


def submit_comment(client, post_id, body="A comment", **fields):
    return client.post(f"/posts/{post_id}/comments", json={"idempotencyKey": uuid4().hex, "body": body, **fields})


def create_collection(moderator, *post_ids):
    collection_id = moderator.post("/collections", json={"title": "Winter projects"}).json["id"]
    for post_id in post_ids:
        moderator.put(f"/collections/{collection_id}/posts/{post_id}")
    return collection_id
