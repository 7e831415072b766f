from collections.abc import Mapping, Sequence
from functools import cache

from pydantic_core import to_json
from sqlalchemy import JSON, Table, Text, bindparam, column, func, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlmodel import Session


def upsert_rows(session: Session, table: Table, rows: Sequence[Mapping[str, object]]) -> None:
    """Insert or replace `rows` in one statement. Their primary keys must be distinct.

    The rows are sent as one JSON parameter, which costs less than binding each value.
    """
    if rows:
        session.connection().execute(_build_upsert(table), {"rows_json": to_json(rows).decode()})


def replace_on_conflict(statement: Insert) -> Insert:
    """Return `statement`, changed to replace each row whose primary key exists."""
    table = statement.table
    assignments = {
        target.name: statement.excluded[target.name] for target in table.c if not target.primary_key
    }
    return statement.on_conflict_do_update(index_elements=table.primary_key, set_=assignments)


@cache
def _build_upsert(table: Table) -> Insert:
    rows = (
        func.json_to_recordset(bindparam("rows_json", type_=Text).cast(JSON))
        .table_valued(*(column(source.name, source.type) for source in table.c))
        .render_derived(with_types=True)
    )
    return replace_on_conflict(insert(table).from_select(table.c.keys(), select(rows)))
