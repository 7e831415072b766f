from collections import defaultdict
from collections.abc import Collection, Iterable
from datetime import datetime
from typing import Any

from sqlalchemy import CursorResult, Executable
from sqlmodel import Session

from dewbook.core.database import get_table
from dewbook.core.upsert import upsert_rows
from dewbook.sync import statements
from dewbook.sync.entity import RecordT, StoredRecord, SyncEntity
from dewbook.sync.record_json import convert_to_row
from dewbook.sync.server_state import get_restore_time
from dewbook.sync.stock_history import StockHistory
from dewbook.sync.unit_of_work import AnyEntity, Write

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
        query = statements.build_load_query(entity, field_name)
        rows = self._execute(query, values=list(values))
        return [
            StoredRecord(entity.schema.model_validate_json(record_json), field_times)
            for record_json, field_times in rows
        ]

    def load_deleted_keys(self, entity: AnyEntity, keys: Collection[str]) -> set[str]:
        rows = self._execute(statements.SELECT_TOMBSTONES, entity=entity.name, keys=list(keys))
        return set(rows.scalars())

    def load_stock_history(
        self,
        entity: SyncEntity[RecordT],
        *,
        sku: str,
        split_time: datetime,
        excluded_keys: Collection[str],
    ) -> StockHistory[RecordT]:
        query = statements.build_stock_history_query(entity)
        opening_balance, later_rows = self._execute(
            query, sku=sku, split_time=split_time, excluded_keys=list(excluded_keys)
        ).one()
        later_movements = [entity.schema.model_validate(row) for row in later_rows]
        return StockHistory(split_time, opening_balance, later_movements)

    def load_restore_time(self) -> datetime | None:
        return get_restore_time(self._session)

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
            self._execute(statements.DELETE_TOMBSTONES, entity=entity.name, keys=keys)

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
        if rows:
            upsert_rows(self._session, statements.TOMBSTONES, rows)
            keys = [row["entity_id"] for row in rows]
            self._execute(statements.build_delete_statement(entity), values=keys)

    def _execute(
        self, statement: Executable, **parameters: object
    ) -> CursorResult[*tuple[Any, ...]]:
        parameters["consultant_id"] = self._consultant_id
        return self._session.connection().execute(statement, parameters)
