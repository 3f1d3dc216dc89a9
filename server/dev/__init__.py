"""Development entry point: `python -m dev` serves the API, and `flask --app dev` runs commands."""

from dev.app import create_app

__all__ = ["create_app"]
