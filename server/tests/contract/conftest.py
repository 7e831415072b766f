"""Every test in this directory runs against both the real API and the fake."""

import pytest
from fastapi.testclient import TestClient

from dewbook_dev.fake_api.app import create_fake_app


@pytest.fixture(scope="session")
def fake_client():
    with TestClient(create_fake_app()) as test_client:
        yield test_client


@pytest.fixture(params=["real", "fake"])
def client(request, client, fake_client):
    return client if request.param == "real" else fake_client
