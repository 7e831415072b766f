import pytest

from tests.device import log_in
from tests.factories import create_id


def request_refresh(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def test_login_ignores_case_and_surrounding_spaces_in_the_account_id(client, account):
    account_id = f" {account['companyAccountId'].lower()} "
    assert log_in(client, account, companyAccountId=account_id).status_code == 200


def test_login_with_a_wrong_password_returns_401(client, account):
    response = log_in(client, account, password="wrong")
    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


def test_login_answers_an_unknown_account_like_a_wrong_password(client, account):
    wrong_password = log_in(client, account, password="wrong")
    unknown_account = log_in(client, account, companyAccountId="UNKNOWN")
    assert (unknown_account.status_code, unknown_account.json()) == (401, wrong_password.json())


def test_login_names_an_invalid_field(client, account):
    response = log_in(client, account, installationId="1")
    assert (response.status_code, response.json()["field"]) == (422, "installationId")


def test_each_installation_keeps_its_own_ticket_prefix(client, account):
    first_id, second_id = create_id(), create_id()
    prefixes = [
        log_in(client, account, installationId=installation_id).json()["ticketPrefix"]
        for installation_id in (first_id, second_id, first_id)
    ]
    assert prefixes == ["A", "B", "A"]


def test_refresh_token_is_accepted_again_while_its_successor_is_unused(client, device):
    request_refresh(client, device.session["refreshToken"])
    assert request_refresh(client, device.session["refreshToken"]).status_code == 200


def test_refresh_token_is_refused_after_its_successor_is_used(client, device):
    successor = request_refresh(client, device.session["refreshToken"]).json()["refreshToken"]
    request_refresh(client, successor)
    assert request_refresh(client, device.session["refreshToken"]).status_code == 401


def test_access_token_is_not_a_refresh_token(client, device):
    assert request_refresh(client, device.session["accessToken"]).status_code == 401


def test_logout_revokes_both_tokens(client, device):
    client.post("/auth/logout", json={"refreshToken": device.session["refreshToken"]})
    assert device.request_page().status_code == 401
    assert request_refresh(client, device.session["refreshToken"]).status_code == 401


@pytest.mark.parametrize(("method", "path"), [("GET", "/sync/pull"), ("POST", "/sync/push")])
def test_sync_refuses_an_anonymous_caller(client, method, path):
    assert client.request(method, path).status_code == 401
