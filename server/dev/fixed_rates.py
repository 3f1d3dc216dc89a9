"""Stand-in for an exchange rate provider. The rates are round sample values, not market data."""

from decimal import Decimal

from bobbin.core.clock import get_current_time
from bobbin.integrations.exchange_rates import DailyRates

UNITS_PER_EURO = {"AUD": "1.65", "CAD": "1.5", "CHF": "0.95", "GBP": "0.85", "JPY": "160", "NOK": "11.5", "USD": "1.09"}


class FixedRateSource:
    def fetch_rates(self) -> DailyRates:
        rates = {currency: Decimal(rate) for currency, rate in UNITS_PER_EURO.items()}
        return DailyRates(get_current_time().date(), rates)
