import pytest

from bobbin.realtime.server import socketio
from tests.support.clients import connect_socket


@pytest.mark.parametrize("credentials", [None, "text", {}, {"token": 1}, {"token": "not.a.token"}])
def test_handshake_without_a_valid_token_is_refused(app, credentials):
    assert not socketio.test_client(app, auth=credentials).is_connected()


def test_handshake_with_a_revoked_token_is_refused(member):
    member.delete("/auth/session")

    assert not connect_socket(member).is_connected()


def test_handshakes_are_rate_limited(sender, settings):
    settings.socket_event_rate_limit = "1/minute"

    assert [connect_socket(sender).is_connected() for _ in range(2)] == [True, False]
