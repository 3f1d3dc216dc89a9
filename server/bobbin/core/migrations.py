from pathlib import Path

from flask import Flask
from flask_migrate import Migrate

from bobbin.core.database import db

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"


def init_migrations(app: Flask) -> None:
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
