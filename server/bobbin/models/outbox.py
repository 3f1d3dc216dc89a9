from sqlalchemy.orm import Mapped

from bobbin.core.database import CreationTime, Model, UuidPrimaryKey


class OutboxTask(Model):
    """A task that has not succeeded yet."""

    __tablename__ = "outbox_tasks"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    # They can be an email's address and text.
    encrypted_arguments: Mapped[bytes | None]
    created_at: Mapped[CreationTime]
    enqueued_at: Mapped[CreationTime]
