from typing import Any

from fastapi import APIRouter

from dewbook.core.clock import get_current_time
from dewbook.sync.changes import apply_changes
from dewbook.sync.cursor import Cursor, calculate_page_range, validate_cursor
from dewbook.sync.registry import ENTITIES
from dewbook.sync.router import DEFAULT_PAGE_SIZE, PageSize
from dewbook.sync.schemas import PushRequest, PushResponse, Tombstone
from dewbook.sync.validation import validate_changes
from dewbook_dev.fake_api.memory_store import serialize_record
from dewbook_dev.fake_api.state import State, Store

router = APIRouter(prefix="/sync")


@router.post("/push")
async def push_records(
    body: PushRequest, state: State, store: Store, since: str | None = None
) -> PushResponse:
    validate_cursor(since, _get_latest_cursor(state, store))
    with store.write_records() as unit:
        results = apply_changes(unit, validate_changes(body.changes), store.applied_results)
    return PushResponse(results=results, server_time=get_current_time())


@router.get("/pull")
async def pull_records(
    state: State, store: Store, since: str | None = None, limit: PageSize = DEFAULT_PAGE_SIZE
) -> dict[str, Any]:
    page = calculate_page_range(since, _get_latest_cursor(state, store), limit)
    records: dict[str, list[Any]] = {entity.name: [] for entity in ENTITIES}
    records["product"] = state.products[page.start.catalog_version : page.end.catalog_version]
    tombstones = []
    for write in store.list_writes(page.start.consultant_version, page.end.consultant_version):
        if write.stored:
            records[write.entity.name].append(serialize_record(write.stored))
        else:
            tombstones.append(Tombstone(entity=write.entity.name, entity_id=write.key))
    progress = page.describe_progress().model_dump(mode="json")
    return progress | {"records": records, "tombstones": tombstones, "invoiceTerms": None}


def _get_latest_cursor(state: State, store: Store) -> Cursor:
    return Cursor(state.sync_epoch, len(state.products), store.version)
