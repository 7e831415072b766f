import html
import re

import pytest

from tests.factories import SKU, build_customer


@pytest.fixture
def tool_url(account):
    return f"/tool/{account['companyAccountId']}"


def open_customer_form(client, url):
    """Return the values that the browser would submit unchanged."""
    inputs = re.findall(r'name="(\w+)"[^>]*? value="([^"]*)"', client.get(url).text)
    return {name: html.unescape(value) for name, value in inputs}


def test_customer_form_keeps_a_field_that_the_phone_changed_meanwhile(client, device, tool_url):
    customer = build_customer()
    device.push_record("customer", customer)
    url = f"{tool_url}/customers/{customer['id']}"
    form = open_customer_form(client, url)
    device.push_record("customer", customer | {"email": "maria@example.com"}, ["email"])

    client.post(url, data=form | {"last_name": "Ortiz"})

    stored = device.pull_record("customer")
    assert (stored["lastName"], stored["email"]) == ("Ortiz", "maria@example.com")


def test_refused_customer_form_names_the_field(client, device, tool_url):
    customer = build_customer()
    device.push_record("customer", customer)
    url = f"{tool_url}/customers/{customer['id']}"
    response = client.post(url, data=open_customer_form(client, url) | {"email": "maria"})
    assert (response.status_code, response.json()["field"]) == (422, "email")


def test_markup_in_a_name_stays_text(client, device, tool_url):
    device.push_record("customer", build_customer(firstName="A & B <Salon>"))
    assert "A &amp; B &lt;Salon&gt;" in client.get(f"{tool_url}/customers").text


def test_stock_adjustment_changes_on_hand(client, device, tool_url):
    client.post(f"{tool_url}/inventory", data={"sku": SKU, "delta": 4})
    assert device.get_on_hand(SKU) == 4


def test_web_order_form_charges_tax_and_shipping(client, device, tool_url):
    form = {"order_number": 7, "first_name": "Priya", "tax_percent": "8.25", "shipping": "5"}
    response = client.post(
        f"{tool_url}/web-order", data=form | {"sku": [SKU, ""], "quantity": [2, 1]}
    )
    assert "Web order W-7 placed" in response.text
    assert device.pull_record("ticket")["totalCents"] == 4614


def test_new_shipment_opens_its_label(client, tool_url):
    form = {"number": "mv 2027/14", "sku": [SKU], "quantity": [4]}
    page = client.post(f"{tool_url}/shipments", data=form).text
    assert 'alt="Barcode"' in page
    assert "MV2027/14" in page


def test_unknown_consultant_gets_an_error_page(client):
    response = client.get("/tool/NOBODY/customers")
    assert (response.status_code, "Back to consultants" in response.text) == (404, True)
