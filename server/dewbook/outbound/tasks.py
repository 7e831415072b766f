from celery import Celery

from dewbook.core.settings import Settings
from dewbook.outbound.dispatcher import Dispatcher

DELIVERY_TASK_NAME = "outbound.deliver_messages"
# Bounds the duration of one task, which a stopping worker waits for.
MAX_STEP_COUNT = 20


def register_outbound_tasks(celery_app: Celery, settings: Settings, dispatcher: Dispatcher) -> None:
    @celery_app.task(name=DELIVERY_TASK_NAME, shared=False)
    def deliver_messages() -> None:
        for _ in range(MAX_STEP_COUNT):
            if not dispatcher.process_next_message():
                return
        deliver_messages.delay()

    @celery_app.task(name="outbound.cancel_messages_to_deleted_customers", shared=False)
    def cancel_messages_to_deleted_customers() -> None:
        dispatcher.cancel_messages_to_deleted_customers()

    # Picks up retries, and the messages whose task Redis lost.
    celery_app.add_periodic_task(settings.outbound_poll_seconds, deliver_messages.s())
    celery_app.add_periodic_task(
        settings.outbound_poll_seconds, cancel_messages_to_deleted_customers.s()
    )
