from sqlalchemy.sql.util import find_tables

from bobbin.core.database import db
from bobbin.models.accounts import User
from bobbin.privacy.erasure import ERASURE_STATEMENTS
from bobbin.privacy.exported_data import QUERY_BY_FILE_NAME


def test_every_table_that_refers_to_a_user_is_exported_or_erased():
    user_tables = {
        table
        for table in db.metadata.tables.values()
        if any(key.references(User.__table__) for key in table.foreign_keys)
    }
    exported_tables = {
        table
        for query in QUERY_BY_FILE_NAME.values()
        for source in query.get_final_froms()
        for table in find_tables(source)
    }
    erased_tables = {db.metadata.tables[statement.table.name] for statement in ERASURE_STATEMENTS}

    assert {table.name for table in user_tables - exported_tables - erased_tables} == set()
