from concurrent.futures import ThreadPoolExecutor, wait

from sqlalchemy import event

from dewbook.core.database import begin_transaction
from dewbook.sync.service import push_changes
from tests.device import build_upsert
from tests.factories import build_customer


def count_statements(engine, action):
    statements = []

    def record_statement(*arguments):
        statements.append(arguments)

    event.listen(engine, "before_cursor_execute", record_statement)
    action()
    event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_health_check_reports_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_pull_does_not_skip_a_transaction_that_commits_late(resources, device):
    with ThreadPoolExecutor() as executor, begin_transaction(resources.engine) as slow_session:
        push_changes(
            slow_session,
            consultant_id=device.session["consultantId"],
            raw_changes=[build_upsert("customer", build_customer())],
        )
        fast_push = executor.submit(device.push_record, "customer", build_customer())
        wait([fast_push], timeout=0.3)
        cursor = device.get_cursor()
    assert len(device.pull_records(since=cursor)["customer"]) == 2


def test_push_statement_count_does_not_grow_with_the_batch(resources, device):
    def push_customers(count):
        changes = [build_upsert("customer", build_customer()) for _ in range(count)]
        return count_statements(resources.engine, lambda: device.push_changes(*changes))

    assert push_customers(200) == push_customers(2)


def test_pull_page_is_compressed(device):
    assert device.request_page().headers["Content-Encoding"] == "gzip"
