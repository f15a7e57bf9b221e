import argparse

import uvicorn
from fastapi import FastAPI

from demitasse.logs import configure_logging

# Longer than a compilation and a run, so that open event streams reach `done`.
SHUTDOWN_TIMEOUT_SECONDS = 30


def parse_listen_address() -> tuple[str, int]:
    parser = argparse.ArgumentParser(description="Serves the Demitasse API.")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()
    return arguments.host, arguments.port


def serve_app(app: FastAPI, host: str, port: int) -> None:
    configure_logging()
    uvicorn.run(
        app,
        host=host,
        port=port,
        log_config=None,
        access_log=False,
        server_header=False,
        # Longer than the idle timeout of common proxies, which otherwise reuse a closed connection.
        timeout_keep_alive=75,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
