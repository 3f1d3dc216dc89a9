from flask import Blueprint

from bobbin.core.api import allow_anonymous, api_operation

blueprint = Blueprint("health", __name__)


@blueprint.get("/health/live")
@api_operation
@allow_anonymous
def check_liveness() -> None:
    """Answer while the process serves requests. The app uses this as its reachability check."""
