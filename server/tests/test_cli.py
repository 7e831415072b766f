import io
from secrets import token_hex

import pytest
from sqlmodel import select

from dewbook.cli.main import run_cli
from dewbook.company.models import ApiKey
from dewbook.core.database import begin_transaction
from tests.company_api import describe_error
from tests.device import log_in


@pytest.fixture
def run_command(settings, capsys, monkeypatch):
    def run_command(*argv, stdin=""):
        """Return the exit status and the output."""
        monkeypatch.setattr("sys.stdin", io.StringIO(stdin))
        status = run_cli(argv, settings)
        output = capsys.readouterr()
        return status, (output.out or output.err).strip()

    return run_command


def request_with_key(client, key):
    return client.get("/company/consultants", headers={"Authorization": f"Bearer {key}"})


def test_created_key_authenticates_to_the_company_api(client, run_command):
    _, key = run_command("api-key", "create", token_hex(4))
    assert request_with_key(client, key).status_code == 200


def test_key_is_stored_only_as_a_hash(resources, run_command):
    _, key = run_command("api-key", "create", "hashed")
    with begin_transaction(resources.engine) as session:
        stored_key = session.exec(select(ApiKey).where(ApiKey.name == "hashed")).one()
    assert key.removeprefix("dwb_") not in stored_key.model_dump_json()


def test_revoked_key_is_refused(client, run_command):
    _, key = run_command("api-key", "create", "revoked")
    run_command("api-key", "revoke", "revoked")
    assert describe_error(request_with_key(client, key)) == (401, "invalid_api_key", None)


def test_created_account_can_sign_in(client, run_command):
    run_command("account", "create", "cli-1", "--name", "Nina Patel", stdin="peony in june\n")
    assert (
        log_in(client, {"companyAccountId": "CLI-1", "password": "peony in june"}).status_code
        == 200
    )


def test_creating_an_existing_account_keeps_its_password(client, account, run_command):
    account_id = account["companyAccountId"]
    result = run_command("account", "create", account_id, "--name", "Nina", stdin="other\n")
    assert result == (1, f"error: Account {account_id} exists")
    assert log_in(client, account).status_code == 200


def test_set_password_replaces_the_password(client, account, run_command):
    run_command("account", "set-password", account["companyAccountId"], stdin="other\n")
    responses = [log_in(client, account), log_in(client, account, password="other")]
    assert [response.status_code for response in responses] == [401, 200]


def test_empty_password_is_refused(account, run_command):
    result = run_command("account", "set-password", account["companyAccountId"])
    assert result == (1, "error: password: String should have at least 1 character")


def test_deactivation_signs_the_consultant_out(account, device, run_command):
    run_command("account", "deactivate", account["companyAccountId"])
    assert device.request_page().status_code == 401


def test_unknown_account_is_reported(run_command):
    result = run_command("account", "deactivate", "nobody")
    assert result == (1, "error: No account has companyAccountId 'NOBODY'")
