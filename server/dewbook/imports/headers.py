"""Infers each column's field from its header."""

import re
import unicodedata
from collections.abc import Mapping, Sequence

IGNORED = "ignored"
# A unit or remark in brackets, and the number of a repeated column such as "Phone 2".
HEADER_SUFFIXES = re.compile(r"\(.*?\)|\[.*?\]|\d+")
MAX_HEADER_LENGTH = 100


def normalize_header(header: str) -> str:
    """Reduce "E-mail Address (home)" to "emailaddress"."""
    text = unicodedata.normalize("NFKD", header[:MAX_HEADER_LENGTH]).casefold()
    return "".join(filter(str.isalpha, HEADER_SUFFIXES.sub("", text.replace("#", "number"))))


class HeaderAliases:
    """The known headers of each field, comma-separated, with the most specific one first."""

    def __init__(self, headers_by_field: Mapping[str, str], repeatable_fields: Sequence[str] = ()):
        self.headers_by_field = headers_by_field
        self._repeatable_fields = repeatable_fields
        self._matches = {
            normalize_header(header): (rank, field)
            for field, headers in headers_by_field.items()
            for rank, header in enumerate(headers.split(","))
        }

    def infer_fields(self, headers: Sequence[str]) -> list[str]:
        """Return one field for each of `headers`. The best header of a single field wins."""
        ranked_columns = sorted(
            (*match, index)
            for index, header in enumerate(headers)
            if (match := self._matches.get(normalize_header(header)))
        )
        fields = [IGNORED] * len(headers)
        for _, field, index in ranked_columns:
            if field in self._repeatable_fields or field not in fields:
                fields[index] = field
        return fields

    def count_matches(self, headers: Sequence[str]) -> int:
        return len(set(self.infer_fields(headers)) - {IGNORED})
