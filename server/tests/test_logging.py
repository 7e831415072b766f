import logging
from traceback import format_exception

import pytest
from pydantic import ValidationError
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from dewbook.core.settings import DatabaseSettings
from dewbook.customers.schemas import Customer
from tests.device import Device, log_in
from tests.factories import build_customer


def test_logs_hold_no_credentials_or_customer_details(client, account, caplog):
    caplog.set_level(logging.DEBUG)
    caplog.set_level(logging.INFO, "sqlalchemy.engine")
    log_in(client, account, password="mistyped-password")
    device = Device(client, account)
    device.push_record("customer", build_customer(firstName="Odette", email="odette@example.com"))
    device.push_record("customer", build_customer(firstName="Odette", email="invalid"))
    device.pull_records()

    secrets = ["mistyped-password", account["password"], "Odette", "odette@"]
    secrets += [device.session["accessToken"], device.session["refreshToken"]]
    assert "INSERT INTO customer" in caplog.text
    assert [secret for secret in secrets if secret in caplog.text] == []


def test_database_error_message_omits_the_parameters(resources):
    with resources.engine.connect() as connection, pytest.raises(DBAPIError) as error:
        connection.execute(text("SELECT 1 / 0, CAST(:name AS text)"), {"name": "Odette"})
    assert "Odette" not in str(error.value)


def test_constraint_error_omits_the_failing_row(resources):
    statement = text("INSERT INTO customer (first_name) VALUES (:name)")
    parameters = {"name": "Odette"}
    with resources.engine.connect() as connection, pytest.raises(DBAPIError) as error:
        connection.execute(statement, parameters)
    traceback_text = "".join(format_exception(error.value))
    assert "violates not-null constraint" in traceback_text
    assert "Odette" not in traceback_text


def test_validation_error_omits_the_input():
    with pytest.raises(ValidationError) as error:
        Customer.model_validate(build_customer(email="odette@"))
    assert "odette@" not in str(error.value)


def test_invalid_database_url_is_not_printed():
    with pytest.raises(ValidationError) as error:
        DatabaseSettings(database_url="mysql://dewbook:hunter2@host/db")
    assert "hunter2" not in str(error.value)


@pytest.mark.usefixtures("client")
def test_access_log_masks_the_unsubscribe_token(caplog, monkeypatch):
    access_logger = logging.getLogger("uvicorn.access")
    # A uvicorn server started by another test turns propagation off.
    monkeypatch.setattr(access_logger, "propagate", True)
    caplog.set_level(logging.INFO, access_logger.name)
    access_logger.info('%s - "%s %s HTTP/%s" %d', "[::1]:5", "GET", "/unsubscribe/k3y", "1.1", 200)
    assert caplog.messages == ['[::1]:5 - "GET /unsubscribe/*** HTTP/1.1" 200']
