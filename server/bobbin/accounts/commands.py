import click
from flask.cli import with_appcontext
from sqlalchemy import select

from bobbin.core.database import commit_transaction, db
from bobbin.models.accounts import User, UserRole


@click.command("set-role")
@click.argument("email")
@click.argument("role", type=click.Choice(UserRole, case_sensitive=False))
@with_appcontext
def set_role(email: str, role: UserRole) -> None:
    """Grant or withdraw the moderator role of the member with the address EMAIL."""
    user = db.session.scalar(select(User).where(User.auth_subject == email.lower()))
    if user is None:
        raise click.ClickException(f"No member with email={email}")
    user.role = role
    commit_transaction()
    click.echo(f"@{user.handle} now has the role {role}")
