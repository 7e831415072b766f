from tests.company_api import describe_error
from tests.factories import SKU, get_timestamp

NUMBER = "9400111206206406260787"


def register_shipment(company, quantity=4, *, number=NUMBER, sku=SKU):
    return company.put(f"/shipments/{number}", {"lines": [{"sku": sku, "quantity": quantity}]})


def apply_shipment(device):
    device.push_record("shipment", device.pull_record("shipment") | {"appliedAt": get_timestamp()})


def test_number_is_stored_as_the_scanner_reads_it(company, device):
    register_shipment(company, number="9400 1112 0620 6406 2607 87")
    assert device.pull_record("shipment")["number"] == NUMBER


def test_lines_can_be_corrected_before_the_shipment_is_applied(company, device):
    register_shipment(company, 4)
    register_shipment(company, 6)
    apply_shipment(device)
    assert device.get_on_hand(SKU) == 6


def test_repeat_keeps_an_applied_shipment_applied(company, device):
    register_shipment(company)
    apply_shipment(device)
    assert register_shipment(company).json()["appliedAt"] is not None


def test_applied_shipment_cannot_get_other_lines(company, device):
    register_shipment(company, 4)
    apply_shipment(device)
    assert describe_error(register_shipment(company, 6)) == (
        409,
        "shipment_already_applied",
        "lines",
    )


def test_unknown_sku_is_refused(company):
    response = register_shipment(company, sku="MISSING")
    assert describe_error(response) == (422, "unknown_sku", "lines.0.sku")


def test_blank_number_is_refused(company):
    response = register_shipment(company, number="%20")
    assert describe_error(response) == (422, "invalid_field", "number")
