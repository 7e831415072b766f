"""Creates the dev database and temporary test databases on a running PostgreSQL server."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from secrets import token_hex
from typing import Any

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

import dewbook
from dewbook.core.settings import Settings

DEFAULT_DATABASE_URL = "postgresql://127.0.0.1:5432/dewbook_dev"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"
ALEMBIC_CONFIG_PATH = Path(dewbook.__file__).parents[1] / "alembic.ini"


def create_dev_settings(**overrides: Any) -> Settings:
    values: dict[str, Any] = {
        "database_url": os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL),
        "redis_url": os.environ.get("REDIS_URL", DEFAULT_REDIS_URL),
        "redis_key_prefix": "dewbook_dev",
        "jwt_secret": "dewbook-development-secret-not-for-production",
        "public_url": f"http://localhost:{int(os.environ.get('DEV_PORT', 8081)) + 1}",
        # The dev worker starts its own SMTP receiver.
        "smtp_host": "127.0.0.1",
        "smtp_security": "none",
        "mail_from_address": "mail@dewbook.example.com",
        # The browser preview has another origin than the API.
        "cors_origin_regex": ".*",
    }
    return Settings(**values | overrides)


def replace_database_name(database_url: object, name: str) -> str:
    return make_url(str(database_url)).set(database=name).render_as_string(hide_password=False)


def connect_to_server(settings: Settings) -> psycopg.Connection[Any]:
    url = replace_database_name(settings.database_url, "postgres")
    return psycopg.connect(url, autocommit=True, connect_timeout=5)


def create_database(settings: Settings) -> None:
    """Create the database of `settings` unless it exists."""
    name = str(make_url(str(settings.database_url)).database)
    with connect_to_server(settings) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def create_alembic_config(settings: Settings) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"settings": settings})


def migrate_database(settings: Settings, revision: str = "head") -> None:
    command.upgrade(create_alembic_config(settings), revision)


@contextmanager
def use_temporary_database(revision: str = "head") -> Iterator[Settings]:
    """Yield settings with a new, migrated database and their own Redis key prefix."""
    name = f"dewbook_test_{token_hex(6)}"
    database_url = replace_database_name(create_dev_settings().database_url, name)
    settings = create_dev_settings(database_url=database_url, redis_key_prefix=name)
    create_database(settings)
    try:
        migrate_database(settings, revision)
        yield settings
    finally:
        with connect_to_server(settings) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name))
            connection.execute(statement)
