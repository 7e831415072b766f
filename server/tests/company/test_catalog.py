import pytest
from fastapi.testclient import TestClient

from dewbook_dev.databases import use_temporary_database
from dewbook_dev.test_app import create_test_app
from tests.company_api import API_KEY_HEADERS, describe_error


@pytest.fixture(scope="module")
def client():
    """The catalog is global, so these tests have their own database."""
    with use_temporary_database() as settings, TestClient(create_test_app(settings)) as client:
        yield client


def build_product(sku, **overrides):
    product = {"sku": sku, "name": "Dew Mist", "category": "Skin care", "retailPriceCents": 1800}
    return product | overrides


def put_products(client, *products):
    return client.put("/company/products", json={"products": products}, headers=API_KEY_HEADERS)


def list_skus(client, **query):
    page = client.get("/company/products", params=query, headers=API_KEY_HEADERS).json()
    return [product["sku"] for product in page["items"]], page["nextAfter"]


def test_upserted_product_reaches_the_phone(client, device):
    cursor = device.get_cursor()
    put_products(client, build_product("A1"))
    assert [product["sku"] for product in device.pull_records(since=cursor)["product"]] == ["A1"]


def test_repeated_upsert_changes_nothing(client):
    counts = [put_products(client, build_product("B1")).json()["changedCount"] for _ in range(2)]
    assert counts == [1, 0]


def test_invalid_product_refuses_the_whole_batch(client):
    response = put_products(client, build_product("C1"), build_product("C2", retailPriceCents=1.5))
    assert describe_error(response) == (422, "invalid_field", "products.1.retailPriceCents")
    assert "C1" not in list_skus(client)[0]


def test_repeated_sku_is_refused(client):
    response = put_products(client, build_product("D1"), build_product("D1"))
    assert describe_error(response) == (422, "duplicate_sku", "products.1.sku")


def test_batch_above_the_limit_is_refused(client):
    response = put_products(client, *(build_product(f"E{index}") for index in range(1001)))
    assert describe_error(response) == (422, "invalid_field", "products")


def test_list_continues_after_the_previous_page(client):
    put_products(client, *map(build_product, ["Z1", "Z2", "Z3"]))
    assert list_skus(client, after="Z0", limit=2) == (["Z1", "Z2"], "Z2")
    assert list_skus(client, after="Z2", limit=2) == (["Z3"], None)
