from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from bobbin.core.database import Model, UuidPrimaryKey


class Address(Model):
    """A saved shipping address. A field that the country does not use is empty."""

    __tablename__ = "addresses"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    country_code: Mapped[str]
    name: Mapped[str]
    street_address: Mapped[str]
    city_area: Mapped[str]
    city: Mapped[str]
    country_area: Mapped[str]
    postal_code: Mapped[str]
    # The lines of a parcel's label, in the country's format.
    label: Mapped[str]
    # The most recently saved or used address is the default.
    last_used_at: Mapped[datetime]
