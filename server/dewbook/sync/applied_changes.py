"""The results of applied changes, which make a repeated change ID have no effect.

They are never purged: a phone can repeat a change after any time offline.
"""

from collections.abc import Mapping, Sequence

from sqlalchemy import ARRAY, any_, bindparam, select
from sqlmodel import Session

from dewbook.core.database import get_table
from dewbook.core.upsert import upsert_rows
from dewbook.sync.entity import MergeResult
from dewbook.sync.models import AppliedChange

APPLIED_CHANGES = get_table(AppliedChange)
SELECT_RESULTS = select(*APPLIED_CHANGES.c["id", "status", "code"]).where(
    APPLIED_CHANGES.c.consultant_id == bindparam("consultant_id"),
    APPLIED_CHANGES.c.id == any_(bindparam("change_ids", type_=ARRAY(APPLIED_CHANGES.c.id.type))),
)


def load_applied_results(
    session: Session, *, consultant_id: str, change_ids: Sequence[str]
) -> dict[str, MergeResult]:
    parameters = {"consultant_id": consultant_id, "change_ids": change_ids}
    rows = session.connection().execute(SELECT_RESULTS, parameters)
    return {change_id: MergeResult(status, code) for change_id, status, code in rows}


def save_applied_results(
    session: Session, *, consultant_id: str, results_by_id: Mapping[str, MergeResult]
) -> None:
    rows = [
        {"consultant_id": consultant_id, "id": id_, "status": result.status, "code": result.code}
        for id_, result in results_by_id.items()
    ]
    upsert_rows(session, APPLIED_CHANGES, rows)
