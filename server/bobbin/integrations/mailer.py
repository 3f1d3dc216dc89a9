import smtplib
import ssl
from contextlib import suppress
from dataclasses import dataclass
from typing import Literal, Protocol

from flask_mail import Connection, Mail, Message

# Enhanced status codes of RFC 3463. Any other refusal may be a fault of the configuration.
UNKNOWN_MAILBOX_CODES = (b"5.1.1 ", b"5.1.2 ", b"5.1.3 ", b"5.2.1 ")

SmtpSecurity = Literal["starttls", "tls", "none"]


@dataclass(frozen=True, kw_only=True)
class Email:
    recipient: str
    subject: str
    text: str
    html: str


class Mailer(Protocol):
    def send_email(self, email: Email) -> None:
        """Deliver `email` unless its mailbox does not exist. Raise OSError on any other failure."""


@dataclass(frozen=True, kw_only=True)
class SmtpMailer:
    host: str
    port: int
    security: SmtpSecurity
    username: str
    password: str
    sender: str
    timeout_seconds: float

    def send_email(self, email: Email) -> None:
        message = Message(email.subject, [email.recipient], body=email.text, html=email.html, sender=self.sender)
        with _VerifiedConnection(self) as connection:
            try:
                connection.send(message)
            except smtplib.SMTPRecipientsRefused as error:
                if not all(reply.startswith(UNKNOWN_MAILBOX_CODES) for _, reply in error.recipients.values()):
                    raise


class _VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify the server's certificate."""

    def __init__(self, mailer: SmtpMailer) -> None:
        super().__init__(Mail())
        self._mailer = mailer

    def __exit__(self, *_: object) -> None:
        # A failed QUIT must not cause an accepted message to be sent again.
        if self.host:
            with suppress(OSError):
                self.host.quit()

    def configure_host(self) -> smtplib.SMTP:
        mailer = self._mailer
        tls_context = ssl.create_default_context()
        client = (
            smtplib.SMTP_SSL(mailer.host, mailer.port, timeout=mailer.timeout_seconds, context=tls_context)
            if mailer.security == "tls"
            else smtplib.SMTP(mailer.host, mailer.port, timeout=mailer.timeout_seconds)
        )
        if mailer.security == "starttls":
            client.starttls(context=tls_context)
        if mailer.username:
            client.login(mailer.username, mailer.password)
        return client
