"""Development entry of the API: python -m dev.api"""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from demitasse.app import create_app
from demitasse.serving import parse_listen_address, serve_app
from demitasse.settings import Settings
from dev.assistant import create_dev_assistant_services
from dev.environment import apply_local_defaults
from dev.fake_purchase_verifier import FAKE_PURCHASE_VERIFIERS


def create_dev_app(settings: Settings) -> FastAPI:
    """Returns the app with a stand-in for each external service."""
    app = create_app(
        settings,
        assistant_services=create_dev_assistant_services(),
        purchase_verifiers=FAKE_PURCHASE_VERIFIERS,
    )
    # Only the browser preview is subject to CORS. Other sites may not reach the local runner.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app


def main() -> None:
    host, port = parse_listen_address()
    apply_local_defaults()
    serve_app(create_dev_app(Settings()), host, port)


if __name__ == "__main__":
    main()
