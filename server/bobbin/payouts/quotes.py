"""What a shop would be paid now."""

from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import bindparam, exists, func, or_, select

from bobbin.core.database import db, inline_enum
from bobbin.core.money import TOKEN_CURRENCY, convert_to_minor_units
from bobbin.core.settings import get_settings
from bobbin.models.accounts import User, UserStatus
from bobbin.models.orders import DisputeStatus, Order, OrderStatus
from bobbin.models.payments import ShopLedgerEntry
from bobbin.models.payouts import Payout
from bobbin.models.privacy import AccountDeletion
from bobbin.models.shops import PayoutSkipReason, PayoutStatus, Shop
from bobbin.models.tokens import Wallet
from bobbin.regions.currencies import load_current_rates

RATE_DECIMAL_PLACES = 8

_disputed_earnings = select(func.coalesce(func.sum(Order.total_minor - Order.fee_minor), 0)).where(
    Order.shop_id == Shop.id,
    Order.dispute_status == inline_enum(DisputeStatus.OPEN),
    Order.status == OrderStatus.DELIVERED,
)
SHOP_STATE_QUERY = (
    select(
        select(func.sum(ShopLedgerEntry.delta_minor)).where(ShopLedgerEntry.shop_id == Shop.id).label("sales_minor"),
        _disputed_earnings.where(Order.currency != TOKEN_CURRENCY).label("disputed_minor"),
        _disputed_earnings.where(Order.currency == TOKEN_CURRENCY).label("disputed_token_count"),
        or_(
            User.status == UserStatus.SUSPENDED,
            exists().where(AccountDeletion.user_id == User.id, AccountDeletion.was_suspended),
            exists().where(Payout.shop_id == Shop.id, Payout.has_conflicting_results),
        ).label("is_on_hold"),
        (User.status != UserStatus.DELETED).label("has_minimum"),
    )
    .join_from(Shop, User)
    .where(Shop.id == bindparam("shop_id"))
)


def convert_us_cents(cents: int, currency: str, units_per_dollar: Decimal | None) -> int:
    return round(convert_to_minor_units(Decimal(cents) / 100 * (units_per_dollar or 0), currency))


@dataclass(frozen=True, kw_only=True)
class PayoutQuote:
    shop: Shop
    wallet: Wallet
    is_on_hold: bool
    has_minimum: bool
    sales_minor: int
    # The earnings of disputed orders, which are not part of the payout.
    withheld_sales_minor: int
    withheld_token_count: int
    cents_per_token: int
    # None without an exchange rate. Tokens are then postponed, and sales have no minimum.
    units_per_dollar: Decimal | None

    @property
    def token_count(self) -> int:
        return self.wallet.payable_balance - self.withheld_token_count if self.units_per_dollar else 0

    @property
    def postponed_token_count(self) -> int:
        return max(self.wallet.payable_balance - self.withheld_token_count - self.token_count, 0)

    @property
    def amount_minor(self) -> int:
        return self.sales_minor + self._convert_cents(self.token_count * self.cents_per_token)

    @property
    def minimum_minor(self) -> int:
        return self._convert_cents(get_settings().min_payout_dollars * 100) if self.has_minimum else 0

    @property
    def withheld_minor(self) -> int:
        return self.withheld_sales_minor + self._convert_cents(self.withheld_token_count * self.cents_per_token)

    @property
    def skip_reason(self) -> PayoutSkipReason | None:
        if self.is_on_hold:
            return PayoutSkipReason.ON_HOLD
        # A debt from the seller's own refund is deducted instead, as a negative `token_count`.
        if self.wallet.balance < 0 and self.wallet.purchased_balance < 0:
            return PayoutSkipReason.NEGATIVE_BALANCE
        if self.shop.payout_status is not PayoutStatus.VERIFIED:
            return PayoutSkipReason.ACCOUNT_NOT_VERIFIED
        if self.amount_minor >= max(self.minimum_minor, 1):
            return None
        return PayoutSkipReason.NO_EXCHANGE_RATE if self.postponed_token_count else PayoutSkipReason.BELOW_MINIMUM

    def _convert_cents(self, cents: int) -> int:
        return convert_us_cents(cents, self.shop.currency, self.units_per_dollar)


def quote_payout(shop: Shop, wallet: Wallet) -> PayoutQuote:
    state = db.session.execute(SHOP_STATE_QUERY, {"shop_id": shop.id}).one()
    balance_minor = int(state.sales_minor or 0)
    withheld_sales_minor = min(int(state.disputed_minor), max(balance_minor, 0))
    return PayoutQuote(
        shop=shop,
        wallet=wallet,
        is_on_hold=state.is_on_hold,
        has_minimum=state.has_minimum,
        sales_minor=balance_minor - withheld_sales_minor,
        withheld_sales_minor=withheld_sales_minor,
        withheld_token_count=min(int(state.disputed_token_count), max(wallet.payable_balance, 0)),
        cents_per_token=get_settings().payout_cents_per_token,
        units_per_dollar=_find_dollar_rate(shop.currency),
    )


def _find_dollar_rate(currency: str) -> Decimal | None:
    if currency == "USD":
        return Decimal(1)
    rates = load_current_rates()
    return round(rates[currency] / rates["USD"], RATE_DECIMAL_PLACES) if {currency, "USD"} <= rates.keys() else None
