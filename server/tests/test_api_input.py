"""No input makes the API answer 500. Requests are generated from the OpenAPI document."""

import json
from pathlib import Path
from urllib.parse import quote

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings

from dewbook.core.limits import MAX_REQUEST_BYTES
from dewbook.sync.registry import ENTITIES
from tests.device import Device, build_upsert, create_account
from tests.factories import build_movement, create_id

DOCUMENT = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())
API_KEY = json.loads((Path(__file__).parents[2] / "dev/companyApiKey.json").read_text())["apiKey"]
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
# The event stream takes no input and does not end.
OPERATIONS = [
    (method.upper(), path)
    for path, methods in DOCUMENT["paths"].items()
    for method in methods
    if path != "/events"
]
JSON_OPERATIONS = [
    (method, path)
    for method, path in OPERATIONS
    if "application/json"
    in DOCUMENT["paths"][path][method.lower()].get("requestBody", {}).get("content", {})
]
EDGE_CASE_VALUES = [
    "a\x00b",
    "\ud800",
    "x" * 6000,
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    2**31,
    10**30,
    -1,
    float("inf"),
    None,
    [[]],
]
MALFORMED_BODIES = {
    "deep_array": b"[" * 100_000 + b"]" * 100_000,
    "deep_payload": b'{"changes":[{"payload":' + b'{"a":' * 900 + b"1" + b"}" * 900 + b"}]}",
    "long_integer": b'{"changes":[' + b"9" * 50_000 + b"]}",
    "invalid_utf8": b'{"password":"\xff\xfe"}',
    "surrogate_key": b'{"\\ud800":1}',
}


@pytest.fixture(scope="module")
def demo_device(real_client):
    return Device(real_client, create_account(real_client, dataset="demo"))


@pytest.fixture
def send_request(client, account, demo_device):
    """Company requests address another account, because they can revoke its tokens."""

    def send_with_credentials(method, path, *, path_values=None, body=None, **options):
        values = (path_values or {}) | {"companyAccountId": account["companyAccountId"]}
        url = "/".join(
            quote(str(values.get(part[1:-1], "1")), safe="%") if part.startswith("{") else part
            for part in path.split("/")
        )
        is_company_route = path.startswith("/company")
        headers = (
            {"Authorization": f"Bearer {API_KEY}"} if is_company_route else demo_device.headers
        )
        headers = headers | {"Content-Type": "application/json"}
        content = body if isinstance(body, bytes) else json.dumps(body, default=repr)
        return client.request(method, url, content=content, headers=headers, **options)

    return send_with_credentials


def replace_each_value(value, replacement):
    """Yield copies of `value` in which one nested value is `replacement`."""
    if isinstance(value, dict):
        for key, child in value.items():
            for variant in (replacement, *replace_each_value(child, replacement)):
                yield value | {key: variant}
    elif isinstance(value, list) and value:
        for variant in (replacement, *replace_each_value(value[0], replacement)):
            yield [variant, *value[1:]]


def build_sample_record(entity):
    """For an entity that the demo data lacks. The other fields are invalid or missing."""
    is_movement = entity.name == "movement"
    return (
        build_movement(1)
        if is_movement
        else dict.fromkeys(entity.field_names_by_alias, create_id())
    )


def run_with_generated_cases(method, path, example_count, check_case):
    @settings(
        max_examples=example_count,
        derandomize=True,
        deadline=None,
        database=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(SCHEMA[path][method].as_strategy())
    def run_case(case):
        check_case(case)

    run_case()


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_generated_request_gets_no_server_error(send_request, method, path):
    def check_case(case):
        response = send_request(
            method, path, path_values=case.path_parameters, params=case.query, body=case.body
        )
        assert response.status_code < 500

    run_with_generated_cases(method, path, 15, check_case)


@pytest.mark.parametrize(("method", "path"), JSON_OPERATIONS)
def test_edge_case_value_in_a_generated_body_gets_no_server_error(send_request, method, path):
    def check_case(case):
        for edge_case_value in EDGE_CASE_VALUES:
            for body in replace_each_value(case.body, edge_case_value):
                assert send_request(method, path, body=body).status_code < 500

    run_with_generated_cases(method, path, 2, check_case)


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
@pytest.mark.parametrize("text", ["%00", "%ED%A0%80", "9" * 5000], ids=["nul", "surrogate", "long"])
def test_malformed_url_gets_no_server_error(send_request, method, path, text):
    parameters = DOCUMENT["paths"][path][method.lower()].get("parameters", [])
    for parameter in parameters or [{"name": "unknown", "in": "query"}]:
        if parameter["in"] == "path":
            url = path.replace(f"{{{parameter['name']}}}", text)
        else:
            url = f"{path}?{parameter['name']}={text}"
        assert send_request(method, url).status_code < 500


@pytest.mark.parametrize(("method", "path"), JSON_OPERATIONS)
@pytest.mark.parametrize("body", MALFORMED_BODIES.values(), ids=MALFORMED_BODIES)
def test_malformed_body_gets_no_server_error(send_request, method, path, body):
    assert send_request(method, path, body=body).status_code < 500


@pytest.mark.parametrize(("method", "path"), JSON_OPERATIONS)
def test_oversized_body_is_refused(send_request, method, path):
    assert send_request(method, path, body=b" " * (MAX_REQUEST_BYTES + 1)).status_code == 413


@pytest.mark.parametrize("entity", ENTITIES, ids=lambda entity: entity.name)
def test_edge_case_value_in_a_record_leaves_sync_working(client, demo_device, device, entity):
    records = demo_device.pull_records()[entity.name]
    record = next(iter(records), None) or build_sample_record(entity)
    if entity.name == "profile":
        record["id"] = device.session["consultantId"]
    for edge_case_value in EDGE_CASE_VALUES:
        changes = []
        for variant in replace_each_value(record, edge_case_value):
            # A new key makes the server store each valid variant instead of merging it.
            is_keyed_by_variant = variant[entity.key_field] != record[entity.key_field]
            if entity.name != "profile" and not is_keyed_by_variant:
                variant[entity.key_field] = create_id()
            changes.append(build_upsert(entity.name, variant))
        headers = device.headers | {"Content-Type": "application/json"}
        response = client.post(
            "/sync/push", content=json.dumps({"changes": changes}), headers=headers
        )
        assert response.status_code == 200
    assert device.request_page().status_code == 200
