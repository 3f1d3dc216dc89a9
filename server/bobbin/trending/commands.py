import click

from bobbin.trending.tasks import refresh_trends


@click.command("refresh-trends")
def refresh_trends_now() -> None:
    """Recompute the Trending tab without waiting for its periodic task."""
    refresh_trends()
