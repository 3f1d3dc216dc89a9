from datetime import date
from decimal import Decimal

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from bobbin.core.database import Model


class ExchangeRate(Model):
    __tablename__ = "exchange_rates"
    __table_args__ = (CheckConstraint("units_per_euro > 0", name="positive_rate"),)

    currency: Mapped[str] = mapped_column(primary_key=True)
    units_per_euro: Mapped[Decimal]
    published_on: Mapped[date]
