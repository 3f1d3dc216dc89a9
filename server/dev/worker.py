"""Runs a Celery worker and beat as threads of the dev server, on the in-memory broker."""

from threading import Thread

from celery import Celery
from celery.beat import Scheduler, Service

from bobbin.core.tasks import DEFAULT_QUEUE, QUEUE_BY_TASK_NAME

# One worker serves every queue, so it has enough threads that mail does not wait for media.
WORKER_THREAD_COUNT = 16


def start_worker_threads(celery: Celery) -> None:
    celery.conf.update(
        broker_transport_options={"polling_interval": 0.05},
        # With a prefetch limit, the in-memory transport pauses for seconds between batches.
        worker_prefetch_multiplier=0,
    )
    queues = [DEFAULT_QUEUE, *QUEUE_BY_TASK_NAME.values()]
    worker = celery.WorkController(pool="threads", concurrency=WORKER_THREAD_COUNT, queues=queues)
    beat = Service(celery, scheduler_cls=Scheduler)
    Thread(target=worker.start, daemon=True).start()
    Thread(target=beat.start, daemon=True).start()
