"""Temporary databases on the PostgreSQL server that DATABASE_URL names."""

import os
import uuid
from contextlib import contextmanager

from sqlalchemy import NullPool, create_engine, make_url, text

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://127.0.0.1")).set(
    drivername="postgresql+psycopg", database="postgres"
)


def execute_on_server(*statements):
    engine = create_engine(SERVER_URL, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        for statement in statements:
            connection.execute(text(statement))


@contextmanager
def create_temporary_database():
    name = f"neve_test_{uuid.uuid4().hex[:12]}"
    execute_on_server(
        f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0",
        f"ALTER DATABASE {name} SET synchronous_commit = off",
    )
    try:
        yield SERVER_URL.set(database=name).render_as_string(hide_password=False)
    finally:
        execute_on_server(f"DROP DATABASE {name} WITH (FORCE)")


@contextmanager
def refuse_connections(database_name):
    """Close the connections to one database, and refuse new ones during the block."""
    execute_on_server(
        f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS false",
        "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity "  # noqa: S608
        f"WHERE datname = '{database_name}' AND usename = current_user",
    )
    try:
        yield
    finally:
        execute_on_server(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS true")
