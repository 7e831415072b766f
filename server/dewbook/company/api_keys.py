from hashlib import sha256
from secrets import token_urlsafe

from sqlmodel import Session, select

from dewbook.company.models import ApiKey
from dewbook.core.clock import get_current_time
from dewbook.core.errors import ConflictError, NotFoundError


def generate_api_key() -> str:
    return f"dwb_{token_urlsafe(32)}"


def store_api_key(session: Session, *, name: str, key: str) -> None:
    if session.get(ApiKey, name):
        raise ConflictError(f"An API key named {name!r} exists", field="name")
    session.add(ApiKey(name=name, key_hash=_hash_api_key(key), created_at=get_current_time()))


def find_api_key(session: Session, *, key: str) -> ApiKey | None:
    return session.exec(select(ApiKey).where(ApiKey.key_hash == _hash_api_key(key))).first()


def list_api_keys(session: Session) -> list[ApiKey]:
    return list(session.exec(select(ApiKey).order_by(ApiKey.name)))


def revoke_api_key(session: Session, *, name: str) -> None:
    api_key = session.get(ApiKey, name)
    if api_key is None:
        raise NotFoundError(f"No API key is named {name!r}", field="name")
    session.delete(api_key)


def _hash_api_key(key: str) -> str:
    """A key has 256 random bits, so it needs neither a salt nor a slow hash."""
    return sha256(key.encode()).hexdigest()
