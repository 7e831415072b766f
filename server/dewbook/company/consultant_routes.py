from fastapi import APIRouter

from dewbook.auth.accounts import require_consultant
from dewbook.auth.schemas import CompanyAccountId
from dewbook.company import consultants
from dewbook.company.dependencies import DEFAULT_LIST_LIMIT, AccountIdParameter, ListLimit
from dewbook.company.schemas import ConsultantInput, ConsultantSummary, Page
from dewbook.core.database import begin_transaction
from dewbook.core.resources import ResourcesDependency

router = APIRouter(prefix="/consultants")


@router.get("")
def list_consultants(
    resources: ResourcesDependency,
    after: CompanyAccountId | None = None,
    limit: ListLimit = DEFAULT_LIST_LIMIT,
) -> Page[ConsultantSummary]:
    """List accounts in the order of their IDs, each with its latest cursor."""
    with begin_transaction(resources.engine) as session:
        summaries = consultants.list_consultants(session, after=after or "", limit=limit + 1)
    return Page[ConsultantSummary].build_page(
        summaries, limit=limit, get_key=lambda summary: summary.company_account_id
    )


@router.get("/{companyAccountId}")
def get_consultant(
    company_account_id: AccountIdParameter, resources: ResourcesDependency
) -> ConsultantSummary:
    with begin_transaction(resources.engine) as session:
        require_consultant(session, company_account_id=company_account_id)
        (summary,) = consultants.list_consultants(
            session, company_account_id=company_account_id, limit=1
        )
        return summary


@router.put("/{companyAccountId}")
def save_consultant(
    company_account_id: AccountIdParameter, body: ConsultantInput, resources: ResourcesDependency
) -> ConsultantSummary:
    """Create or update an account. A new password or a deactivation revokes its tokens."""
    return consultants.save_consultant(
        resources.engine, company_account_id=company_account_id, values=body
    )
