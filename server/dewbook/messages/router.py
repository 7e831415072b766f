from typing import Annotated

from fastapi import APIRouter, Path

from dewbook.auth.dependencies import ConsultantId
from dewbook.core.database import begin_transaction
from dewbook.core.resources import ResourcesDependency
from dewbook.core.schemas import Uuid
from dewbook.messages.schemas import CheckRequest, CheckResponse, MessageSend, SendRequest
from dewbook.messages.sending import check_send, create_send, retry_send
from dewbook.messages.service import OutboxBackend
from dewbook.outbound.outbox import OutboxDependency
from dewbook.sync.service import read_records, write_records

SendId = Annotated[Uuid, Path(alias="sendId")]

router = APIRouter(prefix="/messages", tags=["messages"])


@router.post("/check")
def check_messages(
    body: CheckRequest,
    consultant_id: ConsultantId,
    resources: ResourcesDependency,
    outbox: OutboxDependency,
) -> CheckResponse:
    """Report who would be skipped and how the others would be reached. Sends nothing."""
    with begin_transaction(resources.engine) as session:
        unit = read_records(session, consultant_id=consultant_id)
        return check_send(unit, OutboxBackend(session, outbox, consultant_id), body)


@router.post("/send")
def send_messages(
    body: SendRequest,
    consultant_id: ConsultantId,
    resources: ResourcesDependency,
    outbox: OutboxDependency,
) -> MessageSend:
    """Queue one message for each customer. Later pulls return the results."""
    with (
        begin_transaction(resources.engine) as session,
        write_records(session, consultant_id=consultant_id) as unit,
    ):
        return create_send(unit, OutboxBackend(session, outbox, consultant_id), body)


@router.post("/{sendId}/retry")
def retry_messages(
    send_id: SendId,
    consultant_id: ConsultantId,
    resources: ResourcesDependency,
    outbox: OutboxDependency,
) -> MessageSend:
    """Queue the failed recipients again, at their current addresses."""
    with (
        begin_transaction(resources.engine) as session,
        write_records(session, consultant_id=consultant_id) as unit,
    ):
        return retry_send(unit, OutboxBackend(session, outbox, consultant_id), send_id)
