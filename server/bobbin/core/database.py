"""The SQLAlchemy extension, the model base class and the transaction boundary."""

from collections.abc import Callable, Mapping
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, TypeAlias
from uuid import UUID, uuid4

from flask import Flask, Response, current_app
from flask_sqlalchemy import SQLAlchemy
from psycopg import Connection
from psycopg.errors import UniqueViolation
from sqlalchemy import (
    URL,
    BigInteger,
    ColumnElement,
    DateTime,
    Enum,
    MetaData,
    Row,
    Select,
    Text,
    event,
    func,
    literal_column,
    make_url,
    select,
)
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import DeclarativeBase, mapped_column

from bobbin.core.clock import get_current_time

# The API has more statements than psycopg's default of 100, and planning costs more than running most of them.
MAX_PREPARED_STATEMENT_COUNT = 500

# Without these, a connection to a host that has disappeared blocks for minutes.
NETWORK_TIMEOUTS = {"connect_timeout": 5, "keepalives_idle": 5, "keepalives_interval": 2, "tcp_user_timeout": 10_000}
CONNECTION_SETTINGS = {
    # JIT compilation takes longer than any of the API's statements.
    "jit": "off",
    # Beyond the default of 8 tables, the planner joins every row's details before it applies the page.
    "join_collapse_limit": "11",
    # The default assumes spinning disks, and prefers scanning a table to a few thousand index lookups.
    "random_page_cost": "1.1",
    # Low enough that search tolerates two swapped letters in a six-letter word.
    "pg_trgm.word_similarity_threshold": "0.4",
    "timezone": "UTC",
}

AnyRow: TypeAlias = Row[*tuple[Any, ...]]
AnySelect: TypeAlias = Select[*tuple[Any, ...]]

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]
# An amount of money in the minor unit of its currency.
MinorAmount = Annotated[int, mapped_column(BigInteger)]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, values_callable=lambda members: [member.value for member in members]),
    }


db = SQLAlchemy(metadata=Model.metadata)


def init_database(app: Flask, database_url: str) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = parse_database_url(database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "connect_args": {
            **NETWORK_TIMEOUTS,
            "options": " ".join(f"-c {name}={value}" for name, value in CONNECTION_SETTINGS.items()),
        },
        # Parameters hold personal data, and exception messages reach the log.
        "hide_parameters": True,
        # The most recently used connection has the most statements prepared.
        "pool_use_lifo": True,
    }
    db.init_app(app)
    with app.app_context():
        event.listen(db.engine, "connect", _configure_connection)
    app.after_request(_commit_successful_request)


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def assign_columns(row: Model, values: Mapping[str, object]) -> None:
    for name, value in values.items():
        setattr(row, name, value)


def flush_unless_duplicate(duplicate_error: Exception) -> None:
    """Write the session's changes, and raise `duplicate_error` if they violate a unique constraint."""
    try:
        db.session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise duplicate_error from error
        raise


def acquire_advisory_lock(name: str) -> None:
    """Wait for a lock that lasts until the transaction ends, and that blocks no row."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


def call_after_commit(callback: Callable[[], object]) -> None:
    """Run `callback` once the current request, task or socket event has committed. It never runs if that fails."""
    db.session.info.setdefault("after_commit_callbacks", []).append(callback)


def commit_transaction() -> None:
    callbacks = db.session.info.pop("after_commit_callbacks", [])
    db.session.commit()
    for callback in callbacks:
        callback()


def _configure_connection(connection: Connection, _pool_entry: object) -> None:
    connection.prepared_max = MAX_PREPARED_STATEMENT_COUNT


def _commit_successful_request(response: Response) -> Response:
    # Flask-SQLAlchemy rolls back every other request when its app context ends.
    if response.status_code < 400:
        try:
            commit_transaction()
        except Exception as error:
            # Flask applies error handlers only to exceptions of views.
            return current_app.make_response(current_app.handle_user_exception(error))
    return response


def inline_enum(value: StrEnum) -> ColumnElement[StrEnum]:
    """Render `value` as a literal: a prepared statement cannot match a partial index through a parameter."""
    return literal_column(f"'{value}'")
