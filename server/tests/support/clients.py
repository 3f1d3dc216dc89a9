from concurrent.futures import ThreadPoolExecutor

from bobbin.authentication import create_device_token
from bobbin.realtime.server import socketio
from tests.support.factories import KNITTING_ID, DeviceFactory, UserFactory, UserHobbyFactory


def create_member_client(app, hobby_ids=(KNITTING_ID,), **user_attributes):
    """Return a test client that is signed in as a new user, with that user as its `user` attribute."""
    user = UserFactory(**user_attributes)
    for hobby_id in hobby_ids:
        UserHobbyFactory(user_id=user.id, hobby_id=hobby_id)
    return create_device_client(app, user)


def create_device_client(app, user):
    client = app.test_client()
    client.user = user
    with app.app_context():
        client.token = create_device_token(DeviceFactory(user_id=user.id))
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
    return client


def connect_socket(client):
    return socketio.test_client(client.application, auth={"token": client.token})


def list_event_payloads(socket, event_name):
    """Return the payloads that `socket` has received since the previous call."""
    return [event["args"][0] for event in socket.get_received() if event["name"] == event_name]


def list_event_names(socket):
    return [event["name"] for event in socket.get_received()]


def get_error(response):
    return response.status_code, response.json["code"]


def list_all_items(client, path, **query):
    """Follow `nextCursor` to the last page and return the items of all pages."""
    page = client.get(path, query_string=query).json
    items = page["items"]
    while page.get("nextCursor"):
        page = client.get(path, query_string={**query, "cursor": page["nextCursor"]}).json
        items += page["items"]
    return items


def list_values(client, path, field_name, **query):
    return [item[field_name] for item in list_all_items(client, path, **query)]


def run_concurrently(functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(lambda function: function(), functions))
