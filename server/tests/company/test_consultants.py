from concurrent.futures import ThreadPoolExecutor
from secrets import token_hex

import pytest

from dewbook.auth.passwords import hash_password
from tests.company_api import API_KEY_HEADERS, CompanyApi, describe_error
from tests.device import create_account, log_in
from tests.factories import build_customer

COSTLY_HASH = f"$argon2id$v=19$m=4194304,t=3,p=4${'a' * 22}${'a' * 43}"


@pytest.fixture
def credentials():
    return {"companyAccountId": f"n{token_hex(4)}", "password": "peony-in-june"}


@pytest.fixture
def new_account(client, credentials):
    return CompanyApi(client, credentials["companyAccountId"])


def test_provisioned_consultant_can_sign_in(client, credentials, new_account):
    new_account.save_account(displayName="Nina Patel", password=credentials["password"])
    assert log_in(client, credentials).status_code == 200


def test_argon2_hash_replaces_the_password(client, credentials, new_account):
    password_hash = hash_password(credentials["password"])
    new_account.save_account(displayName="Nina Patel", passwordHash=password_hash)
    assert log_in(client, credentials).status_code == 200


def test_overlapping_provisioning_requests_both_succeed(new_account):
    values = {"displayName": "Nina Patel", "passwordHash": hash_password("peony")}
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: new_account.save_account(**values), range(4)))
    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize(
    ("values", "field"),
    [
        ({"password": "peony"}, "displayName"),
        ({"displayName": "Nina"}, "password"),
        ({"displayName": "Nina", "passwordHash": "5f4dcc3b"}, "passwordHash"),
        ({"displayName": "Nina", "passwordHash": COSTLY_HASH}, "passwordHash"),
        ({"displayName": "Nina", "password": "peony", "email": "nina"}, "email"),
        ({"displayName": "Nina", "password": "peony", "active": False}, "active"),
    ],
)
def test_invalid_account_is_refused_and_not_created(new_account, values, field):
    assert describe_error(new_account.save_account(**values)) == (422, "invalid_field", field)
    assert describe_error(new_account.get()) == (404, "consultant_not_found", "companyAccountId")


def test_repeated_provisioning_revokes_no_token(company, account, device):
    company.save_account(displayName=account["displayName"], password=account["password"])
    assert device.request_page().status_code == 200


def test_repeated_update_keeps_the_cursor(company):
    first_cursor = company.save_account(displayName="Jo Reed").json()["cursor"]
    assert company.save_account(displayName="Jo Reed").json()["cursor"] == first_cursor


def test_update_changes_only_the_given_fields(company, device):
    company.save_account(displayName="Jo Reed")
    profile = device.pull_record("profile")
    assert (profile["displayName"], profile["email"]) == ("Jo Reed", "joanna@example.com")


@pytest.mark.parametrize("values", [{"password": "another-password"}, {"isActive": False}])
def test_new_password_or_deactivation_revokes_both_tokens(client, company, device, values):
    company.save_account(**values)
    refresh = client.post("/auth/refresh", json={"refreshToken": device.session["refreshToken"]})
    assert (device.request_page().status_code, refresh.status_code) == (401, 401)


def test_reactivated_consultant_can_sign_in(client, company, account):
    company.save_account(isActive=False)
    company.save_account(isActive=True)
    assert log_in(client, account).status_code == 200


def test_list_continues_after_the_previous_page(client):
    for account_id in ("ZZZ1", "ZZZ2", "ZZZ3"):
        create_account(client, companyAccountId=account_id)

    def read_page(after):
        query = {"after": after, "limit": 2}
        page = client.get("/company/consultants", params=query, headers=API_KEY_HEADERS).json()
        return [item["companyAccountId"] for item in page["items"]], page["nextAfter"]

    assert read_page("ZZZ0") == (["ZZZ1", "ZZZ2"], "ZZZ2")
    assert read_page("ZZZ2") == (["ZZZ3"], None)


def test_cursor_equals_the_last_pull_until_a_record_changes(company, device):
    pulled_cursor = company.pull_page()["cursor"]
    assert company.get_cursor() == pulled_cursor
    device.push_record("customer", build_customer())
    assert company.get_cursor() != pulled_cursor
