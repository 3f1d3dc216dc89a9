from bobbin.models.moderation import PENALTY_TYPES
from tests.support.clients import list_all_items


def submit_report(client, target_type, target_id, **fields):
    return client.post(
        "/reports", json={"targetType": target_type, "targetId": str(target_id), "reason": "spam", **fields}
    )


def list_cases(moderator, queue="reports"):
    return list_all_items(moderator, "/moderation/cases", queue=queue)


def get_case(moderator, case):
    return moderator.get(f"/moderation/cases/{case['id']}").json


def decide_case(moderator, case, action_type, **fields):
    body = {"type": action_type, "reason": "spam" if action_type in PENALTY_TYPES else None, **fields}
    return moderator.post(f"/moderation/cases/{case['id']}/actions", json=body)


def list_notices(client):
    return list_all_items(client, "/me/moderation-notices")


def submit_appeal(client, text="It was a mistake"):
    """Appeal against the newest notice that hid an item or suspended the account."""
    notice = next(notice for notice in list_notices(client) if notice["reason"])
    return client.put(f"/me/moderation-notices/{notice['id']}/appeal", json={"text": text})


def submit_dispute(client, order):
    return client.put(f"/orders/{order['id']}/dispute", json={"reason": "damaged", "description": "Cracked rim"})
