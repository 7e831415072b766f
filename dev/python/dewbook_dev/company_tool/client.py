from http import HTTPStatus
from typing import Any
from uuid import uuid4

from fastapi import FastAPI
from httpx2 import ASGITransport, AsyncClient

from dewbook.core.errors import ApiError, InvalidInputError
from dewbook.core.limits import MAX_COMPANY_BATCH_SIZE
from dewbook_dev.api_key import DEV_API_KEY

JsonObject = dict[str, Any]


class CompanyClient:
    """Calls the `/company` routes of `api` with an API key, as a company's own system would."""

    def __init__(self, api: FastAPI) -> None:
        self._http = AsyncClient(
            transport=ASGITransport(api),
            base_url="http://dewbook/company",
            headers={"Authorization": f"Bearer {DEV_API_KEY}", "Accept-Encoding": "identity"},
        )

    async def send_request(
        self, method: str, path: str, *, body: object = None, query: JsonObject | None = None
    ) -> Any:
        """Return the response body, or raise the API's error as an `ApiError`."""
        response = await self._http.request(method, path, json=body, params=query)
        if response.is_success:
            return response.json() if response.content else None
        details = response.json()
        error = ApiError(details["message"], code=details["code"], field=details["field"])
        error.status_code = HTTPStatus(response.status_code)
        raise error

    async def list_items(self, path: str, **filters: str) -> list[JsonObject]:
        """Return every page of a list."""
        items: list[JsonObject] = []
        query: JsonObject = {"limit": MAX_COMPANY_BATCH_SIZE, **filters}
        while True:
            page = await self.send_request("GET", path, query=query)
            items += page["items"]
            if page["nextAfter"] is None:
                return items
            query["after"] = page["nextAfter"]

    async def push_record(
        self,
        consultant_path: str,
        entity: str,
        record: JsonObject,
        changed_fields: list[str] | None = None,
    ) -> None:
        change = {
            "id": str(uuid4()),
            "entity": entity,
            "entityId": record["id"],
            "op": "upsert",
            "payload": record,
            "changedFields": changed_fields,
        }
        response = await self.send_request(
            "POST", f"{consultant_path}/sync/push", body={"changes": [change]}
        )
        (result,) = response["results"]
        if result["status"] == "rejected":
            raise InvalidInputError(result["message"], code=result["code"], field=result["field"])
