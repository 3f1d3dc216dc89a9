import logging
from pathlib import Path
from tempfile import TemporaryDirectory

import click
from flask import Response, current_app, request
from werkzeug.serving import is_running_from_reloader, run_simple

from bobbin.core.api import allow_anonymous
from bobbin.core.settings import load_settings
from bobbin.products.price_ranking import refresh_exchange_rates
from dev.app import create_app
from dev.databases import (
    connect_to_server,
    create_database_if_missing,
    derive_database_url,
    drop_database,
    migrate_database,
)
from dev.seed.community import seed_empty_database
from dev.settings import DevSettings
from dev.translations import update_catalogs
from dev.worker import start_worker_threads


@click.group()
def main() -> None:
    logging.basicConfig(level=logging.WARNING)
    logging.getLogger("werkzeug").setLevel(logging.WARNING)


@main.command("check")
def check_database_server() -> None:
    """Exit with advice if PostgreSQL is unreachable."""
    connect_to_server(load_settings(DevSettings).database_url).close()


@main.command("prepare")
def prepare_database() -> None:
    """Create and migrate the development database, and seed it if it is empty."""
    settings = load_settings(DevSettings)
    create_database_if_missing(settings.database_url)
    app = create_app(settings)
    migrate_database(app)
    seed_empty_database(app)


@main.command("serve")
def serve_api() -> None:
    """Serve the API on loopback, and restart when a source file changes."""
    settings = load_settings(DevSettings)
    app = create_app(settings)
    if is_running_from_reloader():
        start_worker_threads(app.extensions["celery"])
    run_simple("127.0.0.1", settings.api_port, app, threaded=True, use_reloader=True)


@main.command("serve-e2e")
def serve_e2e_api() -> None:
    """Serve the API on an empty database and temporary storage, for end-to-end tests."""
    database_url = derive_database_url(load_settings(DevSettings).database_url, "e2e")
    drop_database(database_url)
    create_database_if_missing(database_url)
    with TemporaryDirectory() as storage_directory:
        settings = DevSettings(database_url=database_url, storage_directory=Path(storage_directory))
        app = create_app(settings)
        app.post("/dev/commands")(run_posted_command)
        migrate_database(app)
        refresh_exchange_rates()
        start_worker_threads(app.extensions["celery"])
        run_simple("127.0.0.1", settings.api_port, app, threaded=True)


@main.command("update-translations")
def update_translations() -> None:
    """Add the source's new texts to each catalog, and delete those that it no longer has."""
    update_catalogs()


@allow_anonymous
def run_posted_command() -> Response:
    """Run a `flask` command for an end-to-end test, which is much faster than starting a process."""
    current_app.cli.main(request.json, standalone_mode=False)
    return Response()


if __name__ == "__main__":
    main()
