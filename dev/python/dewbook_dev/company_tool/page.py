"""What a route of the tool needs: the consultant of the URL, the API client and rendering."""

from dataclasses import dataclass
from http import HTTPStatus
from pathlib import Path
from typing import Annotated
from urllib.parse import quote, urlencode

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from dewbook_dev.company_tool.client import CompanyClient, JsonObject
from dewbook_dev.company_tool.formatting import FILTERS
from dewbook_dev.company_tool.records import ConsultantRecords, pull_records

TOOL_PATH = "/tool"
MAX_ROW_COUNT = 100

_environment = Environment(
    loader=FileSystemLoader(Path(__file__).with_name("templates")),
    autoescape=True,
    undefined=StrictUndefined,
    finalize=lambda value: "" if value is None else value,
)
_environment.filters.update({function.__name__: function for function in FILTERS})
_environment.globals.update(tool_path=TOOL_PATH, max_row_count=MAX_ROW_COUNT)


def render_template(
    name: str, *, status_code: int = HTTPStatus.OK, **values: object
) -> HTMLResponse:
    return HTMLResponse(_environment.get_template(name).render(values), status_code)


async def get_client(request: Request) -> CompanyClient:
    client: CompanyClient = request.app.state.client
    return client


Client = Annotated[CompanyClient, Depends(get_client)]


@dataclass(frozen=True)
class ConsultantPage:
    request: Request
    client: CompanyClient
    consultant: JsonObject

    @property
    def api_path(self) -> str:
        """The consultant's path below `/company`."""
        return f"/consultants/{quote(self.consultant['companyAccountId'])}"

    @property
    def base_url(self) -> str:
        return f"{TOOL_PATH}/{quote(self.consultant['companyAccountId'])}"

    async def load_records(self) -> ConsultantRecords:
        return await pull_records(self.client, self.api_path)

    async def load_products(self) -> dict[str, JsonObject]:
        return {product["sku"]: product for product in await self.client.list_items("/products")}

    def render_page(self, template_name: str, **values: object) -> HTMLResponse:
        """The template extends `consultant.html`."""
        return render_template(template_name, status_code=HTTPStatus.OK, page=self, **values)

    def redirect_to(self, path: str, *, notice: str, **query: str) -> RedirectResponse:
        """`path` is relative to the consultant's pages, such as `/customers`."""
        url = f"{self.base_url}{path}?{urlencode({'notice': notice, **query})}"
        return RedirectResponse(url, HTTPStatus.SEE_OTHER)


async def load_page(account_id: str, request: Request, client: Client) -> ConsultantPage:
    consultant = await client.send_request("GET", f"/consultants/{quote(account_id)}")
    return ConsultantPage(request, client, consultant)


Page = Annotated[ConsultantPage, Depends(load_page)]
