from celery import Celery

from dewbook.core.settings import Settings


def create_celery_app(settings: Settings) -> Celery:
    """Return a Celery application that is connected to the broker and has no tasks yet."""
    celery_app = Celery("dewbook", broker=str(settings.redis_url), set_as_current=False)
    celery_app.conf.update(
        broker_transport_options={"global_keyprefix": f"{settings.redis_key_prefix}:celery:"},
        broker_connection_retry_on_startup=True,
        task_ignore_result=True,
    )
    return celery_app
