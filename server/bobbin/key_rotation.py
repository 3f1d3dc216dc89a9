from uuid import UUID

import click
from cryptography.fernet import InvalidToken
from flask.cli import with_appcontext
from sqlalchemy import select, update
from sqlalchemy.orm import InstrumentedAttribute

from bobbin.core.database import commit_transaction, db
from bobbin.core.encryption import get_cipher
from bobbin.core.pagination import MIN_UUID
from bobbin.models.messaging import Message
from bobbin.models.moderation import ModerationCase
from bobbin.models.outbox import OutboxTask
from bobbin.models.payouts import Payout
from bobbin.models.shops import Shop

ROTATION_BATCH_SIZE = 1000
ENCRYPTED_COLUMNS = (
    Message.encrypted_text,
    Shop.encrypted_account_ref,
    Payout.encrypted_account_ref,
    ModerationCase.encrypted_snapshot,
    OutboxTask.encrypted_arguments,
)


@click.command("rotate-encryption-keys")
@with_appcontext
def rotate_encryption_keys() -> None:
    """Encrypt every value with the first of ENCRYPTION_KEYS. It is safe to interrupt and to repeat."""
    for column in ENCRYPTED_COLUMNS:
        last_id: UUID | None = MIN_UUID
        while last_id is not None:
            last_id = _rotate_batch(column, last_id)
            commit_transaction()
        click.echo(f"Encrypted {column} with the first key")


def _rotate_batch(column: InstrumentedAttribute[bytes | None], after_id: UUID) -> UUID | None:
    """Return the ID of the batch's last row, or None if no row follows `after_id`."""
    model = column.class_
    # Without the row locks, a value that is deleted or replaced meanwhile would be written back.
    rows = db.session.execute(
        select(model.id, column)
        .where(model.id > after_id, column.is_not(None))
        .order_by(model.id)
        .limit(ROTATION_BATCH_SIZE)
        .with_for_update(key_share=True)
    ).all()
    if not rows:
        return None
    try:
        changes = [{"id": row_id, column.key: get_cipher().rotate(value)} for row_id, value in rows]
    except InvalidToken:
        raise click.ClickException(f"No key in ENCRYPTION_KEYS decrypts a value of {column}") from None
    db.session.execute(update(model), changes)
    last_id: UUID = rows[-1].id
    return last_id
