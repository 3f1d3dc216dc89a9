import re


def read_latest_code(client):
    return re.search(r"\d{6}", client.application.extensions["integrations"].mailer.emails[0].subject)[0]


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def verify_latest_code(client, challenge):
    return client.post("/auth/verify", json={**challenge, "code": read_latest_code(client), "deviceName": "Phone"})


def sign_in_with_email(client, email):
    return verify_latest_code(client, client.post("/auth/code", json={"email": email}).json)
