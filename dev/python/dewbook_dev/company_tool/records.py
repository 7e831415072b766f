"""One consultant's records, as a full pull through the `/company` API returns them."""

from collections import Counter, defaultdict
from dataclasses import dataclass

from dewbook.core.errors import NotFoundError
from dewbook_dev.company_tool.client import CompanyClient, JsonObject

KEY_FIELDS = {"inventoryItem": "sku", "shipment": "number"}


@dataclass(frozen=True)
class ConsultantRecords:
    records_by_entity: defaultdict[str, dict[str, JsonObject]]

    def list_records(self, entity: str) -> list[JsonObject]:
        return list(self.records_by_entity[entity].values())

    def require_record(self, entity: str, key: str) -> JsonObject:
        if key not in self.records_by_entity[entity]:
            raise NotFoundError(f"This {entity} does not exist, or was deleted.")
        return self.records_by_entity[entity][key]

    def count_on_hand(self) -> Counter[str]:
        movements = self.list_records("movement")
        for aggregate in self.list_records("ticket") + self.list_records("shipment"):
            movements += aggregate["movements"]
        quantities: Counter[str] = Counter()
        for movement in movements:
            quantities[movement["sku"]] += movement["delta"]
        return quantities


async def pull_records(client: CompanyClient, consultant_path: str) -> ConsultantRecords:
    records_by_entity: defaultdict[str, dict[str, JsonObject]] = defaultdict(dict)
    query: JsonObject = {}
    while True:
        page = await client.send_request("GET", f"{consultant_path}/sync/pull", query=query)
        for entity, records in page["records"].items():
            key_field = KEY_FIELDS.get(entity, "id")
            records_by_entity[entity].update({record[key_field]: record for record in records})
        for tombstone in page["tombstones"]:
            records_by_entity[tombstone["entity"]].pop(tombstone["entityId"], None)
        if not page["hasMore"]:
            return ConsultantRecords(records_by_entity)
        query["since"] = page["cursor"]
