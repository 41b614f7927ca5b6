"""Creates, recreates or drops the database in DATABASE_URL."""

import argparse
import os
import sys
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://localhost/eurogauge"
SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(replace_database_name(database_url, "postgres"), autocommit=True)


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def create_database(database_url: str) -> None:
    """Create the database unless it exists, then migrate it."""
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))
    command.upgrade(build_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))


def recreate_database(database_url: str) -> None:
    drop_database(database_url)
    create_database(database_url)


@contextmanager
def create_temporary_database(purpose: str) -> Iterator[str]:
    """Yield the URL of a migrated, uniquely named database on the server in DATABASE_URL."""
    base_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    database_url = replace_database_name(base_url, f"eurogauge_{purpose}_{uuid.uuid4().hex[:12]}")
    try:
        create_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


def main() -> None:
    actions = {"create": create_database, "recreate": recreate_database, "drop": drop_database}
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("action", choices=actions)
    run_action = actions[parser.parse_args().action]
    database_url = os.environ.get("DATABASE_URL") or sys.exit("DATABASE_URL is not set")
    try:
        run_action(database_url)
    except psycopg.Error as error:
        sys.exit(f"Cannot use PostgreSQL at {make_url(database_url)}: {str(error).splitlines()[0]}")


if __name__ == "__main__":
    main()
