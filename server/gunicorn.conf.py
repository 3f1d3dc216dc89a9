"""gunicorn reads this file from its working directory. WEB_CONCURRENCY sets the number of processes."""

import gevent
from gunicorn.workers.base import Worker

SHUTDOWN_POLL_SECONDS = 0.5

worker_class = "gevent"
# Each open socket is one connection.
worker_connections = 20_000
control_socket_disable = True


def post_worker_init(worker: Worker) -> None:
    # The master process must not import the app, because gevent patches the standard library in each worker.
    from bobbin.realtime.server import close_all_sockets

    def close_sockets_on_shutdown() -> None:
        """Otherwise they would hold the worker until its graceful timeout. The apps reconnect to another one."""
        while worker.alive:
            gevent.sleep(SHUTDOWN_POLL_SECONDS)
        # The worker accepts connections for up to another second.
        while True:
            close_all_sockets()
            gevent.sleep(SHUTDOWN_POLL_SECONDS)

    gevent.spawn(close_sockets_on_shutdown)
