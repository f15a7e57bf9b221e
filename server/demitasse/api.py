"""Production entry of the API: python -m demitasse.api"""

import asyncio
import sys

from demitasse.app import create_app
from demitasse.assistant.services import create_assistant_services
from demitasse.entitlements.stores import create_store_verifiers
from demitasse.errors import ConfigurationError
from demitasse.redis_persistence import require_non_persistent_redis
from demitasse.serving import parse_listen_address, serve_app
from demitasse.settings import Settings


def main() -> None:
    host, port = parse_listen_address()
    settings = Settings()
    try:
        asyncio.run(require_non_persistent_redis(settings.redis_url))
    except ConfigurationError as error:
        sys.exit(str(error))
    app = create_app(
        settings,
        assistant_services=create_assistant_services(),
        purchase_verifiers=create_store_verifiers(),
    )
    serve_app(app, host, port)


if __name__ == "__main__":
    main()
