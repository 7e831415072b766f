"""The base model and the field types that every domain's schemas share."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from dewbook.core import limits
from dewbook.core.clock import format_timestamp, normalize_timestamp


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
        # The text of an unhandled validation error reaches the logs.
        hide_input_in_errors=True,
    )


def constrain_text(max_length: int, *, min_length: int = 1) -> StringConstraints:
    """Bound the length and exclude NUL, which PostgreSQL cannot store."""
    return StringConstraints(min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$")


Uuid = Annotated[
    str,
    StringConstraints(
        to_lower=True, pattern=r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$"
    ),
]
ZonedTimestamp = Annotated[
    AwareDatetime, Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC))
]
Timestamp = Annotated[
    ZonedTimestamp,
    AfterValidator(normalize_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
]
Name = Annotated[str, constrain_text(limits.MAX_NAME_LENGTH)]
FullName = Annotated[str, constrain_text(2 * limits.MAX_NAME_LENGTH + 1)]
ShortText = Annotated[str, constrain_text(limits.MAX_SHORT_TEXT_LENGTH)]
Identifier = Annotated[str, constrain_text(limits.MAX_IDENTIFIER_LENGTH)]
Phone = Annotated[str, constrain_text(limits.MAX_PHONE_LENGTH)]
Email = Annotated[
    str, StringConstraints(max_length=limits.MAX_EMAIL_LENGTH, pattern=limits.EMAIL_PATTERN)
]
AmountCents = Annotated[int, Field(ge=0, le=limits.MAX_AMOUNT_CENTS, strict=True)]
# A sum of amounts. The bound is JavaScript's largest safe integer.
TotalCents = Annotated[int, Field(ge=0, le=2**53 - 1, strict=True)]
RatePpm = Annotated[int, Field(ge=0, le=limits.MAX_RATE_PPM, strict=True)]
Quantity = Annotated[int, Field(ge=0, le=limits.MAX_QUANTITY, strict=True)]


class Address(ApiModel):
    street: ShortText | None = None
    city: Name | None = None
    region: Name | None = None
    postal_code: Name | None = None

    @property
    def is_complete(self) -> bool:
        return all([self.street, self.city, self.region, self.postal_code])
