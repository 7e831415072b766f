from argparse import Namespace
from pathlib import Path

from dewbook.cli.commands import Subparsers, add_command, add_group
from dewbook.core.database import begin_transaction
from dewbook.core.errors import InvalidInputError
from dewbook.core.resources import Resources
from dewbook.invoices.schemas import InvoiceTerms
from dewbook.invoices.terms import load_terms, save_terms


def register_commands(groups: Subparsers) -> None:
    group = add_group(groups, "invoice-terms", "Manage the terms that invoices print.")
    add_command(group, "set", set_terms).add_argument("path", type=Path)
    add_command(group, "show", show_terms)
    add_command(group, "clear", clear_terms)


def set_terms(arguments: Namespace, resources: Resources) -> None:
    """Replace the terms with the content of a UTF-8 text file."""
    try:
        terms = InvoiceTerms(text=arguments.path.read_text(encoding="utf-8-sig"))
    except (OSError, UnicodeDecodeError) as error:
        raise InvalidInputError(
            f"{arguments.path} is not a readable UTF-8 file: {error}"
        ) from error
    with begin_transaction(resources.engine) as session:
        save_terms(session, terms=terms)
    print("Saved the terms. Each phone receives them in its next sync.")


def show_terms(_: Namespace, resources: Resources) -> None:
    """Print the current terms."""
    with begin_transaction(resources.engine) as session:
        print(load_terms(session).text)


def clear_terms(_: Namespace, resources: Resources) -> None:
    """Remove the terms. Invoices keep the cancellation notice."""
    with begin_transaction(resources.engine) as session:
        save_terms(session, terms=InvoiceTerms(text=""))
    print("Removed the terms")
