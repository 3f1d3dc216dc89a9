from contextlib import contextmanager
from threading import Thread

from werkzeug.serving import make_server

SHUTDOWN_POLL_SECONDS = 0.01


@contextmanager
def serve_on_loopback(wsgi_app):
    """Yield the base URL."""
    server = make_server("127.0.0.1", 0, wsgi_app)
    Thread(target=server.serve_forever, args=[SHUTDOWN_POLL_SECONDS], daemon=True).start()
    try:
        yield f"http://127.0.0.1:{server.port}"
    finally:
        server.shutdown()
