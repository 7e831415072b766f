from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request
from limits import RateLimitItemPerMinute

from dewbook.auth.dependencies import ConsultantId
from dewbook.core.clock import get_current_time
from dewbook.core.rate_limit import RateLimit
from dewbook.core.resources import ResourcesDependency
from dewbook.imports.customers import read_customers
from dewbook.imports.schemas import (
    CustomerField,
    CustomerSpreadsheet,
    DateOrder,
    StockField,
    StockSpreadsheet,
)
from dewbook.imports.sheets import check_file_size
from dewbook.imports.stock import read_stock

UPLOAD_LIMIT = RateLimitItemPerMinute(20)
FILE_BODY = {
    "requestBody": {
        "required": True,
        "description": "A CSV or .xlsx file.",
        "content": {"application/octet-stream": {"schema": {}}},
    }
}
FIELDS_QUERY = Query(
    description="One field for each column. Omit it to infer them from the headers."
)


def count_upload(consultant_id: ConsultantId, resources: ResourcesDependency) -> None:
    RateLimit(resources, UPLOAD_LIMIT, "import", consultant_id).count_if_available()


async def receive_file(request: Request) -> bytes:
    """Stop reading as soon as the body exceeds the size limit."""
    content = bytearray()
    async for chunk in request.stream():
        content += chunk
        check_file_size(len(content))
    return bytes(content)


FileContent = Annotated[bytes, Depends(receive_file)]

router = APIRouter(prefix="/imports", tags=["imports"], dependencies=[Depends(count_upload)])


@router.post("/customers", openapi_extra=FILE_BODY)
def parse_customer_spreadsheet(
    content: FileContent,
    fields: Annotated[list[CustomerField] | None, FIELDS_QUERY] = None,
    date_order: Annotated[DateOrder | None, Query(alias="dateOrder")] = None,
) -> CustomerSpreadsheet:
    """Parse the file and store nothing. The app saves the rows that the user confirms."""
    today = get_current_time().date()
    return read_customers(content, today=today, fields=fields, date_order=date_order)


@router.post("/stock", openapi_extra=FILE_BODY)
def parse_stock_spreadsheet(
    content: FileContent, fields: Annotated[list[StockField] | None, FIELDS_QUERY] = None
) -> StockSpreadsheet:
    """Parse the file and store nothing. The app matches the rows to its catalog."""
    return read_stock(content, fields=fields)
