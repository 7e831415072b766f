from http import HTTPStatus

from fastapi import APIRouter, Request
from limits import RateLimitItemPerMinute

from dewbook.auth import service
from dewbook.auth.passwords import verify_password
from dewbook.auth.schemas import LoginRequest, LoginResponse, RefreshRequest, TokenPair
from dewbook.core.database import begin_transaction
from dewbook.core.rate_limit import RateLimit
from dewbook.core.resources import ResourcesDependency

ACCOUNT_ATTEMPT_LIMIT = RateLimitItemPerMinute(10, 15)
# Only failures count, because many consultants can share one address at a company event.
ADDRESS_FAILURE_LIMIT = RateLimitItemPerMinute(100, 15)

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
def log_in(body: LoginRequest, request: Request, resources: ResourcesDependency) -> LoginResponse:
    """An unknown account gets the same response and rate limit as a wrong password."""
    client_address = request.client.host if request.client else "unknown"
    address_limit = RateLimit(resources, ADDRESS_FAILURE_LIMIT, "login-address", client_address)
    address_limit.check_capacity()
    account_limit = RateLimit(
        resources, ACCOUNT_ATTEMPT_LIMIT, "login-account", body.company_account_id
    )
    account_limit.count_request()

    with begin_transaction(resources.engine) as session:
        consultant = service.find_consultant(session, company_account_id=body.company_account_id)
    # Hashing runs between the two transactions, so that it holds no pooled connection.
    is_verified = verify_password(body.password, consultant.password_hash if consultant else None)
    if consultant is None or not is_verified:
        address_limit.count_request()
        raise service.InvalidCredentialsError

    with begin_transaction(resources.engine) as session:
        response = service.start_session(
            session,
            resources.settings,
            verified_consultant=consultant,
            installation_id=body.installation_id,
        )
    account_limit.reset_count()
    return response


@router.post("/refresh")
def refresh_tokens(body: RefreshRequest, resources: ResourcesDependency) -> TokenPair:
    with begin_transaction(resources.engine) as session:
        return service.rotate_tokens(session, resources.settings, refresh_token=body.refresh_token)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
def log_out(body: RefreshRequest, resources: ResourcesDependency) -> None:
    with begin_transaction(resources.engine) as session:
        service.end_session(session, resources.settings, refresh_token=body.refresh_token)
