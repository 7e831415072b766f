from dataclasses import replace

import pytest
from pydantic import ValidationError
from sqlmodel import col, select, update

from dewbook.auth.models import AuthSession, Consultant
from dewbook.auth.passwords import hash_password
from dewbook.auth.ticket_prefix import format_ticket_prefix
from dewbook.auth.tokens import create_token_pair, decode_token
from dewbook.core.clock import get_current_time
from dewbook.core.database import begin_transaction
from dewbook.core.resources import create_resources, get_resources
from dewbook.core.settings import Settings
from dewbook.worker import create_worker
from tests.device import create_account, log_in


@pytest.mark.parametrize("account_id", [None, "UNKNOWN"], ids=["existing", "unknown"])
def test_eleventh_failed_login_is_rate_limited(client, account, account_id):
    account["companyAccountId"] = account_id or account["companyAccountId"]
    status_codes = [log_in(client, account, password="wrong").status_code for _ in range(11)]
    assert status_codes == [401] * 10 + [429]


def test_successful_login_resets_the_attempt_count(client, account):
    assert {log_in(client, account).status_code for _ in range(11)} == {200}


def test_address_is_rate_limited_after_100_failed_logins(client):
    accounts = [create_account(client) for _ in range(11)]
    for account in accounts[:10] * 10:
        log_in(client, account, password="wrong")
    assert log_in(client, accounts[10]).status_code == 429


def test_password_hash_is_argon2():
    assert hash_password("secret").startswith("$argon2id$")


def test_inactive_account_cannot_log_in(client, resources, account, device):
    with begin_transaction(resources.engine) as session:
        session.get_one(Consultant, device.session["consultantId"]).is_active = False
    assert log_in(client, account).json()["code"] == "invalid_credentials"


def test_expired_access_token_returns_401(settings, device):
    claims = decode_token(settings, device.session["accessToken"], "access")
    expired_settings = settings.model_copy(update={"access_token_ttl_seconds": -1})
    device.headers["Authorization"] = (
        f"Bearer {create_token_pair(expired_settings, claims).access_token}"
    )
    assert device.request_page().status_code == 401


def test_purge_task_deletes_expired_sessions(settings, resources, device):
    is_own_session = col(AuthSession.consultant_id) == device.session["consultantId"]
    with begin_transaction(resources.engine) as session:
        session.exec(
            update(AuthSession).where(is_own_session).values(expires_at=get_current_time())
        )
    create_worker(resources).tasks["auth.purge_sessions"]()
    with begin_transaction(resources.engine) as session:
        assert session.exec(select(AuthSession).where(is_own_session)).all() == []


def test_signed_in_device_syncs_while_redis_is_down(
    client, resources, device, monkeypatch, tmp_path
):
    settings = resources.settings.model_copy(update={"redis_url": f"unix://{tmp_path}/missing"})
    offline_resources = replace(create_resources(settings), engine=resources.engine)
    monkeypatch.setitem(client.app.dependency_overrides, get_resources, lambda: offline_resources)
    assert device.request_page().status_code == 200


def test_ticket_prefixes_are_distinct_and_never_the_web_prefix():
    prefixes = {format_ticket_prefix(index) for index in range(1000)}
    assert len(prefixes - {"W"}) == 1000


def test_settings_require_a_long_jwt_secret(settings):
    with pytest.raises(ValidationError, match="jwt_secret"):
        Settings(database_url=settings.database_url, redis_url=settings.redis_url, jwt_secret="x")
