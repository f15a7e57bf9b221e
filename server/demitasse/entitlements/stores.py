"""Builds the production verifiers from environment variables."""

from cryptography import x509
from pydantic import FilePath
from pydantic_settings import BaseSettings, SettingsConfigDict

from demitasse.entitlements.apple.verifier import (
    PRODUCTION_API_URL,
    SANDBOX_API_URL,
    AppleVerifier,
)
from demitasse.entitlements.google.service_account import ServiceAccount, ServiceAccountKey
from demitasse.entitlements.google.verifier import GoogleVerifier
from demitasse.entitlements.verifier import PurchaseVerifier, PurchaseVerifiers, Store


class StoreSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    apple_enabled: bool = True
    google_enabled: bool = True


class AppleSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    apple_bundle_id: str
    apple_root_certificate_file: FilePath
    apple_issuer_id: str
    apple_key_id: str
    apple_private_key_file: FilePath
    apple_accept_sandbox: bool = False


class GoogleSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    google_package_name: str
    google_service_account_file: FilePath
    google_accept_test_purchases: bool = False


def create_store_verifiers() -> PurchaseVerifiers:
    """Raises a ValidationError that names each missing setting of an enabled store."""
    settings = StoreSettings()
    verifiers: dict[Store, PurchaseVerifier] = {}
    if settings.apple_enabled:
        verifiers["apple"] = create_apple_verifier(AppleSettings())
    if settings.google_enabled:
        verifiers["google"] = create_google_verifier(GoogleSettings())
    return verifiers


def create_apple_verifier(settings: AppleSettings) -> AppleVerifier:
    api_urls = {"Production": PRODUCTION_API_URL}
    if settings.apple_accept_sandbox:
        api_urls["Sandbox"] = SANDBOX_API_URL
    return AppleVerifier(
        bundle_id=settings.apple_bundle_id,
        root_certificate=x509.load_der_x509_certificate(
            settings.apple_root_certificate_file.read_bytes()
        ),
        issuer_id=settings.apple_issuer_id,
        key_id=settings.apple_key_id,
        private_key_pem=settings.apple_private_key_file.read_text(),
        api_urls=api_urls,
    )


def create_google_verifier(settings: GoogleSettings) -> GoogleVerifier:
    key = ServiceAccountKey.model_validate_json(settings.google_service_account_file.read_bytes())
    return GoogleVerifier(
        package_name=settings.google_package_name,
        service_account=ServiceAccount(key),
        accepts_test_purchases=settings.google_accept_test_purchases,
    )
