import json
from typing import Annotated

from fastapi import APIRouter, Form, Response
from pydantic import BaseModel, ConfigDict, Json

from dewbook.core.clock import format_timestamp, get_current_time
from dewbook_dev.company_tool.client import JsonObject
from dewbook_dev.company_tool.formatting import format_customer_name
from dewbook_dev.company_tool.page import Page

router = APIRouter()


class CustomerForm(BaseModel):
    model_config = ConfigDict(str_strip_whitespace=True)

    # The record as the form first showed it. Only the fields that differ from it are pushed.
    original: Json[JsonObject]
    first_name: str
    last_name: str = ""
    email: str = ""
    phones: str = ""
    remote_id: str = ""
    street: str = ""
    city: str = ""
    region: str = ""
    postal_code: str = ""

    def get_changes(self) -> JsonObject:
        address = {
            "street": self.street or None,
            "city": self.city or None,
            "region": self.region or None,
            "postalCode": self.postal_code or None,
        }
        values = {
            "firstName": self.first_name,
            "lastName": self.last_name or None,
            "email": self.email or None,
            "phones": [phone.strip() for phone in self.phones.split(";") if phone.strip()],
            "remoteId": self.remote_id or None,
            "address": address if any(address.values()) else None,
        }
        return {name: value for name, value in values.items() if value != self.original.get(name)}


@router.get("")
async def show_customers(page: Page, search: str = "") -> Response:
    customers = [
        customer
        for customer in (await page.load_records()).list_records("customer")
        if search.casefold() in format_customer_name(customer).casefold()
    ]
    customers.sort(key=lambda customer: (customer["lastName"] or customer["firstName"]).casefold())
    return page.render_page("customers.html", customers=customers, search=search)


@router.get("/{customer_id}")
async def show_customer(page: Page, customer_id: str) -> Response:
    customer = (await page.load_records()).require_record("customer", customer_id)
    return page.render_page("customer.html", customer=customer, original=json.dumps(customer))


@router.post("/{customer_id}")
async def save_customer(
    page: Page, customer_id: str, form: Annotated[CustomerForm, Form()]
) -> Response:
    changes = form.get_changes()
    updated_at = format_timestamp(get_current_time())
    customer = form.original | changes | {"id": customer_id, "updatedAt": updated_at}
    await page.client.push_record(page.api_path, "customer", customer, list(changes))
    return page.redirect_to("/customers", notice=f"{format_customer_name(customer)} saved")
