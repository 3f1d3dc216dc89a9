from flask import Blueprint
from sqlalchemy import select

from bobbin.core.api import allow_anonymous, api_operation
from bobbin.core.database import db

blueprint = Blueprint("health", __name__)


@blueprint.get("/health/live")
@api_operation
@allow_anonymous
def check_liveness() -> None:
    """Answer while the process serves requests. The app uses this as its reachability check."""


@blueprint.get("/health/ready")
@api_operation
@allow_anonymous
def check_readiness() -> None:
    """Answer 503 while the database is unreachable. Without Redis the process still serves, so that is not checked."""
    db.session.execute(select(1))
