"""The `/company` API key of the dev database and of test databases."""

import json
from pathlib import Path

from dewbook.company.api_keys import find_api_key, store_api_key
from dewbook.core.database import begin_transaction
from dewbook.core.resources import Resources

DEV_API_KEY: str = json.loads((Path(__file__).parents[2] / "companyApiKey.json").read_text())[
    "apiKey"
]


def store_dev_api_key(resources: Resources) -> None:
    with begin_transaction(resources.engine) as session:
        if find_api_key(session, key=DEV_API_KEY) is None:
            store_api_key(session, name="development", key=DEV_API_KEY)
