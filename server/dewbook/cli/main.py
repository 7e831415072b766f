"""The operator CLI: `python -m dewbook.cli`. It reads the same settings as the API."""

import sys
from argparse import ArgumentParser
from collections.abc import Sequence
from contextlib import closing

from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError

from dewbook.cli import accounts, api_keys, catalog, invoice_terms, sync_epoch
from dewbook.cli.commands import CommandHandler
from dewbook.core.errors import ApiError, convert_validation_errors
from dewbook.core.resources import create_resources
from dewbook.core.settings import Settings

COMMAND_GROUPS = [
    accounts.register_commands,
    api_keys.register_commands,
    catalog.register_commands,
    invoice_terms.register_commands,
    sync_epoch.register_commands,
]


def run_cli(argv: Sequence[str], settings: Settings | None = None) -> int:
    """Run one command and return the exit status."""
    parser = ArgumentParser(prog="python -m dewbook.cli", description="Operate a Dewbook server.")
    groups = parser.add_subparsers(required=True)
    for register_commands in COMMAND_GROUPS:
        register_commands(groups)
    arguments = parser.parse_args(argv)
    handler: CommandHandler = arguments.handler
    try:
        with closing(create_resources(settings or Settings())) as resources:
            handler(arguments, resources)
    except ValidationError as error:
        return _report_error(convert_validation_errors(error.errors()).body.format_text())
    except ApiError as error:
        return _report_error(error.body.message)
    except (OperationalError, ProgrammingError) as error:
        cause = str(error.orig).splitlines()[0]
        return _report_error(f"The database at DATABASE_URL is unreachable or unmigrated: {cause}")
    return 0


def _report_error(message: str) -> int:
    print(f"error: {message}", file=sys.stderr)
    return 1
