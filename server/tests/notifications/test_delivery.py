import json

import pytest

from bobbin.realtime.server import socketio
from tests.support.clients import connect_socket, create_device_client
from tests.support.posts import submit_comment


def list_event_names(socket):
    return [event["name"] for event in socket.get_received()]


@pytest.mark.parametrize("credentials", [None, "text", {}, {"token": 1}, {"token": "not.a.token"}])
def test_handshake_without_a_valid_token_is_refused(app, credentials):
    assert not socketio.test_client(app, auth=credentials).is_connected()


def test_handshake_with_a_revoked_token_is_refused(member):
    member.delete("/auth/session")

    assert not connect_socket(member).is_connected()


def test_event_reaches_every_device_of_the_recipient_only(app, author, viewer, post_id):
    sockets = [connect_socket(client) for client in (author, create_device_client(app, author.user), viewer)]

    submit_comment(viewer, post_id)

    assert [list_event_names(socket) for socket in sockets] == [["activity:new"], ["activity:new"], []]


def test_open_socket_receives_only_the_revocation_after_sign_out(author, viewer, post_id):
    socket = connect_socket(author)
    author.delete("/auth/session")

    submit_comment(viewer, post_id)

    assert list_event_names(socket) == ["account:updated"]


def test_registered_device_receives_a_push_message(author, viewer, post_id):
    push_token = author.put("/me/device/push").json["pushToken"]

    submit_comment(viewer, post_id, "Lovely glaze")

    [payload] = author.post(f"/dev/push/{push_token}/collect").json
    assert json.loads(payload)["activity"]["excerpt"] == "Lovely glaze"
