from io import BytesIO
from zipfile import ZipFile

from bobbin.media.tasks import enqueue_due_media_cleanups
from bobbin.payouts.scheduling import enqueue_due_payouts
from bobbin.privacy.deletion import enqueue_due_deletions
from bobbin.privacy.exports import enqueue_due_exports
from tests.support.accounts import read_latest_code
from tests.support.clock import advance_order_deadlines


def delete_account(client, **fields):
    challenge = client.post("/me/deletion/code").json
    return client.post(
        "/me/deletion", json={**challenge, "code": read_latest_code(client), "shouldDeletePosts": False, **fields}
    )


def advance_days(time_machine, day_count):
    """Run the periodic tasks that concern orders, payouts, deletion and files once for each day."""
    for _ in range(day_count):
        advance_order_deadlines(time_machine, days=1)
        enqueue_due_payouts()
        enqueue_due_deletions()
        enqueue_due_exports()
        enqueue_due_media_cleanups()


def download_export(client):
    client.post("/me/export")
    return ZipFile(BytesIO(client.get(client.get("/me/export/url").json["url"]).data))
