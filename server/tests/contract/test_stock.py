from tests.device import build_upsert
from tests.factories import (
    SKU,
    build_completion,
    build_draft,
    build_movement,
    build_recount,
    build_sale,
    build_void,
    get_timestamp,
)


def add_stock(device, quantity):
    device.push_record("movement", build_movement(quantity))


def get_backordered_quantity(device):
    tickets = device.pull_records()["ticket"]
    return sum(line["backorderedQuantity"] for ticket in tickets for line in ticket["lines"])


def test_repeated_sale_deducts_once(device):
    add_stock(device, 5)
    change = build_upsert("ticket", build_sale(2))
    device.push_changes(change)
    device.push_changes(change)
    assert device.get_on_hand(SKU) == 3


def test_draft_completed_on_two_devices_deducts_once(device):
    add_stock(device, 5)
    draft = build_draft(2)
    device.push_record("ticket", build_completion(draft))
    device.push_record("ticket", build_completion(draft))
    assert device.get_on_hand(SKU) == 3


def test_sales_in_one_batch_share_the_available_stock(device):
    device.push_changes(
        build_upsert("movement", build_movement(3)),
        build_upsert("ticket", build_sale(2)),
        build_upsert("ticket", build_sale(2)),
    )
    assert (device.get_on_hand(SKU), get_backordered_quantity(device)) == (0, 1)


def test_void_restores_only_the_deducted_quantity(device):
    add_stock(device, 1)
    sale = build_sale(3)
    device.push_record("ticket", sale)
    device.push_record("ticket", build_void(sale))
    assert (device.get_on_hand(SKU), get_backordered_quantity(device)) == (1, 0)


def test_second_void_has_no_effect(device):
    add_stock(device, 5)
    sale = build_sale(2)
    for record in (sale, build_void(sale), build_void(sale)):
        device.push_record("ticket", record)
    assert device.get_on_hand(SKU) == 5


def test_backorder_fulfilled_on_two_devices_deducts_once(device):
    device.push_record("ticket", build_sale(2))
    add_stock(device, 5)
    sale = device.pull_record("ticket")
    for _ in range(2):
        deduction = build_movement(
            -2, reason="sale", lineId=sale["lines"][0]["id"], occurredAt=get_timestamp()
        )
        device.push_record("ticket", sale | {"movements": [*sale["movements"], deduction]})
    assert (device.get_on_hand(SKU), get_backordered_quantity(device)) == (3, 0)


def test_adjustment_cannot_take_stock_below_zero(device):
    add_stock(device, 1)
    add_stock(device, -4)
    assert device.get_on_hand(SKU) == 0


def test_equal_recounts_on_two_devices_apply_once(device):
    add_stock(device, 5)
    device.push_record("movement", build_recount(3, -5))
    device.push_record("movement", build_recount(3, -10))
    assert device.get_on_hand(SKU) == 3


def test_recount_includes_an_earlier_sale_that_arrives_later(device):
    add_stock(device, 5)
    device.push_record("movement", build_recount(3, -5))
    device.push_record("ticket", build_sale(2, completedAt=get_timestamp(-10)))
    assert device.get_on_hand(SKU) == 3


def test_recount_excludes_a_later_sale_that_arrived_first(device):
    add_stock(device, 5)
    device.push_record("ticket", build_sale(2, completedAt=get_timestamp(-5)))
    device.push_record("movement", build_recount(4, -10))
    assert device.get_on_hand(SKU) == 2


def test_batch_counts_a_recount_that_it_adjusted_once(device):
    add_stock(device, 5)
    device.push_record("movement", build_recount(3, -10))
    device.push_changes(
        build_upsert("ticket", build_sale(2, completedAt=get_timestamp(-15))),
        build_upsert("ticket", build_sale(4, completedAt=get_timestamp(-5))),
    )
    assert (device.get_on_hand(SKU), get_backordered_quantity(device)) == (0, 1)


def test_shipment_applied_on_two_devices_adds_once(device):
    shipment = {"number": "MV-1001", "lines": [{"sku": SKU, "quantity": 4}]}
    for _ in range(2):
        timestamp = get_timestamp()
        device.push_record("shipment", shipment | {"appliedAt": timestamp, "updatedAt": timestamp})
    assert device.get_on_hand(SKU) == 4
