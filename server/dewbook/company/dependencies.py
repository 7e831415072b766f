from typing import Annotated

from fastapi import Depends, Path, Query
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from limits import RateLimitItemPerMinute

from dewbook.auth.accounts import require_consultant
from dewbook.auth.schemas import CompanyAccountId
from dewbook.company.api_keys import find_api_key
from dewbook.core.database import begin_transaction
from dewbook.core.errors import UnauthorizedError
from dewbook.core.limits import MAX_COMPANY_BATCH_SIZE
from dewbook.core.rate_limit import RateLimit
from dewbook.core.resources import ResourcesDependency

API_KEY_REQUEST_LIMIT = RateLimitItemPerMinute(12_000)
DEFAULT_LIST_LIMIT = 200

ListLimit = Annotated[int, Query(ge=1, le=MAX_COMPANY_BATCH_SIZE)]
AccountIdParameter = Annotated[CompanyAccountId, Path(alias="companyAccountId")]

_bearer_scheme = HTTPBearer(scheme_name="apiKey", auto_error=False)


def require_api_key(
    resources: ResourcesDependency,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> None:
    with begin_transaction(resources.engine) as session:
        api_key = find_api_key(session, key=credentials.credentials) if credentials else None
    if api_key is None:
        message = "The Authorization header has no valid API key"
        raise UnauthorizedError(message, code="invalid_api_key")
    RateLimit(resources, API_KEY_REQUEST_LIMIT, "api-key", api_key.name).count_if_available()


def resolve_consultant_id(
    company_account_id: AccountIdParameter, resources: ResourcesDependency
) -> str:
    with begin_transaction(resources.engine) as session:
        return require_consultant(session, company_account_id=company_account_id).id


# The consultant whom the path's `{companyAccountId}` names.
PathConsultantId = Annotated[str, Depends(resolve_consultant_id)]
