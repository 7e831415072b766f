"""The Celery worker. `python -m dewbook.worker` takes the options of `celery worker`."""

import sys

from celery import Celery

from dewbook.auth.tasks import register_auth_tasks
from dewbook.core.celery_app import create_celery_app
from dewbook.core.resources import Resources, create_resources
from dewbook.core.settings import Settings


def create_worker(resources: Resources) -> Celery:
    celery_app = create_celery_app(resources.settings)
    register_auth_tasks(celery_app, resources)
    return celery_app


if __name__ == "__main__":
    create_worker(create_resources(Settings())).worker_main(["worker", *sys.argv[1:]])
