from collections.abc import Iterator
from contextlib import closing, contextmanager

from celery import Celery
from celery.contrib.testing.worker import start_worker

from dewbook.core.resources import create_resources
from dewbook.core.settings import Settings
from dewbook.worker import create_worker
from dewbook_dev.capture.sms_gateway import CapturingSmsGateway
from dewbook_dev.capture.smtp_receiver import HOST, find_free_port, run_smtp_receiver
from dewbook_dev.capture.store import CaptureStore


@contextmanager
def create_capturing_worker(settings: Settings) -> Iterator[Celery]:
    """Yield the real worker, not yet started, with its mail and texts sent to `CaptureStore`."""
    port = find_free_port()
    smtp_values = {"smtp_host": HOST, "smtp_port": port, "smtp_username": None}
    with closing(create_resources(settings.model_copy(update=smtp_values))) as resources:
        store = CaptureStore(resources)
        with run_smtp_receiver(store, port):
            yield create_worker(resources, CapturingSmsGateway(store))


@contextmanager
def run_capturing_worker(settings: Settings) -> Iterator[None]:
    """Run the worker in a thread of this process, without the periodic tasks."""
    with (
        create_capturing_worker(settings) as celery_app,
        start_worker(celery_app, perform_ping_check=False, loglevel="ERROR"),
    ):
        yield
