import pytest

from tests.company_api import describe_error
from tests.factories import SKU, build_customer


def submit_order(company, *, buyer=None, **overrides):
    order = {
        "orderNumber": "2087",
        "placedAt": "2025-03-31T23:58:00-07:00",
        "customer": {"firstName": "Priya"} | (buyer or {}),
        "lines": [{"sku": SKU, "quantity": 2, "unitPriceCents": 1500}],
        "taxRatePpm": 72_500,
        "taxCents": 217,
        "shippingCents": 500,
        "totalCents": 3717,
        "payment": {"method": "card", "amountCents": 3717},
    }
    return company.put("/web-orders/order-1", order | overrides)


def add_customer(device, **values):
    customer = build_customer(**values)
    device.push_record("customer", customer)
    return customer["id"]


def test_order_becomes_a_draft_with_the_amounts_of_the_web_site(company, device):
    submit_order(company)
    expected = {
        "number": "W-2087",
        "remoteId": "order-1",
        "source": "webSite",
        "status": "draft",
        "saleDate": "2025-03-31",
        "taxCents": 217,
        "totalCents": 3717,
    }
    ticket = device.pull_record("ticket")
    assert {name: ticket[name] for name in expected} == expected


def test_line_has_the_price_of_the_web_site_and_the_wholesale_cost(company, device):
    submit_order(company)
    (line,) = device.pull_record("ticket")["lines"]
    assert (line["unitPriceCents"], line["unitCostCents"]) == (1500, 950)


def test_prepaid_order_has_its_payment(company, device):
    submit_order(company)
    assert device.pull_record("payment")["amountCents"] == 3717


def test_unpaid_order_has_no_payment(company, device):
    submit_order(company, payment=None)
    assert device.pull_records()["payment"] == []


def test_missing_tax_rate_is_derived_from_the_tax(company, device):
    submit_order(company, taxRatePpm=None)
    assert device.pull_record("ticket")["taxRatePpm"] == 72_300


def test_repeat_changes_nothing(company):
    submit_order(company)
    cursor = company.get_cursor()
    assert submit_order(company).json()["status"] == "repeated"
    assert company.get_cursor() == cursor


def test_repeat_does_not_restore_a_deleted_draft(company, device):
    device.delete_record("ticket", submit_order(company).json()["ticketId"])
    submit_order(company)
    assert device.pull_records()["ticket"] == []


@pytest.mark.parametrize(
    ("stored", "buyer"),
    [
        ({"remoteId": "c-7"}, {"remoteId": "c-7"}),
        ({"email": "Priya@Example.com"}, {"email": "priya@example.com", "remoteId": "c-7"}),
        ({"phones": ["512 555 0100", "(202) 555-0143"]}, {"phone": "+1 202.555.0143"}),
    ],
    ids=["remoteId", "email", "phone"],
)
def test_buyer_matches_an_existing_customer(company, device, stored, buyer):
    customer_id = add_customer(device, **stored)
    assert submit_order(company, buyer=buyer).json()["customerId"] == customer_id


@pytest.mark.parametrize(
    ("stored", "buyer"),
    [
        ({}, {}),
        ({"phones": ["512-555-0143"]}, {"phone": "202-555-0143"}),
        (
            {"remoteId": "c-1", "email": "a@example.com"},
            {"remoteId": "c-2", "email": "a@example.com"},
        ),
    ],
    ids=["no contact details", "another area code", "another remoteId"],
)
def test_unmatched_buyer_becomes_a_new_customer(company, device, stored, buyer):
    add_customer(device, **stored)
    submit_order(company, buyer=buyer)
    names = {customer["firstName"] for customer in device.pull_records()["customer"]}
    assert names == {"Maria", "Priya"}


def test_remote_id_takes_precedence_over_email(company, device):
    add_customer(device, email="priya@example.com")
    customer_id = add_customer(device, remoteId="c-7")
    response = submit_order(company, buyer={"remoteId": "c-7", "email": "priya@example.com"})
    assert response.json()["customerId"] == customer_id


def test_order_fills_only_the_empty_fields_of_a_matched_customer(company, device):
    add_customer(device, email="m@example.com", phones=["512-555-0100"])
    buyer = {"email": "m@example.com", "phone": "202-555-0143", "address": {"city": "Austin"}}
    submit_order(company, buyer=buyer)
    customer = device.pull_record("customer")
    assert (customer["phones"], customer["address"]["city"]) == (["512-555-0100"], "Austin")


@pytest.mark.parametrize(
    ("overrides", "code", "field"),
    [
        ({"totalCents": 3718}, "totals_mismatch", "totalCents"),
        ({"discountCents": 3001}, "discount_too_large", "discountCents"),
        (
            {"lines": [{"sku": "X", "quantity": 1, "unitPriceCents": 1}]},
            "unknown_sku",
            "lines.0.sku",
        ),
        ({"lines": []}, "invalid_field", "lines"),
        ({"placedAt": "2025-03-31T23:58:00"}, "invalid_field", "placedAt"),
        ({"customer": {"firstName": "Priya", "email": "x"}}, "invalid_field", "customer.email"),
    ],
)
def test_invalid_order_is_refused_and_changes_nothing(company, overrides, code, field):
    cursor = company.get_cursor()
    assert describe_error(submit_order(company, **overrides)) == (422, code, field)
    assert company.get_cursor() == cursor
