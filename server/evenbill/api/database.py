"""Recovery of the connection pool after a PostgreSQL restart."""

from typing import cast

from django.db import connection
from django.db.backends.postgresql.base import DatabaseWrapper


def acquire_live_connection() -> None:
    """Take a connection from the pool. If it is stale, discard every stale one.

    CONN_HEALTH_CHECKS is not used: it backs off exponentially between stale connections, so it
    times out on a pool of four.
    """
    connection.ensure_connection()
    if not connection.is_usable():
        connection.close()
        pool = cast(DatabaseWrapper, connection).pool
        assert pool is not None
        pool.check()
