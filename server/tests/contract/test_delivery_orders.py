import pytest

from tests.device import Device, create_account
from tests.factories import (
    SKU,
    build_completion,
    build_draft,
    build_movement,
    build_payment,
    build_sale,
    build_void,
)
from tests.ticket_requests import ADDRESS, decide_order, fill_from_stock, push_ticket, submit_order


def get_error(response):
    return response.status_code, response.json()["code"]


def get_backordered_quantity(device):
    return device.pull_record("ticket")["lines"][0]["backorderedQuantity"]


def push_rejected_sale(device, quantity=1):
    ticket = push_ticket(device, build_sale(quantity))
    order = submit_order(device, ticket).json()
    decide_order(device.client, order, status="rejected", reason="Out of stock")
    return ticket


def test_order_has_the_recipient_and_the_lines(device):
    order = submit_order(device, push_ticket(device, build_sale(2))).json()
    assert (order["status"], order["recipient"]["name"]) == ("submitted", "Maria Alvarez")
    assert order["recipient"]["address"] == ADDRESS
    assert [(line["sku"], line["quantity"]) for line in order["lines"]] == [(SKU, 2)]


def test_order_uses_the_confirmed_address_when_the_customer_has_another(device):
    ticket = push_ticket(device, address=ADDRESS | {"street": "9 Oak Ave"})
    assert submit_order(device, ticket, address=ADDRESS).json()["recipient"]["address"] == ADDRESS


def test_incomplete_confirmed_address_is_refused(device):
    response = submit_order(device, push_ticket(device), address=ADDRESS | {"city": None})
    assert get_error(response) == (422, "address_incomplete")


def test_order_of_a_deleted_customer_has_no_recipient(device):
    ticket = push_ticket(device)
    submit_order(device, ticket)
    device.delete_record("customer", ticket["customerId"])
    assert submit_order(device, ticket).json()["recipient"] is None


def test_order_completes_a_draft_without_taking_stock(device):
    device.push_record("movement", build_movement(5))
    submit_order(device, push_ticket(device, build_draft(2)))
    ticket = device.pull_record("ticket")
    assert (ticket["status"], ticket["saleDate"]) == ("completed", "2027-03-10")
    assert ticket["deliveryOrderStatus"] == "submitted"
    assert device.get_on_hand(SKU) == 5


def test_order_records_a_drafts_unpaid_amount_as_paid(device):
    draft = push_ticket(device, build_draft(3))
    device.push_record("payment", build_payment(draft, amountCents=1000))
    submit_order(device, draft, paymentMethod="card")
    payments = device.pull_records()["payment"]
    assert {(p["method"], p["amountCents"]) for p in payments} == {("cash", 1000), ("card", 2000)}


def test_order_records_no_payment_for_a_completed_ticket(device):
    submit_order(device, push_ticket(device), paymentMethod="card")
    assert device.pull_records()["payment"] == []


def test_order_returns_the_deducted_stock_and_clears_the_backorder(device):
    device.push_record("movement", build_movement(1))
    submit_order(device, push_ticket(device, build_sale(3)))
    assert (device.get_on_hand(SKU), get_backordered_quantity(device)) == (1, 0)


def test_repeated_attempt_returns_the_same_order(device):
    draft = push_ticket(device, build_draft())
    first_order = submit_order(device, draft, paymentMethod="cash").json()
    assert submit_order(device, draft, paymentMethod="cash").json() == first_order
    assert len(device.pull_records()["payment"]) == 1


def test_repeated_attempt_with_the_same_address_succeeds(device):
    ticket = push_ticket(device)
    submit_order(device, ticket, address=ADDRESS)
    assert submit_order(device, ticket, address=ADDRESS).status_code == 200


def test_repeated_attempt_with_another_address_is_refused(device):
    ticket = push_ticket(device)
    submit_order(device, ticket, address=ADDRESS)
    response = submit_order(device, ticket, address=ADDRESS | {"street": "9 Oak Ave"})
    assert get_error(response) == (409, "address_differs")


def test_second_attempt_is_refused_while_the_first_is_open(device):
    ticket = push_ticket(device)
    submit_order(device, ticket)
    assert get_error(submit_order(device, ticket, attempt=2)) == (409, "order_exists")


@pytest.mark.parametrize("address", [None, ADDRESS | {"postalCode": None}])
def test_incomplete_address_is_refused_and_the_draft_stays(device, address):
    draft = push_ticket(device, build_draft(), address=address)
    assert get_error(submit_order(device, draft)) == (422, "address_incomplete")
    assert device.pull_record("ticket")["status"] == "draft"


