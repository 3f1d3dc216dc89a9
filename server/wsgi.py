"""Production entry point: `gunicorn wsgi:app`, `celery --app wsgi:celery` and `flask --app wsgi`."""

from bobbin.app import create_app
from bobbin.core.settings import load_settings
from bobbin.production import ProductionSettings, create_production_integrations

settings = load_settings(ProductionSettings)
app = create_app(settings, create_production_integrations(settings))
celery = app.extensions["celery"]
