"""Requests that act on a synced ticket, and the records that they need."""

from dewbook_dev.api_key import DEV_API_KEY
from tests.factories import build_customer, build_sale

COMPANY_HEADERS = {"Authorization": f"Bearer {DEV_API_KEY}"}
ADDRESS = {"street": "12 Elm St", "city": "Austin", "region": "TX", "postalCode": "78701"}
PDF = b"%PDF-1.4\n\xe2\xe3\xcf\xd3\n%%EOF\n"


def push_ticket(device, ticket=None, **customer_values):
    """Push `ticket`, by default a sale of one item, with a customer. Return the ticket."""
    customer = build_customer(
        **{"address": ADDRESS, "email": "maria@example.com"} | customer_values
    )
    ticket = (ticket or build_sale()) | {"customerId": customer["id"]}
    device.push_record("customer", customer)
    assert device.push_record("ticket", ticket)["status"] == "accepted"
    return ticket


def email_invoice(device, ticket, attempt=1, pdf=PDF):
    return device.client.post(
        "/invoices/email",
        data={"ticketId": ticket["id"], "attempt": attempt},
        files={"pdf": ("upload.pdf", pdf, "application/pdf")},
        headers=device.headers,
    )


def submit_order(device, ticket, **overrides):
    body = {
        "ticketId": ticket["id"],
        "attempt": 1,
        "totalCents": ticket["totalCents"],
        "saleDate": "2027-03-10",
    }
    return device.client.post("/delivery-orders", json=body | overrides, headers=device.headers)


def fill_from_stock(device, ticket, attempt=1):
    body = {"ticketId": ticket["id"], "attempt": attempt}
    return device.client.post("/delivery-orders/fill-from-stock", json=body, headers=device.headers)


def decide_order(client, order, **decision):
    path = f"/company/delivery-orders/{order['id']}/decision"
    return client.post(path, json=decision, headers=COMPANY_HEADERS)
