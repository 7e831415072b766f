import pytest

from dewbook.cli.main import run_cli
from tests.ticket_requests import COMPANY_HEADERS

TERMS = "Return goods to {sellerName} by {cancellationDeadline}."


def save_terms(client, text):
    return client.put("/company/invoice-terms", json={"text": text}, headers=COMPANY_HEADERS)


def pull_terms(device, **parameters):
    pages = device.pull_pages(**parameters)
    return [page["invoiceTerms"]["text"] for page in pages if page["invoiceTerms"]]


@pytest.fixture(autouse=True)
def clear_terms(client):
    yield
    save_terms(client, "")


def test_first_sync_returns_the_terms_once(client, device):
    save_terms(client, TERMS)
    assert pull_terms(device, limit=500) == [TERMS]


def test_unchanged_terms_are_not_pulled_again(client, device):
    save_terms(client, TERMS)
    assert pull_terms(device, since=device.get_cursor()) == []


def test_removed_terms_are_pulled_as_empty_text(client, device, settings):
    save_terms(client, TERMS)
    cursor = device.get_cursor()
    run_cli(["invoice-terms", "clear"], settings)
    assert pull_terms(device, since=cursor) == [""]


def test_unknown_placeholder_is_refused(client):
    response = save_terms(client, "Write to {seller}.")
    assert response.status_code == 422
    assert "{seller} is not one of" in response.json()["message"]


def test_cli_sets_the_terms_from_a_file(client, settings, tmp_path):
    path = tmp_path / "terms.txt"
    path.write_text(TERMS)
    assert run_cli(["invoice-terms", "set", str(path)], settings) == 0
    assert client.get("/company/invoice-terms", headers=COMPANY_HEADERS).json() == {"text": TERMS}


def test_cli_reports_a_missing_file(settings, tmp_path, capsys):
    assert run_cli(["invoice-terms", "set", str(tmp_path / "missing.txt")], settings) == 1
    assert "is not a readable UTF-8 file" in capsys.readouterr().err
