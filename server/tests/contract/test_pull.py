from dewbook.sync.schemas import PullResponse
from tests.device import Device, build_upsert, create_account
from tests.factories import build_customer, create_id


def test_new_account_has_only_its_profile_and_the_catalog(device):
    entities = {entity for entity, records in device.pull_records().items() if records}
    assert entities == {"profile", "product"}


def test_page_matches_the_documented_schema(client):
    page = Device(client, create_account(client, dataset="demo")).request_page().json()
    assert PullResponse.model_validate(page).model_dump(mode="json") == page


def test_empty_page_matches_the_documented_schema(device):
    page = PullResponse.model_validate(device.request_page(since=device.get_cursor()).json())
    assert not any(page.records.model_dump().values())


def test_pull_returns_only_changes_after_the_cursor(device):
    device.push_record("customer", build_customer())
    cursor = device.get_cursor()
    device.push_record("customer", build_customer(firstName="Mia"))
    assert [c["firstName"] for c in device.pull_records(since=cursor)["customer"]] == ["Mia"]


def test_pages_hold_at_most_limit_records(device):
    cursor = device.get_cursor()
    device.push_changes(*(build_upsert("customer", build_customer()) for _ in range(5)))
    pages = device.pull_pages(since=cursor, limit=2)
    assert [len(page["records"]["customer"]) for page in pages] == [2, 2, 1]


def test_deletion_is_pulled_as_a_tombstone(device):
    customer = build_customer()
    device.push_record("customer", customer)
    cursor = device.get_cursor()
    device.delete_record("customer", customer["id"])
    tombstones = device.request_page(since=cursor).json()["tombstones"]
    assert tombstones == [{"entity": "customer", "entityId": customer["id"]}]


def test_pull_excludes_other_consultants_customers(client, device):
    device.push_record("customer", build_customer())
    assert Device(client, create_account(client)).pull_records()["customer"] == []


def test_cursor_from_another_epoch_is_expired(device):
    response = device.request_page(since=f"{create_id()}.0.0")
    assert (response.status_code, response.json()["code"]) == (409, "cursor_expired")


def test_cursor_ahead_of_the_server_is_expired(device):
    assert device.request_page(since=f"{device.get_cursor()}9").json()["code"] == "cursor_expired"


def test_malformed_cursor_is_refused(device):
    response = device.request_page(since="2027-03-09T00:00:00Z")
    assert (response.status_code, response.json()["field"]) == (422, "since")
