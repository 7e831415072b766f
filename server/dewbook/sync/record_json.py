"""Converts between table rows and the JSON form of records.

PostgreSQL builds the JSON, so a pull creates no Python object for each row.
"""

from functools import cache
from typing import Any

from pydantic import BaseModel
from sqlalchemy import ColumnElement, DateTime, Select, Table, func, literal_column, select

from dewbook.core.database import get_table
from dewbook.sync.unit_of_work import AnyEntity

# The format of `dewbook.core.clock.format_timestamp`.
TIMESTAMP_FORMAT = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""", DateTime)
UTC_ZONE = literal_column("'UTC'", DateTime)


def select_fields(table: Table, schema: type[BaseModel]) -> Select[Any]:
    """Select each column of `table` that `schema` has, labelled with the field's JSON name."""
    aliases = _get_column_aliases(table, schema)
    return select(*(_format_column(table.c[name]).label(alias) for name, alias in aliases.items()))


def select_records(entity: AnyEntity) -> Select[Any]:
    table = get_table(entity.model)
    query = select_fields(table, entity.schema)
    if entity.movement_entity is None:
        return query
    movements = get_table(entity.movement_entity.model)
    movement_query = (
        select_fields(movements, entity.movement_entity.schema)
        .where(movements.c.consultant_id == table.c.consultant_id)
        .where(
            movements.c.reference_id
            == table.c[entity.key_field].cast(movements.c.reference_id.type)
        )
        .order_by(movements.c.occurred_at, movements.c.id)
        .correlate(table)
    )
    return query.add_columns(aggregate_json_array(movement_query).label("movements"))


def aggregate_json_array(query: Select[Any]) -> ColumnElement[Any]:
    """Return an expression whose value is the rows of `query` as a JSON array of objects."""
    rows = query.subquery()
    return func.array_to_json(func.array(select(rows.table_valued()).scalar_subquery()))


def convert_to_row(table: Table, record: BaseModel) -> dict[str, Any]:
    values = record.model_dump(mode="json")
    return {name: values[alias] for name, alias in _get_column_aliases(table, type(record)).items()}


@cache
def _get_column_aliases(table: Table, schema: type[BaseModel]) -> dict[str, str]:
    """Return the JSON name of each field of `schema` that is a column of `table`."""
    return {
        name: info.alias or name for name, info in schema.model_fields.items() if name in table.c
    }


def _format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone(UTC_ZONE, column), TIMESTAMP_FORMAT)
    return column
