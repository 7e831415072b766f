from datetime import timedelta

from celery import Celery

from dewbook.auth.service import delete_expired_sessions
from dewbook.core.database import begin_transaction
from dewbook.core.resources import Resources


def register_auth_tasks(celery_app: Celery, resources: Resources) -> None:
    @celery_app.task(name="auth.purge_sessions", shared=False)
    def purge_sessions() -> None:
        with begin_transaction(resources.engine) as session:
            delete_expired_sessions(session)

    celery_app.add_periodic_task(timedelta(hours=6).total_seconds(), purge_sessions.s())
