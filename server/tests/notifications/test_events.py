from tests.support.clients import connect_socket, create_device_client, list_event_names
from tests.support.posts import submit_comment


def test_event_reaches_every_device_of_the_recipient_only(app, author, viewer, post_id):
    sockets = [connect_socket(client) for client in (author, create_device_client(app, author.user), viewer)]

    submit_comment(viewer, post_id)

    assert [list_event_names(socket) for socket in sockets] == [["activity:new"], ["activity:new"], []]


def test_open_socket_receives_only_the_revocation_after_sign_out(author, viewer, post_id):
    socket = connect_socket(author)
    author.delete("/auth/session")

    submit_comment(viewer, post_id)

    assert list_event_names(socket) == ["account:updated"]
