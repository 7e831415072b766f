from datetime import datetime

from sqlmodel import Session, select

from dewbook.sync.models import ServerState


def lock_server_state(session: Session) -> ServerState:
    """The lock lasts until the commit, so catalog versions become visible in ascending order."""
    return session.exec(select(ServerState).with_for_update()).one()


def get_restore_time(session: Session) -> datetime | None:
    return session.exec(select(ServerState.restored_at)).one()
