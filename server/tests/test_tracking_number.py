import json
from pathlib import Path

import pytest

from dewbook.inventory.tracking_number import normalize_tracking_number

VECTORS = json.loads((Path(__file__).parents[2] / "dev/fixtures/trackingNumbers.json").read_text())


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_barcode_normalizes_to_the_printed_number(vector):
    assert normalize_tracking_number(vector["barcode"]) == vector["number"]


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_normalized_number_is_unchanged(vector):
    assert normalize_tracking_number(vector["number"]) == vector["number"]
