from collections import defaultdict
from collections.abc import Collection, Iterable
from functools import cache
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, Select, Table, Text, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from dewbook.core.database import get_table
from dewbook.sync.entity import RecordT, StoredRecord, SyncEntity
from dewbook.sync.models import TombstoneRow
from dewbook.sync.record_json import convert_to_row, select_records
from dewbook.sync.unit_of_work import AnyEntity, Write

TOMBSTONES = get_table(TombstoneRow)
# Pulls return versions above 0, so they skip embedded records.
EMBEDDED_VERSION = 0


class PostgresStore:
    """Reads and writes one consultant's records. Every statement is scoped to `consultant_id`."""

    def __init__(self, session: Session, consultant_id: str) -> None:
        self._session = session
        self._consultant_id = consultant_id

    def load_records(
        self, entity: SyncEntity[RecordT], field_name: str, values: Collection[str]
    ) -> list[StoredRecord[RecordT]]:
        rows = self._session.connection().execute(
            _build_load_query(entity, field_name),
            {"consultant_id": self._consultant_id, "values": list(values)},
        )
        return [
            StoredRecord(entity.schema.model_validate_json(record_json), field_times)
            for record_json, field_times in rows
        ]

    def load_deleted_keys(self, entity: AnyEntity, keys: Collection[str]) -> set[str]:
        query = select(TOMBSTONES.c.entity_id).where(*self._match_tombstones(entity, keys))
        return set(self._session.connection().scalars(query))

    def save_writes(self, writes: Iterable[Write], *, last_version: int) -> int:
        """Store `writes` with consecutive versions after `last_version`; return the last one."""
        versions_by_entity: dict[AnyEntity, list[tuple[Write, int]]] = defaultdict(list)
        for write in writes:
            if not write.is_embedded:
                last_version += 1
            version = EMBEDDED_VERSION if write.is_embedded else last_version
            versions_by_entity[write.entity].append((write, version))
        for entity, versioned_writes in versions_by_entity.items():
            self._save_records(entity, versioned_writes)
            self._save_tombstones(entity, versioned_writes)
        return last_version

    def _save_records(self, entity: AnyEntity, writes: list[tuple[Write, int]]) -> None:
        table = get_table(entity.model)
        rows = [
            convert_to_row(table, write.stored.record)
            | {
                "consultant_id": self._consultant_id,
                "version": version,
                "field_times": write.stored.field_times,
            }
            for write, version in writes
            if write.stored
        ]
        upsert_rows(self._session, table, rows)
        if rows and entity.is_deletable:
            keys = [write.key for write, _ in writes if write.stored]
            statement = TOMBSTONES.delete().where(*self._match_tombstones(entity, keys))
            self._session.connection().execute(statement)

    def _save_tombstones(self, entity: AnyEntity, writes: list[tuple[Write, int]]) -> None:
        rows = [
            {
                "consultant_id": self._consultant_id,
                "entity": entity.name,
                "entity_id": write.key,
                "version": version,
            }
            for write, version in writes
            if write.stored is None
        ]
        if not rows:
            return
        upsert_rows(self._session, TOMBSTONES, rows)
        table = get_table(entity.model)
        self._session.connection().execute(
            table.delete().where(
                table.c.consultant_id == self._consultant_id,
                table.c[entity.key_field].in_([row["entity_id"] for row in rows]),
            )
        )

    def _match_tombstones(
        self, entity: AnyEntity, keys: Collection[str]
    ) -> list[ColumnElement[bool]]:
        return [
            TOMBSTONES.c.consultant_id == self._consultant_id,
            TOMBSTONES.c.entity == entity.name,
            TOMBSTONES.c.entity_id == any_(bindparam("keys", list(keys), ARRAY(Text))),
        ]


def upsert_rows(session: Session, table: Table, rows: list[dict[str, Any]]) -> None:
    """Insert or replace `rows`, whose primary keys must be distinct."""
    if not rows:
        return
    statement = insert(table)
    assignments = {
        column.name: statement.excluded[column.name] for column in table.c if not column.primary_key
    }
    session.connection().execute(
        statement.on_conflict_do_update(constraint=table.primary_key, set_=assignments), rows
    )


@cache
def _build_load_query(entity: AnyEntity, field_name: str) -> Select[str, Any]:
    table = get_table(entity.model)
    column = table.c[field_name]
    records = (
        select_records(entity)
        .add_columns(table.c.field_times)
        .where(table.c.consultant_id == bindparam("consultant_id"))
        .where(column == any_(bindparam("values", type_=ARRAY(column.type))))
        .subquery()
    )
    return select(func.row_to_json(records.table_valued()).cast(Text), records.c.field_times)
