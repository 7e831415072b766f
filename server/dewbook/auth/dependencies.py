from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from limits import RateLimitItemPerMinute

from dewbook.auth.service import authenticate_access_token
from dewbook.core.database import begin_transaction
from dewbook.core.errors import UnauthorizedError
from dewbook.core.rate_limit import RateLimit
from dewbook.core.resources import ResourcesDependency

CONSULTANT_REQUEST_LIMIT = RateLimitItemPerMinute(6000)

_bearer_scheme = HTTPBearer(scheme_name="accessToken", auto_error=False)


async def get_access_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    return credentials.credentials


AccessToken = Annotated[str, Depends(get_access_token)]


def get_consultant_id(resources: ResourcesDependency, access_token: AccessToken) -> str:
    with begin_transaction(resources.engine) as session:
        consultant_id = authenticate_access_token(
            session, resources.settings, access_token=access_token
        )
    RateLimit(resources, CONSULTANT_REQUEST_LIMIT, "consultant", consultant_id).count_if_available()
    return consultant_id


ConsultantId = Annotated[str, Depends(get_consultant_id)]
