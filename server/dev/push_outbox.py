"""Stand-in for a push vendor: holds each message until the app's fake PushService collects it."""

from collections import defaultdict

from flask import Blueprint, Response, jsonify

from bobbin.core.api import allow_anonymous


class PushOutbox:
    def __init__(self) -> None:
        self._payloads_by_token: defaultdict[str, list[str]] = defaultdict(list)

    def send_push(self, push_token: str, payload_json: str) -> None:
        self._payloads_by_token[push_token].append(payload_json)

    def create_blueprint(self) -> Blueprint:
        blueprint = Blueprint("dev_push", __name__)

        @blueprint.post("/dev/push/<push_token>/collect")
        @allow_anonymous
        def collect_messages(push_token: str) -> Response:
            return jsonify(self._payloads_by_token.pop(push_token, []))

        return blueprint
