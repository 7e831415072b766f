import sys
from argparse import Namespace
from getpass import getpass

from pydantic import TypeAdapter

from dewbook.auth.accounts import require_consultant
from dewbook.auth.schemas import CompanyAccountId
from dewbook.auth.service import find_consultant
from dewbook.cli.commands import Subparsers, add_command, add_group
from dewbook.company.consultants import save_consultant
from dewbook.company.schemas import ConsultantInput
from dewbook.core.database import begin_transaction
from dewbook.core.errors import ConflictError, InvalidInputError
from dewbook.core.resources import Resources


def register_commands(groups: Subparsers) -> None:
    group = add_group(groups, "account", "Manage consultants' accounts.")
    create_parser = add_command(group, "create", create_account)
    create_parser.add_argument("--name", required=True)
    create_parser.add_argument("--email")
    for parser in (
        create_parser,
        add_command(group, "set-password", set_password),
        add_command(group, "deactivate", deactivate_account),
        add_command(group, "activate", activate_account),
    ):
        parser.add_argument("account_id", type=_parse_account_id)


def create_account(arguments: Namespace, resources: Resources) -> None:
    """Create an account. The password is read from a prompt or from standard input."""
    with begin_transaction(resources.engine) as session:
        if find_consultant(session, company_account_id=arguments.account_id):
            raise ConflictError(f"Account {arguments.account_id} exists")
    values = ConsultantInput(
        display_name=arguments.name, email=arguments.email, password=_read_password()
    )
    save_consultant(resources.engine, company_account_id=arguments.account_id, values=values)
    print(f"Created {arguments.account_id}")


def set_password(arguments: Namespace, resources: Resources) -> None:
    """Change the password, which revokes the tokens of every device."""
    _update_account(resources, arguments.account_id, ConsultantInput(password=_read_password()))
    print(f"Set the password of {arguments.account_id}")


def deactivate_account(arguments: Namespace, resources: Resources) -> None:
    """Block sign-in and revoke the tokens of every device. The records are kept."""
    _update_account(resources, arguments.account_id, ConsultantInput(is_active=False))
    print(f"Deactivated {arguments.account_id}")


def activate_account(arguments: Namespace, resources: Resources) -> None:
    """Allow a deactivated account to sign in again."""
    _update_account(resources, arguments.account_id, ConsultantInput(is_active=True))
    print(f"Activated {arguments.account_id}")


def _update_account(resources: Resources, account_id: str, values: ConsultantInput) -> None:
    with begin_transaction(resources.engine) as session:
        require_consultant(session, company_account_id=account_id)
    save_consultant(resources.engine, company_account_id=account_id, values=values)


def _parse_account_id(text: str) -> str:
    return TypeAdapter(CompanyAccountId).validate_python(text)


def _read_password() -> str:
    """The password is never an argument, which the process list and shell history would show."""
    if not sys.stdin.isatty():
        return sys.stdin.readline().rstrip("\r\n")
    password = getpass("Password: ")
    if password != getpass("Repeat the password: "):
        raise InvalidInputError("The two passwords differ")
    return password
