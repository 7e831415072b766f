"""The real API with dev settings: `uvicorn --factory dewbook_dev.api:create_dev_app`."""

from fastapi import FastAPI

from dewbook_dev.capture.api import create_capturing_app
from dewbook_dev.databases import create_dev_settings


def create_dev_app() -> FastAPI:
    return create_capturing_app(create_dev_settings())
