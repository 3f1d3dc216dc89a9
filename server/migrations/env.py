from alembic import context

from bobbin.core.database import db

with db.engine.connect() as connection:
    # A new enum value is usable only after the transaction that added it has committed.
    context.configure(connection=connection, target_metadata=db.metadata, transaction_per_migration=True)
    context.run_migrations()
