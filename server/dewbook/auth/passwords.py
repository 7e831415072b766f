import re
from functools import cache
from secrets import token_urlsafe
from threading import BoundedSemaphore

from pwdlib import PasswordHash

ARGON2_HASH_PATTERN = re.compile(
    r"\$argon2(?:id|i|d)\$v=19\$m=([0-9]+),t=([0-9]+),p=([0-9]+)\$[A-Za-z0-9+/]{11,}\$[A-Za-z0-9+/]{16,}"
)
# Each sign-in attempt pays these costs, so an imported hash must not exceed them.
MAX_MEMORY_KIB = 262_144
MAX_ITERATION_COUNT = 16
MAX_LANE_COUNT = 16

_password_hasher = PasswordHash.recommended()
# Each hash takes 64 MiB or more, so a burst of sign-ins could otherwise exhaust the memory.
_hashing_semaphore = BoundedSemaphore(4)


def hash_password(password: str) -> str:
    with _hashing_semaphore:
        return _password_hasher.hash(password)


def validate_password_hash(password_hash: str) -> str:
    match = ARGON2_HASH_PATTERN.fullmatch(password_hash)
    if match is None:
        raise ValueError("passwordHash is not an Argon2 hash in PHC format")
    memory_kib, iteration_count, lane_count = map(int, match.groups())
    if (
        memory_kib > MAX_MEMORY_KIB
        or iteration_count > MAX_ITERATION_COUNT
        or lane_count > MAX_LANE_COUNT
    ):
        limits = f"m={MAX_MEMORY_KIB}, t={MAX_ITERATION_COUNT} or p={MAX_LANE_COUNT}"
        raise ValueError(f"passwordHash exceeds {limits}")
    return password_hash


@cache
def _get_placeholder_hash() -> str:
    return hash_password(token_urlsafe())


def verify_password(password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None (unknown account) fails in the same time as a wrong password."""
    expected_hash = password_hash or _get_placeholder_hash()
    with _hashing_semaphore:
        return _password_hasher.verify(password, expected_hash)
