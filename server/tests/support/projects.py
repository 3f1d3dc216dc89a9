from uuid import uuid4

from tests.support.factories import POTTERY_ID

PROJECT_DETAILS = {"title": "Moon jar", "hobbyId": POTTERY_ID, "status": "in_progress", "materials": []}


def submit_project(client, **fields):
    return client.post("/projects", json={**PROJECT_DETAILS, "idempotencyKey": uuid4().hex, **fields})
