"""Pull cursors. Every record has a distinct version, so a range of N versions has at most N."""

import re
from dataclasses import dataclass

from dewbook.core.clock import get_current_time
from dewbook.core.errors import ConflictError, InvalidInputError
from dewbook.sync.schemas import PullProgress

CURSOR_PATTERN = re.compile(r"([0-9a-f-]{36})\.([0-9]{1,18})\.([0-9]{1,18})")


@dataclass(frozen=True)
class Cursor:
    sync_epoch: str
    catalog_version: int
    consultant_version: int

    @property
    def version_count(self) -> int:
        return self.catalog_version + self.consultant_version

    def __str__(self) -> str:
        return f"{self.sync_epoch}.{self.catalog_version}.{self.consultant_version}"


@dataclass(frozen=True)
class PageRange:
    """The versions after `start`, up to and including `end`."""

    start: Cursor
    end: Cursor
    latest: Cursor

    def describe_progress(self) -> PullProgress:
        return PullProgress(
            cursor=str(self.end),
            has_more=self.end != self.latest,
            progress=self.end.version_count / max(1, self.latest.version_count),
            server_time=get_current_time(),
        )


def validate_cursor(since: str | None, latest: Cursor) -> Cursor:
    """Return the cursor that `since` encodes, unless the database was restored after it."""
    start = _parse_cursor(since) if since else Cursor(latest.sync_epoch, 0, 0)
    if (
        start.sync_epoch != latest.sync_epoch
        or start.catalog_version > latest.catalog_version
        or start.consultant_version > latest.consultant_version
    ):
        raise ConflictError(
            "The database was restored after this cursor was issued; push every record again "
            "and pull without `since`",
            code="cursor_expired",
            field="since",
        )
    return start


def calculate_page_range(since: str | None, latest: Cursor, page_size: int) -> PageRange:
    start = validate_cursor(since, latest)
    catalog_version = min(latest.catalog_version, start.catalog_version + page_size)
    remaining_size = page_size - (catalog_version - start.catalog_version)
    consultant_version = min(latest.consultant_version, start.consultant_version + remaining_size)
    return PageRange(start, Cursor(latest.sync_epoch, catalog_version, consultant_version), latest)


def _parse_cursor(text: str) -> Cursor:
    match = CURSOR_PATTERN.fullmatch(text)
    if match is None:
        raise InvalidInputError("since is not a cursor from a previous pull", field="since")
    return Cursor(match[1], int(match[2]), int(match[3]))
