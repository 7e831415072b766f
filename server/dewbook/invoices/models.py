from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel


class InvoiceTermsRow(SQLModel, table=True):
    """At most one row."""

    __tablename__ = "invoice_terms"

    id: int = Field(primary_key=True)
    text: str
    version: int = Field(sa_type=BigInteger)
