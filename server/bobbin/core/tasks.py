"""Celery configuration. Each task runs in its own app context and transaction."""

from collections.abc import Mapping
from datetime import timedelta
from typing import TYPE_CHECKING, Any, ParamSpec

from celery import Celery, Task
from flask import Flask, current_app, g
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy.exc import OperationalError

from bobbin.core.database import call_after_commit, commit_transaction

DEFAULT_QUEUE = "default"
# Slow tasks have their own queues, so that a lesson delays no video, a video no photo, and a photo no mail.
QUEUE_BY_TASK_NAME = {
    "bobbin.media.tasks.process_image": "media",
    "bobbin.media.tasks.process_file": "media",
    "bobbin.media.tasks.process_video": "video",
    "bobbin.media.tasks.process_lesson": "lesson",
    "bobbin.media.relocation.relocate_media": "media",
    "bobbin.privacy.exports.prepare_export": "lesson",
}

# Keeps addresses and sign-in codes out of worker logs and events.
REDACTED_ARGUMENT_OPTIONS: dict[str, Any] = {"argsrepr": "(...)", "kwargsrepr": "{...}"}

DATABASE_RETRY_DELAY_SECONDS = 5
BROKER_TIMEOUT_SECONDS = 2

TaskParameters = ParamSpec("TaskParameters")

# Task is generic only in its type stubs.
if TYPE_CHECKING:
    AnyTask = Task[..., None]
else:
    AnyTask = Task


def init_celery(app: Flask, broker_url: str, task_intervals: Mapping[AnyTask, timedelta]) -> None:
    class TransactionalTask(AnyTask):
        def __call__(self, *args: object, **kwargs: object) -> None:
            with app.app_context():
                try:
                    self.run(*args, **kwargs)
                    commit_transaction()
                except OperationalError as error:
                    raise self.retry(exc=error, countdown=DATABASE_RETRY_DELAY_SECONDS) from error

    celery = Celery(app.name, broker=broker_url, task_cls=TransactionalTask)
    celery.conf.update(
        task_default_queue=DEFAULT_QUEUE,
        task_routes={task_name: {"queue": queue} for task_name, queue in QUEUE_BY_TASK_NAME.items()},
        task_ignore_result=True,
        # A request must not wait for the broker to return.
        task_publish_retry_policy={"max_retries": 1, "interval_start": 0},
        broker_transport_options={
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
        beat_schedule={
            task.name: {"task": task.name, "schedule": interval} for task, interval in task_intervals.items()
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery


def enqueue_after_commit(
    task: "Task[TaskParameters, None]", *args: TaskParameters.args, **kwargs: TaskParameters.kwargs
) -> None:
    """The task can be lost. Work that must complete also needs a periodic task that finds it, or `enqueue_durably`."""

    def enqueue_task() -> None:
        # A request waits for the broker's timeout only once.
        if g.get("is_broker_unreachable"):
            return
        try:
            task.apply_async(args, kwargs, **REDACTED_ARGUMENT_OPTIONS)
        except BrokerError:
            current_app.logger.exception("Enqueuing task=%s failed", task.name)
            g.is_broker_unreachable = True

    call_after_commit(enqueue_task)
