"""Verification of the App Store's JWS payloads."""

from base64 import b64decode
from datetime import datetime
from typing import TypeVar

from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from cryptography.x509 import verification
from jose import JOSEError, jws
from pydantic import BaseModel, Field

from demitasse.entitlements.apple.payloads import SignedPayload
from demitasse.entitlements.errors import InvalidReceiptError

# Apple's root signs many kinds of certificate. These extensions mark the App Store's own.
RECEIPT_SIGNER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
WWDR_INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

SignedPayloadT = TypeVar("SignedPayloadT", bound=SignedPayload)


class JwsHeader(BaseModel):
    x5c: list[str] = Field(min_length=3, max_length=3)


def verify_signed_payload(
    token: str, payload_type: type[SignedPayloadT], root_certificate: x509.Certificate
) -> SignedPayloadT:
    """Returns the payload of `token` if its ES256 signature chains to `root_certificate`."""
    try:
        header = JwsHeader.model_validate(jws.get_unverified_header(token))
        # The third certificate is the sender's copy of the root, which is untrusted.
        leaf, intermediate = (
            x509.load_der_x509_certificate(b64decode(encoded)) for encoded in header.x5c[:2]
        )
        payload = payload_type.model_validate_json(jws.get_unverified_claims(token))
        verify_certificate_chain(leaf, intermediate, root_certificate, payload.signed_date)
        public_key = leaf.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        jws.verify(token, public_key, algorithms=["ES256"])
    except (JOSEError, ValueError, x509.InvalidVersion, verification.VerificationError) as error:
        raise InvalidReceiptError(
            f"receipt is not a payload signed by the App Store ({type(error).__name__})"
        ) from error
    return payload


def verify_certificate_chain(
    leaf: x509.Certificate,
    intermediate: x509.Certificate,
    root_certificate: x509.Certificate,
    signed_at: datetime,
) -> None:
    """Validates at `signed_at`, since a lifetime receipt outlives its signing certificate."""
    verifier = (
        verification.PolicyBuilder()
        .store(verification.Store([root_certificate]))
        .time(signed_at)
        .extension_policies(
            ca_policy=verification.ExtensionPolicy.webpki_defaults_ca(),
            # The default policy is for TLS certificates, which the leaf is not.
            ee_policy=verification.ExtensionPolicy.permit_all(),
        )
        .build_client_verifier()
    )
    if verifier.verify(leaf, [intermediate]).chain != [leaf, intermediate, root_certificate]:
        raise InvalidReceiptError("x5c is not a chain of leaf, intermediate and root")
    require_extension(leaf, RECEIPT_SIGNER_OID)
    require_extension(intermediate, WWDR_INTERMEDIATE_OID)


def require_extension(certificate: x509.Certificate, oid: x509.ObjectIdentifier) -> None:
    if all(extension.oid != oid for extension in certificate.extensions):
        raise InvalidReceiptError(f"certificate lacks the marker extension {oid.dotted_string}")
