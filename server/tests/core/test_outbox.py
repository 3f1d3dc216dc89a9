from functools import partial

import pytest
from sqlalchemy import select

from bobbin.models.outbox import OutboxTask
from bobbin.outbox import requeue_outbox_tasks, run_outbox_task
from tests.support.clients import run_concurrently
from tests.support.clock import advance_clock
from tests.support.commerce import pay_order
from tests.support.database import session


@pytest.fixture
def count_sale_emails(app, inbox, worker, unpaid_order):
    """Pays an order while its tasks are lost."""
    worker.stop()
    pay_order(app, unpaid_order)
    worker.start()
    return lambda: sum(email.subject.startswith("You made a sale") for email in inbox.emails)


def test_lost_email_is_sent_once(count_sale_emails, time_machine):
    for _ in range(2):
        advance_clock(time_machine, hours=1)
        requeue_outbox_tasks()

    assert count_sale_emails() == 1


def test_concurrent_deliveries_send_an_email_once(count_sale_emails):
    task_ids = session.scalars(select(OutboxTask.id)).all()

    run_concurrently([partial(run_outbox_task, task_id) for task_id in task_ids * 3])

    assert count_sale_emails() == 1
