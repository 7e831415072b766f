from datetime import datetime

from sqlmodel import Field, SQLModel

from dewbook.core.database import TIMESTAMP_COLUMN


class ApiKey(SQLModel, table=True):
    """A credential for the `/company` routes. Only its hash is stored."""

    __tablename__ = "api_key"

    name: str = Field(primary_key=True)
    key_hash: str = Field(unique=True)
    created_at: datetime = Field(sa_type=TIMESTAMP_COLUMN)
