"""Each check is one statement that selects its differences, so it is consistent while the server is running."""

from collections.abc import Iterator

from sqlalchemy import Text, and_, cast, exists, func, literal, select, union_all

from bobbin.core.database import AnySelect, db
from bobbin.core.money import TOKEN_CURRENCY
from bobbin.models.library import LibraryEntry
from bobbin.models.orders import Order, OrderItem, OrderStatus
from bobbin.models.payments import Payment, Refund, ShopLedgerEntry
from bobbin.models.payouts import Payout, TransferStatus
from bobbin.models.shops import Shop
from bobbin.models.tokens import BalanceType, PackOrder, StorePurchase, TokenLedgerEntry, TokenTransfer, Wallet
from bobbin.payouts.quotes import convert_us_cents


def _select_differences(recorded: AnySelect, *expected: AnySelect) -> AnySelect:
    """Each query selects two key columns and an amount. The `expected` amounts of a key must add up to the recorded."""
    *key_columns, recorded_amount = recorded.selected_columns
    *keys, amount = union_all(recorded.with_only_columns(*key_columns, -recorded_amount), *expected).subquery().c
    return select(*keys, (-func.sum(amount)).label("surplus")).group_by(*keys).having(func.sum(amount) != 0)


_is_delivered = Order.status == OrderStatus.DELIVERED
_is_unlock = and_(_is_delivered, Order.currency == TOKEN_CURRENCY)
_is_debited = Payout.status != TransferStatus.FAILED
_earnings = Order.total_minor - Order.fee_minor
_is_applied_to_order = exists().where(
    Order.id == Payment.order_id, Order.payment_ref == Payment.ref, Order.status != OrderStatus.REFUNDED
) | exists().where(PackOrder.id == Payment.pack_order_id, PackOrder.payment_ref == Payment.ref)

DIFFERENCE_QUERIES = {
    "Wallet": _select_differences(
        select(TokenLedgerEntry.user_id, cast(TokenLedgerEntry.balance_type, Text), TokenLedgerEntry.delta),
        select(Wallet.user_id, literal(BalanceType.PURCHASED.value), Wallet.purchased_balance),
        select(Wallet.user_id, literal(BalanceType.EARNED.value), Wallet.earned_balance),
    ),
    "Token ledger": _select_differences(
        select(TokenLedgerEntry.ref_id, TokenLedgerEntry.user_id, TokenLedgerEntry.delta),
        select(StorePurchase.id, StorePurchase.user_id, StorePurchase.token_count - StorePurchase.refunded_token_count),
        select(Order.id, Order.buyer_id, -Order.total_minor).where(_is_unlock),
        select(Order.id, Shop.owner_id, _earnings).join_from(Order, Shop).where(_is_unlock),
        select(TokenTransfer.id, TokenTransfer.sender_id, -TokenTransfer.token_count),
        select(TokenTransfer.id, TokenTransfer.recipient_id, TokenTransfer.earned_count),
        select(Payout.id, Shop.owner_id, -Payout.token_count).join_from(Payout, Shop).where(_is_debited),
    ),
    "Shop ledger": _select_differences(
        select(
            func.coalesce(ShopLedgerEntry.order_id, ShopLedgerEntry.payout_id).label("ref_id"),
            ShopLedgerEntry.shop_id,
            ShopLedgerEntry.delta_minor,
        ),
        select(Order.id, Order.shop_id, _earnings).where(_is_delivered, Order.currency != TOKEN_CURRENCY),
        select(Payout.id, Payout.shop_id, -Payout.sales_minor).where(_is_debited),
    ),
    "Library": _select_differences(
        select(LibraryEntry.order_id, LibraryEntry.product_id, literal(1)),
        select(OrderItem.order_id, OrderItem.product_id, OrderItem.qty).join(Order).where(_is_unlock),
    ),
    # A payment is either applied to its order or refunded.
    "Payment": select(Payment.ref).where(_is_applied_to_order == exists().where(Refund.payment_ref == Payment.ref)),
    "Conflicting payout results": select(Payout.id).where(Payout.has_conflicting_results),
}


def list_differences() -> Iterator[str]:
    for name, query in DIFFERENCE_QUERIES.items():
        for row in db.session.execute(query).mappings():
            yield f"{name}: {' '.join(f'{column}={value}' for column, value in row.items())}"

    for payout in db.session.scalars(select(Payout).execution_options(yield_per=1000)):
        token_minor = convert_us_cents(
            payout.token_count * payout.cents_per_token, payout.currency, payout.units_per_dollar
        )
        if surplus := payout.amount_minor - payout.sales_minor - token_minor:
            yield f"Payout amount: id={payout.id} surplus={surplus}"
