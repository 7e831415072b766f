import json
from collections.abc import Sequence
from dataclasses import replace
from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, Select, Table, Text, and_, bindparam, func, select
from sqlmodel import Session

from dewbook.catalog.models import ProductRow
from dewbook.catalog.schemas import Product
from dewbook.core.database import get_table
from dewbook.invoices.terms import load_changed_terms
from dewbook.sync.cursor import Cursor, PageRange, calculate_page_range
from dewbook.sync.models import ServerState
from dewbook.sync.record_json import aggregate_json_array, select_fields, select_records
from dewbook.sync.registry import ENTITIES
from dewbook.sync.schemas import Tombstone
from dewbook.sync.statements import SELECT_COUNTER, TOMBSTONES
from dewbook.sync.unit_of_work import AnyEntity

SERVER_STATE = get_table(ServerState)
SELECT_LATEST_CURSOR = select(
    SERVER_STATE.c.sync_epoch,
    SERVER_STATE.c.catalog_version,
    SELECT_COUNTER.scalar_subquery(),
)


def get_latest_cursor(session: Session, *, consultant_id: str) -> Cursor:
    parameters = {"owner_id": consultant_id}
    return Cursor(*session.connection().execute(SELECT_LATEST_CURSOR, parameters).one())


def read_page_json(
    session: Session,
    *,
    consultant_id: str,
    since: str | None,
    page_size: int,
    entities: Sequence[AnyEntity] = ENTITIES,
    includes_catalog: bool = True,
) -> str:
    """Return a serialized `PullResponse`. `session` must come from `begin_snapshot`."""
    latest = get_latest_cursor(session, consultant_id=consultant_id)
    if not includes_catalog:
        latest = replace(latest, catalog_version=0)
    page = calculate_page_range(since, latest, page_size)
    records_json, tombstones_json = _read_records_json(
        session, consultant_id, page, tuple(entities), includes_catalog
    )
    progress_members = page.describe_progress().model_dump_json()[1:-1]
    members = f'{progress_members},"records":{records_json},"tombstones":{tombstones_json}'
    if not includes_catalog:
        return f"{{{members}}}"
    terms = load_changed_terms(
        session, start_version=page.start.catalog_version, end_version=page.end.catalog_version
    )
    return f'{{{members},"invoiceTerms":{terms.model_dump_json() if terms else "null"}}}'


def _read_records_json(
    session: Session,
    consultant_id: str,
    page: PageRange,
    entities: tuple[AnyEntity, ...],
    includes_catalog: bool,
) -> tuple[str, str]:
    """Return the page's records and tombstones. Most pulls have neither, and need no query."""
    if page.start == page.end:
        names = _build_record_queries(entities, includes_catalog)
        return json.dumps({name: [] for name in names}), "[]"
    parameters = {
        "consultant_id": consultant_id,
        "start_version": page.start.consultant_version,
        "end_version": page.end.consultant_version,
        "start_catalog_version": page.start.catalog_version,
        "end_catalog_version": page.end.catalog_version,
    }
    query = _build_page_query(entities, includes_catalog)
    records_json, tombstones_json = session.connection().execute(query, parameters).one()
    return records_json, tombstones_json


def _match_page(table: Table) -> ColumnElement[bool]:
    return and_(
        table.c.consultant_id == bindparam("consultant_id"),
        table.c.version > bindparam("start_version"),
        table.c.version <= bindparam("end_version"),
    )


@cache
def _build_record_queries(
    entities: tuple[AnyEntity, ...], includes_catalog: bool
) -> dict[str, Select[Any]]:
    """Return the query of each entity's records in a page, by entity name."""
    queries = {
        entity.name: select_records(entity).where(_match_page(get_table(entity.model)))
        for entity in entities
    }
    if includes_catalog:
        products = get_table(ProductRow)
        queries["product"] = select_fields(products, Product).where(
            products.c.version > bindparam("start_catalog_version"),
            products.c.version <= bindparam("end_catalog_version"),
        )
    return queries


@cache
def _build_page_query(entities: tuple[AnyEntity, ...], includes_catalog: bool) -> Select[str, str]:
    queries = _build_record_queries(entities, includes_catalog)
    records = select(
        *(aggregate_json_array(query).label(name) for name, query in queries.items())
    ).subquery()
    tombstones = select_fields(TOMBSTONES, Tombstone).where(
        _match_page(TOMBSTONES), TOMBSTONES.c.entity.in_([entity.name for entity in entities])
    )
    return select(
        func.row_to_json(records.table_valued()).cast(Text),
        aggregate_json_array(tombstones).cast(Text),
    )