def test_total_that_differs_from_the_confirmed_one_is_refused(device):
    response = submit_order(device, push_ticket(device), totalCents=999)
    assert get_error(response) == (409, "ticket_changed")


def test_draft_with_a_discount_above_its_subtotal_is_refused(device):
    draft = push_ticket(device, build_draft(discountCents=1500, totalCents=0))
    assert get_error(submit_order(device, draft)) == (422, "discount_too_large")


def test_voided_ticket_is_refused(device):
    ticket = push_ticket(device, build_void(build_sale()))
    assert get_error(submit_order(device, ticket)) == (409, "ticket_voided")


def test_another_consultants_ticket_is_not_found(client, device):
    ticket = push_ticket(device)
    submit_order(device, ticket)
    other_device = Device(client, create_account(client))
    assert get_error(submit_order(other_device, ticket)) == (404, "ticket_not_found")


def test_later_offline_completion_of_the_same_draft_takes_no_stock(device):
    device.push_record("movement", build_movement(5))
    draft = push_ticket(device, build_draft(2))
    submit_order(device, draft)
    sale_movement = build_movement(-2, reason="sale", lineId=draft["lines"][0]["id"])
    device.push_record("ticket", build_completion(draft, movements=[sale_movement]))
    assert device.get_on_hand(SKU) == 5


def test_voiding_keeps_the_order_and_returns_no_stock_twice(device):
    device.push_record("movement", build_movement(5))
    sale = push_ticket(device, build_sale(2))
    submit_order(device, sale)
    device.push_record("ticket", build_void(sale))
    assert device.pull_record("ticket")["deliveryOrderStatus"] == "submitted"
    assert device.get_on_hand(SKU) == 5


def test_acceptance_arrives_in_a_later_pull(client, device):
    order = submit_order(device, push_ticket(device)).json()
    cursor = device.get_cursor()
    decide_order(client, order, status="accepted")
    (ticket,) = device.pull_records(since=cursor)["ticket"]
    assert ticket["deliveryOrderStatus"] == "accepted"


def test_rejection_arrives_with_its_reason(device):
    push_rejected_sale(device)
    ticket = device.pull_record("ticket")
    assert ticket["deliveryOrderStatus"] == "rejected"
    assert ticket["deliveryRejectionReason"] == "Out of stock"


def test_rejection_needs_a_reason(client, device):
    order = submit_order(device, push_ticket(device)).json()
    assert decide_order(client, order, status="rejected", reason=" ").status_code == 422


def test_decision_is_final(client, device):
    order = submit_order(device, push_ticket(device)).json()
    decide_order(client, order, status="accepted")
    response = decide_order(client, order, status="rejected", reason="Out of stock")
    assert get_error(response) == (409, "order_already_decided")


def test_rejected_order_can_be_resent(device):
    submit_order(device, push_rejected_sale(device), attempt=2)
    ticket = device.pull_record("ticket")
    assert (ticket["deliveryOrderStatus"], ticket["deliveryRejectionReason"]) == ("submitted", None)


def test_repeated_rejection_does_not_affect_the_next_attempt(client, device):
    ticket = push_ticket(device)
    first_order = submit_order(device, ticket).json()
    decide_order(client, first_order, status="rejected", reason="Out of stock")
    submit_order(device, ticket, attempt=2)
    decide_order(client, first_order, status="rejected", reason="Out of stock")
    assert device.pull_record("ticket")["deliveryOrderStatus"] == "submitted"


def test_filling_from_stock_takes_what_is_on_hand_and_backorders_the_rest(device):
    device.push_record("movement", build_movement(1))
    fill_from_stock(device, push_rejected_sale(device, 3))
    assert (device.get_on_hand(SKU), get_backordered_quantity(device)) == (0, 2)
    assert device.pull_record("ticket")["deliveryOrderStatus"] == "none"


def test_repeated_filling_takes_stock_once(device):
    device.push_record("movement", build_movement(5))
    ticket = push_rejected_sale(device, 2)
    fill_from_stock(device, ticket)
    assert fill_from_stock(device, ticket).status_code == 204
    assert device.get_on_hand(SKU) == 3


def test_open_order_cannot_be_filled_from_stock(device):
    ticket = push_ticket(device)
    submit_order(device, ticket)
    assert get_error(fill_from_stock(device, ticket)) == (409, "order_exists")
