from pydantic import Field, PostgresDsn, RedisDsn, SecretStr
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """The subset of settings that migrations need."""

    database_url: PostgresDsn
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    """Read from environment variables of the same names, in upper case."""

    redis_url: RedisDsn
    redis_key_prefix: str = "dewbook"
    jwt_secret: SecretStr = Field(min_length=32)
    access_token_ttl_seconds: int = Field(default=15 * 60, ge=1)
    refresh_token_ttl_seconds: int = Field(default=90 * 24 * 60 * 60, ge=1)
    cors_origin_regex: str | None = None
