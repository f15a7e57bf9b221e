"""OAuth 2.0 access tokens for a Google service account (RFC 7523)."""

from datetime import UTC, datetime, timedelta

import httpx
from jose import jwt
from pydantic import BaseModel, ConfigDict, SecretStr

from demitasse.entitlements.store_http import parse_response, send_request

ANDROID_PUBLISHER_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
JWT_BEARER_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(minutes=5)
TOKEN_EXPIRY_MARGIN = timedelta(minutes=1)


class ServiceAccountKey(BaseModel):
    """The JSON key file that Google Cloud issues."""

    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: SecretStr
    token_uri: str


class TokenResponse(BaseModel):
    access_token: str
    expires_in: int


class ServiceAccount:
    def __init__(self, key: ServiceAccountKey) -> None:
        self._key = key
        self._access_token = ""
        self._refresh_at = datetime.now(UTC)

    async def get_access_token(self) -> str:
        """Returns the cached access token, or requests a new one shortly before it expires."""
        now = datetime.now(UTC)
        if now >= self._refresh_at:
            token = await self._request_token(now)
            self._access_token = token.access_token
            self._refresh_at = now + timedelta(seconds=token.expires_in) - TOKEN_EXPIRY_MARGIN
        return self._access_token

    async def _request_token(self, now: datetime) -> TokenResponse:
        claims = {
            "iss": self._key.client_email,
            "scope": ANDROID_PUBLISHER_SCOPE,
            "aud": self._key.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        assertion = jwt.encode(claims, self._key.private_key.get_secret_value(), "RS256")
        form = {"grant_type": JWT_BEARER_GRANT_TYPE, "assertion": assertion}
        response = await send_request(httpx.Request("POST", self._key.token_uri, data=form))
        return parse_response(response, TokenResponse)
