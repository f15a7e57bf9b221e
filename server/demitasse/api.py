"""Production entry of the API: python -m demitasse.api"""

from demitasse.app import create_app
from demitasse.serving import parse_listen_address, serve_app
from demitasse.settings import Settings


def main() -> None:
    host, port = parse_listen_address()
    settings = Settings()
    serve_app(create_app(settings), host, port)


if __name__ == "__main__":
    main()
