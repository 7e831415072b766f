import pytest

from tests.device import Device, build_upsert, create_account
from tests.factories import build_customer, build_note, build_sale, create_id, get_timestamp


def test_pushed_customer_is_pulled_unchanged(device):
    customer = build_customer(
        remoteId="crm-17",
        firstName="Úrsula $& <b>",
        phones=["202-555-0143"],
        email="ursula@example.com",
        address={"street": "Apt #4", "city": "Austin", "region": "TX", "postalCode": "78745"},
        birthday={"month": 2, "day": 29, "year": None},
        anniversary=None,
        skinType="Dry",
        isSmsOptedOut=True,
    )
    device.push_record("customer", customer)
    assert device.pull_record("customer") == customer


def test_invalid_customer_does_not_block_the_next_change(device):
    results = device.push_changes(
        build_upsert("customer", build_customer(firstName="")), build_upsert("ticket", build_sale())
    )
    assert [(result["status"], result["field"]) for result in results] == [
        ("rejected", "firstName"),
        ("accepted", None),
    ]


@pytest.mark.parametrize(
    "change",
    [
        None,
        {"id": "1"},
        build_upsert("product", {"sku": "1"}),
        build_upsert("customer", build_customer(firstName="A\x00")),
        build_upsert("customer", build_customer(birthday={"month": 2, "day": 30})),
        build_upsert("customer", build_customer()) | {"entityId": build_customer()["id"]},
        build_upsert("customer", build_customer()) | {"payload": None},
    ],
    ids=["null", "envelope", "entity", "nul_byte", "date", "entity_id", "no_payload"],
)
def test_malformed_change_is_rejected_individually(device, change):
    assert device.push_changes(change)[0]["status"] == "rejected"


def test_oversized_batch_is_refused(device):
    response = device.client.post(
        "/sync/push", json={"changes": [{}] * 501}, headers=device.headers
    )
    assert (response.status_code, response.json()["field"]) == (422, "changes")


def test_repeated_change_has_no_effect(device):
    change = build_upsert("customer", build_customer())
    device.push_changes(change)
    cursor = device.get_cursor()
    assert device.push_changes(change)[0]["status"] == "accepted"
    assert device.get_cursor() == cursor


def test_edits_to_different_fields_both_survive(device):
    customer = build_customer()
    device.push_record("customer", customer)
    newer_edit = customer | {"phones": ["555-0143"], "updatedAt": get_timestamp(-1)}
    older_edit = customer | {"skinType": "Dry", "updatedAt": get_timestamp(-2)}
    device.push_record("customer", newer_edit, ["phones"])
    device.push_record("customer", older_edit, ["skinType"])
    pulled = device.pull_record("customer")
    assert (pulled["phones"], pulled["skinType"]) == (["555-0143"], "Dry")


def test_superseded_edit_makes_the_next_pull_return_the_winner(device):
    customer = build_customer(updatedAt=get_timestamp(-1))
    device.push_record("customer", customer)
    cursor = device.get_cursor()
    stale_edit = customer | {"firstName": "Mia", "updatedAt": get_timestamp(-2)}
    assert device.push_record("customer", stale_edit, ["firstName"])["status"] == "superseded"
    assert device.pull_records(since=cursor)["customer"][0]["firstName"] == "Maria"


def test_timestamp_from_a_fast_clock_is_capped(device):
    customer = build_customer(updatedAt=get_timestamp(60))
    device.push_record("customer", customer)
    later_edit = customer | {"firstName": "Mia", "updatedAt": get_timestamp(5)}
    device.push_record("customer", later_edit, ["firstName"])
    assert device.pull_record("customer")["firstName"] == "Mia"


def test_deletion_wins_over_a_later_edit(device):
    customer = build_customer()
    device.push_record("customer", customer)
    device.delete_record("customer", customer["id"])
    result = device.push_record("customer", customer | {"updatedAt": get_timestamp()})
    assert (result["code"], device.pull_records()["customer"]) == ("record_deleted", [])


def test_deleting_a_customer_deletes_its_notes(device):
    customer = build_customer()
    device.push_changes(
        build_upsert("customer", customer), build_upsert("note", build_note(customer))
    )
    device.delete_record("customer", customer["id"])
    assert device.pull_records()["note"] == []


def test_note_that_arrives_after_its_customer_was_deleted_is_deleted(device):
    customer = build_customer()
    device.delete_record("customer", customer["id"])
    device.push_record("note", build_note(customer))
    assert device.pull_records()["note"] == []


def test_profile_cannot_be_deleted(device):
    assert (
        device.delete_record("profile", device.session["consultantId"])["code"] == "not_deletable"
    )


def test_another_consultants_profile_cannot_be_written(client, device):
    other_profile = Device(client, create_account(client)).pull_record("profile")
    assert device.push_record("profile", other_profile)["status"] == "rejected"


def test_equal_ids_of_two_consultants_are_separate_records(client, device):
    change = build_upsert("customer", build_customer())
    device.push_changes(change)
    other_device = Device(client, create_account(client))
    other_device.push_changes(change | {"payload": change["payload"] | {"firstName": "Mia"}})
    assert device.pull_record("customer")["firstName"] == "Maria"
    assert other_device.pull_record("customer")["firstName"] == "Mia"


def test_push_with_an_expired_cursor_applies_nothing(device):
    response = device.client.post(
        "/sync/push",
        params={"since": f"{create_id()}.0.0"},
        json={"changes": [build_upsert("customer", build_customer())]},
        headers=device.headers,
    )
    assert response.json()["code"] == "cursor_expired"
    assert device.pull_records()["customer"] == []
