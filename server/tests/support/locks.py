import time
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select, text

from bobbin.core.database import db
from tests.support.database import session

MAX_POLL_COUNT = 2000
POLL_INTERVAL_SECONDS = 0.01
WAITING_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def run_in_lock_order(table_name, functions):
    """Hold the table's row locks until every function waits for one, so that they overlap and get it in order."""
    with ThreadPoolExecutor(len(functions)) as executor:
        with session.bind.connect().execution_options(isolation_level="READ COMMITTED") as connection:
            connection.execute(select(db.metadata.tables[table_name]).with_for_update(key_share=True))
            futures = []
            for function in functions:
                futures.append(executor.submit(function))
                wait_until_blocked(len(futures))
        return [future.result() for future in futures]


def wait_until_blocked(connection_count):
    for _ in range(MAX_POLL_COUNT):
        if session.scalar(WAITING_COUNT_QUERY) == connection_count:
            return
        time.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"Expected {connection_count} connections that wait for a lock")
