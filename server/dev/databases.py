"""Creating, dropping and migrating the databases of development, tests and benchmarks."""

import flask_migrate
import psycopg
from flask import Flask
from psycopg import sql
from sqlalchemy.exc import ArgumentError

from bobbin.core.database import parse_database_url

CONNECT_TIMEOUT_SECONDS = 5


def derive_database_url(database_url: str, suffix: str) -> str:
    """Return the URL of another database on the same server, such as `bobbin_dev_e2e`."""
    url = parse_database_url(database_url)
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def create_database_if_missing(database_url: str) -> None:
    with connect_to_server(database_url) as connection:
        name = _get_database_name(database_url)
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        try:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        except psycopg.errors.InsufficientPrivilege:
            raise SystemExit(f"Cannot create database {name}: grant CREATEDB to the role in DATABASE_URL.") from None


def drop_database(database_url: str) -> None:
    with connect_to_server(database_url) as connection:
        name = sql.Identifier(_get_database_name(database_url))
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def migrate_database(app: Flask, revision: str = "head") -> None:
    with app.app_context():
        flask_migrate.upgrade(revision=revision)


def _get_database_name(database_url: str) -> str:
    name = parse_database_url(database_url).database
    if not name:
        raise SystemExit("DATABASE_URL has no database name: end it with one, such as /bobbin_dev.")
    return name


def connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        url = parse_database_url(database_url).set(drivername="postgresql", database="postgres")
        return psycopg.connect(
            url.render_as_string(hide_password=False), autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        )
    except (ArgumentError, psycopg.OperationalError) as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(f"Cannot reach PostgreSQL: start it, or set DATABASE_URL in .env ({cause}).") from None
