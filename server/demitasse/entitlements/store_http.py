"""HTTP helpers that the App Store and Google Play clients share."""

import asyncio
from typing import TypeVar

import httpx
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from demitasse.entitlements.errors import InvalidReceiptError, StoreUnavailableError

STORE_TIMEOUT_SECONDS = 5

# Both stores return one of these for a malformed, unknown or long-expired purchase.
UNKNOWN_PURCHASE_STATUS_CODES = (400, 404, 410)


class StorePayload(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


PayloadT = TypeVar("PayloadT", bound=BaseModel)


async def send_request(request: httpx.Request) -> httpx.Response:
    try:
        async with asyncio.timeout(STORE_TIMEOUT_SECONDS), httpx.AsyncClient() as client:
            return await client.send(request)
    except (httpx.HTTPError, TimeoutError) as error:
        raise StoreUnavailableError(f"store request failed with {type(error).__name__}") from error


def parse_response(response: httpx.Response, payload_type: type[PayloadT]) -> PayloadT:
    if not response.is_success:
        raise StoreUnavailableError(f"store returned HTTP {response.status_code}")
    try:
        return payload_type.model_validate_json(response.content)
    except ValidationError as error:
        raise StoreUnavailableError(f"store returned an invalid {payload_type.__name__}") from error


async def fetch_purchase_payload(
    url: str, bearer_token: str, payload_type: type[PayloadT]
) -> PayloadT:
    request = httpx.Request("GET", url, headers={"Authorization": f"Bearer {bearer_token}"})
    response = await send_request(request)
    if response.status_code in UNKNOWN_PURCHASE_STATUS_CODES:
        raise InvalidReceiptError(f"store has no such purchase (HTTP {response.status_code})")
    return parse_response(response, payload_type)
