from uuid import uuid4

from tests.support.factories import KNITTING_ID


def submit_channel(client, **fields):
    body = {"hobbyId": KNITTING_ID, "name": f"Channel {uuid4().hex}", "description": "", **fields}
    return client.post("/channels", json=body)


def create_channel(owner, *members, **fields):
    channel_id = submit_channel(owner, **fields).json["id"]
    for member in members:
        member.put(f"/channels/{channel_id}/membership")
    return channel_id


def submit_thread(client, channel_id, **fields):
    body = {"idempotencyKey": uuid4().hex, "title": "A title", "body": "A body", **fields}
    return client.post(f"/channels/{channel_id}/threads", json=body)


def submit_reply(client, thread_id, body="A reply", **fields):
    return client.post(f"/threads/{thread_id}/comments", json={"idempotencyKey": uuid4().hex, "body": body, **fields})


def moderate_thread(client, thread_id, **flags):
    return client.patch(f"/threads/{thread_id}/moderation", json=flags)
