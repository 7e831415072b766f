"""An in-memory fake of the API. It shares the server's schemas and merge rules."""

from fastapi import FastAPI

from dewbook.core.error_handlers import register_error_handlers
from dewbook_dev.fake_api import (
    auth_routes,
    delivery_routes,
    invoice_routes,
    message_routes,
    shipment_routes,
    sync_routes,
)
from dewbook_dev.fake_api.state import FakeState

ROUTERS = [
    auth_routes.router,
    delivery_routes.router,
    invoice_routes.router,
    shipment_routes.router,
    sync_routes.router,
    message_routes.router,
]


def create_fake_app() -> FastAPI:
    app = FastAPI()
    app.state.fake_state = FakeState()
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
