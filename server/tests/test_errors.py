from demitasse.body_limit import MAX_BODY_BYTES
from tests.fixtures.api import JSON_HEADERS


async def test_unknown_path_has_the_error_schema(client):
    response = await client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_malformed_json_is_an_invalid_request(client):
    response = await client.post("/runs", content=b"{", headers=JSON_HEADERS)

    assert response.status_code == 422
    assert response.json() == {"code": "invalid_request", "message": "body: JSON decode error"}


async def test_oversized_body_is_rejected(client):
    response = await client.post("/runs", content=b" " * (MAX_BODY_BYTES + 1), headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_oversized_chunked_body_is_rejected(client):
    async def generate_chunks():
        for _ in range(3):
            yield b" " * (MAX_BODY_BYTES // 2)

    response = await client.post("/runs", content=generate_chunks(), headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
