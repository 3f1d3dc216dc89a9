from datetime import UTC, datetime, timedelta

from bobbin.orders.deadlines import enqueue_due_orders


def advance_clock(time_machine, **duration):
    time_machine.move_to(datetime.now(UTC) + timedelta(**duration))


def advance_order_deadlines(time_machine, **duration):
    advance_clock(time_machine, **duration)
    enqueue_due_orders()
