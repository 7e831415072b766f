from datetime import UTC, datetime


def normalize_timestamp(value: datetime) -> datetime:
    """Convert to UTC with millisecond precision, the precision of every synced timestamp."""
    return value.astimezone(UTC).replace(microsecond=value.microsecond // 1000 * 1000)


def format_timestamp(value: datetime) -> str:
    """Format as JavaScript's `toISOString` does, so that timestamps sort as text on the phone."""
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def get_current_time() -> datetime:
    return normalize_timestamp(datetime.now(UTC))
