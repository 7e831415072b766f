"""Each test's account starts empty, as if the backup held none of its records."""

from datetime import UTC, datetime, timedelta

import pytest

from dewbook.auth.ticket_prefix import build_restore_marker
from dewbook.cli.main import run_cli
from dewbook.core.database import begin_transaction
from dewbook.sync.server_state import lock_server_state
from tests.company_api import describe_error
from tests.factories import build_movement, build_sale, get_timestamp


@pytest.fixture
def replace_sync_epoch(settings, resources):
    yield lambda: run_cli(["sync-epoch", "replace"], settings)
    # Other tests share the database.
    with begin_transaction(resources.engine) as session:
        lock_server_state(session).restored_at = None


def push_accepted_sale(device, *, updated_at, **overrides):
    """Return the delivery status that the server stored."""
    sale = build_sale(
        deliveryOrderStatus="accepted", deliveryAttemptCount=1, updatedAt=updated_at, **overrides
    )
    device.push_record("ticket", sale)
    return device.pull_record("ticket")["deliveryOrderStatus"]


def test_replacing_the_sync_epoch_expires_cursors(device, replace_sync_epoch):
    cursor = device.get_cursor()
    replace_sync_epoch()
    assert describe_error(device.request_page(since=cursor)) == (409, "cursor_expired", "since")


def test_delivery_state_from_before_the_restore_is_recovered(device, replace_sync_epoch):
    replace_sync_epoch()
    assert push_accepted_sale(device, updated_at=get_timestamp(-60)) == "accepted"


def test_delivery_state_from_after_the_restore_is_ignored(device, replace_sync_epoch):
    replace_sync_epoch()
    assert push_accepted_sale(device, updated_at=get_timestamp(1)) == "none"


def test_delivery_state_is_ignored_without_a_restore(device):
    assert push_accepted_sale(device, updated_at=get_timestamp(-60)) == "none"


def test_ticket_with_an_ignored_delivery_state_is_sold_from_stock(device):
    movement = build_movement(5)
    device.push_record("movement", movement)
    push_accepted_sale(device, updated_at=get_timestamp())
    assert device.get_on_hand(movement["sku"]) == 4


def test_delivery_state_of_a_conflicting_completion_is_ignored(device, replace_sync_epoch):
    replace_sync_epoch()
    sale = build_sale(quantity=4)
    device.push_record("ticket", sale)
    assert push_accepted_sale(device, id=sale["id"], updated_at=get_timestamp(-60)) == "none"


def test_attempt_count_above_the_limit_is_rejected(device, replace_sync_epoch):
    replace_sync_epoch()
    sale = build_sale(deliveryAttemptCount=2**31, updatedAt=get_timestamp(-60))
    assert device.push_record("ticket", sale)["status"] == "rejected"


def test_restores_within_minutes_get_distinct_markers_of_two_letters():
    start_time = datetime(2027, 1, 1, tzinfo=UTC)
    markers = {build_restore_marker(start_time + timedelta(seconds=index)) for index in range(500)}
    assert (len(markers), {len(marker) for marker in markers}) == (500, {2})
