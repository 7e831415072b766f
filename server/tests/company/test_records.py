import pytest

from tests.device import build_upsert
from tests.factories import (
    SKU,
    build_customer,
    build_movement,
    build_note,
    build_sale,
    get_timestamp,
)


def test_concurrent_edits_of_different_fields_both_survive(company, device):
    customer = build_customer()
    device.push_record("customer", customer)
    web_edit = customer | {"lastName": "Ortiz", "updatedAt": get_timestamp(-1)}
    offline_edit = customer | {"phones": ["512-555-0100"], "updatedAt": get_timestamp(-5)}
    company.push_record("customer", web_edit, ["lastName"])
    device.push_record("customer", offline_edit, ["phones"])
    (merged,) = company.pull_page()["records"]["customer"]
    assert (merged["lastName"], merged["phones"]) == ("Ortiz", ["512-555-0100"])


def test_customer_keeps_its_remote_id_after_an_edit_on_the_phone(company, device):
    customer = build_customer()
    company.push_record("customer", customer | {"remoteId": "c-7"})
    edit = customer | {"remoteId": None, "firstName": "Mia", "updatedAt": get_timestamp()}
    device.push_record("customer", edit, ["firstName"])
    assert device.pull_record("customer")["remoteId"] == "c-7"


def test_completed_ticket_takes_a_remote_id_and_keeps_it(company, device):
    sale = build_sale()
    device.push_record("ticket", sale)
    company.push_record("ticket", device.pull_record("ticket") | {"remoteId": "t-9"})
    device.push_record("ticket", sale)
    assert device.pull_record("ticket")["remoteId"] == "t-9"


def test_repeated_stock_adjustment_applies_once(company, device):
    change = build_upsert("movement", build_movement(3))
    company.push_changes(change)
    company.push_changes(change)
    assert device.get_on_hand(SKU) == 3


def test_sales_from_the_company_and_from_the_phone_add_up(company, device):
    device.push_record("movement", build_movement(5))
    company.push_record("ticket", build_sale(1))
    device.push_record("ticket", build_sale(2))
    assert device.get_on_hand(SKU) == 2


def test_pull_has_no_private_entity(company):
    entities = set(company.pull_page()["records"])
    assert entities == {"customer", "inventoryItem", "movement", "shipment", "ticket", "payment"}


def test_pull_has_no_tombstone_of_a_note(company, device):
    customer = build_customer()
    device.push_record("customer", customer)
    device.push_record("note", build_note(customer))
    device.delete_record("customer", customer["id"])
    assert company.pull_page()["tombstones"] == [{"entity": "customer", "entityId": customer["id"]}]


@pytest.mark.parametrize("entity", ["note", "reminder", "sixThingsList", "profile", "tag"])
def test_private_entity_cannot_be_pushed(company, entity):
    result = company.push_record(entity, build_note(build_customer()))
    assert (result["status"], result["code"]) == ("rejected", "unknown_entity")


def test_pull_is_paged(company):
    cursor = company.get_cursor()
    company.push_changes(*(build_upsert("customer", build_customer()) for _ in range(3)))
    first_page = company.pull_page(since=cursor, limit=2)
    last_page = company.pull_page(since=first_page["cursor"], limit=2)
    assert [
        (len(page["records"]["customer"]), page["hasMore"]) for page in (first_page, last_page)
    ] == [(2, True), (1, False)]
