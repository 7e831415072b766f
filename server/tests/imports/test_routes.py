from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.imports.files import build_csv, build_workbook, build_xlsx, save_workbook


def upload_file(device, content, kind="customers", **parameters):
    return device.client.post(
        f"/imports/{kind}", content=content, params=parameters, headers=device.headers
    )


def build_zip(content):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/workbook.xml", content)
    return output.getvalue()


def test_upload_requires_an_access_token(client):
    assert client.post("/imports/customers", content=b"Name\nMaria").status_code == 401


def test_stock_counts_are_parsed(device):
    response = upload_file(device, b"Item #;Qty\n10100;4,0", "stock")
    assert response.json()["rows"] == [
        {
            "rowNumber": 2,
            "sku": "10100",
            "name": None,
            "shade": None,
            "quantity": 4,
            "lowThreshold": None,
        }
    ]


def test_fields_replace_the_inferred_ones(device):
    response = upload_file(device, b"Name,Who\nLipstick,Maria", fields=["ignored", "firstName"])
    assert response.json()["rows"][0]["firstName"] == "Maria"


def test_fields_must_match_the_column_count(device):
    response = upload_file(device, b"Name,Who\nLipstick,Maria", fields=["firstName"])
    assert (response.status_code, response.json()["field"]) == (422, "fields")


def test_file_with_20000_rows_is_accepted(device):
    assert len(upload_file(device, b"Name\n" + b"Maria\n" * 20_000).json()["rows"]) == 20_000


def test_refusal_states_the_row_limit(device):
    body = upload_file(device, b"Name\n" + b"Maria\n" * 20_001).json()
    assert (body["code"], body["message"]) == (
        "too_many_rows",
        "The file exceeds the limit of 20,000 rows",
    )


def test_workbook_above_the_row_limit_is_refused(device):
    content = build_xlsx([["Name"], *[["Maria"]] * 20_001])
    assert upload_file(device, content).json()["code"] == "too_many_rows"


def test_formatted_empty_rows_do_not_count_toward_the_row_limit(device):
    workbook = build_workbook([["Name"], ["Maria"]])
    for row_number in range(3, 20_100):
        workbook.active.cell(row_number, 1).number_format = "0.00"
    assert len(upload_file(device, save_workbook(workbook)).json()["rows"]) == 1


def test_refusal_of_an_unknown_encoding_says_how_to_save_the_file(device):
    body = upload_file(device, "Name\nAna".encode("utf-16-le")).json()
    assert body["message"].endswith("byte order mark; save it as .xlsx or as CSV in UTF-8")


def test_refusal_states_the_size_limit(device):
    body = upload_file(device, b"x" * (10 * 1024 * 1024 + 1)).json()
    assert (body["code"], body["message"]) == (
        "file_too_large",
        "The file exceeds the limit of 10 MB",
    )


def test_workbook_that_expands_past_the_limit_is_refused(device):
    assert upload_file(device, build_zip(bytes(101 * 2**20))).json()["code"] == "file_too_large"


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"Name\nAna\n" + b"-\n" * 70_000, "too_many_rows", id="rulers"),
        pytest.param(b"", "empty_file", id="empty"),
        pytest.param(b"Name,Phone\n", "empty_file", id="header_only"),
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "unsupported_format", id="xls"),
        pytest.param(build_zip("not a workbook"), "unreadable_file", id="other_zip"),
        pytest.param(bytes(range(256)) * 5 + b"\x81", "unreadable_file", id="binary"),
        pytest.param("Name\nAna".encode("utf-16-le"), "unreadable_file", id="utf_16_without_mark"),
        pytest.param("“Łucja”\nAna".encode("utf-16-le"), "unreadable_file", id="utf_16_non_ascii"),
        pytest.param(b'Name,City\nAna,Reno\n"Bo,Salem\nCy,Reno', "unbalanced_quote", id="quote"),
        pytest.param(build_csv([["Name"] * 201, ["Ana"]]), "too_many_columns", id="wide"),
    ],
)
def test_refusal_names_the_cause(device, content, expected_code):
    response = upload_file(device, content)
    assert (response.status_code, response.json()["code"]) == (422, expected_code)


def test_uploads_are_rate_limited(device):
    status_codes = [upload_file(device, b"Name\nMaria").status_code for _ in range(21)]
    assert status_codes == [200] * 20 + [429]
