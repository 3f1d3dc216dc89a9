"""Insert the hobby catalog."""

import csv
from pathlib import Path

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

HOBBIES_PATH = Path(__file__).parents[1] / "data" / "0002_hobbies.csv"
CATEGORIES = [
    {"id": "crafts", "name": "Crafts", "emoji": "🧶", "sort_order": 1},
    {"id": "arts", "name": "Arts", "emoji": "🎨", "sort_order": 2},
    {"id": "collecting", "name": "Collecting", "emoji": "🪙", "sort_order": 3},
    {"id": "living", "name": "Living", "emoji": "🌿", "sort_order": 4},
    {"id": "play", "name": "Play", "emoji": "🎲", "sort_order": 5},
]


def upgrade() -> None:
    metadata = sa.MetaData()
    metadata.reflect(op.get_bind(), only=["categories", "hobbies"])
    op.bulk_insert(metadata.tables["categories"], CATEGORIES)
    with HOBBIES_PATH.open(encoding="utf-8", newline="") as hobbies_file:
        hobbies = [{**row, "id": int(row["id"])} for row in csv.DictReader(hobbies_file)]
    op.bulk_insert(metadata.tables["hobbies"], hobbies)
