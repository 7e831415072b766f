from sqlmodel import Session

from dewbook.customers.sync import CUSTOMER
from dewbook.invoices.emails import record_email_result
from dewbook.outbound.kinds import MessageKind
from dewbook.outbound.models import OutboundMessageRow
from dewbook.outbound.schemas import SkipCode
from dewbook.sync.service import read_records


def find_skip_code(session: Session, row: OutboundMessageRow) -> SkipCode | None:
    """Cancel an email whose customer was deleted while it was queued."""
    unit = read_records(session, consultant_id=row.consultant_id)
    return "customer_deleted" if unit.is_deleted(CUSTOMER, row.customer_id) else None


INVOICE_EMAIL = MessageKind("invoice", record_email_result, find_skip_code)
