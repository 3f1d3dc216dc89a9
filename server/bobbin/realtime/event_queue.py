import json
import logging
import time
from collections.abc import Callable, Iterator

from redis import Redis, RedisError
from socketio import PubSubManager

REDIS_TIMEOUT_SECONDS = 2
POLL_TIMEOUT_SECONDS = 10
RESUBSCRIBE_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class RedisEventQueue(PubSubManager):  # type: ignore[misc]  # python-socketio has no type hints.
    """Carries socket events between processes.

    Unlike Socket.IO's RedisManager, it reports through `on_gap` that events may have been missed.
    """

    def __init__(self, url: str, on_gap: Callable[[], None]) -> None:
        super().__init__(channel="flask-socketio")
        self._on_gap = on_gap
        self._redis = Redis.from_url(
            url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )

    def _publish(self, data: object) -> None:
        try:
            self._redis.publish(self.channel, json.dumps(data))
        except RedisError:
            logger.exception("Publishing a socket event failed")

    def _listen(self) -> Iterator[bytes]:
        has_gap = False
        while True:
            try:
                with self._redis.pubsub() as subscription:
                    subscription.subscribe(self.channel)
                    while True:
                        match subscription.get_message(timeout=POLL_TIMEOUT_SECONDS):
                            case {"type": "message", "data": data}:
                                yield data
                            case {"type": "subscribe"} if has_gap:
                                self._on_gap()
            except RedisError:
                logger.exception("Receiving socket events failed")
                has_gap = True
                time.sleep(RESUBSCRIBE_DELAY_SECONDS)
