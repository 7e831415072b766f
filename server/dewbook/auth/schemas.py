from typing import Annotated

from pydantic import AfterValidator

from dewbook.core.limits import MAX_PASSWORD_LENGTH
from dewbook.core.schemas import ApiModel, Identifier, Timestamp, Uuid, constrain_text


def normalize_account_id(company_account_id: str) -> str:
    normalized_id = company_account_id.strip().upper()
    if not normalized_id:
        raise ValueError("companyAccountId is blank")
    return normalized_id


CompanyAccountId = Annotated[Identifier, AfterValidator(normalize_account_id)]
Password = Annotated[str, constrain_text(MAX_PASSWORD_LENGTH)]


class LoginRequest(ApiModel):
    company_account_id: CompanyAccountId
    password: Password
    installation_id: Uuid


class RefreshRequest(ApiModel):
    refresh_token: Annotated[str, constrain_text(2000)]


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class LoginResponse(TokenPair):
    consultant_id: str
    company_account_id: str
    ticket_prefix: str
    server_time: Timestamp
