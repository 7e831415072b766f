"""The `/company` API. Every router that is listed here requires an API key."""

from fastapi import APIRouter, Depends

from dewbook.company import (
    catalog_routes,
    consultant_routes,
    delivery_routes,
    invoice_terms_routes,
    record_routes,
)
from dewbook.company.dependencies import require_api_key

COMPANY_ROUTERS = [
    consultant_routes.router,
    catalog_routes.router,
    record_routes.router,
    delivery_routes.router,
    invoice_terms_routes.router,
]

router = APIRouter(prefix="/company", tags=["company"], dependencies=[Depends(require_api_key)])
for company_router in COMPANY_ROUTERS:
    router.include_router(company_router)
