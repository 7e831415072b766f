import pytest
from limits import RateLimitItemPerMinute

from dewbook.auth import dependencies as auth_dependencies
from dewbook.company import dependencies as company_dependencies
from dewbook.core.limits import MAX_REQUEST_BYTES
from tests.company_api import describe_error

OVERSIZED_BODY = b" " * (MAX_REQUEST_BYTES + 1)


@pytest.mark.parametrize("is_chunked", [False, True], ids=["declared length", "chunked"])
def test_body_above_the_limit_is_refused(client, device, is_chunked):
    content = iter([OVERSIZED_BODY]) if is_chunked else OVERSIZED_BODY
    headers = device.headers | {"Content-Type": "application/json"}
    response = client.post("/sync/push", content=content, headers=headers)
    assert describe_error(response) == (413, "body_too_large", None)


def test_api_key_above_its_rate_gets_retry_after(company, monkeypatch):
    monkeypatch.setattr(company_dependencies, "API_KEY_REQUEST_LIMIT", RateLimitItemPerMinute(1))
    assert company.get().status_code == 200
    response = company.get()
    assert describe_error(response) == (429, "rate_limited", None)
    assert 1 <= int(response.headers["Retry-After"]) <= 60


def test_consultant_above_the_rate_limit_is_refused(device, monkeypatch):
    monkeypatch.setattr(auth_dependencies, "CONSULTANT_REQUEST_LIMIT", RateLimitItemPerMinute(1))
    assert [device.request_page().status_code for _ in range(2)] == [200, 429]
