from uuid import UUID

import click
from flask.cli import with_appcontext

from bobbin.core.database import commit_transaction, db
from bobbin.models.payouts import Payout, TransferStatus
from bobbin.models.shops import Shop
from bobbin.payouts.entries import debit_ledgers
from bobbin.payouts.reconciliation import list_differences
from bobbin.tokens.ledger import lock_wallets


@click.command("reconcile")
@with_appcontext
def reconcile_ledgers() -> None:
    """Compare both ledgers with wallets, purchases, orders, transfers and payouts. Exit with 1 on a difference."""
    differences = list(list_differences())
    click.echo("\n".join(differences) or "No differences")
    if differences:
        raise click.ClickException(f"Differences: {len(differences)}")


@click.command("resolve-payout")
@click.argument("payout_id", type=click.UUID)
@click.argument("status", type=click.Choice(["sent", "failed"]))
@with_appcontext
def resolve_payout(payout_id: UUID, status: str) -> None:
    """Record the real result of a payout that was reported as sent after its failure."""
    payout = db.session.get(Payout, payout_id, with_for_update={"key_share": True})
    if payout is None or not payout.has_conflicting_results:
        raise click.ClickException(f"payout_id={payout_id} is unknown, or has no conflicting results")
    payout.has_conflicting_results = False
    if status == TransferStatus.SENT:
        payout.status = TransferStatus.SENT
        [wallet] = lock_wallets(db.session.get_one(Shop, payout.shop_id).owner_id)
        debit_ledgers(payout, wallet)
    commit_transaction()
    click.echo(f"Payout {payout_id}: {status}")
