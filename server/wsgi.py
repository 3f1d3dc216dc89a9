"""Production entry point: `gunicorn wsgi:app`, `celery --app wsgi:celery` and `flask --app wsgi`."""

import os

from bobbin.app import create_app
from bobbin.core.logs import configure_json_logs
from bobbin.core.settings import load_settings
from bobbin.production import ProductionSettings, create_production_integrations

settings = load_settings(ProductionSettings)
configure_json_logs(settings.log_level)
app = create_app(settings, create_production_integrations(settings))
celery = app.extensions["celery"]

# Only the `flask` command holds Alembic in memory.
if "FLASK_RUN_FROM_CLI" in os.environ:
    from bobbin.core.migrations import init_migrations

    init_migrations(app)
