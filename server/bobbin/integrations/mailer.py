import smtplib
import ssl
from dataclasses import dataclass
from typing import Literal, Protocol

from flask_mail import Connection, Mail, Message

SmtpSecurity = Literal["starttls", "tls", "none"]


@dataclass(frozen=True, kw_only=True)
class Email:
    recipient: str
    subject: str
    text: str
    html: str


class Mailer(Protocol):
    def send_email(self, email: Email) -> None:
        """Deliver `email`, or raise OSError (which includes every smtplib error)."""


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
            connection.send(message)


class _VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify the server's certificate."""

    def __init__(self, mailer: SmtpMailer) -> None:
        super().__init__(Mail())
        self._mailer = mailer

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
