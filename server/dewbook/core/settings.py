from typing import Literal, Self

from pydantic import Field, HttpUrl, PostgresDsn, RedisDsn, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from dewbook.core.schemas import Email


class SecretSettings(BaseSettings):
    # A validation error would otherwise print the passwords.
    model_config = SettingsConfigDict(hide_input_in_errors=True)


class DatabaseSettings(SecretSettings):
    """The subset of settings that migrations need."""

    database_url: PostgresDsn
    database_pool_size: int = Field(default=10, ge=1)


class OutboundSettings(SecretSettings):
    """Email is off without `smtp_host`, and the SMS gateway is off without `kannel_url`."""

    public_url: HttpUrl | None = None
    smtp_host: str | None = Field(default=None, min_length=1)
    smtp_port: int | None = Field(default=None, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from_address: Email | None = None
    kannel_url: HttpUrl | None = None
    kannel_username: str | None = None
    kannel_password: SecretStr | None = None
    sms_sender: str | None = None
    phone_region: str = Field(default="US", pattern="^[A-Z]{2}$")
    daily_message_quota: int = Field(default=1000, ge=0)
    outbound_poll_seconds: float = Field(default=15, gt=0)
    outbound_retry_seconds: float = Field(default=15, gt=0)

    @model_validator(mode="after")
    def check_dependent_settings(self) -> Self:
        dependencies = {
            "smtp_host": ["mail_from_address", "public_url"],
            "kannel_url": ["kannel_username", "kannel_password", "sms_sender"],
        }
        for name, required_names in dependencies.items():
            for required_name in required_names:
                if getattr(self, name) and not getattr(self, required_name):
                    raise ValueError(f"{name.upper()} requires {required_name.upper()}")
        return self


class Settings(DatabaseSettings, OutboundSettings):
    """Read from environment variables of the same names, in upper case."""

    redis_url: RedisDsn
    redis_key_prefix: str = "dewbook"
    jwt_secret: SecretStr = Field(min_length=32)
    access_token_ttl_seconds: int = Field(default=15 * 60, ge=1)
    refresh_token_ttl_seconds: int = Field(default=90 * 24 * 60 * 60, ge=1)
    cors_origin_regex: str | None = None
