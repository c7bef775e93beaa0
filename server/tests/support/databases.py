"""Temporary databases on the PostgreSQL server that DATABASE_URL names."""

import os
import uuid
from contextlib import contextmanager

from sqlalchemy import NullPool, create_engine, make_url, text

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://127.0.0.1")).set(
    drivername="postgresql+psycopg", database="postgres"
)


@contextmanager
def create_temporary_database():
    name = f"neve_test_{uuid.uuid4().hex[:12]}"
    engine = create_engine(SERVER_URL, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
    try:
        yield SERVER_URL.set(database=name).render_as_string(hide_password=False)
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
