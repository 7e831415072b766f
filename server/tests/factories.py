"""Builders of records in their JSON form."""

from datetime import timedelta
from uuid import uuid4

from dewbook.core.clock import format_timestamp, get_current_time

SKU = "10100"


def create_id():
    return str(uuid4())


def get_timestamp(minutes_from_now=0):
    return format_timestamp(get_current_time() + timedelta(minutes=minutes_from_now))


def build_customer(**overrides):
    timestamp = get_timestamp(-60)
    customer = {"id": create_id(), "firstName": "Maria", "lastName": "Alvarez"}
    return customer | {"createdAt": timestamp, "updatedAt": timestamp} | overrides


def build_note(customer, **overrides):
    timestamp = get_timestamp()
    note = {"id": create_id(), "customerId": customer["id"], "body": "Prefers fragrance-free"}
    return note | {"createdAt": timestamp, "updatedAt": timestamp} | overrides


def build_movement(delta, **overrides):
    timestamp = get_timestamp(-120)
    movement = {"id": create_id(), "sku": SKU, "delta": delta, "reason": "manual"}
    return movement | {"occurredAt": timestamp, "updatedAt": timestamp} | overrides


def build_recount(counted_quantity, minutes_from_now):
    occurred_at = get_timestamp(minutes_from_now)
    return build_movement(0, countedQuantity=counted_quantity, occurredAt=occurred_at)


def build_line(**overrides):
    line = {"id": create_id(), "sku": SKU, "name": "Satin Lipstick"}
    return line | {"quantity": 1, "unitPriceCents": 1000} | overrides


def build_draft(quantity=1, **overrides):
    timestamp = get_timestamp(-30)
    return {
        "id": create_id(),
        "number": "A-0001",
        "customerId": create_id(),
        "customerName": "Maria Alvarez",
        "status": "draft",
        "lines": [build_line(quantity=quantity)],
        "subtotalCents": quantity * 1000,
        "totalCents": quantity * 1000,
        "saleDate": "2027-03-09",
        "createdAt": timestamp,
        "updatedAt": timestamp,
    } | overrides


def build_completion(draft, **overrides):
    timestamp = get_timestamp(-20)
    completion = {"status": "completed", "completionId": create_id(), "paymentMethod": "cash"}
    return draft | completion | {"completedAt": timestamp, "updatedAt": timestamp} | overrides


def build_sale(quantity=1, **overrides):
    return build_completion(build_draft(quantity), **overrides)


def build_void(sale):
    return sale | {"status": "voided", "voidedAt": get_timestamp(), "updatedAt": get_timestamp()}


def build_payment(sale, **overrides):
    return {
        "id": create_id(),
        "ticketId": sale["id"],
        "amountCents": sale["totalCents"],
        "method": "cash",
        "completionId": sale.get("completionId"),
        "paidAt": sale["updatedAt"],
        "updatedAt": sale["updatedAt"],
    } | overrides
