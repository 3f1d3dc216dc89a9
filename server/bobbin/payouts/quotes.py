"""What a shop would be paid now."""

from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import bindparam, func, select

from bobbin.core.database import db
from bobbin.core.money import convert_to_minor_units
from bobbin.core.settings import get_settings
from bobbin.models.payments import ShopLedgerEntry
from bobbin.models.shops import PayoutSkipReason, PayoutStatus, Shop
from bobbin.models.tokens import Wallet
from bobbin.regions.currencies import load_current_rates
from bobbin.tokens.pricing import PAYOUT_DOLLARS_PER_TOKEN

RATE_DECIMAL_PLACES = 8

SALES_BALANCE_QUERY = select(func.sum(ShopLedgerEntry.delta_minor)).where(
    ShopLedgerEntry.shop_id == bindparam("shop_id")
)


@dataclass(frozen=True, kw_only=True)
class PayoutQuote:
    shop: Shop
    wallet: Wallet
    sales_minor: int
    # None without an exchange rate. Tokens are then postponed, and sales have no minimum.
    units_per_dollar: Decimal | None

    @property
    def token_count(self) -> int:
        return self.wallet.payable_balance if self.units_per_dollar else 0

    @property
    def postponed_token_count(self) -> int:
        return self.wallet.payable_balance - self.token_count

    @property
    def amount_minor(self) -> int:
        return self.sales_minor + self._convert_dollars(self.token_count * PAYOUT_DOLLARS_PER_TOKEN)

    @property
    def minimum_minor(self) -> int:
        return self._convert_dollars(get_settings().min_payout_dollars)

    @property
    def skip_reason(self) -> PayoutSkipReason | None:
        if self.wallet.balance < 0:
            return PayoutSkipReason.NEGATIVE_BALANCE
        if self.shop.payout_status is not PayoutStatus.VERIFIED:
            return PayoutSkipReason.ACCOUNT_NOT_VERIFIED
        if self.amount_minor >= max(self.minimum_minor, 1):
            return None
        return PayoutSkipReason.NO_EXCHANGE_RATE if self.postponed_token_count else PayoutSkipReason.BELOW_MINIMUM

    def _convert_dollars(self, dollars: Decimal) -> int:
        return round(convert_to_minor_units(dollars * (self.units_per_dollar or 0), self.shop.currency))


def quote_payout(shop: Shop, wallet: Wallet) -> PayoutQuote:
    sales_minor = int(db.session.scalar(SALES_BALANCE_QUERY, {"shop_id": shop.id}) or 0)
    return PayoutQuote(
        shop=shop, wallet=wallet, sales_minor=sales_minor, units_per_dollar=_find_dollar_rate(shop.currency)
    )


def _find_dollar_rate(currency: str) -> Decimal | None:
    if currency == "USD":
        return Decimal(1)
    rates = load_current_rates()
    return round(rates[currency] / rates["USD"], RATE_DECIMAL_PLACES) if {currency, "USD"} <= rates.keys() else None
