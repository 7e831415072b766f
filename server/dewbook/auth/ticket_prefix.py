from datetime import datetime

# W is reserved for web orders. I and O are omitted because they resemble digits.
PREFIX_LETTERS = "ABCDEFGHJKLMNPQRSTUVXYZ"


def format_ticket_prefix(installation_index: int) -> str:
    """Map 0, 1, ... to A, B, ..., Z, AA, AB, ..."""
    quotient, remainder = divmod(installation_index, len(PREFIX_LETTERS))
    leading_letters = format_ticket_prefix(quotient - 1) if quotient else ""
    return leading_letters + PREFIX_LETTERS[remainder]


def build_restore_marker(restored_at: datetime | None) -> str:
    """Return the two letters that start each prefix issued after a restore, or "" without one.

    The backup lacks the installations that signed in after it, whose prefixes must not be issued
    again. The letters depend on the time, because one backup can be restored more than once.
    """
    if restored_at is None:
        return ""
    letter_count = len(PREFIX_LETTERS)
    return format_ticket_prefix(letter_count + int(restored_at.timestamp()) % letter_count**2)
