import shutil

import pytest
from alembic import command
from alembic.script import ScriptDirectory
from sqlalchemy import MetaData, insert, select
from sqlalchemy.exc import ProgrammingError

from dewbook.core.clock import get_current_time
from dewbook.core.database import create_database_engine
from dewbook_dev.databases import (
    create_alembic_config,
    create_dev_settings,
    migrate_database,
    use_temporary_database,
)

SCRIPTS = ScriptDirectory.from_config(create_alembic_config(create_dev_settings()))
SAMPLE_VALUES = {
    "UUID": "00000000-0000-4000-8000-000000000007",
    "VARCHAR": "sample",
    "INTEGER": 7,
    "BIGINT": 7,
    "BOOLEAN": True,
    "JSONB": {"sample": 7},
    "BYTEA": b"sample",
    "DATE": get_current_time().date(),
    "TIMESTAMP": get_current_time(),
}
FAILING_MIGRATION = """
from alembic import op
revision, down_revision = "failing", {head!r}
def upgrade():
    op.execute("DELETE FROM ticket")
    op.execute("invalid sql")
"""


def populate_tables(engine):
    """Insert one row into every table, and return the tables with their current columns."""
    metadata = MetaData()
    metadata.reflect(engine, only=lambda name, _: name != "alembic_version")
    with engine.begin() as connection:
        for table in metadata.sorted_tables:
            row = {column.name: SAMPLE_VALUES[str(column.type)] for column in table.c}
            connection.execute(insert(table), row)
    return metadata.sorted_tables


def read_rows(engine, tables):
    with engine.connect() as connection:
        return {table.name: connection.execute(select(table)).all() for table in tables}


@pytest.fixture
def populated_database(request):
    with use_temporary_database(getattr(request, "param", "head")) as settings:
        engine = create_database_engine(settings)
        tables = populate_tables(engine)
        yield settings, lambda: read_rows(engine, tables)
        engine.dispose()


@pytest.mark.parametrize(
    "populated_database", [script.revision for script in SCRIPTS.walk_revisions()], indirect=True
)
def test_upgrade_from_each_revision_keeps_every_row(populated_database):
    settings, read_all_rows = populated_database
    expected_rows = read_all_rows()
    migrate_database(settings)
    assert read_all_rows() == expected_rows


def test_failed_migration_changes_nothing(populated_database, tmp_path):
    settings, read_all_rows = populated_database
    expected_rows = read_all_rows()
    script_directory = shutil.copytree(SCRIPTS.dir, tmp_path / "migrations")
    source = FAILING_MIGRATION.format(head=SCRIPTS.get_current_head())
    (script_directory / "versions/failing.py").write_text(source)
    config = create_alembic_config(settings)
    config.set_main_option("script_location", str(script_directory))

    with pytest.raises(ProgrammingError):
        command.upgrade(config, "head")
    assert read_all_rows() == expected_rows
