import smtplib
import ssl
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from bobbin.accounts.challenges import send_code
from bobbin.integrations.mailer import SmtpMailer
from dev.production_processes import find_free_port

RECIPIENT = "ingrid@example.com"
PASSWORD = "smtp-password"
REFUSAL_BY_RECIPIENT = {
    "unknown@example.com": "550 5.1.1 No such user",
    "external@example.com": "554 5.7.1 Relay denied",
}


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return REFUSAL_BY_RECIPIENT.get(address, "250 OK")

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def check_password(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials.password == PASSWORD.encode())


@pytest.fixture(scope="module")
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def trusted_certificate(certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield


@pytest.fixture(params=["starttls", "tls"])
def received_messages(request, app, certificate_authority, monkeypatch):
    """Point the app at an encrypted SMTP server on loopback."""
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    options_by_security = {
        "starttls": {"tls_context": tls_context, "require_starttls": True, "auth_required": True},
        "tls": {"ssl_context": tls_context, "auth_require_tls": False},
    }
    server = Controller(
        RecordingHandler(),
        hostname="127.0.0.1",
        port=find_free_port(),
        authenticator=check_password,
        **options_by_security[request.param],
    )
    mailer = SmtpMailer(
        timeout_seconds=20,
        host=server.hostname,
        port=server.port,
        security=request.param,
        username="bobbin",
        password=PASSWORD,
        sender="Bobbin <hello@example.com>",
    )
    monkeypatch.setattr(app.extensions["integrations"], "mailer", mailer)
    server.start()
    yield server.handler.messages
    server.stop()


@pytest.mark.usefixtures("trusted_certificate")
def test_sign_in_code_is_delivered_as_text_and_html(received_messages):
    send_code(RECIPIENT, "en", "sign_in", "123456")

    [message] = received_messages
    assert message["To"] == RECIPIENT
    assert "123456" in message.get_body("plain").get_content()
    assert "123456" in message.get_body("html").get_content()


@pytest.mark.usefixtures("received_messages")
def test_untrusted_certificate_is_refused():
    with pytest.raises(ssl.SSLCertVerificationError):
        send_code(RECIPIENT, "en", "sign_in", "123456")


@pytest.mark.usefixtures("trusted_certificate")
def test_email_to_an_unknown_mailbox_is_dropped(received_messages):
    send_code("unknown@example.com", "en", "sign_in", "123456")

    assert received_messages == []


@pytest.mark.usefixtures("trusted_certificate", "received_messages")
def test_relay_refusal_raises_so_that_the_task_is_retried():
    with pytest.raises(smtplib.SMTPRecipientsRefused):
        send_code("external@example.com", "en", "sign_in", "123456")
