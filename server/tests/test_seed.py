from collections import Counter
from datetime import datetime

import pytest

from dewbook.tickets.schemas import Ticket
from dewbook.tickets.validation import validate_ticket
from tests.device import Device, create_account


@pytest.fixture(scope="module")
def demo_records(real_client):
    return Device(real_client, create_account(real_client, dataset="demo")).pull_records()


def test_demo_tickets_are_valid(demo_records):
    for ticket in demo_records["ticket"]:
        validate_ticket(Ticket.model_validate(ticket))
    assert len(demo_records["ticket"]) == 240


def test_demo_sales_run_up_to_today(demo_records):
    # The date can change between the seeding and this test.
    seeded_at = datetime.fromisoformat(demo_records["reminder"][0]["updatedAt"])
    today = seeded_at.astimezone().date().isoformat()
    assert max(ticket["saleDate"] for ticket in demo_records["ticket"]) == today


def test_demo_stock_is_never_negative(demo_records):
    aggregates = demo_records["ticket"] + demo_records["shipment"]
    movements = [movement for aggregate in aggregates for movement in aggregate["movements"]]
    balances = Counter()
    for movement in sorted(movements, key=lambda entry: (entry["occurredAt"], -entry["delta"])):
        balances[movement["sku"]] += movement["delta"]
        assert balances[movement["sku"]] >= 0
