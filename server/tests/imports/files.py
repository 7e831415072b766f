"""Builds spreadsheet files for the tests."""

import csv
from datetime import date
from io import BytesIO, StringIO

from openpyxl import Workbook

from dewbook.imports.customers import read_customers

TODAY = date(2027, 3, 9)


def build_csv(rows, delimiter=",", encoding="utf-8", line_end="\r\n"):
    text = StringIO()
    csv.writer(text, delimiter=delimiter, lineterminator=line_end).writerows(rows)
    return text.getvalue().encode(encoding)


def build_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_xlsx(rows):
    return save_workbook(build_workbook(rows))


def read_customer_column(header, *cells, **options):
    rows = [["First name", header], *(["Maria", cell] for cell in cells)]
    return read_customers(build_csv(rows), today=TODAY, **options)


def list_problems(spreadsheet):
    return [(problem.row_number, problem.code, problem.field) for problem in spreadsheet.problems]
