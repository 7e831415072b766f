"""Serves the real API on a temporary database, or the fake API, until standard input closes.

The first line of output is a JSON object with the API's URL and the database's URL.
"""

import json
import socket
import sys
from argparse import ArgumentParser
from threading import Thread

import uvicorn
from fastapi import FastAPI

from dewbook_dev.databases import use_temporary_database
from dewbook_dev.fake_api.app import create_fake_app
from dewbook_dev.test_app import create_test_app


def serve_app(app: FastAPI, database_url: str | None) -> None:
    # A test that blocks its event loop would otherwise reuse a connection that was closed as idle.
    config = uvicorn.Config(
        app, log_level="warning", timeout_graceful_shutdown=1, timeout_keep_alive=3600
    )
    server = uvicorn.Server(config)

    def stop_at_end_of_input() -> None:
        sys.stdin.read()
        server.should_exit = True

    with socket.create_server(("127.0.0.1", 0)) as listener:
        api_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        print(json.dumps({"apiUrl": api_url, "databaseUrl": database_url}), flush=True)
        Thread(target=stop_at_end_of_input, daemon=True).start()
        server.run(sockets=[listener])


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("kind", choices=["real", "fake"])
    if parser.parse_args().kind == "fake":
        serve_app(create_fake_app(), None)
        return
    with use_temporary_database() as settings:
        serve_app(create_test_app(settings), str(settings.database_url))


if __name__ == "__main__":
    main()
