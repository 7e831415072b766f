import pytest

from dewbook.invoices.schemas import MAX_PDF_BYTES
from tests.device import Device, create_account
from tests.factories import build_draft, build_sale, get_timestamp
from tests.polling import wait_until
from tests.ticket_requests import PDF, email_invoice, push_ticket

pytestmark = pytest.mark.usefixtures("worker")


def get_error(response):
    return response.status_code, response.json()["code"]


def test_emailed_invoice_is_pulled_as_sent(device):
    assert email_invoice(device, push_ticket(device)).status_code == 204
    assert wait_until(lambda: device.pull_record("ticket")["invoiceEmailStatus"] == "sent")


def test_repeated_attempt_counts_once(device):
    ticket = push_ticket(device)
    email_invoice(device, ticket)
    assert email_invoice(device, ticket).status_code == 204
    assert device.pull_record("ticket")["invoiceEmailAttemptCount"] == 1


def test_skipped_attempt_is_refused(device):
    response = email_invoice(device, push_ticket(device), attempt=2)
    assert get_error(response) == (409, "ticket_changed")


@pytest.mark.parametrize("content", [b"", b"<html>%%EOF", PDF[:-7]], ids=["empty", "html", "cut"])
def test_file_that_is_not_a_complete_pdf_is_refused(device, content):
    response = email_invoice(device, push_ticket(device), pdf=content)
    assert get_error(response) == (422, "invalid_pdf")


def test_pdf_above_the_size_limit_is_refused(device):
    response = email_invoice(device, push_ticket(device), pdf=PDF.rjust(MAX_PDF_BYTES + 1))
    assert get_error(response) == (413, "pdf_too_large")


def test_customer_without_email_is_refused(device):
    assert get_error(email_invoice(device, push_ticket(device, email=None))) == (
        422,
        "email_missing",
    )


def test_deleted_customer_is_refused(device):
    ticket = push_ticket(device)
    device.delete_record("customer", ticket["customerId"])
    assert get_error(email_invoice(device, ticket)) == (422, "customer_not_found")


def test_unsynced_ticket_is_not_found(device):
    assert get_error(email_invoice(device, build_sale())) == (404, "ticket_not_found")


def test_another_consultants_ticket_is_not_found(client, device):
    other_device = Device(client, create_account(client))
    assert get_error(email_invoice(other_device, push_ticket(device))) == (404, "ticket_not_found")


def test_request_without_a_token_is_refused(device):
    ticket = push_ticket(device)
    device.headers = {}
    assert email_invoice(device, ticket).status_code == 401


def test_emailing_a_draft_does_not_supersede_an_earlier_offline_edit(device):
    draft = push_ticket(device, build_draft())
    email_invoice(device, draft)
    edit = draft | {"shippingCents": 500, "totalCents": 1500, "updatedAt": get_timestamp(-10)}
    assert device.push_record("ticket", edit)["status"] == "accepted"
