"""Checks the services, creates, migrates and seeds the dev database, and prints the logins."""

import sys
from pathlib import Path

import psycopg
from pydantic import TypeAdapter, ValidationError
from redis import RedisError

from dewbook.auth.service import find_consultant
from dewbook.core.database import begin_transaction
from dewbook.core.resources import create_resources
from dewbook_dev.accounts import SeededAccount, create_seeded_account
from dewbook_dev.api_key import DEV_API_KEY, store_dev_api_key
from dewbook_dev.databases import create_database, create_dev_settings, migrate_database

LOGINS_PATH = Path(__file__).parents[2] / "logins.json"


def main() -> None:
    try:
        settings = create_dev_settings()
        resources = create_resources(settings)
        resources.redis.ping()
        create_database(settings)
    except ValidationError as error:
        details = error.errors()[0]
        sys.exit(f"{str(details['loc'][0]).upper()} is invalid: {details['msg']}")
    except RedisError as error:
        sys.exit(f"Redis is not reachable. Start it or set REDIS_URL. ({error})")
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is not usable. Start it or set DATABASE_URL. ({cause})")
    migrate_database(settings)

    store_dev_api_key(resources)
    print(f"Company API key: {DEV_API_KEY}")
    print("Test logins:")
    for account in TypeAdapter(list[SeededAccount]).validate_json(LOGINS_PATH.read_bytes()):
        with begin_transaction(resources.engine) as session:
            if not find_consultant(session, company_account_id=account.company_account_id):
                create_seeded_account(session, account)
        print(f"  {account.company_account_id}  {account.password}  ({account.description})")


if __name__ == "__main__":
    main()
