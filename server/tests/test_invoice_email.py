from base64 import b64decode

import pytest

from dewbook.core.database import begin_transaction
from dewbook.core.identifiers import derive_id
from dewbook.invoices.emails import record_email_result
from dewbook.invoices.message_kind import INVOICE_EMAIL
from dewbook.outbound.models import OutboundMessageRow
from dewbook.outbound.schemas import DeliveryResult
from dewbook.sync.service import write_records
from tests.factories import build_draft, create_id
from tests.polling import wait_until
from tests.ticket_requests import PDF, email_invoice, push_ticket

pytestmark = pytest.mark.usefixtures("worker")


@pytest.fixture
def address():
    return f"{create_id()}@example.com"


def wait_for_status(device, status):
    return wait_until(lambda: device.pull_record("ticket")["invoiceEmailStatus"] == status)


def receive_email(device, captured, address, ticket=None, **customer_values):
    email_invoice(device, push_ticket(device, ticket, email=address, **customer_values))
    (message,) = wait_until(lambda: captured.list_messages(address))
    return message


def test_email_goes_only_to_the_customer_with_the_pdf_attached(device, captured, address):
    message = receive_email(device, captured, address)
    (attachment,) = message.attachments
    assert message.recipients == [address]
    assert (attachment.filename, b64decode(attachment.base64_data)) == ("Invoice-A-0001.pdf", PDF)


def test_email_has_the_consultants_name_and_reply_address(device, captured, address):
    profile = device.pull_record("profile")
    headers = receive_email(device, captured, address).headers
    assert headers["From"] == f"{profile['displayName']} <mail@dewbook.example.com>"
    assert headers["Reply-To"] == f"{profile['displayName']} <{profile['email']}>"


def test_names_stay_as_typed_in_the_subject_and_body(device, captured, address):
    profile = device.pull_record("profile") | {"displayName": "A & B <Salon>"}
    device.push_record("profile", profile, ["displayName"])
    message = receive_email(device, captured, address, firstName="$&")
    assert message.headers["Subject"] == "Invoice A-0001 from A & B <Salon>"
    assert message.text.startswith("Hi $&,\n")


def test_subject_marks_a_draft(device, captured, address):
    message = receive_email(device, captured, address, build_draft())
    assert message.headers["Subject"].startswith("Draft invoice A-0001")


def test_each_attempt_sends_one_email(device, captured, address):
    ticket = push_ticket(device, email=address)
    for attempt in (1, 1, 2, 2, 1):
        email_invoice(device, ticket, attempt)
    wait_for_status(device, "sent")
    assert len(captured.list_messages(address)) == 2


def test_refused_address_marks_the_ticket_as_failed(device):
    email_invoice(device, push_ticket(device, email="maria@refused.example.com"))
    assert wait_for_status(device, "failed")


def test_queued_email_is_skipped_once_its_customer_is_deleted(device, resources):
    ticket = push_ticket(device, email="maria@deferred.example.com")
    email_invoice(device, ticket)
    device.delete_record("customer", ticket["customerId"])
    key = (device.session["consultantId"], derive_id("invoiceEmail", ticket["id"], 1))
    with begin_transaction(resources.engine) as session:
        row = session.get_one(OutboundMessageRow, key)
        assert INVOICE_EMAIL.find_skip_code(session, row) == "customer_deleted"


def test_result_of_an_earlier_attempt_does_not_set_the_status(device, resources):
    ticket = push_ticket(device, email="maria@deferred.example.com")
    email_invoice(device, ticket, attempt=1)
    email_invoice(device, ticket, attempt=2)
    message_id = derive_id("invoiceEmail", ticket["id"], 1)
    with (
        begin_transaction(resources.engine) as session,
        write_records(session, consultant_id=device.session["consultantId"]) as unit,
    ):
        record_email_result(unit, DeliveryResult(message_id, ticket["id"], create_id(), "failed"))
    assert device.pull_record("ticket")["invoiceEmailStatus"] == "sending"


def test_email_above_the_quota_leaves_the_ticket_unchanged(device, resources, monkeypatch):
    monkeypatch.setattr(resources.settings, "daily_message_quota", 0)
    assert email_invoice(device, push_ticket(device)).json()["code"] == "quota_exceeded"
    assert device.pull_record("ticket")["invoiceEmailAttemptCount"] == 0
