from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from dewbook.core.database import begin_transaction
from dewbook.core.resources import ResourcesDependency
from dewbook.core.schemas import ApiModel
from dewbook.sync.models import ServerState

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
def check_health(resources: ResourcesDependency) -> HealthResponse:
    """Answer 200 when PostgreSQL is reachable and migrated. Sync works without Redis."""
    with begin_transaction(resources.engine) as session:
        session.exec(select(ServerState)).one()
    return HealthResponse()
