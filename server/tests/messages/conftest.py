import pytest

from tests.messaging import POSTAL_ADDRESS, update_profile


@pytest.fixture
def device(device):
    update_profile(device, address=POSTAL_ADDRESS)
    return device
