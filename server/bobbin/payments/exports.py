"""The CSV files from which an operator makes transfers and verifies accounts."""

from collections.abc import Iterator

from sqlalchemy import func, select

from bobbin.core.clock import get_current_time
from bobbin.core.csv_rows import format_csv_header, format_csv_row
from bobbin.core.database import db
from bobbin.core.encryption import decrypt_text
from bobbin.core.money import convert_to_major_units
from bobbin.integrations.bank_transfer import parse_account_ref
from bobbin.models.orders import Order
from bobbin.models.payments import Payment, Refund, RefundStatus
from bobbin.models.payouts import Payout, TransferStatus
from bobbin.models.shops import PayoutStatus, Shop
from bobbin.models.tokens import PackOrder

ACCOUNT_COLUMNS = ("holder_name", "account_number", "bank_code")
TRANSFER_COLUMNS = ("transfer_id", "first_exported_at", "amount", "currency", "reference", "refunded_transaction_id")


def generate_transfers_csv(*, includes_exported: bool) -> Iterator[str]:
    """Yield the lines of the unconfirmed transfers, and mark each as exported."""
    yield format_csv_header([*TRANSFER_COLUMNS, *ACCOUNT_COLUMNS])
    transfers: list[tuple[Refund | Payout, list[object]]] = [*_lock_refunds(), *_lock_payouts()]
    for transfer, cells in transfers:
        if includes_exported or transfer.exported_at is None:
            yield format_csv_row([transfer.id, transfer.exported_at, *cells])
            transfer.exported_at = transfer.exported_at or get_current_time()


def generate_accounts_csv() -> Iterator[str]:
    yield format_csv_header(["account_id", "shop", "country", *ACCOUNT_COLUMNS])
    for shop in db.session.scalars(select(Shop).filter_by(payout_status=PayoutStatus.PENDING).order_by(Shop.name)):
        yield format_csv_row([shop.payout_account_id, shop.name, shop.country_code, *_list_account_cells(shop)])


def _lock_refunds() -> Iterator[tuple[Refund, list[object]]]:
    query = (
        select(Refund, func.coalesce(Order.number, PackOrder.number))
        .join(Refund.payment)
        .outerjoin(Order, Order.id == Payment.order_id)
        .outerjoin(PackOrder, PackOrder.id == Payment.pack_order_id)
        .where(Refund.status == RefundStatus.SUBMITTED)
        .order_by(Refund.created_at)
        .with_for_update(of=Refund)
    )
    for refund, order_number in db.session.execute(query):
        payment = refund.payment
        amount = convert_to_major_units(payment.amount_minor, payment.currency)
        yield refund, [amount, payment.currency, order_number, payment.ref, *(None for _ in ACCOUNT_COLUMNS)]


def _lock_payouts() -> Iterator[tuple[Payout, list[object]]]:
    query = select(Payout).filter_by(status=TransferStatus.SUBMITTED).order_by(Payout.created_at).with_for_update()
    for payout in db.session.scalars(query):
        amount = convert_to_major_units(payout.amount_minor, payout.currency)
        yield payout, [amount, payout.currency, f"Bobbin payout {payout.due_on}", None, *_list_account_cells(payout)]


def _list_account_cells(account_owner: Shop | Payout) -> list[str]:
    account = parse_account_ref(decrypt_text(account_owner.encrypted_account_ref))
    return [getattr(account, name) for name in ACCOUNT_COLUMNS]
