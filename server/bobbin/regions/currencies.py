from datetime import timedelta
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.languages import get_locale
from bobbin.integrations.exchange_rates import DailyRates
from bobbin.integrations.registry import get_integrations
from bobbin.models.exchange_rates import ExchangeRate
from bobbin.regions.countries import get_countries_by_code
from bobbin.regions.schemas import CurrencyListResponse, CurrencyResponse

MICROS_PER_UNIT = 1_000_000
# Rates are not published on weekends and holidays.
MAX_RATE_AGE = timedelta(days=7)


def load_current_rates() -> dict[str, Decimal]:
    """Return the units per euro of each currency that has a recent rate."""
    is_recent = ExchangeRate.published_on >= get_current_time().date() - MAX_RATE_AGE
    rows = db.session.execute(select(ExchangeRate.currency, ExchangeRate.units_per_euro).where(is_recent))
    return {"EUR": Decimal(1), **{row.currency: row.units_per_euro for row in rows}}


def store_rates(rates: DailyRates) -> None:
    statement = insert(ExchangeRate).values(
        [
            {"currency": currency, "units_per_euro": units_per_euro, "published_on": rates.published_on}
            for currency, units_per_euro in sorted(rates.units_per_euro_by_currency.items())
        ]
    )
    db.session.execute(statement.on_conflict_do_update(index_elements=["currency"], set_=dict(statement.excluded)))


def load_currencies() -> CurrencyListResponse:
    gateway = get_integrations().payment_gateway
    rates = load_current_rates()
    codes = {code for country in get_countries_by_code().values() for code in country.currencies}
    currencies = [
        CurrencyResponse(
            code=code,
            name=get_locale().currencies.get(code, code),
            is_chargeable=gateway.supports_currency(code),
            micros_per_euro=round(rates[code] * MICROS_PER_UNIT) if code in rates else None,
        )
        for code in codes
    ]
    return CurrencyListResponse(currencies=sorted(currencies, key=lambda currency: currency.name))
