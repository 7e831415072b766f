import pytest
from fastapi.testclient import TestClient

from dewbook_dev.capture.store import CaptureStore
from dewbook_dev.capture.worker import run_capturing_worker
from dewbook_dev.databases import use_temporary_database
from dewbook_dev.test_app import create_test_app
from tests.company_api import CompanyApi
from tests.device import Device, create_account


@pytest.fixture(scope="session")
def settings():
    with use_temporary_database() as temporary_settings:
        yield temporary_settings


@pytest.fixture(scope="session")
def real_client(settings):
    with TestClient(create_test_app(settings)) as test_client:
        yield test_client


@pytest.fixture
def resources(real_client):
    return real_client.app.state.resources


@pytest.fixture
def client(real_client, resources):
    """The real API, with its rate limits reset."""
    for key in resources.redis.scan_iter(f"{resources.settings.redis_key_prefix}:rate*", 1000):
        resources.redis.delete(key)
    return real_client


@pytest.fixture
def account(client):
    return create_account(client)


@pytest.fixture
def device(client, account):
    return Device(client, account)


@pytest.fixture
def company(client, account):
    return CompanyApi(client, account["companyAccountId"])


@pytest.fixture(scope="module")
def worker(settings):
    """A real Celery worker whose mail and texts go to `captured`."""
    with run_capturing_worker(settings):
        yield


@pytest.fixture
def captured(resources):
    return CaptureStore(resources)
