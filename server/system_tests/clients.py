"""HTTP and socket clients with the interface of Flask's test client, so that the helpers in tests/support work."""

from contextlib import contextmanager
from functools import partial
from types import SimpleNamespace
from uuid import uuid4

import httpx
import socketio

from dev.production_processes import wait_until
from dev.sandbox_gateway import sign_notification
from system_tests.deployment import WEBHOOK_SECRET
from tests.support.commerce import build_payment
from tests.support.factories import KNITTING_ID

TIMEOUT_SECONDS = 60


class HttpClient:
    def __init__(self, base_url):
        self.base_url = base_url
        self.token = None
        self._client = httpx.Client(timeout=TIMEOUT_SECONDS)
        self.get, self.post, self.put, self.delete = (
            partial(self.send_request, method) for method in ("GET", "POST", "PUT", "DELETE")
        )

    def send_request(self, method, url, *, json=None, data=None, content_type=None, query_string=None, headers=None):
        """`url` is a path of the API, or the absolute URL of a stored object."""
        headers = {**(headers or {}), **({"Content-Type": content_type} if content_type else {})}
        if url.startswith("/"):
            url = self.base_url + url
            headers["Authorization"] = f"Bearer {self.token}"
        response = self._client.request(method, url, json=json, content=data, params=query_string, headers=headers)
        is_json = response.headers.get("Content-Type") == "application/json"
        return SimpleNamespace(
            status_code=response.status_code,
            headers=response.headers,
            json=response.json() if is_json else None,
            text=response.text,
            data=response.content,
        )

    @contextmanager
    def connect_socket(self):
        with socketio.SimpleClient(reconnection=False) as socket:
            socket.connect(
                self.base_url, auth={"token": self.token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
            )
            yield socket


def sign_in(deployment, process_index=0):
    client = HttpClient(deployment.api_processes[process_index].base_url)
    address = f"{uuid4().hex}@example.com"
    challenge = client.post("/auth/code", json={"email": address}).json
    code = wait_until(lambda: deployment.inbox.list_subjects(address))[0][:6]
    session = client.post("/auth/verify", json={**challenge, "code": code, "deviceName": "Test phone"}).json
    client.token, client.user = session["token"], SimpleNamespace(**session["account"])
    client.put("/me/hobbies", json={"hobbyIds": [KNITTING_ID]})
    return client


def receive_event(socket, event_name):
    while True:
        name, payload = socket.receive(TIMEOUT_SECONDS)
        if name == event_name:
            return payload


def wait_until_published(client, post_id):
    wait_until(lambda: client.get(f"/posts/{post_id}").json["status"] == "published")
    return client.get(f"/posts/{post_id}").json


def notify_payment(client, order, secret=WEBHOOK_SECRET):
    body, headers = sign_notification(secret, build_payment(order))
    return client.post("/payments/notify", data=body, headers=headers)
