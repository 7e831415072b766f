"""Runs `alembic check` on a temporary database: the migrations must produce the models' schema."""

from alembic import command

from dewbook_dev.databases import create_alembic_config, use_temporary_database

if __name__ == "__main__":
    with use_temporary_database() as settings:
        command.check(create_alembic_config(settings))
