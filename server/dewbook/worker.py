"""The Celery worker. `python -m dewbook.worker` takes the options of `celery worker`."""

import sys

from celery import Celery

from dewbook.auth.tasks import register_auth_tasks
from dewbook.core.celery_app import create_celery_app
from dewbook.core.resources import Resources, create_resources
from dewbook.core.settings import Settings
from dewbook.invoices.message_kind import INVOICE_EMAIL
from dewbook.messages.service import GROUP_MESSAGE
from dewbook.outbound.dispatcher import Dispatcher
from dewbook.outbound.kannel import create_kannel_gateway
from dewbook.outbound.kinds import MessageKind
from dewbook.outbound.sms import SmsGateway
from dewbook.outbound.tasks import register_outbound_tasks

MESSAGE_KINDS: list[MessageKind] = [GROUP_MESSAGE, INVOICE_EMAIL]


def create_worker(resources: Resources, sms_gateway: SmsGateway | None = None) -> Celery:
    celery_app = create_celery_app(resources.settings)
    register_auth_tasks(celery_app, resources)
    sms_gateway = sms_gateway or create_kannel_gateway(resources.settings)
    dispatcher = Dispatcher(resources, sms_gateway, MESSAGE_KINDS)
    register_outbound_tasks(celery_app, resources.settings, dispatcher)
    return celery_app


if __name__ == "__main__":
    create_worker(create_resources(Settings())).worker_main(["worker", *sys.argv[1:]])
