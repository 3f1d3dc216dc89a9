import json
from pathlib import Path

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import Enum, inspect

from bobbin.core.database import db
from bobbin.core.openapi import build_openapi_document
from tests.support.database import session

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


def test_openapi_file_matches_the_routes(app):
    with app.app_context():
        document = build_openapi_document()

    assert json.loads(OPENAPI_PATH.read_bytes()) == document, "Run `npm run generate:api`"


def test_migrations_match_the_models():
    assert compare_metadata(MigrationContext.configure(session.connection()), db.metadata) == []


def test_migrations_match_the_enum_values():
    column_types = [column.type for table in db.metadata.tables.values() for column in table.columns]
    expected_values = {enum.name: set(enum.enums) for enum in column_types if isinstance(enum, Enum)}

    database_enums = inspect(session.connection()).get_enums()

    assert {enum["name"]: set(enum["labels"]) for enum in database_enums} == expected_values
