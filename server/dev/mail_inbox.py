"""Stand-in for SMTP: keeps recent mail in memory, prints each subject and serves it at /dev/mail."""

from collections import deque

import click
from flask import Blueprint, Response, jsonify, render_template, request

from bobbin.core.api import allow_anonymous
from bobbin.integrations.mailer import Email

MAX_STORED_EMAILS = 500


class MailInbox:
    def __init__(self) -> None:
        # Newest first.
        self.emails: deque[Email] = deque(maxlen=MAX_STORED_EMAILS)

    def send_email(self, email: Email) -> None:
        self.emails.appendleft(email)
        click.echo(f"Mail to {email.recipient}: {email.subject}")

    def create_blueprint(self) -> Blueprint:
        blueprint = Blueprint("dev_mail", __name__, template_folder="templates")

        @blueprint.get("/dev/mail")
        @allow_anonymous
        def show_inbox() -> str:
            return render_template("mail_inbox.html", emails=list(self.emails))

        @blueprint.get("/dev/mail.json")
        @allow_anonymous
        def list_emails() -> Response:
            return jsonify([email for email in list(self.emails) if email.recipient == request.args["recipient"]])

        return blueprint
