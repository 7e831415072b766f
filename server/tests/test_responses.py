from unittest.mock import Mock

from fastapi.testclient import TestClient

from dewbook.sync import router as sync_router
from tests.company_api import describe_error


def test_pull_response_forbids_caching(device):
    assert device.request_page().headers["Cache-Control"] == "no-store"


def test_malformed_json_names_no_field(client):
    headers = {"Content-Type": "application/json"}
    response = client.post("/auth/login", content=b'{"password": ', headers=headers)
    assert describe_error(response) == (422, "invalid_field", None)


def test_unexpected_exception_has_a_stable_code(client, device, monkeypatch):
    monkeypatch.setattr(sync_router, "read_page_json", Mock(side_effect=RuntimeError))
    non_raising_client = TestClient(client.app, raise_server_exceptions=False)
    response = non_raising_client.get("/sync/pull", headers=device.headers)
    assert describe_error(response) == (500, "server_error", None)
