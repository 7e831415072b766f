"""Turns a web site order into a draft ticket, with its customer and payment."""

from sqlmodel import Session

from dewbook.catalog.schemas import Product
from dewbook.company.customer_matching import find_matching_customer_id
from dewbook.company.order_lines import require_line_products
from dewbook.company.web_order_schemas import WebOrder, WebOrderCustomer, WebOrderResult
from dewbook.core.errors import InvalidInputError
from dewbook.core.identifiers import derive_id
from dewbook.core.limits import MAX_RATE_PPM
from dewbook.customers.schemas import Customer
from dewbook.customers.sync import CUSTOMER
from dewbook.payments.schemas import Payment
from dewbook.payments.sync import PAYMENT
from dewbook.profiles.sync import get_profile
from dewbook.sync.field_merge import update_fields
from dewbook.sync.service import write_records
from dewbook.sync.unit_of_work import UnitOfWork
from dewbook.tickets.schemas import Ticket, TicketLine
from dewbook.tickets.sync import TICKET
from dewbook.tickets.totals import PPM_SCALE, apply_rate
from dewbook.tickets.validation import validate_ticket


def receive_web_order(
    session: Session, *, consultant_id: str, remote_id: str, order: WebOrder, phone_region: str
) -> WebOrderResult:
    """A repeated `remote_id` changes nothing, even after the draft was edited or deleted."""
    ticket_id = derive_id("webOrder", remote_id)
    with write_records(session, consultant_id=consultant_id) as unit:
        stored = unit.get_record(TICKET, ticket_id)
        if stored or unit.is_deleted(TICKET, ticket_id):
            customer_id = stored.customer_id if stored else None
            return WebOrderResult(status="repeated", ticket_id=ticket_id, customer_id=customer_id)

        products = require_line_products(session, order.lines)
        customer_id = find_matching_customer_id(
            session, consultant_id=consultant_id, buyer=order.customer, phone_region=phone_region
        )
        customer = _save_customer(
            unit, customer_id or derive_id("webOrderCustomer", remote_id), order.customer
        )
        lines = _build_lines(unit, ticket_id, order, products)
        ticket = _build_draft(unit, ticket_id, remote_id, order, customer, lines)
        validate_ticket(ticket)
        unit.put_record(TICKET, ticket)
        if order.payment:
            payment = Payment(
                id=derive_id("webOrderPayment", remote_id),
                ticket_id=ticket_id,
                amount_cents=order.payment.amount_cents,
                method=order.payment.method,
                paid_at=ticket.created_at,
                updated_at=unit.now,
            )
            unit.put_record(PAYMENT, payment)
        return WebOrderResult(status="created", ticket_id=ticket_id, customer_id=customer.id)


def _save_customer(unit: UnitOfWork, customer_id: str, buyer: WebOrderCustomer) -> Customer:
    """Create the customer, or fill only the fields that the consultant has left empty."""
    customer = unit.get_record(CUSTOMER, customer_id) or Customer(
        id=customer_id,
        first_name=buyer.first_name,
        last_name=buyer.last_name,
        created_at=unit.now,
        updated_at=unit.now,
    )
    unit.put_record(CUSTOMER, customer)
    buyer_values = {
        "remote_id": buyer.remote_id,
        "email": buyer.email,
        "phones": [buyer.phone] if buyer.phone else [],
        "address": buyer.address,
    }
    missing_values = {
        name: value for name, value in buyer_values.items() if not getattr(customer, name)
    }
    update_fields(unit, CUSTOMER, customer, missing_values)
    return customer


def _build_lines(
    unit: UnitOfWork, ticket_id: str, order: WebOrder, products: dict[str, Product]
) -> list[TicketLine]:
    profile = get_profile(unit)
    cost_rate_ppm = PPM_SCALE - profile.wholesale_discount_ppm
    return [
        TicketLine(
            id=derive_id("webOrderLine", ticket_id, index),
            sku=line.sku,
            name=products[line.sku].name,
            shade=products[line.sku].shade,
            quantity=line.quantity,
            unit_price_cents=line.unit_price_cents,
            unit_cost_cents=apply_rate(products[line.sku].retail_price_cents, cost_rate_ppm),
        )
        for index, line in enumerate(order.lines)
    ]


def _build_draft(
    unit: UnitOfWork,
    ticket_id: str,
    remote_id: str,
    order: WebOrder,
    customer: Customer,
    lines: list[TicketLine],
) -> Ticket:
    subtotal_cents = sum(line.quantity * line.unit_price_cents for line in lines)
    if order.discount_cents > subtotal_cents:
        message = f"discountCents exceeds the subtotal of {subtotal_cents}"
        raise InvalidInputError(message, code="discount_too_large", field="discountCents")
    return Ticket(
        id=ticket_id,
        remote_id=remote_id,
        number=f"W-{order.order_number}",
        customer_id=customer.id,
        customer_name=customer.full_name,
        status="draft",
        source="webSite",
        lines=lines,
        subtotal_cents=subtotal_cents,
        discount_cents=order.discount_cents,
        tax_rate_ppm=_get_tax_rate(order, taxable_cents=subtotal_cents - order.discount_cents),
        tax_cents=order.tax_cents,
        shipping_cents=order.shipping_cents,
        total_cents=order.total_cents,
        payment_method=order.payment.method if order.payment else None,
        sale_date=order.placed_at.date(),
        created_at=min(order.placed_at, unit.now),
        updated_at=unit.now,
    )


def _get_tax_rate(order: WebOrder, *, taxable_cents: int) -> int:
    """The rate is displayed, and applies only if the draft's amounts are edited."""
    if order.tax_rate_ppm is not None:
        return order.tax_rate_ppm
    if taxable_cents == 0:
        return 0
    hundredths_of_percent = round(order.tax_cents * 10_000 / taxable_cents)
    return min(MAX_RATE_PPM, hundredths_of_percent * 100)
