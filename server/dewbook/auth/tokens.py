from dataclasses import dataclass
from datetime import timedelta
from typing import Literal

import jwt

from dewbook.auth.schemas import TokenPair
from dewbook.core.clock import get_current_time
from dewbook.core.errors import UnauthorizedError
from dewbook.core.settings import Settings

ALGORITHM = "HS256"

TokenType = Literal["access", "refresh"]


@dataclass(frozen=True)
class TokenClaims:
    session_id: str
    generation: int


def create_token_pair(settings: Settings, claims: TokenClaims) -> TokenPair:
    def encode_token(token_type: TokenType, ttl_seconds: int) -> str:
        payload = {
            "sid": claims.session_id,
            "gen": claims.generation,
            "aud": token_type,
            "exp": get_current_time() + timedelta(seconds=ttl_seconds),
        }
        return jwt.encode(payload, _load_signing_key(settings), ALGORITHM)

    return TokenPair(
        access_token=encode_token("access", settings.access_token_ttl_seconds),
        refresh_token=encode_token("refresh", settings.refresh_token_ttl_seconds),
    )


def decode_token(settings: Settings, token: str, token_type: TokenType) -> TokenClaims:
    try:
        payload = jwt.decode(token, _load_signing_key(settings), [ALGORITHM], audience=token_type)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"The {token_type} token is invalid or expired") from error
    return TokenClaims(session_id=payload["sid"], generation=payload["gen"])


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), ALGORITHM)
