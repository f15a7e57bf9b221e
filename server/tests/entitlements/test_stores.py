import json

import pytest
from cryptography.hazmat.primitives.serialization import Encoding
from pydantic import ValidationError

from demitasse.entitlements.errors import InvalidReceiptError
from demitasse.entitlements.stores import create_store_verifiers
from tests.entitlements.apple_signer import AppleSigner, serialize_private_key


@pytest.fixture(autouse=True)
def store_environment(monkeypatch, tmp_path, store_server):
    signer = AppleSigner()
    private_key = serialize_private_key(signer.leaf_key)
    account = {
        "client_email": "verifier@example.com",
        "private_key": private_key,
        "token_uri": store_server.url,
    }
    (tmp_path / "root.cer").write_bytes(signer.root.public_bytes(Encoding.DER))
    (tmp_path / "key.p8").write_text(private_key)
    (tmp_path / "account.json").write_text(json.dumps(account))
    variables = {
        "APPLE_BUNDLE_ID": "com.example.app",
        "APPLE_ROOT_CERTIFICATE_FILE": tmp_path / "root.cer",
        "APPLE_ISSUER_ID": "issuer-id",
        "APPLE_KEY_ID": "key-id",
        "APPLE_PRIVATE_KEY_FILE": tmp_path / "key.p8",
        "GOOGLE_PACKAGE_NAME": "com.example.app",
        "GOOGLE_SERVICE_ACCOUNT_FILE": tmp_path / "account.json",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, str(value))


@pytest.mark.parametrize("store", ["apple", "google"])
async def test_production_rejects_a_fake_receipt(store):
    verifier = create_store_verifiers()[store]

    with pytest.raises(InvalidReceiptError):
        await verifier.verify_receipt("fake/demitasse.lifetime/1/1700000000")


def test_missing_setting_is_named(monkeypatch):
    monkeypatch.delenv("APPLE_KEY_ID")

    with pytest.raises(ValidationError, match="apple_key_id"):
        create_store_verifiers()


def test_disabled_store_needs_no_settings(monkeypatch):
    monkeypatch.delenv("APPLE_KEY_ID")
    monkeypatch.setenv("APPLE_ENABLED", "false")

    assert list(create_store_verifiers()) == ["google"]


def test_sandbox_is_not_accepted_by_default():
    assert list(create_store_verifiers()["apple"].api_urls) == ["Production"]


def test_sandbox_is_accepted_when_configured(monkeypatch):
    monkeypatch.setenv("APPLE_ACCEPT_SANDBOX", "true")

    assert list(create_store_verifiers()["apple"].api_urls) == ["Production", "Sandbox"]
