import json
import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from types import SimpleNamespace

import pytest


class StoreRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        body = self.rfile.read(int(self.headers.get("Content-Length", 0))).decode()
        self.server.requests.append(
            SimpleNamespace(path=self.path, headers=self.headers, body=body)
        )
        status_code, payload = self.server.responses.get(self.path, (404, {}))
        self.send_response(status_code)
        self.end_headers()
        self.wfile.write(json.dumps(payload).encode())

    do_POST = do_GET  # noqa: N815


@pytest.fixture
def store_server():
    """An HTTP server that answers from `responses` by path, and records `requests`."""
    with ThreadingHTTPServer(("127.0.0.1", 0), StoreRequestHandler) as server:
        server.url = f"http://127.0.0.1:{server.server_port}"
        server.responses = {}
        server.requests = []
        threading.Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        yield server
        server.shutdown()
