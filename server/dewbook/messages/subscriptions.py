"""Reads and changes the suppression list."""

from collections.abc import Collection
from hashlib import sha256
from secrets import token_urlsafe

from sqlmodel import Session, col, select

from dewbook.messages.models import EmailSubscription

TOKEN_BYTE_COUNT = 24


def hash_address(address: str) -> str:
    return sha256(address.lower().encode()).hexdigest()


def find_unsubscribed_addresses(
    session: Session, *, consultant_id: str, addresses: Collection[str]
) -> set[str]:
    subscriptions = _load_subscriptions(session, consultant_id, addresses)
    hashes = {key for key, subscription in subscriptions.items() if subscription.is_unsubscribed}
    return {address for address in addresses if hash_address(address) in hashes}


def issue_tokens(
    session: Session, *, consultant_id: str, addresses: Collection[str]
) -> dict[str, str]:
    """Return each address's permanent token. Call this inside `write_records`, for its lock."""
    subscriptions = _load_subscriptions(session, consultant_id, addresses)
    for address_hash in set(map(hash_address, addresses)) - set(subscriptions):
        subscriptions[address_hash] = EmailSubscription(
            consultant_id=consultant_id,
            address_hash=address_hash,
            token=token_urlsafe(TOKEN_BYTE_COUNT),
        )
        session.add(subscriptions[address_hash])
    return {address: subscriptions[hash_address(address)].token for address in addresses}


def find_subscription(session: Session, *, token: str) -> EmailSubscription | None:
    if not token.isprintable():
        return None
    return session.exec(select(EmailSubscription).where(EmailSubscription.token == token)).first()


def _load_subscriptions(
    session: Session, consultant_id: str, addresses: Collection[str]
) -> dict[str, EmailSubscription]:
    query = select(EmailSubscription).where(
        EmailSubscription.consultant_id == consultant_id,
        col(EmailSubscription.address_hash).in_([hash_address(address) for address in addresses]),
    )
    return {subscription.address_hash: subscription for subscription in session.exec(query)}
