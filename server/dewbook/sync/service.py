"""The write path of every consultant-owned record."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager

from sqlmodel import Session

from dewbook.core.change_events import mark_changed
from dewbook.core.clock import get_current_time
from dewbook.sync.applied_changes import load_applied_results, save_applied_results
from dewbook.sync.changes import apply_changes
from dewbook.sync.postgres_store import PostgresStore
from dewbook.sync.registry import ENTITIES
from dewbook.sync.schemas import PushResponse
from dewbook.sync.statements import LOCK_COUNTER, UPDATE_COUNTER
from dewbook.sync.unit_of_work import AnyEntity, UnitOfWork
from dewbook.sync.validation import ValidChange, validate_changes


@contextmanager
def write_records(session: Session, *, consultant_id: str) -> Iterator[UnitOfWork]:
    """Yield a unit of work and store its writes on exit. The caller commits `session`.

    The counter stays locked until the commit, so versions become visible in ascending order and a
    pull cannot skip a transaction that commits late.
    """
    connection = session.connection()
    last_version = connection.execute(LOCK_COUNTER, {"owner_id": consultant_id}).scalar_one()
    store = PostgresStore(session, consultant_id)
    unit = UnitOfWork(store, consultant_id=consultant_id, now=get_current_time())
    yield unit
    if unit.writes:
        version = store.save_writes(unit.writes.values(), last_version=last_version)
        connection.execute(UPDATE_COUNTER, {"owner_id": consultant_id, "version": version})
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
        applied_results = load_applied_results(
            session, consultant_id=consultant_id, change_ids=change_ids
        )
        repeated_ids = set(applied_results)
        results = apply_changes(unit, changes, applied_results)
    new_results = {
        id_: result for id_, result in applied_results.items() if id_ not in repeated_ids
    }
    save_applied_results(session, consultant_id=consultant_id, results_by_id=new_results)
    return PushResponse(results=results, server_time=get_current_time())
