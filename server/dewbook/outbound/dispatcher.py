"""The worker's side of sending: it attempts due messages and records their results."""

import logging
from collections.abc import Sequence
from datetime import timedelta

from pydantic import TypeAdapter
from sqlmodel import Session, String, cast, col, select

from dewbook.core.clock import get_current_time
from dewbook.core.database import begin_transaction
from dewbook.core.identifiers import derive_id
from dewbook.core.resources import Resources
from dewbook.customers.sync import CUSTOMER
from dewbook.outbound.errors import PermanentDeliveryError, TemporaryDeliveryError
from dewbook.outbound.kinds import MessageKind
from dewbook.outbound.mime import build_email
from dewbook.outbound.models import OutboundMessageRow
from dewbook.outbound.schemas import Attachment, DeliveryResult, EmailContent, SmsContent
from dewbook.outbound.sms import SmsGateway
from dewbook.outbound.smtp import send_email
from dewbook.sync.models import TombstoneRow
from dewbook.sync.service import write_records

MAX_ATTEMPT_COUNT = 10
RESULT_ADAPTER = TypeAdapter(DeliveryResult)

logger = logging.getLogger(__name__)


class Dispatcher:
    def __init__(
        self, resources: Resources, sms_gateway: SmsGateway | None, kinds: Sequence[MessageKind]
    ) -> None:
        self._engine = resources.engine
        self._settings = resources.settings
        self._sms_gateway = sms_gateway
        self._kinds = {kind.name: kind for kind in kinds}

    def process_next_message(self) -> bool:
        """Take the next step of the earliest due message. Return False when none is due.

        The row lock excludes other workers, and ends by itself when this worker crashes. An attempt
        commits before its result is recorded, so a failure to record cannot repeat the message.
        """
        with begin_transaction(self._engine) as session:
            row = _lock_due_row(session)
            if row is None:
                return False
            key = {"consultant_id": row.consultant_id, "id": row.id}
            try:
                if row.status == "queued":
                    self._attempt_delivery(session, row)
                else:
                    self._record_result(session, row)
                return True
            except Exception:
                logger.exception("Processing message %s failed", key["id"])
                session.rollback()
        # A message that always raises must not block those behind it.
        with begin_transaction(self._engine) as session:
            self._schedule_retry(session.get_one(OutboundMessageRow, key, with_for_update=True))
        return True

    def cancel_messages_to_deleted_customers(self) -> None:
        """Erase their content now, because the next attempt can be an hour away."""
        with begin_transaction(self._engine) as session:
            for row in _lock_rows_of_deleted_customers(session):
                row.due_at = get_current_time()
                _set_final_status(row, "skipped", "customer_deleted")

    def _attempt_delivery(self, session: Session, row: OutboundMessageRow) -> None:
        find_skip_code = self._kinds[row.kind].find_skip_code
        if find_skip_code and (skip_code := find_skip_code(session, row)):
            _set_final_status(row, "skipped", skip_code)
            return
        try:
            if row.channel == "email":
                self._send_email(row)
            else:
                self._send_sms(row)
        except TemporaryDeliveryError as error:
            logger.warning("Attempt %d of message %s: %s", row.attempt_count + 1, row.id, error)
            self._schedule_retry(row)
        except PermanentDeliveryError as error:
            logger.warning("Message %s failed: %s", row.id, error)
            _set_final_status(row, "failed", error.code)
        else:
            _set_final_status(row, "sent", None)

    def _send_email(self, row: OutboundMessageRow) -> None:
        from_address = self._settings.mail_from_address
        if self._settings.smtp_host is None or from_address is None:
            raise TemporaryDeliveryError("SMTP_HOST is not set for this worker")
        email = build_email(
            EmailContent.model_validate(row.content),
            _get_attachment(row),
            message_id=derive_id(row.consultant_id, row.id),
            from_address=from_address,
        )
        send_email(self._settings, email)

    def _send_sms(self, row: OutboundMessageRow) -> None:
        if self._sms_gateway is None:
            raise TemporaryDeliveryError("KANNEL_URL is not set for this worker")
        content = SmsContent.model_validate(row.content)
        self._sms_gateway.send_sms(phone_number=content.phone_number, text=content.text)

    def _schedule_retry(self, row: OutboundMessageRow) -> None:
        exponent = min(row.attempt_count, MAX_ATTEMPT_COUNT)
        row.attempt_count += 1
        if row.status == "queued" and row.attempt_count >= MAX_ATTEMPT_COUNT:
            _set_final_status(row, "failed", "service_unavailable")
            return
        delay_seconds = self._settings.outbound_retry_seconds * 2**exponent
        row.due_at = get_current_time() + timedelta(seconds=delay_seconds)

    def _record_result(self, session: Session, row: OutboundMessageRow) -> None:
        values = row.model_dump(include={"reference_id", "customer_id", "status", "error_code"})
        result = RESULT_ADAPTER.validate_python(values | {"message_id": row.id})
        with write_records(session, consultant_id=row.consultant_id) as unit:
            self._kinds[row.kind].record_result(unit, result)
        row.due_at = None


def _lock_due_row(session: Session) -> OutboundMessageRow | None:
    due_at = col(OutboundMessageRow.due_at)
    query = select(OutboundMessageRow).where(due_at <= get_current_time()).order_by(due_at)
    return session.exec(query.limit(1).with_for_update(skip_locked=True)).first()


def _lock_rows_of_deleted_customers(session: Session) -> Sequence[OutboundMessageRow]:
    tombstone_query = select(TombstoneRow).where(
        TombstoneRow.consultant_id == OutboundMessageRow.consultant_id,
        TombstoneRow.entity == CUSTOMER.name,
        col(TombstoneRow.entity_id) == cast(OutboundMessageRow.customer_id, String),
    )
    query = select(OutboundMessageRow).where(
        # Implied by the status, but it lets PostgreSQL use the partial index.
        col(OutboundMessageRow.due_at).is_not(None),
        OutboundMessageRow.status == "queued",
        tombstone_query.exists(),
    )
    return session.exec(query.with_for_update(skip_locked=True)).all()


def _get_attachment(row: OutboundMessageRow) -> Attachment | None:
    if row.attachment_filename and row.attachment_media_type and row.attachment_data:
        return Attachment(row.attachment_filename, row.attachment_media_type, row.attachment_data)
    return None


def _set_final_status(row: OutboundMessageRow, status: str, error_code: str | None) -> None:
    row.status = status
    row.error_code = error_code
    row.content = None
    row.attachment_data = None
    if row.due_at:
        # Sorts ahead of the other messages of its send, so that progress shows at once.
        row.due_at -= timedelta(milliseconds=1)
