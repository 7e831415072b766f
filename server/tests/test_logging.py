import logging

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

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
