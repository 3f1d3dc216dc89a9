import click
from flask.cli import with_appcontext

from bobbin.integrations.registry import get_integrations
from bobbin.products.price_ranking import refresh_exchange_rates


@click.command("refresh-exchange-rates")
@with_appcontext
def refresh_exchange_rates_now() -> None:
    """Fetch the exchange rates without waiting for the periodic task."""
    if get_integrations().exchange_rate_source is None:
        raise click.ClickException("EXCHANGE_RATES_URL is not set")
    refresh_exchange_rates()
