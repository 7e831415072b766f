from tests.factories import build_sale, build_void, create_id, get_timestamp


def build_follow_up(sale):
    return {
        "id": create_id(),
        "title": "2-day check-in",
        "dueAt": get_timestamp(2880),
        "customerId": sale["customerId"],
        "ticketId": sale["id"],
        "kind": "followUp",
        "updatedAt": get_timestamp(),
    }


def test_void_deletes_follow_ups_that_the_client_does_not_hold(device):
    sale = build_sale()
    device.push_record("ticket", sale)
    assert device.push_record("reminder", build_follow_up(sale))["status"] == "accepted"
    device.push_record("ticket", build_void(sale))
    assert device.pull_records()["reminder"] == []


def test_follow_up_that_arrives_after_the_void_is_superseded(device):
    sale = build_sale()
    device.push_record("ticket", build_void(sale))
    assert device.push_record("reminder", build_follow_up(sale))["status"] == "superseded"


def test_later_items_replace_the_completion_time_of_a_list(device):
    created_at = get_timestamp(-10)
    completed_list = {
        "id": create_id(),
        "date": "2027-03-09",
        "items": [{"text": "Call Maria", "isDone": True}],
        "createdAt": created_at,
        "completedAt": created_at,
        "updatedAt": created_at,
    }
    device.push_record("sixThingsList", completed_list)
    edit = {"items": [{"text": "Call Tessa"}], "completedAt": None, "updatedAt": get_timestamp()}
    device.push_record("sixThingsList", completed_list | edit, ["items"])
    assert device.pull_record("sixThingsList")["completedAt"] is None
