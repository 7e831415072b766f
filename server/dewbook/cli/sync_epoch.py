from argparse import Namespace
from uuid import uuid4

from dewbook.cli.commands import Subparsers, add_command, add_group
from dewbook.core.change_events import BROADCAST_TOPIC, mark_changed
from dewbook.core.clock import get_current_time
from dewbook.core.database import begin_transaction
from dewbook.core.resources import Resources
from dewbook.sync.server_state import lock_server_state


def register_commands(groups: Subparsers) -> None:
    group = add_group(groups, "sync-epoch", "Recover after a database restore.")
    add_command(group, "replace", replace_sync_epoch)


def replace_sync_epoch(_: Namespace, resources: Resources) -> None:
    """Expire every cursor, so that each phone uploads what the backup lacks."""
    with begin_transaction(resources.engine) as session:
        state = lock_server_state(session)
        state.sync_epoch = str(uuid4())
        state.restored_at = get_current_time()
        mark_changed(session, BROADCAST_TOPIC)
    print(f"The sync epoch is now {state.sync_epoch}")
