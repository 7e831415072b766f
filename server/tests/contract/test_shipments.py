from urllib.parse import quote

import pytest

from tests.device import Device, create_account
from tests.factories import SKU, get_timestamp

NUMBER = "9405511899560731284617"


def push_shipment(device, **values):
    lines = [{"sku": SKU, "quantity": 4}]
    shipment = {"number": NUMBER, "lines": lines, "updatedAt": get_timestamp()}
    device.push_record("shipment", shipment | values)


def request_shipment(device, number):
    return device.client.get(f"/shipments/{quote(number, safe='')}", headers=device.headers)


def test_lookup_returns_the_lines(device):
    push_shipment(device)
    lines = request_shipment(device, NUMBER).json()["lines"]
    assert lines == [{"sku": SKU, "quantity": 4, "receivedQuantity": None}]


def test_lookup_normalizes_a_barcode(device):
    push_shipment(device)
    assert request_shipment(device, f"]C142060614\x1d{NUMBER}").json()["number"] == NUMBER


def test_lookup_accepts_a_number_with_a_slash(device):
    push_shipment(device, number="MV/2044")
    assert request_shipment(device, "mv/2044").json()["number"] == "MV/2044"


def test_lookup_reports_when_the_shipment_was_applied(device):
    push_shipment(device, appliedAt="2026-03-09T15:00:00.000Z")
    assert request_shipment(device, NUMBER).json()["appliedAt"] == "2026-03-09T15:00:00.000Z"


@pytest.mark.parametrize("number", ["MV-404", " ", "\x00"])
def test_unknown_number_is_not_found(device, number):
    response = request_shipment(device, number)
    assert (response.status_code, response.json()["code"]) == (404, "shipment_not_found")


def test_another_consultants_shipment_is_not_found(client, device):
    push_shipment(device)
    other_device = Device(client, create_account(client))
    assert request_shipment(other_device, NUMBER).status_code == 404


def test_overlong_number_is_refused(device):
    response = request_shipment(device, "9" * 201)
    assert (response.status_code, response.json()["field"]) == (422, "number")


def test_lookup_requires_an_access_token(client):
    assert client.get(f"/shipments/{NUMBER}").status_code == 401


def test_partial_shipment_adds_the_received_quantity(device):
    lines = [{"sku": SKU, "quantity": 4, "receivedQuantity": 3}]
    push_shipment(device, lines=lines, appliedAt=get_timestamp())
    assert device.get_on_hand(SKU) == 3
