from uuid import UUID

from flask import Blueprint

from bobbin.addresses.address_book import edit_address, insert_address, load_addresses, remove_address
from bobbin.addresses.rules import build_address_rules
from bobbin.addresses.schemas import (
    AddressListResponse,
    AddressRequest,
    AddressResponse,
    AddressRulesQuery,
    AddressRulesResponse,
)
from bobbin.authentication import get_current_user
from bobbin.core.api import api_operation

blueprint = Blueprint("addresses", __name__)


@blueprint.get("/address-rules")
@api_operation
def get_address_rules(query: AddressRulesQuery) -> AddressRulesResponse:
    """Return the address fields of a country."""
    return build_address_rules(query.country_code)


@blueprint.get("/me/addresses")
@api_operation
def list_addresses() -> AddressListResponse:
    """List the caller's addresses, the most recently saved or used first."""
    return AddressListResponse.model_validate({"items": load_addresses(get_current_user())})


@blueprint.post("/me/addresses")
@api_operation
def create_address(json: AddressRequest) -> AddressResponse:
    """Save an address."""
    return AddressResponse.model_validate(insert_address(get_current_user(), json))


@blueprint.put("/me/addresses/<uuid:address_id>")
@api_operation
def update_address(address_id: UUID, json: AddressRequest) -> AddressResponse:
    """Change a saved address. Existing orders keep theirs."""
    return AddressResponse.model_validate(edit_address(get_current_user(), address_id, json))


@blueprint.delete("/me/addresses/<uuid:address_id>")
@api_operation
def delete_address(address_id: UUID) -> None:
    """Delete a saved address."""
    remove_address(get_current_user(), address_id)
