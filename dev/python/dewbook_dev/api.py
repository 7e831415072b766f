"""The real API and the company tool: `uvicorn --factory dewbook_dev.api:create_dev_app`."""

from fastapi import FastAPI

from dewbook_dev.capture.api import create_capturing_app
from dewbook_dev.company_tool.app import mount_company_tool
from dewbook_dev.databases import create_dev_settings


def create_dev_app() -> FastAPI:
    app = create_capturing_app(create_dev_settings())
    mount_company_tool(app)
    return app
