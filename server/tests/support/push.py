import json


def register_push_token(client):
    return client.put("/me/device/push").json["pushToken"]


def collect_pushes(client, push_token):
    """Return the payloads that were sent to `push_token` since the previous call."""
    return [json.loads(payload) for payload in client.post(f"/dev/push/{push_token}/collect").json]
