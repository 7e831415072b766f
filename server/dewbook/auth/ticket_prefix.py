# W is reserved for web orders. I and O are omitted because they resemble digits.
PREFIX_LETTERS = "ABCDEFGHJKLMNPQRSTUVXYZ"


def format_ticket_prefix(installation_index: int) -> str:
    """Map 0, 1, ... to A, B, ..., Z, AA, AB, ..."""
    quotient, remainder = divmod(installation_index, len(PREFIX_LETTERS))
    leading_letters = format_ticket_prefix(quotient - 1) if quotient else ""
    return leading_letters + PREFIX_LETTERS[remainder]
