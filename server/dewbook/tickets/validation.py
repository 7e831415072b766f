from dewbook.core.errors import InvalidInputError
from dewbook.tickets.schemas import Ticket
from dewbook.tickets.totals import calculate_ticket_totals


def validate_ticket(ticket: Ticket) -> None:
    """Check the rules that span several fields, and raise `InvalidInputError` on the first."""
    if len({line.id for line in ticket.lines}) != len(ticket.lines):
        raise InvalidInputError("Two lines have the same id", field="lines")
    if any(line.backordered_quantity > line.quantity for line in ticket.lines):
        raise InvalidInputError("A line's backorderedQuantity exceeds its quantity", field="lines")
    _validate_totals(ticket)
    if ticket.status == "draft":
        return
    if not ticket.lines:
        raise InvalidInputError(f"A {ticket.status} ticket needs a line", field="lines")
    if ticket.completed_at is None:
        raise InvalidInputError(f"A {ticket.status} ticket needs completedAt", field="completedAt")
    if ticket.discount_cents > ticket.subtotal_cents:
        message = "discountCents exceeds subtotalCents"
        raise InvalidInputError(message, code="discount_too_large", field="discountCents")


def _validate_totals(ticket: Ticket) -> None:
    subtotal_cents = sum(line.quantity * line.unit_price_cents for line in ticket.lines)
    totals = calculate_ticket_totals(
        subtotal_cents=subtotal_cents,
        discount_cents=ticket.discount_cents,
        tax_rate_ppm=ticket.tax_rate_ppm,
        shipping_cents=ticket.shipping_cents,
    )
    # A web order keeps the tax that the web site charged, whatever its rounding.
    tax_cents = ticket.tax_cents if ticket.source == "webSite" else totals.tax_cents
    total_cents = totals.taxable_cents + tax_cents + ticket.shipping_cents
    for field, actual_cents, expected_cents in (
        ("subtotalCents", ticket.subtotal_cents, subtotal_cents),
        ("taxCents", ticket.tax_cents, tax_cents),
        ("totalCents", ticket.total_cents, total_cents),
    ):
        if actual_cents != expected_cents:
            message = f"{field} is {actual_cents}, expected {expected_cents}"
            raise InvalidInputError(message, code="totals_mismatch", field=field)
