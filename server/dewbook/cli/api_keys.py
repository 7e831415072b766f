from argparse import Namespace

from pydantic import TypeAdapter

from dewbook.cli.commands import Subparsers, add_command, add_group
from dewbook.company import api_keys
from dewbook.core.database import begin_transaction
from dewbook.core.resources import Resources
from dewbook.core.schemas import Identifier


def register_commands(groups: Subparsers) -> None:
    group = add_group(groups, "api-key", "Manage the keys of the /company API.")
    add_command(group, "create", create_key).add_argument("name")
    add_command(group, "list", list_keys)
    add_command(group, "revoke", revoke_key).add_argument("name")


def create_key(arguments: Namespace, resources: Resources) -> None:
    """Create a key and print it. It cannot be shown again."""
    name = TypeAdapter(Identifier).validate_python(arguments.name)
    key = api_keys.generate_api_key()
    with begin_transaction(resources.engine) as session:
        api_keys.store_api_key(session, name=name, key=key)
    print(key)


def list_keys(_: Namespace, resources: Resources) -> None:
    """Print the name and creation date of each key."""
    with begin_transaction(resources.engine) as session:
        for api_key in api_keys.list_api_keys(session):
            print(f"{api_key.name}\t{api_key.created_at.date()}")


def revoke_key(arguments: Namespace, resources: Resources) -> None:
    """Delete a key. Requests that use it fail at once."""
    with begin_transaction(resources.engine) as session:
        api_keys.revoke_api_key(session, name=arguments.name)
    print(f"Revoked {arguments.name}")
