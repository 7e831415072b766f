"""The SQL of a push. Building a statement costs more than running it, so each is built once."""

from functools import cache
from typing import Any

from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    Delete,
    Select,
    Table,
    Text,
    all_,
    and_,
    any_,
    bindparam,
    func,
    select,
    type_coerce,
)

from dewbook.core.database import get_table
from dewbook.sync.models import SyncCounter, TombstoneRow
from dewbook.sync.record_json import aggregate_json_array, select_records
from dewbook.sync.unit_of_work import AnyEntity

COUNTERS = get_table(SyncCounter)
# An UPDATE reserves the column names as parameter names, so this one is not `consultant_id`.
IS_OWNED_COUNTER = COUNTERS.c.consultant_id == bindparam("owner_id")
SELECT_COUNTER = select(COUNTERS.c.version).where(IS_OWNED_COUNTER)
LOCK_COUNTER = SELECT_COUNTER.with_for_update()
UPDATE_COUNTER = COUNTERS.update().where(IS_OWNED_COUNTER)

TOMBSTONES = get_table(TombstoneRow)
IS_LISTED_TOMBSTONE = and_(
    TOMBSTONES.c.consultant_id == bindparam("consultant_id"),
    TOMBSTONES.c.entity == bindparam("entity"),
    TOMBSTONES.c.entity_id == any_(bindparam("keys", type_=ARRAY(Text))),
)
SELECT_TOMBSTONES = select(TOMBSTONES.c.entity_id).where(IS_LISTED_TOMBSTONE)
DELETE_TOMBSTONES = TOMBSTONES.delete().where(IS_LISTED_TOMBSTONE)


@cache
def build_load_query(entity: AnyEntity, field_name: str) -> Select[str, Any]:
    """Select the JSON and the field times of each record whose `field_name` is in `values`."""
    table = get_table(entity.model)
    records = (
        select_records(entity)
        .add_columns(table.c.field_times)
        .where(_match_values(table, field_name))
        .subquery()
    )
    return select(func.row_to_json(records.table_valued()).cast(Text), records.c.field_times)


@cache
def build_delete_statement(entity: AnyEntity) -> Delete:
    """Delete each record whose key is in `values`."""
    table = get_table(entity.model)
    return table.delete().where(_match_values(table, entity.key_field))


@cache
def build_stock_history_query(entity: AnyEntity) -> Select[int, Any]:
    """Select the balance of `sku` at `split_time`, and its later movements as JSON."""
    movements = get_table(entity.model)
    is_included = and_(
        movements.c.consultant_id == bindparam("consultant_id"),
        movements.c.sku == bindparam("sku"),
        movements.c.id != all_(bindparam("excluded_keys", type_=ARRAY(movements.c.id.type))),
    )
    is_later = movements.c.occurred_at > bindparam("split_time")
    balance = select(func.coalesce(func.sum(movements.c.delta), 0)).where(is_included, ~is_later)
    later_movements = aggregate_json_array(select_records(entity).where(is_included, is_later))
    return select(balance.scalar_subquery(), type_coerce(later_movements, JSON))


def _match_values(table: Table, column_name: str) -> ColumnElement[bool]:
    column = table.c[column_name]
    return and_(
        table.c.consultant_id == bindparam("consultant_id"),
        column == any_(bindparam("values", type_=ARRAY(column.type))),
    )
