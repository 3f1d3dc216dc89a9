from typing import Protocol


class PushSender(Protocol):
    def send_push(self, push_token: str, payload_json: str) -> None:
        """Deliver `payload_json` to the installation that registered `push_token`."""
