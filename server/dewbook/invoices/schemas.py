import re
from typing import Annotated

from fastapi import UploadFile
from pydantic import Field, field_validator

from dewbook.core.schemas import ApiModel, constrain_text
from dewbook.tickets.attempts import TicketAttempt

MAX_PDF_BYTES = 5 * 1024 * 1024
MAX_TERMS_LENGTH = 20_000
# The app fills these in when it prints an invoice.
TERMS_PLACEHOLDERS = (
    "{invoiceNumber}",
    "{saleDate}",
    "{cancellationDeadline}",
    "{customerName}",
    "{sellerName}",
    "{sellerAddress}",
    "{sellerPhone}",
    "{sellerEmail}",
)


class InvoiceEmailForm(TicketAttempt):
    pdf: UploadFile = Field(description=f"At most {MAX_PDF_BYTES} bytes.")


class InvoiceTerms(ApiModel):
    text: Annotated[str, constrain_text(MAX_TERMS_LENGTH, min_length=0)] = Field(
        description="Plain text with blank lines between paragraphs. Empty text prints no terms."
    )

    @field_validator("text")
    @classmethod
    def check_placeholders(cls, text: str) -> str:
        for placeholder in re.findall(r"\{\w+\}", text):
            if placeholder not in TERMS_PLACEHOLDERS:
                raise ValueError(f"{placeholder} is not one of {', '.join(TERMS_PLACEHOLDERS)}")
        return text
