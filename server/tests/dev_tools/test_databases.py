import pytest

from dev.databases import create_database_if_missing


def test_unreachable_server_exits_with_one_line_of_advice(tmp_path):
    with pytest.raises(SystemExit, match=r"^Cannot reach PostgreSQL: start it, or set DATABASE_URL[^\n]*$"):
        create_database_if_missing(f"postgresql:///bobbin?host={tmp_path}")
