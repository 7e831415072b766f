from datetime import datetime
from uuid import uuid4

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, SQLModel

from dewbook.core.database import TIMESTAMP_COLUMN, UUID_COLUMN


class Consultant(SQLModel, table=True):
    """An account. The editable fields are in the synced `Profile`."""

    id: str = Field(default_factory=lambda: str(uuid4()), primary_key=True, sa_type=UUID_COLUMN)
    company_account_id: str = Field(unique=True)
    password_hash: str
    is_active: bool = True


class Installation(SQLModel, table=True):
    """One copy of the app. Its prefix keeps ticket numbers unique across offline devices."""

    __table_args__ = (UniqueConstraint("consultant_id", "ticket_prefix"),)

    consultant_id: str = Field(primary_key=True, foreign_key="consultant.id", sa_type=UUID_COLUMN)
    id: str = Field(primary_key=True, sa_type=UUID_COLUMN)
    ticket_prefix: str


class AuthSession(SQLModel, table=True):
    """A sign-in. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "auth_session"

    id: str = Field(default_factory=lambda: str(uuid4()), primary_key=True, sa_type=UUID_COLUMN)
    consultant_id: str = Field(foreign_key="consultant.id", index=True, sa_type=UUID_COLUMN)
    # The generation of the newest refresh token that was used. Older generations are invalid.
    refresh_generation: int = 0
    expires_at: datetime = Field(sa_type=TIMESTAMP_COLUMN)
