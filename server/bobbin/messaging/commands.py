from uuid import UUID

import click
from cryptography.fernet import InvalidToken
from flask.cli import with_appcontext
from sqlalchemy import select

from bobbin.core.database import commit_transaction, db
from bobbin.messaging.encryption import decrypt_text, encrypt_text
from bobbin.models.messaging import Message

ROTATION_BATCH_SIZE = 1000


@click.command("rotate-message-keys")
@with_appcontext
def rotate_message_keys() -> None:
    """Encrypt every message with the first of MESSAGE_ENCRYPTION_KEYS. It is safe to interrupt and to repeat."""
    rotated_count = 0
    last_id = UUID(int=0)
    while messages := _lock_next_batch(last_id):
        for message in messages:
            try:
                message.encrypted_text = encrypt_text(decrypt_text(message.encrypted_text))
            except InvalidToken:
                raise click.ClickException(
                    f"No key in MESSAGE_ENCRYPTION_KEYS decrypts message_id={message.id}"
                ) from None
        rotated_count += len(messages)
        last_id = messages[-1].id
        commit_transaction()
    click.echo(f"Encrypted {rotated_count} messages with the first key")


def _lock_next_batch(last_id: UUID) -> list[Message]:
    """Without the row locks, the text of a message that is deleted meanwhile would be written back."""
    return list(
        db.session.scalars(
            select(Message)
            .where(Message.id > last_id, Message.encrypted_text.is_not(None))
            .order_by(Message.id)
            .limit(ROTATION_BATCH_SIZE)
            .with_for_update(key_share=True)
        )
    )
