from sqlalchemy import bindparam, func, select

from bobbin.core.database import db, inline_enum
from bobbin.core.pagination import PageQuery, TimeOrderedQuery
from bobbin.models.accounts import User
from bobbin.models.orders import Order, OrderStatus
from bobbin.models.payouts import Payout
from bobbin.payouts.quotes import quote_payout
from bobbin.payouts.schemas import NextPayoutResponse, PayoutPageResponse, PayoutResponse
from bobbin.shops.access import load_own_shop
from bobbin.tokens.ledger import load_wallet

PAYOUTS_QUERY = TimeOrderedQuery(
    select(Payout.created_at, Payout.id).where(Payout.shop_id == bindparam("shop_id")), select(Payout), Payout.id
)
UNDELIVERED_EARNINGS_QUERY = select(func.sum(Order.total_minor - Order.fee_minor)).where(
    Order.shop_id == bindparam("shop_id"),
    Order.status.in_([inline_enum(OrderStatus.PAID), inline_enum(OrderStatus.SHIPPED)]),
)


def load_next_payout(seller: User) -> NextPayoutResponse:
    shop = load_own_shop(seller)
    quote = quote_payout(shop, load_wallet(seller.id))
    return NextPayoutResponse(
        currency=shop.currency,
        amount_minor=quote.amount_minor,
        sales_minor=quote.sales_minor,
        token_count=quote.token_count,
        due_on=shop.next_payout_on,
        minimum_minor=quote.minimum_minor,
        postponed_token_count=quote.postponed_token_count,
        undelivered_minor=db.session.scalar(UNDELIVERED_EARNINGS_QUERY, {"shop_id": shop.id}) or 0,
        withheld_minor=quote.withheld_minor,
        skip_reason=quote.skip_reason,
        last_skip_reason=shop.last_payout_skip_reason,
    )


def load_payouts(seller: User, page: PageQuery) -> PayoutPageResponse:
    rows, next_cursor = PAYOUTS_QUERY.fetch_page(page, shop_id=load_own_shop(seller).id)
    return PayoutPageResponse(
        items=[PayoutResponse.model_validate(row.Payout) for row in rows], next_cursor=next_cursor
    )
