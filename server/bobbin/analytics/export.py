from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import select

from bobbin.analytics.bookings import BOOKINGS
from bobbin.analytics.periods import Period
from bobbin.core.csv_rows import format_csv_header, format_csv_row
from bobbin.core.database import AnyRow, commit_transaction, db
from bobbin.core.money import convert_to_major_units
from bobbin.models.orders import OrderItem

EXPORT_BATCH_SIZE = 1000

SALES_QUERY = (
    select(
        BOOKINGS.c.booked_at,
        OrderItem.title,
        BOOKINGS.c.sign * OrderItem.qty,
        OrderItem.unit_minor,
        BOOKINGS.c.currency,
    )
    .join_from(BOOKINGS, OrderItem, OrderItem.order_id == BOOKINGS.c.order_id)
    .order_by(BOOKINGS.c.booked_at, OrderItem.sort_order)
    .execution_options(yield_per=EXPORT_BATCH_SIZE)
)


def generate_sales_csv(shop_id: UUID, period: Period) -> Iterator[str]:
    """Yield the file in batches from a server-side cursor. A refunded item has a second line, with negative amounts."""
    yield format_csv_header(["date", "product", "qty", "revenue", "currency"])
    result = db.session.execute(SALES_QUERY, {"shop_id": shop_id, "start_time": period.list_start_times()[0]})
    for rows in result.partitions():
        yield "".join(_format_sale(row, period) for row in rows)
    commit_transaction()


def _format_sale(row: AnyRow, period: Period) -> str:
    booked_at, title, qty, unit_minor, currency = row
    revenue = convert_to_major_units(qty * unit_minor, currency)
    return format_csv_row([booked_at.astimezone(period.time_zone).date(), title, qty, revenue, currency])
