"""Text for the pages. Templates use these functions as filters of the same names."""

from datetime import datetime

from dewbook_dev.company_tool.client import JsonObject


def format_money(cents: int) -> str:
    return f"${cents // 100:,}.{cents % 100:02}"


def format_date(text: str) -> str:
    """`text` is an ISO 8601 date or timestamp."""
    value = datetime.fromisoformat(text).astimezone()
    return f"{value:%b} {value.day}, {value.year}"


def format_customer_name(customer: JsonObject) -> str:
    return " ".join(filter(None, [customer["firstName"], customer["lastName"]]))


def format_product_name(product: JsonObject) -> str:
    return ", ".join(filter(None, [product["name"], product["shade"]]))


def format_initials(name: str) -> str:
    return "".join(word[0] for word in name.split()[:2]).upper()


FILTERS = [format_money, format_date, format_customer_name, format_product_name, format_initials]
