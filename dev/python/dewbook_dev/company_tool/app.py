"""A stand-in for a company's web tool. It reaches business data only through `/company`."""

from pathlib import Path

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.staticfiles import StaticFiles

from dewbook.core.error_handlers import create_error_response
from dewbook.core.errors import ApiError, convert_request_error
from dewbook_dev.company_tool.client import CompanyClient
from dewbook_dev.company_tool.page import TOOL_PATH, render_template
from dewbook_dev.company_tool.pages import (
    consultants,
    customers,
    delivery_orders,
    inventory,
    mail,
    shipments,
    tickets,
    web_orders,
)

# The label, path segment and router of each section of a consultant's pages, in menu order.
SECTIONS = [
    ("Customers", "customers", customers.router),
    ("Tickets", "tickets", tickets.router),
    ("Inventory", "inventory", inventory.router),
    ("Web order", "web-order", web_orders.router),
    ("Shipments", "shipments", shipments.router),
    ("Delivery orders", "delivery-orders", delivery_orders.router),
    ("Mail and texts", "mail", mail.router),
]

FONT_DIRECTORY = Path(__file__).parents[4] / "node_modules/@expo-google-fonts"


def mount_company_tool(api: FastAPI) -> None:
    tool = FastAPI(openapi_url=None)
    tool.state.client = CompanyClient(api)
    # Only for what is not business data: the mail and texts that the stand-ins captured.
    tool.state.resources = api.state.resources
    tool.state.sections = [(label, segment) for label, segment, _ in SECTIONS]
    tool.mount("/static", StaticFiles(directory=Path(__file__).with_name("static")))
    tool.mount("/fonts", StaticFiles(directory=FONT_DIRECTORY, check_dir=False))
    tool.include_router(consultants.router)
    for _, segment, router in SECTIONS:
        tool.include_router(router, prefix=f"/{{account_id}}/{segment}")
    _register_error_handlers(tool)
    api.mount(TOOL_PATH, tool)


def _register_error_handlers(tool: FastAPI) -> None:
    @tool.exception_handler(ApiError)
    async def show_error(request: Request, error: ApiError) -> Response:
        """A form is submitted by `tool.js`, which shows the message beside its field."""
        if request.method == "POST":
            return create_error_response(error)
        message = error.body.format_text()
        return render_template("error.html", status_code=error.status_code, message=message)

    @tool.exception_handler(RequestValidationError)
    async def show_validation_error(request: Request, error: RequestValidationError) -> Response:
        return await show_error(request, convert_request_error(error))
