from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from bobbin.core.database import CreationTime, Model


class FraudReport(Model):
    """A store refunded a purchase whose tokens had been spent."""

    __tablename__ = "fraud_reports"

    purchase_id: Mapped[UUID] = mapped_column(ForeignKey("store_purchases.id"), primary_key=True)
    resulting_balance: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[CreationTime]
