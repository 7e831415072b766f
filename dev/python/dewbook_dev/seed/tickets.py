from typing import Literal

from dewbook.catalog.schemas import Product
from dewbook.core.identifiers import derive_id
from dewbook.customers.schemas import Customer
from dewbook.inventory.schemas import Movement
from dewbook.inventory.sync import MOVEMENT
from dewbook.payments.schemas import Payment
from dewbook.payments.sync import PAYMENT
from dewbook.tickets.schemas import PaymentMethod, Ticket, TicketLine
from dewbook.tickets.sync import TICKET
from dewbook.tickets.totals import apply_rate, calculate_ticket_totals
from dewbook_dev.seed.context import SeedContext

TAX_RATE_PPM = 82_500
PAYMENT_METHODS: list[PaymentMethod] = ["card", "card", "card", "cash", "cash", "check", "other"]


def seed_tickets(
    context: SeedContext, customers: list[Customer], products: list[Product]
) -> list[Ticket]:
    """Write sales up to today, oldest first. Each customer rebuys from a few favorite products."""
    size, random = context.size, context.random
    popularity = [3 if product.shade is None else 1 for product in products]
    favorites = {
        customer.id: list({p.sku: p for p in random.choices(products, popularity, k=7)}.values())
        for customer in customers
    }
    # Every eighth customer has not ordered yet.
    buyers = [customer for index, customer in enumerate(customers) if index % 8 != 2]
    day_offsets = [random.randrange(size.history_days) for _ in range(size.ticket_count - 5)]

    tickets = []
    for index, days_ago in enumerate(sorted([*day_offsets, 2, 1, 1, 0, 0], reverse=True)):
        remaining_count = size.ticket_count - index - 1
        customer = buyers[remaining_count] if remaining_count < 5 else random.choice(buyers)
        line_count = min(random.randint(1, 5), len(favorites[customer.id]))
        purchases = random.sample(favorites[customer.id], line_count)
        ticket = _create_draft(context, customer, purchases, index, days_ago)
        if remaining_count == 1:
            ticket.source, ticket.number = "webSite", "W-2087"
            _record_payment(context, ticket, "card")
        elif remaining_count != 6:
            is_unpaid = remaining_count in (2, 11)
            _complete_ticket(
                context, ticket, "later" if is_unpaid else random.choice(PAYMENT_METHODS)
            )
        if remaining_count % 97 == 8:
            _void_ticket(ticket)
        context.unit.put_record(TICKET, ticket)
        for movement in ticket.movements:
            context.unit.put_record(MOVEMENT, movement, is_embedded=True)
        tickets.append(ticket)
    return tickets


def _create_draft(
    context: SeedContext, customer: Customer, products: list[Product], index: int, days_ago: int
) -> Ticket:
    lines = [
        TicketLine(
            id=context.create_id(),
            sku=product.sku,
            name=product.name,
            shade=product.shade,
            quantity=context.random.choice([1, 1, 1, 1, 2]),
            unit_price_cents=product.retail_price_cents,
            unit_cost_cents=product.retail_price_cents // 2,
        )
        for product in products
    ]
    subtotal_cents = sum(line.quantity * line.unit_price_cents for line in lines)
    discount_rate_ppm = 100_000 if context.random.random() < 0.2 else None
    discount_cents = apply_rate(subtotal_cents, discount_rate_ppm or 0)
    totals = calculate_ticket_totals(
        subtotal_cents=subtotal_cents,
        discount_cents=discount_cents,
        tax_rate_ppm=TAX_RATE_PPM,
        shipping_cents=0,
    )
    created_at = context.get_past_time(days_ago, 10 + index % 600 // 60, index % 60)
    return Ticket(
        id=context.create_id(),
        number=f"A-{index + 1:04}",
        customer_id=customer.id,
        customer_name=customer.full_name,
        status="draft",
        lines=lines,
        subtotal_cents=subtotal_cents,
        discount_cents=discount_cents,
        discount_rate_ppm=discount_rate_ppm,
        tax_rate_ppm=TAX_RATE_PPM,
        tax_cents=totals.tax_cents,
        total_cents=totals.total_cents,
        sale_date=context.get_local_date(days_ago),
        created_at=created_at,
        updated_at=created_at,
    )


def _complete_ticket(
    context: SeedContext, ticket: Ticket, method: Literal[PaymentMethod, "later"]
) -> None:
    ticket.status = "completed"
    ticket.completed_at = ticket.created_at
    ticket.completion_id = context.create_id()
    ticket.payment_method = method
    ticket.movements = [
        Movement(
            id=derive_id("ticketMovement", ticket.id, line.id, 0),
            sku=line.sku,
            delta=-line.quantity,
            reason="sale",
            reference_id=ticket.id,
            line_id=line.id,
            occurred_at=ticket.created_at,
            updated_at=ticket.created_at,
        )
        for line in ticket.lines
    ]
    if method != "later":
        _record_payment(context, ticket, method)


def _void_ticket(ticket: Ticket) -> None:
    ticket.status = "voided"
    ticket.voided_at = ticket.created_at
    ticket.movements += [
        sale.model_copy(
            update={
                "id": derive_id("ticketMovement", ticket.id, sale.line_id or "", 1),
                "delta": -sale.delta,
                "reason": "ticketVoid",
            }
        )
        for sale in ticket.movements
    ]


def _record_payment(context: SeedContext, ticket: Ticket, method: PaymentMethod) -> None:
    ticket.payment_method = method
    ticket.payment_note = "Venmo" if method == "other" else None
    payment = Payment(
        id=context.create_id(),
        ticket_id=ticket.id,
        amount_cents=ticket.total_cents,
        method=method,
        note=ticket.payment_note,
        paid_at=ticket.created_at,
        completion_id=ticket.completion_id,
        updated_at=ticket.created_at,
    )
    context.unit.put_record(PAYMENT, payment)
