"""Creates, migrates and seeds the development database: `python -m dev.server.prepare`."""

import shutil
import sys

import click
import flask_migrate
import psycopg
import redis
from psycopg import sql
from sqlalchemy import make_url

from dev.server.app import create_dev_app
from dev.server.environment import DATA_DIRECTORY, DATABASE_URL, REDIS_URL
from dev.server.seed import seed_database

CONNECTION_TIMEOUT_S = 3


def check_redis() -> None:
    try:
        redis.Redis.from_url(REDIS_URL, socket_connect_timeout=CONNECTION_TIMEOUT_S).ping()
    except (redis.RedisError, ValueError):
        sys.exit("Redis is unreachable. Start it, or set REDIS_URL (redis://host:port).")


def connect_to_postgresql() -> psycopg.Connection:
    server_url = make_url(DATABASE_URL).set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(
            server_url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECTION_TIMEOUT_S,
        )
    except psycopg.OperationalError:
        sys.exit(
            "PostgreSQL is unreachable or refused the login. Start it, or set DATABASE_URL "
            "(postgresql://user:password@host/neve_dev)."
        )


def create_database(reset: bool) -> None:
    name = str(make_url(DATABASE_URL).database)
    identifier = sql.Identifier(name)
    with connect_to_postgresql() as connection:
        if reset:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
            shutil.rmtree(DATA_DIRECTORY, ignore_errors=True)
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(identifier))
    DATA_DIRECTORY.mkdir(parents=True, exist_ok=True)


@click.command()
@click.option("--reset", is_flag=True, help="Drop the database and its files first.")
@click.option("--seed/--no-seed", default=True, help="Load the sample range if no range exists.")
def main(reset: bool, seed: bool) -> None:
    check_redis()
    create_database(reset)
    with create_dev_app().app_context():
        flask_migrate.upgrade()
        if seed:
            seed_database()


if __name__ == "__main__":
    main()
