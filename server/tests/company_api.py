from dewbook_dev.api_key import DEV_API_KEY
from tests.device import build_upsert

API_KEY_HEADERS = {"Authorization": f"Bearer {DEV_API_KEY}"}


def describe_error(response):
    body = response.json()
    return (response.status_code, body["code"], body["field"])


class CompanyApi:
    """A `/company` client for the routes of one consultant."""

    def __init__(self, client, company_account_id):
        self.client = client
        self.url = f"/company/consultants/{company_account_id}"

    def get(self, path="", **parameters):
        return self.client.get(self.url + path, params=parameters, headers=API_KEY_HEADERS)

    def put(self, path, body):
        return self.client.put(self.url + path, json=body, headers=API_KEY_HEADERS)

    def save_account(self, **values):
        return self.put("", values)

    def push_changes(self, *changes):
        url = f"{self.url}/sync/push"
        response = self.client.post(url, json={"changes": changes}, headers=API_KEY_HEADERS)
        return response.json()["results"]

    def push_record(self, entity, record, changed_fields=None):
        return self.push_changes(build_upsert(entity, record, changed_fields))[0]

    def pull_page(self, **parameters):
        return self.get("/sync/pull", **parameters).json()

    def get_cursor(self):
        return self.get().json()["cursor"]
