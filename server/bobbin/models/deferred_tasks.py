from sqlalchemy.orm import Mapped

from bobbin.core.database import CreationTime, Model, UuidPrimaryKey


class DeferredTask(Model):
    """A task that could not be enqueued, because the broker was unreachable."""

    __tablename__ = "deferred_tasks"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    # They can be an email address and a sign-in code.
    encrypted_arguments: Mapped[bytes | None]
    created_at: Mapped[CreationTime]
