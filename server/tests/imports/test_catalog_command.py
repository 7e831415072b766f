import json

import pytest

from dewbook.catalog.service import load_products
from dewbook.cli.main import run_cli
from dewbook.core.database import begin_transaction
from dewbook.core.resources import create_resources
from dewbook_dev.databases import use_temporary_database
from tests.imports.files import build_csv

HEADER = ["SKU", "Name", "Category", "Retail price"]


@pytest.fixture(scope="module")
def resources():
    """A database of its own, because every account shares the catalog."""
    with use_temporary_database() as settings:
        catalog_resources = create_resources(settings)
        yield catalog_resources
        catalog_resources.close()


@pytest.fixture
def run_import(resources, tmp_path):
    def run_command(rows, *options):
        path = tmp_path / "catalog.csv"
        path.write_bytes(build_csv(rows, delimiter=";"))
        return run_cli(["catalog", "import", str(path), *options], resources.settings)

    return run_command


def get_product(resources, sku):
    with begin_transaction(resources.engine) as session:
        return load_products(session, skus=[sku]).get(sku)


def test_import_stores_the_products(run_import, resources):
    run_import([HEADER, ["C1", "Rose Mist", "Skin care", "12,50"]])
    assert get_product(resources, "C1").retail_price_cents == 1250


def test_dry_run_prints_the_products(run_import, capsys):
    run_import([HEADER, ["C2", "Rose Mist", "Skin care", "$9"]], "--dry-run")
    product = json.loads(capsys.readouterr().out)
    assert (product["sku"], product["retailPriceCents"]) == ("C2", 900)


def test_dry_run_stores_nothing(run_import, resources):
    run_import([HEADER, ["C3", "Rose Mist", "Skin care", "9"]], "--dry-run")
    assert get_product(resources, "C3") is None


def test_second_import_changes_nothing(run_import, capsys):
    for _ in range(2):
        run_import([HEADER, ["C4", "Rose Mist", "Skin care", "9"]])
    assert capsys.readouterr().out.splitlines()[1] == "Added or changed 0 of 1 products"


def test_field_without_a_column_keeps_its_value(run_import, resources):
    run_import([[*HEADER, "Description"], ["C5", "Rose Mist", "Skin care", "9", "A light mist"]])
    run_import([HEADER, ["C5", "Rose Mist", "Skin care", "11"]])
    assert get_product(resources, "C5").description == "A light mist"


def test_category_spellings_are_merged(run_import, resources):
    run_import([HEADER, ["C6", "Mist", "Skin care", "9"], ["C7", "Balm", "SKIN CARE", "9"]])
    assert get_product(resources, "C7").category == "Skin care"


def test_invalid_row_cancels_the_import(run_import, resources):
    exit_status = run_import([HEADER, ["C8", "Mist", "Face", "9"], ["C9", "Balm", "Lips", "free"]])
    assert (exit_status, get_product(resources, "C8")) == (1, None)


def test_conflicting_rows_are_reported(run_import, capsys):
    run_import([HEADER, ["C10", "Mist", "Face", "9"], ["C10", "Mist", "Face", "11"]])
    assert "row 3: sku 'C10' has different values in an earlier row" in capsys.readouterr().err


def test_missing_column_lists_the_accepted_headers(run_import, capsys):
    run_import([HEADER[:3], ["C11", "Mist", "Face"]])
    assert "one of these headers: retail price, " in capsys.readouterr().err
