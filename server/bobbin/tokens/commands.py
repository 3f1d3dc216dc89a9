import click
from flask.cli import with_appcontext
from sqlalchemy import select

from bobbin.core.database import db
from bobbin.models.accounts import User
from bobbin.models.reports import FraudReport
from bobbin.models.tokens import StorePurchase


@click.command("list-fraud-reports")
@with_appcontext
def list_fraud_reports() -> None:
    """Print the store refunds that left a negative balance."""
    query = select(FraudReport, User.handle).join_from(FraudReport, StorePurchase).join(User)
    for report, handle in db.session.execute(query.order_by(FraudReport.created_at)):
        click.echo(f"{report.created_at:%Y-%m-%d} @{handle} balance={report.resulting_balance}")
