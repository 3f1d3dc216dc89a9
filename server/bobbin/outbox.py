"""Tasks that must not be lost, such as emails. Each is a row of the transaction that causes it, until it succeeds."""

from datetime import timedelta
from uuid import UUID, uuid4

from celery import Task, shared_task
from celery import current_app as celery_app
from kombu.utils import json
from sqlalchemy import delete, func, select, update

from bobbin.core.clock import get_current_time
from bobbin.core.database import db
from bobbin.core.encryption import decrypt_text, encrypt_text
from bobbin.core.tasks import TaskParameters, enqueue_after_commit
from bobbin.models.outbox import OutboxTask

MIN_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(minutes=30)
MAX_TASK_AGE = timedelta(days=7)


def enqueue_durably(
    task: "Task[TaskParameters, None]", *args: TaskParameters.args, **kwargs: TaskParameters.kwargs
) -> None:
    outbox_task = OutboxTask(id=uuid4(), name=task.name, encrypted_arguments=encrypt_text(json.dumps([args, kwargs])))
    db.session.add(outbox_task)
    enqueue_after_commit(run_outbox_task, outbox_task.id)


@shared_task
def run_outbox_task(task_id: UUID) -> None:
    """The row lock and the deletion make a second delivery of `task_id` do nothing."""
    if outbox_task := db.session.get(OutboxTask, task_id, with_for_update={"skip_locked": True}):
        args, kwargs = json.loads(decrypt_text(outbox_task.encrypted_arguments))
        celery_app.tasks[outbox_task.name].run(*args, **kwargs)
        db.session.delete(outbox_task)


@shared_task
def requeue_outbox_tasks() -> None:
    """The delay doubles with each attempt."""
    now = get_current_time()
    db.session.execute(delete(OutboxTask).where(OutboxTask.enqueued_at > OutboxTask.created_at + MAX_TASK_AGE))
    delay = func.least(OutboxTask.enqueued_at - OutboxTask.created_at + MIN_RETRY_DELAY, MAX_RETRY_DELAY)
    due_ids = select(OutboxTask.id).where(OutboxTask.enqueued_at + delay < now).with_for_update(skip_locked=True)
    for task_id in db.session.scalars(
        update(OutboxTask).where(OutboxTask.id.in_(due_ids)).values(enqueued_at=now).returning(OutboxTask.id)
    ):
        enqueue_after_commit(run_outbox_task, task_id)
