"""Keeps tasks in the database while the broker is unreachable."""

from collections.abc import Sequence

from celery import current_app as celery_app
from celery import shared_task
from kombu.utils import json
from sqlalchemy import select

from bobbin.core.database import db
from bobbin.core.encryption import decrypt_text, encrypt_text
from bobbin.core.tasks import REDACTED_ARGUMENT_OPTIONS, AnyTask, enqueue_after_commit
from bobbin.models.deferred_tasks import DeferredTask

BATCH_SIZE = 500


def defer_task(task: AnyTask, args: Sequence[object], kwargs: dict[str, object]) -> None:
    """Receive `enqueue_failed`. The caller's transaction has ended, so this commits one of its own."""
    db.session.add(DeferredTask(name=task.name, encrypted_arguments=encrypt_text(json.dumps([args, kwargs]))))
    db.session.commit()


@shared_task
def enqueue_deferred_tasks() -> None:
    deferred_tasks = db.session.scalars(
        select(DeferredTask).order_by(DeferredTask.created_at).limit(BATCH_SIZE).with_for_update(skip_locked=True)
    ).all()
    for deferred_task in deferred_tasks:
        args, kwargs = json.loads(decrypt_text(deferred_task.encrypted_arguments))
        # Before the commit, so that a crash repeats a task instead of losing it.
        celery_app.send_task(deferred_task.name, args, kwargs, **REDACTED_ARGUMENT_OPTIONS)
        db.session.delete(deferred_task)
    if len(deferred_tasks) == BATCH_SIZE:
        enqueue_after_commit(enqueue_deferred_tasks)
