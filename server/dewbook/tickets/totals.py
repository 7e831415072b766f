from dataclasses import dataclass

PPM_SCALE = 1_000_000


@dataclass(frozen=True)
class TicketTotals:
    taxable_cents: int
    tax_cents: int
    total_cents: int


def apply_rate(amount_cents: int, rate_ppm: int) -> int:
    """Multiply in integers and round half up to a cent."""
    return (amount_cents * rate_ppm + PPM_SCALE // 2) // PPM_SCALE


def calculate_ticket_totals(
    *, subtotal_cents: int, discount_cents: int, tax_rate_ppm: int, shipping_cents: int
) -> TicketTotals:
    """A draft's discount may exceed its subtotal; the excess is not applied."""
    taxable_cents = max(0, subtotal_cents - discount_cents)
    tax_cents = apply_rate(taxable_cents, tax_rate_ppm)
    return TicketTotals(taxable_cents, tax_cents, taxable_cents + tax_cents + shipping_cents)
