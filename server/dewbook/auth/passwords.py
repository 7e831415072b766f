from functools import cache
from secrets import token_urlsafe

from pwdlib import PasswordHash

_password_hasher = PasswordHash.recommended()


def hash_password(password: str) -> str:
    return _password_hasher.hash(password)


@cache
def _get_placeholder_hash() -> str:
    return hash_password(token_urlsafe())


def verify_password(password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None (unknown account) fails in the same time as a wrong password."""
    return _password_hasher.verify(password, password_hash or _get_placeholder_hash())
