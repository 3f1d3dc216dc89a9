from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from bobbin.addresses.rules import clean_address
from bobbin.addresses.schemas import AddressRequest
from bobbin.core.clock import get_current_time
from bobbin.core.database import assign_columns, db
from bobbin.core.errors import LimitReachedError, NotFoundError
from bobbin.models.accounts import User
from bobbin.models.addresses import Address

MAX_ADDRESS_COUNT = 20

ADDRESSES_QUERY = select(Address).where(Address.user_id == bindparam("user_id")).order_by(Address.last_used_at.desc())


def load_addresses(user: User) -> Sequence[Address]:
    """The default address is first."""
    return db.session.scalars(ADDRESSES_QUERY, {"user_id": user.id}).all()


def load_own_address(user: User, address_id: UUID) -> Address:
    address = db.session.get(Address, address_id)
    if address is None or address.user_id != user.id:
        raise NotFoundError("address", address_id)
    return address


def insert_address(user: User, details: AddressRequest) -> Address:
    """Saving the same address twice, as a retry does, keeps one row."""
    values = clean_address(details)
    addresses = load_addresses(user)
    address = next((address for address in addresses if address.label == values["label"]), None)
    if address is None and len(addresses) >= MAX_ADDRESS_COUNT:
        raise LimitReachedError("addresses", MAX_ADDRESS_COUNT)
    return _save_values(address or Address(user_id=user.id), values)


def edit_address(user: User, address_id: UUID, details: AddressRequest) -> Address:
    return _save_values(load_own_address(user, address_id), clean_address(details))


def remove_address(user: User, address_id: UUID) -> None:
    db.session.delete(load_own_address(user, address_id))


def _save_values(address: Address, values: dict[str, str]) -> Address:
    assign_columns(address, values)
    address.last_used_at = get_current_time()
    db.session.add(address)
    db.session.flush()
    return address
