import pytest
from fastapi import Request

from demitasse.installs.identity import get_address_id


@pytest.mark.parametrize(
    "authorization", ["", "Basic abc", "Bearer short", "Bearer " + "a" * 129, "Bearer " + "!" * 40]
)
async def test_malformed_token_is_unauthorized(client, authorization):
    response = await client.post("/runs/1/cancel", headers={"Authorization": authorization})

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_equal"),
    [
        ("192.0.2.1", "192.0.2.2", False),
        ("192.0.2.1", "::ffff:192.0.2.1", True),
        ("2001:db8::1", "2001:db8::2", True),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", False),
    ],
)
async def test_address_id_identifies_an_ipv4_address_or_ipv6_network(
    first_host, second_host, expected_equal
):
    first_id = await get_address_id(Request({"type": "http", "client": (first_host, 1)}))
    second_id = await get_address_id(Request({"type": "http", "client": (second_host, 1)}))

    assert (first_id == second_id) is expected_equal
