"""Serves the real API or the fake API until standard input closes.

The real API gets a temporary database, a Celery worker and an SMTP receiver.
The first line of output is a JSON object with the API's URL and the database's URL.
"""

import json
import socket
import sys
from argparse import ArgumentParser
from threading import Thread

import uvicorn
from fastapi import FastAPI
from pydantic import HttpUrl

from dewbook_dev.capture.worker import run_capturing_worker
from dewbook_dev.databases import use_temporary_database
from dewbook_dev.fake_api.app import create_fake_app
from dewbook_dev.test_app import create_test_app


def get_url(listener: socket.socket) -> str:
    return f"http://127.0.0.1:{listener.getsockname()[1]}"


def serve_app(app: FastAPI, listener: socket.socket, database_url: str | None) -> None:
    # A test that blocks its event loop would otherwise reuse a connection that was closed as idle.
    config = uvicorn.Config(
        app, log_level="warning", timeout_graceful_shutdown=1, timeout_keep_alive=3600
    )
    server = uvicorn.Server(config)

    def stop_at_end_of_input() -> None:
        sys.stdin.read()
        server.should_exit = True

    print(json.dumps({"apiUrl": get_url(listener), "databaseUrl": database_url}), flush=True)
    Thread(target=stop_at_end_of_input, daemon=True).start()
    server.run(sockets=[listener])


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("kind", choices=["real", "fake"])
    with socket.create_server(("127.0.0.1", 0)) as listener:
        if parser.parse_args().kind == "fake":
            serve_app(create_fake_app(), listener, None)
            return
        with use_temporary_database() as settings, run_capturing_worker(settings):
            api_settings = settings.model_copy(update={"public_url": HttpUrl(get_url(listener))})
            serve_app(create_test_app(api_settings), listener, str(settings.database_url))


if __name__ == "__main__":
    main()
