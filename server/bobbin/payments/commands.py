"""The operator's side of `BankTransferGateway`. docs/payments.md describes the routine."""

import re
from decimal import Decimal
from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import select

from bobbin.core.clock import get_current_time
from bobbin.core.database import commit_transaction, db
from bobbin.core.money import EXPONENT_BY_CURRENCY, convert_to_minor_units, format_money
from bobbin.core.order_numbers import normalize_order_number
from bobbin.integrations.stores import FULL_MILLIPERCENT, RefundEvent
from bobbin.models.orders import Order
from bobbin.models.payouts import TransferStatus
from bobbin.models.shops import PayoutStatus
from bobbin.models.tokens import PackOrder, Store
from bobbin.payments.exports import generate_accounts_csv, generate_transfers_csv
from bobbin.payments.invoices import build_invoice
from bobbin.payments.receipts import ReceiptOutcome, record_payment
from bobbin.payments.transfers import mark_transfer_sent
from bobbin.payouts.sending import advance_payout
from bobbin.shops.payout_accounts import set_payout_status
from bobbin.tokens.purchases import record_store_refund

bank_commands = AppGroup("bank", help="Record what happens on the operator's bank account.")


@bank_commands.command("confirm-receipt")
@click.argument("reference")
@click.argument("amount")
@click.argument("currency", type=str.upper)
@click.argument("transaction_id", type=str.strip)
@click.option("--refund", "allows_refund", is_flag=True, help="Record a transfer that cannot pay the order.")
def confirm_receipt(reference: str, amount: str, currency: str, transaction_id: str, allows_refund: bool) -> None:
    """Record an incoming transfer. TRANSACTION_ID is the bank's own ID of it."""
    number = normalize_order_number(reference)
    shop_order = db.session.scalar(select(Order).filter_by(number=number))
    pack_order = db.session.scalar(select(PackOrder).filter_by(number=number))
    order = shop_order or pack_order
    outcome = record_payment(order.id if order else None, transaction_id, _parse_amount(amount, currency), currency)
    if outcome is ReceiptOutcome.ALREADY_RECORDED:
        raise click.ClickException(f"transaction_id={transaction_id} has already been recorded")
    # Otherwise a mistyped amount would refund a correct transfer, and tell the buyer so.
    if outcome is ReceiptOutcome.REFUND_QUEUED and not allows_refund:
        cause = _describe_order(order) if order else f"No order has number={reference}"
        raise click.ClickException(
            f"{cause}. Nothing was recorded. If the arguments are right, repeat the command with --refund."
        )
    commit_transaction()
    click.echo(f"Transaction {transaction_id}: {outcome}")


@bank_commands.command("reverse-pack")
@click.argument("reference")
def reverse_pack(reference: str) -> None:
    """Debit the tokens of a pack whose payment the bank or the operator has returned."""
    order = db.session.scalar(select(PackOrder).filter_by(number=normalize_order_number(reference)))
    if order is None or order.payment_ref is None:
        raise click.ClickException(f"No paid pack order has number={reference}")
    event = RefundEvent(
        transaction_id=str(order.id),
        event_id=str(order.id),
        occurred_at=get_current_time(),
        total_millipercent=FULL_MILLIPERCENT,
    )
    record_store_refund(Store.PAYMENT_PAGE, event)
    commit_transaction()
    click.echo(f"Pack order {reference}: reversed")


@bank_commands.command("export-transfers")
@click.option("--all", "includes_exported", is_flag=True, help="Include unconfirmed transfers of earlier exports.")
def export_transfers(includes_exported: bool) -> None:
    """Print the outgoing transfers that have not been exported before, as CSV."""
    click.echo("".join(generate_transfers_csv(includes_exported=includes_exported)), nl=False)
    commit_transaction()


@bank_commands.command("confirm-transfer")
@click.argument("transfer_id", type=click.UUID)
def confirm_transfer(transfer_id: UUID) -> None:
    """Record that an exported transfer has been made."""
    if not mark_transfer_sent(transfer_id):
        raise click.ClickException(f"transfer_id={transfer_id} is unknown, or was recorded as failed")
    commit_transaction()
    click.echo(f"Transfer {transfer_id}: sent")


@bank_commands.command("fail-payout")
@click.argument("transfer_id", type=click.UUID)
def fail_payout(transfer_id: UUID) -> None:
    """Record that the bank refused or returned a payout. Its amounts become part of the next one."""
    if advance_payout(transfer_id, TransferStatus.FAILED) is None:
        raise click.ClickException(f"No payout with transfer_id={transfer_id}")
    commit_transaction()
    click.echo(f"Transfer {transfer_id}: failed")


@bank_commands.command("export-accounts")
def export_accounts() -> None:
    """Print the payout accounts that wait for verification, as CSV."""
    click.echo("".join(generate_accounts_csv()), nl=False)


@bank_commands.command("review-account")
@click.argument("account_id", type=click.UUID)
@click.argument("status", type=click.Choice(["verified", "rejected"]))
def review_account(account_id: UUID, status: str) -> None:
    """Record the result of checking a payout account."""
    if not set_payout_status(account_id, PayoutStatus(status)):
        raise click.ClickException(f"No shop uses account_id={account_id}; its seller may have replaced it")
    commit_transaction()
    click.echo(f"Account {account_id}: {status}")


def _describe_order(order: Order | PackOrder) -> str:
    status = build_invoice(order).status
    return f"Order {order.number} has status {status} and total {format_money(order.total_minor, order.currency)}"


def _parse_amount(text: str, currency: str) -> int:
    if currency not in EXPONENT_BY_CURRENCY:
        raise click.BadParameter("must be an ISO 4217 code", param_hint="CURRENCY")
    exponent = EXPONENT_BY_CURRENCY[currency]
    match = re.fullmatch(r"[0-9]{1,14}(?:[.,]([0-9]+))?", text)
    amount = Decimal(text.replace(",", ".")) if match and len(match[1] or "") <= exponent else 0
    if not amount:
        message = f"must be positive, with at most {exponent} decimal places and no thousands separator"
        raise click.BadParameter(message, param_hint="AMOUNT")
    return int(convert_to_minor_units(Decimal(amount), currency))
