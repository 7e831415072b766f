from concurrent.futures import ThreadPoolExecutor

from tests.factories import build_draft, create_id, get_timestamp
from tests.ticket_requests import ADDRESS, COMPANY_HEADERS, decide_order, push_ticket, submit_order


def list_orders(client, account, **parameters):
    """Return every page of the orders of `account`."""
    parameters["companyAccountId"] = account["companyAccountId"]
    orders = []
    while True:
        response = client.get(
            "/company/delivery-orders", params=parameters, headers=COMPANY_HEADERS
        )
        orders += response.json()["items"]
        parameters["after"] = response.json()["nextAfter"]
        if parameters["after"] is None:
            return orders


def test_company_pages_through_submitted_orders_oldest_first(client, account, device):
    order_ids = [submit_order(device, push_ticket(device)).json()["id"] for _ in range(3)]
    assert [order["id"] for order in list_orders(client, account, limit=2)] == order_ids


def test_decided_order_moves_to_the_list_of_its_status(client, account, device):
    order = submit_order(device, push_ticket(device)).json()
    decide_order(client, order, status="rejected", reason="Out of stock")
    assert list_orders(client, account) == []
    assert list_orders(client, account, status="rejected")[0]["rejectionReason"] == "Out of stock"


def test_concurrent_requests_for_one_attempt_create_one_order(client, account, device):
    draft = push_ticket(device, build_draft())
    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: submit_order(device, draft), range(4)))
    assert [response.status_code for response in responses] == [200] * 4
    assert len(list_orders(client, account)) == 1


def test_deleting_a_customer_erases_the_recipient_of_only_its_own_order(client, account, device):
    tickets = [push_ticket(device), push_ticket(device)]
    for ticket in tickets:
        submit_order(device, ticket)
    device.delete_record("customer", tickets[0]["customerId"])
    erased_order, other_order = list_orders(client, account)
    assert erased_order["recipient"] is None
    assert other_order["recipient"]["address"] == ADDRESS


def test_order_keeps_its_address_when_the_customer_is_edited(client, account, device):
    submit_order(device, push_ticket(device))
    customer = device.pull_record("customer") | {"address": None, "updatedAt": get_timestamp()}
    device.push_record("customer", customer, ["address"])
    assert list_orders(client, account)[0]["recipient"]["address"] == ADDRESS


def test_order_of_a_deleted_customer_can_be_rejected(client, device):
    ticket = push_ticket(device)
    order = submit_order(device, ticket).json()
    device.delete_record("customer", ticket["customerId"])
    decide_order(client, order, status="rejected", reason="No recipient")
    assert device.pull_record("ticket")["deliveryOrderStatus"] == "rejected"


def test_unknown_order_is_not_found(client):
    assert decide_order(client, {"id": create_id()}, status="accepted").status_code == 404


def test_access_token_cannot_list_orders(client, device):
    assert client.get("/company/delivery-orders", headers=device.headers).status_code == 401
