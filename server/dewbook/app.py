"""The API. Run it with `uvicorn --factory dewbook.app:create_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from dewbook.auth.router import router as auth_router
from dewbook.company.router import router as company_router
from dewbook.core.access_log import install_access_log_filter
from dewbook.core.body_limit import BodyLimitMiddleware
from dewbook.core.cache_control import NoStoreMiddleware
from dewbook.core.celery_app import create_celery_app
from dewbook.core.error_handlers import register_error_handlers
from dewbook.core.errors import ERROR_RESPONSES
from dewbook.core.resources import create_resources
from dewbook.core.settings import Settings
from dewbook.delivery_orders.router import router as delivery_orders_router
from dewbook.events.broker import run_event_broker
from dewbook.events.router import router as events_router
from dewbook.health.router import router as health_router
from dewbook.imports.router import router as imports_router
from dewbook.inventory.router import router as inventory_router
from dewbook.invoices.router import router as invoices_router
from dewbook.messages.router import router as messages_router
from dewbook.messages.unsubscribe_router import router as unsubscribe_router
from dewbook.outbound.kannel import create_kannel_gateway
from dewbook.outbound.sms import SmsGateway
from dewbook.sync.router import router as sync_router

ROUTERS = [
    health_router,
    auth_router,
    sync_router,
    imports_router,
    events_router,
    company_router,
    messages_router,
    unsubscribe_router,
    inventory_router,
    invoices_router,
    delivery_orders_router,
]


def create_routes() -> FastAPI:
    """Return the routes without resources, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Dewbook API",
        version="0.1.0",
        lifespan=lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings | None = None, sms_gateway: SmsGateway | None = None) -> FastAPI:
    settings = settings or Settings()
    install_access_log_filter()
    app = create_routes()
    app.state.resources = create_resources(settings)
    app.state.celery_app = create_celery_app(settings)
    app.state.sms_gateway = sms_gateway or create_kannel_gateway(settings)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    if settings.cors_origin_regex:
        app.add_middleware(
            CORSMiddleware,
            allow_origin_regex=settings.cors_origin_regex,
            allow_methods=["*"],
            allow_headers=["*"],
        )
    return app


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    # Otherwise each full garbage collection scans every imported module, and stalls all requests.
    gc.freeze()
    async with run_event_broker(app.state.resources.settings) as event_broker:
        app.state.event_broker = event_broker
        yield
    app.state.celery_app.close()
    app.state.resources.close()
