from collections import defaultdict

from tests.factories import create_id

KEY_FIELDS = {"product": "sku", "inventoryItem": "sku", "shipment": "number"}


def create_account(client, **values):
    return client.post("/test/accounts", json=values).json()


def log_in(client, account, **overrides):
    body = {
        "companyAccountId": account["companyAccountId"],
        "password": account["password"],
        "installationId": create_id(),
    }
    return client.post("/auth/login", json=body | overrides)


def build_upsert(entity, record, changed_fields=None):
    return {
        "id": create_id(),
        "entity": entity,
        "entityId": record[KEY_FIELDS.get(entity, "id")],
        "op": "upsert",
        "payload": record,
        "changedFields": changed_fields,
    }


def build_delete(entity, entity_id):
    return {"id": create_id(), "entity": entity, "entityId": entity_id, "op": "delete"}


class Device:
    """A signed-in API client."""

    def __init__(self, client, account):
        self.client = client
        self.session = log_in(client, account).json()
        self.headers = {"Authorization": f"Bearer {self.session['accessToken']}"}

    def push_changes(self, *changes):
        response = self.client.post("/sync/push", json={"changes": changes}, headers=self.headers)
        assert response.status_code == 200, response.text
        return response.json()["results"]

    def push_record(self, entity, record, changed_fields=None):
        return self.push_changes(build_upsert(entity, record, changed_fields))[0]

    def delete_record(self, entity, entity_id):
        return self.push_changes(build_delete(entity, entity_id))[0]

    def request_page(self, **parameters):
        return self.client.get("/sync/pull", params=parameters, headers=self.headers)

    def pull_pages(self, **parameters):
        pages = [self.request_page(**parameters).json()]
        while pages[-1]["hasMore"]:
            pages.append(self.request_page(**parameters | {"since": pages[-1]["cursor"]}).json())
        return pages

    def get_cursor(self):
        return self.pull_pages()[-1]["cursor"]

    def pull_records(self, **parameters):
        records = defaultdict(list)
        for page in self.pull_pages(**parameters):
            for entity, page_records in page["records"].items():
                records[entity] += page_records
        return records

    def pull_record(self, entity):
        (record,) = self.pull_records()[entity]
        return record

    def get_on_hand(self, sku):
        records = self.pull_records()
        aggregates = records["ticket"] + records["shipment"]
        movements = records["movement"] + [m for record in aggregates for m in record["movements"]]
        return sum(movement["delta"] for movement in movements if movement["sku"] == sku)
