from sqlalchemy import tuple_
from sqlmodel import Session, col, select

from dewbook.auth.models import Consultant
from dewbook.core.errors import NotFoundError
from dewbook.delivery_orders import rules
from dewbook.delivery_orders.models import DeliveryOrderRow, DeliveryRecipientRow
from dewbook.delivery_orders.schemas import (
    CompanyDeliveryOrder,
    DeliveryDecision,
    DeliveryOrder,
    DeliveryOrderRequest,
    DeliveryOrderStatus,
)
from dewbook.sync.service import read_records, write_records
from dewbook.tickets.attempts import require_ticket
from dewbook.tickets.models import IS_DELIVERY_SUBMITTED, TicketRow


def submit_order(
    session: Session, *, consultant_id: str, request: DeliveryOrderRequest
) -> DeliveryOrder:
    """A repeated attempt returns its order. The consultant's lock serializes concurrent ones."""
    with write_records(session, consultant_id=consultant_id) as unit:
        order_id = rules.derive_order_id(consultant_id, request.ticket_id, request.attempt)
        row = session.get(DeliveryOrderRow, order_id)
        if row:
            order = _load_order(session, row)
            rules.check_repeated_request(order, request)
            return order
        order = rules.create_order(unit, request)
        customer_id = require_ticket(unit, order.ticket_id).customer_id
    _insert_order(session, order, consultant_id=consultant_id, customer_id=customer_id)
    return order


def recover_lost_orders(session: Session, *, consultant_id: str) -> None:
    """Store the order of each submitted ticket that has none since a restore.

    The caller holds the consultant's lock.
    """
    query = select(TicketRow.id, TicketRow.delivery_attempt_count).where(
        TicketRow.consultant_id == consultant_id,
        TicketRow.status == "completed",
        IS_DELIVERY_SUBMITTED,
    )
    ticket_ids_by_order_id = {
        rules.derive_order_id(consultant_id, ticket_id, attempt): ticket_id
        for ticket_id, attempt in session.exec(query)
    }
    if not ticket_ids_by_order_id:
        return
    is_listed = col(DeliveryOrderRow.id).in_(ticket_ids_by_order_id)
    stored_order_ids = set(session.exec(select(DeliveryOrderRow.id).where(is_listed)))
    unit = read_records(session, consultant_id=consultant_id)
    for order_id in ticket_ids_by_order_id.keys() - stored_order_ids:
        ticket = require_ticket(unit, ticket_ids_by_order_id[order_id])
        if order := rules.rebuild_order(unit, ticket):
            _insert_order(
                session, order, consultant_id=consultant_id, customer_id=ticket.customer_id
            )


def decide_order(session: Session, *, order_id: str, decision: DeliveryDecision) -> DeliveryOrder:
    row = _require_row(session, order_id)
    with write_records(session, consultant_id=row.consultant_id) as unit:
        # Another decision may have committed while this one waited for the lock.
        session.refresh(row)
        order = rules.apply_decision(unit, _load_order(session, row), decision)
    row.status = order.status
    row.rejection_reason = order.rejection_reason
    row.decided_at = order.decided_at
    return order


def list_orders(
    session: Session,
    *,
    status: DeliveryOrderStatus,
    company_account_id: str | None,
    after_id: str | None,
    limit: int,
) -> list[CompanyDeliveryOrder]:
    sort_columns = (col(DeliveryOrderRow.submitted_at), col(DeliveryOrderRow.id))
    query = (
        select(DeliveryOrderRow, DeliveryRecipientRow.recipient, Consultant.company_account_id)
        .select_from(DeliveryOrderRow)
        .join(Consultant)
        .outerjoin(DeliveryRecipientRow, col(DeliveryRecipientRow.order_id) == DeliveryOrderRow.id)
        .where(DeliveryOrderRow.status == status)
        .order_by(*sort_columns)
        .limit(limit)
    )
    if company_account_id:
        query = query.where(Consultant.company_account_id == company_account_id)
    if after_id:
        last_row = _require_row(session, after_id)
        query = query.where(tuple_(*sort_columns) > (last_row.submitted_at, last_row.id))
    return [
        CompanyDeliveryOrder.model_validate(
            row.model_dump() | {"recipient": recipient, "company_account_id": account_id}
        )
        for row, recipient, account_id in session.exec(query)
    ]


def _insert_order(
    session: Session, order: DeliveryOrder, *, consultant_id: str, customer_id: str
) -> None:
    values = order.model_dump(by_alias=False)
    recipient = values.pop("recipient")
    session.add(DeliveryOrderRow(consultant_id=consultant_id, **values))
    if recipient is None:
        return
    # Without a relationship, SQLAlchemy does not order inserts by their foreign keys.
    session.flush()
    session.add(
        DeliveryRecipientRow(
            order_id=order.id,
            consultant_id=consultant_id,
            customer_id=customer_id,
            recipient=recipient,
        )
    )


def _load_order(session: Session, row: DeliveryOrderRow) -> DeliveryOrder:
    recipient_row = session.get(DeliveryRecipientRow, row.id)
    recipient = recipient_row.recipient if recipient_row else None
    return DeliveryOrder.model_validate(row.model_dump() | {"recipient": recipient})


def _require_row(session: Session, order_id: str) -> DeliveryOrderRow:
    row = session.get(DeliveryOrderRow, order_id)
    if row is None:
        raise NotFoundError(f"No delivery order has the ID {order_id}")
    return row
