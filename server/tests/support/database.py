from sqlalchemy import func, select
from sqlalchemy.orm import scoped_session, sessionmaker

# Tests arrange and inspect rows through this autocommit session, which is separate from the app's sessions.
session = scoped_session(sessionmaker(expire_on_commit=False))


def count_rows(model):
    return session.scalar(select(func.count()).select_from(model))


def update_row(row, **column_values):
    for name, value in column_values.items():
        setattr(row, name, value)
    session.commit()
