import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr
from sqlalchemy import select

from bobbin.models.messaging import Message
from bobbin.models.shops import Shop
from tests.support.commands import run_command
from tests.support.commerce import IBAN
from tests.support.database import session
from tests.support.messaging import list_message_texts, send_message

OLD_KEY = "o" * 43 + "="
NEW_KEY = "n" * 43 + "="
TEXTS = ["The glaze recipe", "Zwölf Maschen 🧶", "Cone six"]


@pytest.fixture(autouse=True)
def send_messages_with_the_old_key(settings, sender, conversation_id):
    settings.encryption_keys = SecretStr(OLD_KEY)
    for text in TEXTS:
        send_message(sender, conversation_id, text)


def rotate_keys(app):
    return run_command(app, "rotate-encryption-keys")


def test_database_holds_the_text_encrypted_with_the_key():
    stored_values = session.scalars(select(Message.encrypted_text).order_by(Message.sequence))

    assert [Fernet(OLD_KEY).decrypt(value).decode() for value in stored_values] == TEXTS


def test_second_key_decrypts_earlier_messages(settings, recipient, conversation_id):
    settings.encryption_keys = SecretStr(f"{NEW_KEY}, {OLD_KEY}")

    assert list_message_texts(recipient, conversation_id) == TEXTS


def test_old_key_is_unnecessary_after_rotation(app, settings, recipient, conversation_id, monkeypatch):
    monkeypatch.setattr("bobbin.key_rotation.ROTATION_BATCH_SIZE", 2)
    settings.encryption_keys = SecretStr(f"{NEW_KEY},{OLD_KEY}")

    rotate_keys(app)

    settings.encryption_keys = SecretStr(NEW_KEY)
    assert list_message_texts(recipient, conversation_id) == TEXTS


def test_rotation_without_the_old_key_fails_and_names_the_setting(app, settings):
    settings.encryption_keys = SecretStr(NEW_KEY)

    result = rotate_keys(app)

    assert (result.exit_code, "No key in ENCRYPTION_KEYS" in result.output) == (1, True)


def test_rotation_covers_payout_accounts(app, settings, seller):
    settings.encryption_keys = SecretStr(f"{NEW_KEY},{OLD_KEY}")

    rotate_keys(app)

    assert IBAN in Fernet(NEW_KEY).decrypt(session.scalar(select(Shop.encrypted_account_ref))).decode()
