import json
from pathlib import Path

import pytest

from tests.factories import (
    build_completion,
    build_draft,
    build_line,
    build_payment,
    build_sale,
    build_void,
    get_timestamp,
)

# The app's tests read the same file.
TOTALS_VECTORS = json.loads(
    (Path(__file__).parents[3] / "dev/fixtures/ticketTotals.json").read_text()
)


@pytest.mark.parametrize("vector", TOTALS_VECTORS, ids=lambda vector: vector["title"])
def test_correct_totals_are_accepted(device, vector):
    lines = [build_line(**line) for line in vector["lines"]]
    sale = build_sale() | vector | vector["expected"] | {"lines": lines}
    assert device.push_record("ticket", sale)["status"] == "accepted"


def test_tax_that_is_one_cent_low_is_rejected(device):
    sale = build_sale(3, taxRatePpm=72500, taxCents=217, totalCents=3217)
    result = device.push_record("ticket", sale)
    assert (result["code"], result["field"]) == ("totals_mismatch", "taxCents")


def test_sale_with_a_discount_above_its_subtotal_is_rejected(device):
    sale = build_sale(discountCents=1500, totalCents=0)
    assert device.push_record("ticket", sale)["code"] == "discount_too_large"


def test_draft_with_a_discount_above_its_subtotal_is_saved(device):
    draft = build_draft(discountCents=1500, totalCents=0)
    assert device.push_record("ticket", draft)["status"] == "accepted"


def test_later_draft_edit_does_not_reopen_a_sale(device):
    draft = build_draft()
    device.push_record("ticket", build_completion(draft))
    device.push_record("ticket", draft | {"updatedAt": get_timestamp()})
    assert device.pull_record("ticket")["status"] == "completed"


def test_completion_does_not_revive_a_voided_ticket(device):
    sale = build_sale()
    device.push_record("ticket", build_void(sale))
    device.push_record("ticket", sale | {"updatedAt": get_timestamp()})
    assert device.pull_record("ticket")["status"] == "voided"


def test_deleting_a_draft_does_not_remove_its_earlier_completion(device):
    sale = build_sale()
    device.push_record("ticket", sale)
    assert device.delete_record("ticket", sale["id"])["status"] == "superseded"
    assert device.pull_record("ticket")["status"] == "completed"


def test_completion_replaces_the_tombstone_of_its_draft(device):
    sale = build_sale()
    device.delete_record("ticket", sale["id"])
    device.push_record("ticket", sale)
    page = device.pull_pages()[-1]
    assert (len(page["records"]["ticket"]), page["tombstones"]) == (1, [])


def test_second_completion_that_differs_is_reported(device):
    draft = build_draft()
    device.push_record("ticket", build_completion(draft))
    result = device.push_record("ticket", build_completion(draft, paymentMethod="card"))
    assert (result["status"], result["code"]) == ("superseded", "completion_conflict")


def test_payment_of_a_superseded_completion_is_dropped(device):
    draft = build_draft()
    for method in ("cash", "card"):
        sale = build_completion(draft, paymentMethod=method)
        device.push_record("ticket", sale)
        device.push_record("payment", build_payment(sale, method=method))
    assert device.pull_record("payment")["method"] == "cash"


def test_payment_for_an_unknown_ticket_is_rejected(device):
    assert device.push_record("payment", build_payment(build_sale()))["code"] == "ticket_not_found"


def test_pushed_delivery_order_status_is_ignored(device):
    device.push_record("ticket", build_sale(deliveryOrderStatus="accepted"))
    assert device.pull_record("ticket")["deliveryOrderStatus"] == "none"


def test_payment_cannot_move_to_another_ticket(device):
    sale, other_sale = build_sale(), build_sale(number="A-0002")
    payment = build_payment(sale)
    device.push_record("ticket", sale)
    device.push_record("ticket", other_sale)
    device.push_record("payment", payment)
    result = device.push_record("payment", payment | {"ticketId": other_sale["id"]}, ["ticketId"])
    assert (result["status"], result["field"]) == ("rejected", "ticketId")
