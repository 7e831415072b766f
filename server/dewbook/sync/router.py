from typing import Annotated

from fastapi import APIRouter, Query, Response

from dewbook.auth.dependencies import ConsultantId
from dewbook.core.database import begin_snapshot, begin_transaction
from dewbook.core.limits import MAX_PULL_PAGE_SIZE
from dewbook.core.resources import ResourcesDependency
from dewbook.delivery_orders.service import recover_lost_orders
from dewbook.sync.cursor import validate_cursor
from dewbook.sync.pull import get_latest_cursor, read_page_json
from dewbook.sync.schemas import PullResponse, PushRequest, PushResponse
from dewbook.sync.service import push_changes

DEFAULT_PAGE_SIZE = 2000

PageSize = Annotated[int, Query(ge=1, le=MAX_PULL_PAGE_SIZE)]

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push")
def push_records(
    body: PushRequest,
    consultant_id: ConsultantId,
    resources: ResourcesDependency,
    since: str | None = None,
) -> PushResponse:
    """Apply changes in order. Each one is accepted, superseded or rejected separately.

    `since` is the last pull's cursor. When it has expired, no change is applied.
    """
    with begin_transaction(resources.engine) as session:
        if since:
            validate_cursor(since, get_latest_cursor(session, consultant_id=consultant_id))
        response = push_changes(session, consultant_id=consultant_id, raw_changes=body.changes)
        recover_lost_orders(session, consultant_id=consultant_id)
        return response


@router.get("/pull", response_model=PullResponse)
def pull_records(
    consultant_id: ConsultantId,
    resources: ResourcesDependency,
    since: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Response:
    """Return at most `limit` records and tombstones that changed after the cursor `since`."""
    with begin_snapshot(resources.engine) as session:
        body = read_page_json(session, consultant_id=consultant_id, since=since, page_size=limit)
    return Response(body, media_type="application/json")
