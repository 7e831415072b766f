import sys
from argparse import Namespace
from pathlib import Path

from dewbook.cli.commands import Subparsers, add_command, add_group
from dewbook.core.database import begin_transaction
from dewbook.core.errors import InvalidInputError
from dewbook.core.limits import MAX_IMPORT_BYTES
from dewbook.core.resources import Resources
from dewbook.imports.catalog import import_catalog, read_catalog
from dewbook.imports.schemas import ProblemCode

PROBLEM_MESSAGES: dict[ProblemCode, str] = {
    "missing_value": "{field} is empty",
    "too_long": "{field} {value!r} exceeds its maximum length",
    "extra_cells": "{value!r} has no header; quote a value that contains the delimiter",
    "formula_error": "{field} contains the formula error {value}",
    "invalid_value": "{field} {value!r} is invalid",
    "out_of_range": "{field} {value!r} exceeds its maximum",
    "ambiguous_number": "{field} {value!r} is ambiguous; write it with two decimals",
    "rounded_number": "{field} {value!r} has lost digits; format the column as text",
    "conflicting_row": "{field} {value!r} has different values in an earlier row",
}


def register_commands(groups: Subparsers) -> None:
    group = add_group(groups, "catalog", "Manage the product catalog.")
    parser = add_command(group, "import", import_products)
    parser.add_argument("file", type=Path)
    parser.add_argument(
        "--dry-run", action="store_true", help="print each product as JSON and store nothing"
    )


def import_products(arguments: Namespace, resources: Resources) -> None:
    """Add or update the products of a CSV or .xlsx file. An invalid row cancels the import."""
    spreadsheet = read_catalog(_read_file(arguments.file))
    for header in spreadsheet.ignored_headers:
        print(f"warning: ignoring the column {header!r}", file=sys.stderr)
    for problem in spreadsheet.problems:
        message = PROBLEM_MESSAGES[problem.code].format(field=problem.field, value=problem.value)
        print(f"row {problem.row_number}: {message}", file=sys.stderr)
    if arguments.dry_run:
        for product in spreadsheet.products:
            print(product.model_dump_json())
    if spreadsheet.problems:
        raise InvalidInputError(f"Nothing was imported; invalid rows: {len(spreadsheet.problems)}")
    if not arguments.dry_run:
        with begin_transaction(resources.engine) as session:
            changed_count = import_catalog(session, spreadsheet=spreadsheet)
        print(f"Added or changed {changed_count} of {len(spreadsheet.products)} products")


def _read_file(path: Path) -> bytes:
    """Read at most one byte past the size limit, which is enough for the refusal."""
    try:
        with path.open("rb") as file:
            return file.read(MAX_IMPORT_BYTES + 1)
    except OSError as error:
        raise InvalidInputError(f"Cannot read {path}: {error.strerror}") from error
