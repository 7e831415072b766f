"""The write path of every consultant-owned record."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from typing import Any

from sqlmodel import Session, col, select

from dewbook.core.change_events import mark_changed
from dewbook.core.clock import get_current_time
from dewbook.core.database import get_table
from dewbook.sync.changes import ValidChange, apply_changes, validate_changes
from dewbook.sync.entity import MergeResult
from dewbook.sync.models import AppliedChange, SyncCounter
from dewbook.sync.postgres_store import PostgresStore, upsert_rows
from dewbook.sync.registry import ENTITIES
from dewbook.sync.schemas import PushResponse
from dewbook.sync.unit_of_work import AnyEntity, UnitOfWork


@contextmanager
def write_records(session: Session, *, consultant_id: str) -> Iterator[UnitOfWork]:
    """Yield a unit of work and store its writes on exit. The caller commits `session`.

    The counter stays locked until the commit, so versions become visible in ascending order and a
    pull cannot skip a transaction that commits late.
    """
    counter = session.get_one(
        SyncCounter, consultant_id, with_for_update=True, populate_existing=True
    )
    store = PostgresStore(session, consultant_id)
    unit = UnitOfWork(store, consultant_id=consultant_id, now=get_current_time())
    yield unit
    counter.version = store.save_writes(unit.writes.values(), last_version=counter.version)
    if unit.writes:
        mark_changed(session, consultant_id)


def read_records(session: Session, *, consultant_id: str) -> UnitOfWork:
    """Return a unit of work for lookups. It takes no lock, and its writes are not stored."""
    store = PostgresStore(session, consultant_id)
    return UnitOfWork(store, consultant_id=consultant_id, now=get_current_time())


def push_changes(
    session: Session,
    *,
    consultant_id: str,
    raw_changes: Sequence[object],
    entities: Sequence[AnyEntity] = ENTITIES,
) -> PushResponse:
    changes = validate_changes(raw_changes, entities)
    change_ids = [change.id for change in changes if isinstance(change, ValidChange)]
    with write_records(session, consultant_id=consultant_id) as unit:
        applied_results = _load_applied_results(session, consultant_id, change_ids)
        repeated_ids = set(applied_results)
        results = apply_changes(unit, changes, applied_results)
    new_rows = [
        {"consultant_id": consultant_id, "id": id_, "status": result.status, "code": result.code}
        for id_, result in applied_results.items()
        if id_ not in repeated_ids
    ]
    upsert_rows(session, get_table(AppliedChange), new_rows)
    return PushResponse(results=results, server_time=get_current_time())


def _load_applied_results(
    session: Session, consultant_id: str, change_ids: list[str]
) -> dict[str, MergeResult]:
    rows: Any = session.exec(
        select(AppliedChange.id, AppliedChange.status, AppliedChange.code).where(
            AppliedChange.consultant_id == consultant_id, col(AppliedChange.id).in_(change_ids)
        )
    )
    return {change_id: MergeResult(status, code) for change_id, status, code in rows}
