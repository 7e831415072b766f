"""Every route of the OpenAPI document is private unless it is listed here."""

import re

import pytest

from dewbook.app import create_routes
from tests.company_api import API_KEY_HEADERS, CompanyApi, describe_error
from tests.device import Device, create_account
from tests.factories import SKU, build_customer, build_payment, build_sale, get_timestamp

PUBLIC_PREFIXES = ("/health", "/auth/", "/unsubscribe")
PRIVATE_ROUTES = [
    (method, path)
    for path, operations in create_routes().openapi()["paths"].items()
    for method in operations
    if not path.startswith(PUBLIC_PREFIXES)
]


@pytest.fixture(scope="module")
def signed_in_device(real_client):
    return Device(real_client, create_account(real_client))


@pytest.fixture
def other_device(client):
    return Device(client, create_account(client))


def request_route(client, method, path, headers):
    return client.request(method, re.sub(r"\{\w+\}", "1", path), headers=headers)


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_private_route_refuses_an_anonymous_caller(client, method, path):
    assert request_route(client, method, path, {}).status_code == 401


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_private_route_refuses_the_other_kind_of_credential(client, signed_in_device, method, path):
    headers = signed_in_device.headers if path.startswith("/company/") else API_KEY_HEADERS
    assert request_route(client, method, path, headers).status_code == 401


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_private_route_refuses_a_refresh_token(client, signed_in_device, method, path):
    headers = {"Authorization": f"Bearer {signed_in_device.session['refreshToken']}"}
    assert request_route(client, method, path, headers).status_code == 401


def test_push_cannot_edit_another_consultants_customer(device, other_device):
    customer = build_customer()
    device.push_record("customer", customer)
    other_device.push_record(
        "customer", customer | {"firstName": "Mia", "updatedAt": get_timestamp()}
    )
    assert device.pull_record("customer")["firstName"] == "Maria"


def test_push_cannot_delete_another_consultants_customer(device, other_device):
    customer = build_customer()
    device.push_record("customer", customer)
    other_device.delete_record("customer", customer["id"])
    assert device.pull_record("customer")["id"] == customer["id"]


def test_push_refuses_another_consultants_profile(device, other_device):
    assert (
        other_device.push_record("profile", device.pull_record("profile"))["status"] == "rejected"
    )


def test_push_refuses_a_payment_for_another_consultants_ticket(device, other_device):
    sale = build_sale()
    device.push_record("ticket", sale)
    assert other_device.push_record("payment", build_payment(sale))["code"] == "ticket_not_found"


def test_pull_with_another_consultants_cursor_returns_no_foreign_records(device, other_device):
    cursor = device.get_cursor()
    device.push_record("customer", build_customer())
    assert other_device.pull_records(since=cursor)["customer"] == []


def test_lookup_refuses_another_consultants_shipment(client, company, other_device):
    company.put("/shipments/MV-1", {"lines": [{"sku": SKU, "quantity": 1}]})
    response = client.get("/shipments/MV-1", headers=other_device.headers)
    assert describe_error(response) == (404, "shipment_not_found", "number")


def test_company_pull_returns_only_the_named_consultants_records(client, device):
    device.push_record("customer", build_customer())
    other_company = CompanyApi(client, create_account(client)["companyAccountId"])
    assert other_company.pull_page()["records"]["customer"] == []
