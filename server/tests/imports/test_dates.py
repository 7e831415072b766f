import pytest

from tests.imports.files import list_problems, read_customer_column


def read_birthdays(*cells, **options):
    rows = read_customer_column("Birthday", *cells, **options).rows
    return [(row.birthday.year, row.birthday.month, row.birthday.day) for row in rows]


@pytest.mark.parametrize(
    "text",
    [
        "1990-05-26",
        "1990/5/26",
        "19900526",
        "5/26/1990",
        "5/26/90",
        "26.05.1990",
        "May 26, 1990",
        "26-May-90",
        "Saturday, the 26th of May 1990",
        "1990-05-26T00:00:00Z",
        "5/26/1990 12:00 AM",
        "33019",
    ],
)
def test_date_spelling(text):
    assert read_birthdays(text) == [(1990, 5, 26)]


@pytest.mark.parametrize(
    "text", ["May 26", "26-May", "may 26th", "5/26", "26/5", "--05-26", "1604-05-26", "5/26/2027"]
)
def test_birthday_without_a_known_year(text):
    assert read_birthdays(text) == [(None, 5, 26)]


def test_february_29_needs_no_year():
    assert read_birthdays("Feb 29") == [(None, 2, 29)]


@pytest.mark.parametrize("text", ["2/30", "Feb 29, 1991", "May 1990", "1990", "soon", "13/13/1990"])
def test_invalid_date_is_reported(text):
    spreadsheet = read_customer_column("Birthday", text)
    assert list_problems(spreadsheet) == [(2, "invalid_value", "birthday")]


def test_ambiguous_column_gets_a_question():
    question = read_customer_column("Birthday", "03/04/1990").date_question
    assert question.model_dump() == {
        "columnIndex": 1,
        "value": "03/04/1990",
        "dayFirst": {"year": 1990, "month": 4, "day": 3},
        "monthFirst": {"year": 1990, "month": 3, "day": 4},
    }


def test_ignored_column_gets_no_question():
    spreadsheet = read_customer_column("Birthday", "03/04/1990", fields=["firstName", "ignored"])
    assert spreadsheet.date_question is None


def test_ambiguous_date_is_not_guessed():
    spreadsheet = read_customer_column("Birthday", "03/04/1990")
    assert list_problems(spreadsheet) == [(2, "ambiguous_date", "birthday")]


def test_date_order_answers_the_question():
    assert read_birthdays("03/04/1990", date_order="dayFirst") == [(1990, 4, 3)]


def test_unambiguous_cell_establishes_the_column_order():
    assert read_birthdays("03/04/1990", "26/05/1990") == [(1990, 4, 3), (1990, 5, 26)]


def test_column_with_both_orders_gets_a_question():
    spreadsheet = read_customer_column("Birthday", "26/05/1990", "05/26/1990", "03/04/1990")
    assert spreadsheet.date_question.value == "03/04/1990"
