"""Prints the OpenAPI document: `python -m dewbook.openapi`."""

import json

from dewbook.app import create_routes
from dewbook.core.limits import export_limits

if __name__ == "__main__":
    print(json.dumps(create_routes().openapi() | {"x-limits": export_limits()}, indent=2))
