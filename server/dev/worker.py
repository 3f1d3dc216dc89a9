"""Runs a Celery worker and beat as threads of the dev server, on the in-memory broker."""

from threading import Thread

from celery import Celery
from celery.beat import Scheduler, Service

from bobbin.core.tasks import DEFAULT_QUEUE, MEDIA_QUEUE

WORKER_THREAD_COUNT = 4


def start_worker_threads(celery: Celery) -> None:
    celery.conf.update(
        broker_transport_options={"polling_interval": 0.05},
        # With a prefetch limit, the in-memory transport pauses for seconds between batches.
        worker_prefetch_multiplier=0,
    )
    worker = celery.WorkController(pool="threads", concurrency=WORKER_THREAD_COUNT, queues=[DEFAULT_QUEUE, MEDIA_QUEUE])
    beat = Service(celery, scheduler_cls=Scheduler)
    Thread(target=worker.start, daemon=True).start()
    Thread(target=beat.start, daemon=True).start()
