import pytest

from dewbook.imports.cells import parse_amount_cents, parse_quantity, parse_sku
from dewbook.imports.contact_cells import parse_full_name, parse_phones, parse_postal_code
from dewbook.imports.errors import CellError
from tests.imports.files import list_problems, read_customer_column


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [
        ("12.50", 1250),
        ("12,50", 1250),
        ("$12.5", 1250),
        ("12,50 $", 1250),
        ("1,250.00", 125000),
        ("1.250,00", 125000),
        ("1\xa0250,00", 125000),
        ("1.25E+01", 1250),
    ],
)
def test_amount_spelling(text, expected_cents):
    assert parse_amount_cents(text) == expected_cents


@pytest.mark.parametrize("text", ["4", "4.0", "4,00", "4 pcs", "\uff14"])
def test_quantity_spelling(text):
    assert parse_quantity(text) == 4


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("1.200", "ambiguous_number"),
        ("2.5", "invalid_value"),
        ("-3", "invalid_value"),
        ("lots", "invalid_value"),
        ("10000", "out_of_range"),
    ],
)
def test_invalid_quantity(text, expected_code):
    with pytest.raises(CellError, match=expected_code):
        parse_quantity(text)


@pytest.mark.parametrize("text", ["10100", "10100.0", "10,100", "10\xa0100"])
def test_sku_stored_as_a_number(text):
    assert parse_sku(text) == "10100"


@pytest.mark.parametrize(
    ("text", "expected_phones"),
    [
        ("5125550143.0", ["5125550143"]),
        ("5.125550143E+09", ["5125550143"]),
        ("442079460958", ["+442079460958"]),
        ("512/555-0143", ["512/555-0143"]),
        ("512-555-0143, (512) 555-0144", ["512-555-0143", "(512) 555-0144"]),
        ("n/a", []),
    ],
)
def test_phone_spelling(text, expected_phones):
    assert parse_phones(text) == expected_phones


def test_phone_that_lost_digits_is_reported():
    spreadsheet = read_customer_column("Phone", "5.13E+09")
    assert list_problems(spreadsheet) == [(2, "rounded_number", "phone")]


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [("2134", "02134"), ("2134.0", "02134"), ("21341234", "02134-1234"), ("K1A 0B1", "K1A 0B1")],
)
def test_postal_code_spelling(text, expected_code):
    assert parse_postal_code(text) == expected_code


@pytest.mark.parametrize("text", ["Maria de la Cruz", "de la Cruz, Maria"])
def test_full_name_spelling(text):
    assert parse_full_name(text) == ("Maria", "de la Cruz")


def test_formula_error_is_reported():
    assert list_problems(read_customer_column("City", "#REF!")) == [(2, "formula_error", "city")]


def test_overlong_tag_is_reported():
    assert list_problems(read_customer_column("Tags", "x" * 31)) == [(2, "too_long", "tags")]
