from flask import Blueprint

from bobbin.authentication import get_current_user
from bobbin.core.api import allow_suspended, api_operation
from bobbin.core.pagination import PageQuery
from bobbin.payouts.queries import load_next_payout, load_payouts
from bobbin.payouts.schemas import NextPayoutResponse, PayoutPageResponse

blueprint = Blueprint("payouts", __name__)


@blueprint.get("/seller/payouts")
@api_operation
@allow_suspended
def list_payouts(query: PageQuery) -> PayoutPageResponse:
    """List the payouts of the caller's shop."""
    return load_payouts(get_current_user(), query)


@blueprint.get("/seller/payouts/next")
@api_operation
@allow_suspended
def get_next_payout() -> NextPayoutResponse:
    """Return what the caller's shop would be paid now."""
    return load_next_payout(get_current_user())
