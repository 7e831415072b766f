"""Steps that the tests of group messages share."""

from tests.device import build_upsert
from tests.factories import build_customer, create_id, get_timestamp
from tests.polling import wait_until

POSTAL_ADDRESS = {
    "street": "418 Larkspur Way",
    "city": "Austin",
    "region": "TX",
    "postalCode": "78748",
}


def update_profile(device, **values):
    profile = device.pull_record("profile") | values | {"updatedAt": get_timestamp()}
    device.push_record("profile", profile, list(values))


def build_recipient(**overrides):
    return build_customer(**{"email": f"{create_id()}@example.com"} | overrides)


def push_customers(device, *customers):
    device.push_changes(*(build_upsert("customer", customer) for customer in customers))
    return customers


def add_recipient(device, **overrides):
    return push_customers(device, build_recipient(**overrides))[0]


def update_customer(device, customer, **values):
    device.push_record("customer", customer | values | {"updatedAt": get_timestamp()}, list(values))


def build_send(*customers, **overrides):
    return {
        "id": create_id(),
        "channel": "email",
        "subject": "For {firstName}",
        "body": "Hi {firstName}!",
        "customerIds": [customer["id"] for customer in customers],
    } | overrides


def build_text_send(*customers, **overrides):
    return build_send(*customers, channel="sms", subject=None, **overrides)


def post_messages(device, path, body=None):
    return device.client.post(f"/messages/{path}", json=body, headers=device.headers)


def list_results(send):
    return [(recipient["status"], recipient["errorCode"]) for recipient in send["recipients"]]


def pull_send(device, send_id):
    return next(send for send in device.pull_records()["messageSend"] if send["id"] == send_id)


def wait_for_results(device, send_id):
    def get_final_results():
        results = list_results(pull_send(device, send_id))
        return ("queued", None) not in results and results

    return wait_until(get_final_results)


def deliver_send(device, body):
    response = post_messages(device, "send", body)
    assert response.status_code == 200, response.text
    return wait_for_results(device, body["id"])
