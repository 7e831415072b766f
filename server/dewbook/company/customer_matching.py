"""Finds the customer who placed a web order: by `remoteId`, then email, then phone."""

from sqlalchemy import ColumnElement, Text
from sqlmodel import Session, cast, col, func, or_, select

from dewbook.company.web_order_schemas import WebOrderCustomer
from dewbook.core.phone_numbers import normalize_phone_number
from dewbook.customers.models import CustomerRow

# Every way of writing a phone number ends in the same digits.
PHONE_SUFFIX_LENGTH = 4


def find_matching_customer_id(
    session: Session, *, consultant_id: str, buyer: WebOrderCustomer, phone_region: str
) -> str | None:
    """Among several matches, return the oldest."""
    query = (
        select(CustomerRow.id, CustomerRow.phones)
        .where(CustomerRow.consultant_id == consultant_id)
        .order_by(col(CustomerRow.created_at), CustomerRow.id)
    )
    conditions: list[ColumnElement[bool]] = []
    if buyer.remote_id:
        has_same_remote_id = col(CustomerRow.remote_id) == buyer.remote_id
        conditions.append(has_same_remote_id)
        # Another remoteId is another person, even with a shared email address or phone.
        query = query.where(or_(has_same_remote_id, col(CustomerRow.remote_id).is_(None)))
    if buyer.email:
        conditions.append(func.lower(CustomerRow.email) == func.lower(buyer.email))
    for condition in conditions:
        if row := session.exec(query.where(condition)).first():
            return row[0]

    buyer_phone = normalize_phone_number(buyer.phone, phone_region) if buyer.phone else None
    if buyer_phone is None:
        return None
    stored_digits = func.regexp_replace(cast(CustomerRow.phones, Text), r"\D", "", "g")
    candidates = query.where(stored_digits.contains(buyer_phone[-PHONE_SUFFIX_LENGTH:]))
    for customer_id, phones in session.exec(candidates):
        if any(normalize_phone_number(phone, phone_region) == buyer_phone for phone in phones):
            return customer_id
    return None
