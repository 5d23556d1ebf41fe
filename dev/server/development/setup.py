"""Checks the services, then creates, migrates and seeds the development database."""

import argparse
import sys

import django
import psycopg
import redis
from django.conf import settings
from django.core.management import call_command
from django.db import connection
from psycopg import sql

CONNECT_TIMEOUT_SEC = 5


def prepare_database(*, should_reset: bool) -> None:
    parameters = connection.get_connection_params()
    database_name = parameters["dbname"]
    identifier = sql.Identifier(database_name)
    parameters |= {"dbname": "postgres", "connect_timeout": CONNECT_TIMEOUT_SEC}
    with psycopg.connect(**parameters, autocommit=True) as maintenance_connection:
        if should_reset:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            maintenance_connection.execute(statement.format(identifier))
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if maintenance_connection.execute(query, [database_name]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            maintenance_connection.execute(statement.format(identifier))


def prepare_redis(*, should_reset: bool) -> None:
    client = redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=CONNECT_TIMEOUT_SEC)
    client.ping()
    if should_reset:
        client.flushdb()


def get_first_line(error: Exception) -> str:
    return str(error).splitlines()[0]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--reset", action="store_true", help="first delete the database and empty the Redis index"
    )
    should_reset = parser.parse_args().reset
    django.setup()
    try:
        prepare_database(should_reset=should_reset)
    except psycopg.Error as error:
        sys.exit(f"Cannot use PostgreSQL at DATABASE_URL: {get_first_line(error)}")
    try:
        prepare_redis(should_reset=should_reset)
    except redis.RedisError as error:
        sys.exit(f"Cannot use Redis at REDIS_URL: {get_first_line(error)}")
    call_command("migrate", verbosity=0)
    call_command("seed_database")


if __name__ == "__main__":
    main()
