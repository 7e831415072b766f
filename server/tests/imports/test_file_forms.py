"""A file as people save it gives the same result as a clean one."""

from codecs import BOM_UTF16_BE
from datetime import date

import pytest

from dewbook.imports.customers import read_customers
from tests.imports.files import (
    TODAY,
    build_csv,
    build_workbook,
    build_xlsx,
    list_problems,
    save_workbook,
)

HEADER = ["First name", "Last name", "Phone", "ZIP", "Birthday"]
MARIA = ["María", "Álvarez, Jr.", "5125550143", "02134", "1990-05-26"]
RENEE = ["Renée", "O\u2019Neil", "5125550144", "78748", "Mar 4"]
ROWS = [HEADER, MARIA, RENEE]
EXPECTED = [
    ("María", "Álvarez, Jr.", ["5125550143"], "02134", {"month": 5, "day": 26, "year": 1990}),
    ("Renée", "O\u2019Neil", ["5125550144"], "78748", {"month": 3, "day": 4, "year": None}),
]


def build_typed_workbook():
    """What Excel stores when the values are typed into it."""
    workbook = build_workbook(
        [
            HEADER,
            [*MARIA[:2], 5125550143, 2134, date(1990, 5, 26)],
            [*RENEE[:2], 5125550144.0, 78748, date(2021, 3, 4)],
        ]
    )
    workbook.active["E3"].number_format = "d-mmm"
    return save_workbook(workbook)


def build_workbook_with_cover_sheet():
    workbook = build_workbook(ROWS)
    workbook.create_sheet("Read me", 0).append(["My book", "Updated in March"])
    return save_workbook(workbook)


FILE_FORMS = {
    "clean": build_csv(ROWS),
    "semicolons": build_csv(ROWS, delimiter=";"),
    "tabs": build_csv(ROWS, delimiter="\t"),
    "sep_line": b"sep=;\r\n" + build_csv(ROWS, delimiter=";"),
    "carriage_returns": build_csv(ROWS, line_end="\r"),
    "byte_order_mark": build_csv(ROWS, encoding="utf-8-sig"),
    "windows_1252": build_csv(ROWS, encoding="cp1252"),
    "utf_16": build_csv(ROWS, delimiter="\t", encoding="utf-16"),
    "utf_16_big_endian": BOM_UTF16_BE + build_csv(ROWS, encoding="utf-16-be"),
    "emoji_title": build_csv([["💄💋 My customers"], *ROWS]),
    "upper_case_header": build_csv([[name.upper() for name in HEADER], MARIA, RENEE]),
    "other_header_words": build_csv(
        [["given_name", "Surname", "Cell #", "Zip Code", "D.O.B."], MARIA, RENEE]
    ),
    "title_above_header": build_csv(
        [["Customers, spring 2027"], ["Name", "Joanna"], [], *ROWS], delimiter=";"
    ),
    "empty_rows": build_csv([HEADER, [], MARIA, [""] * 5, ["  "], RENEE, []]),
    "repeated_header": build_csv([HEADER, MARIA, HEADER, RENEE]),
    "total_row": build_csv([*ROWS, ["Total", "2"]]),
    "padded_cells": build_csv([[f" {cell} " for cell in row] for row in ROWS]),
    "xlsx_text": build_xlsx(ROWS),
    "xlsx_title": build_xlsx([["My customers"], [], *ROWS]),
    "xlsx_numbers_and_dates": build_typed_workbook(),
    "xlsx_second_sheet": build_workbook_with_cover_sheet(),
}


@pytest.mark.parametrize("form", FILE_FORMS)
def test_file_form_gives_the_clean_result(form):
    rows = read_customers(FILE_FORMS[form], today=TODAY).rows
    assert [
        (
            row.first_name,
            row.last_name,
            row.phones,
            row.address.postal_code,
            row.birthday.model_dump(),
        )
        for row in rows
    ] == EXPECTED


@pytest.mark.parametrize("encoding", ["cp1252", "utf-8", "utf-8-sig", "utf-16"])
@pytest.mark.parametrize("line_end", ["\n", "\r\n"])
@pytest.mark.parametrize("name", ["Ñu", "Zoë", "José", "ÉÉÀ", "“Bo” €5", "Éva charset=cp1252"])
def test_one_row_file_keeps_its_characters(name, line_end, encoding):
    content = build_csv([["Name"], [name]], encoding=encoding, line_end=line_end)
    assert read_customers(content, today=TODAY).columns[0].samples == [name]


@pytest.mark.parametrize("build_file", [build_csv, build_xlsx])
def test_row_numbers_count_title_and_empty_rows(build_file):
    content = build_file([["My customers"], [], ["Name", "Email"], [], ["Maria", "maria@"]])
    assert list_problems(read_customers(content, today=TODAY)) == [(5, "invalid_value", "email")]


def test_file_without_header_keeps_its_first_row():
    content = build_csv([MARIA[:3], RENEE[:3]])
    rows = read_customers(content, today=TODAY, fields=["firstName", "ignored", "phone"]).rows
    assert [row.first_name for row in rows] == ["María", "Renée"]


def test_unknown_headers_are_offered_as_ignored_columns():
    content = build_csv([["Nombre", "Teléfono"], ["María", "5125550143"]], delimiter=";")
    columns = read_customers(content, today=TODAY).columns
    assert [(column.header, column.samples, column.field) for column in columns] == [
        ("Nombre", ["María"], "ignored"),
        ("Teléfono", ["5125550143"], "ignored"),
    ]


def test_unquoted_delimiter_makes_the_row_invalid():
    spreadsheet = read_customers(b"Name,Street,City\nMaria,4 Oak Ave, Apt 2,Austin", today=TODAY)
    assert list_problems(spreadsheet) == [(2, "extra_cells", None)]


def test_data_row_with_a_header_word_is_not_the_header():
    content = build_csv([["Nombre", "Grupo"], ["Ana", "VIP"], ["Bo", "Customer"]])
    rows = read_customers(content, today=TODAY, fields=["firstName", "tags"]).rows
    assert [row.first_name for row in rows] == ["Ana", "Bo"]
