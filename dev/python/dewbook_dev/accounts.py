"""Seeded accounts for the dev database and for tests."""

from secrets import token_hex

from pwdlib.hashers.argon2 import Argon2Hasher
from pydantic import Field
from sqlmodel import Session

from dewbook.auth.accounts import create_account
from dewbook.catalog.service import upsert_products
from dewbook.core.schemas import ApiModel
from dewbook.sync.service import write_records
from dewbook_dev.seed.business import seed_business
from dewbook_dev.seed.catalog import generate_catalog
from dewbook_dev.seed.context import DATASET_SIZES, DatasetName

# A hash states its own cost, so the real sign-in verifies these in about a millisecond.
_low_cost_hasher = Argon2Hasher(time_cost=1, memory_cost=64, parallelism=1)


class SeededAccount(ApiModel):
    company_account_id: str = Field(default_factory=lambda: f"T{token_hex(6).upper()}")
    password: str = Field(default_factory=lambda: token_hex(8))
    display_name: str = "Joanna Reed"
    dataset: DatasetName = "empty"
    seed: int = 1
    description: str = ""

    @property
    def email(self) -> str:
        return f"{self.display_name.split()[0].lower()}@example.com"


def create_seeded_account(session: Session, account: SeededAccount) -> str:
    """Create `account` with its dataset and the matching catalog; return the consultant ID."""
    upsert_products(
        session, products=generate_catalog(DATASET_SIZES[account.dataset].product_count)
    )
    consultant = create_account(
        session,
        company_account_id=account.company_account_id,
        password_hash=_low_cost_hasher.hash(account.password),
        display_name=account.display_name,
        email=account.email,
    )
    with write_records(session, consultant_id=consultant.id) as unit:
        seed_business(unit, account.dataset, account.seed)
    return consultant.id
