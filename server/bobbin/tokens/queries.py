from sqlalchemy import and_, case, func, literal, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from bobbin.accounts.summaries import PUBLIC_NAME
from bobbin.core.pagination import PageQuery, TimeOrderedQuery
from bobbin.core.settings import get_settings
from bobbin.models.accounts import User
from bobbin.models.orders import OrderItem
from bobbin.models.tokens import TokenLedgerEntry, TokenTransfer
from bobbin.tokens.ledger import load_wallet
from bobbin.tokens.pack_orders import find_pack_currency, get_pack_price
from bobbin.tokens.pricing import TOKEN_COUNT_BY_PACK_ID
from bobbin.tokens.schemas import TokenEntryPageResponse, TokenEntryResponse, TokenPackResponse, WalletResponse
from bobbin.visibility import BLOCKED_USER_IDS, VIEWER_ID

_item_titles = (
    select(func.string_agg(OrderItem.title, aggregate_order_by(literal(", "), OrderItem.sort_order)))
    .where(OrderItem.order_id == TokenLedgerEntry.ref_id)
    .scalar_subquery()
)
_counterpart_id = case(
    (TokenTransfer.sender_id == VIEWER_ID, TokenTransfer.recipient_id), else_=TokenTransfer.sender_id
)

HISTORY_QUERY = TimeOrderedQuery(
    select(TokenLedgerEntry.created_at, TokenLedgerEntry.id).where(TokenLedgerEntry.user_id == VIEWER_ID),
    select(
        TokenLedgerEntry.id,
        TokenLedgerEntry.delta,
        TokenLedgerEntry.balance_type,
        TokenLedgerEntry.reason,
        TokenLedgerEntry.ref_type,
        TokenLedgerEntry.ref_id,
        TokenLedgerEntry.created_at,
        func.coalesce(PUBLIC_NAME, _item_titles, "").label("title"),
        func.coalesce(TokenTransfer.note, "").label("note"),
    )
    .outerjoin_from(
        TokenLedgerEntry,
        TokenTransfer,
        and_(TokenTransfer.id == TokenLedgerEntry.ref_id, _counterpart_id.not_in(BLOCKED_USER_IDS)),
    )
    .outerjoin(User, User.id == _counterpart_id),
    TokenLedgerEntry.id,
)


def load_wallet_summary(user: User) -> WalletResponse:
    wallet = load_wallet(user.id)
    currency = find_pack_currency(user)
    return WalletResponse(
        balance=wallet.balance,
        payable_balance=max(wallet.payable_balance, 0),
        packs=[
            TokenPackResponse(
                id=pack_id, token_count=count, price_minor=get_pack_price(pack_id, currency) if currency else None
            )
            for pack_id, count in TOKEN_COUNT_BY_PACK_ID.items()
        ],
        pack_currency=currency,
        creator_share_percent=get_settings().creator_share_percent,
        payout_cents_per_token=get_settings().payout_cents_per_token,
    )


def load_token_history(user: User, page: PageQuery) -> TokenEntryPageResponse:
    rows, next_cursor = HISTORY_QUERY.fetch_page(page, viewer_id=user.id)
    return TokenEntryPageResponse(items=[TokenEntryResponse(**row._asdict()) for row in rows], next_cursor=next_cursor)
