"""A certificate chain shaped like the App Store's, which signs payloads."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from jose import jws

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
NOT_BEFORE = datetime(2020, 1, 1, tzinfo=UTC)
ASN1_NULL = b"\x05\x00"


def serialize_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM,
        serialization.PrivateFormat.PKCS8,
        serialization.NoEncryption(),
    ).decode()


def create_certificate(name, key, issuer_name, issuer_key, *, is_ca, oid=None, not_after=None):
    key_usage = x509.KeyUsage(
        digital_signature=not is_ca,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_ca,
        crl_sign=is_ca,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(NOT_BEFORE)
        .not_valid_after(not_after or datetime.now(UTC) + timedelta(days=365))
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
    )
    if oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), ASN1_NULL)
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA384())


class AppleSigner:
    def __init__(
        self,
        root_key=None,
        leaf_oid=LEAF_OID,
        intermediate_oid=INTERMEDIATE_OID,
        is_intermediate_ca=True,
        leaf_not_after=None,
    ):
        self.root_key = root_key or ec.generate_private_key(ec.SECP384R1())
        intermediate_key = ec.generate_private_key(ec.SECP384R1())
        self.leaf_key = ec.generate_private_key(ec.SECP256R1())
        self.root = create_certificate("Root", self.root_key, "Root", self.root_key, is_ca=True)
        intermediate = create_certificate(
            "WWDR",
            intermediate_key,
            "Root",
            self.root_key,
            is_ca=is_intermediate_ca,
            oid=intermediate_oid,
        )
        leaf = create_certificate(
            "Leaf",
            self.leaf_key,
            "WWDR",
            intermediate_key,
            is_ca=False,
            oid=leaf_oid,
            not_after=leaf_not_after,
        )
        self.x5c = [
            b64encode(certificate.public_bytes(serialization.Encoding.DER)).decode()
            for certificate in (leaf, intermediate, self.root)
        ]

    def sign_payload(self, **fields):
        payload = {
            "signedDate": convert_to_milliseconds(datetime.now(UTC)),
            "environment": "Production",
            **fields,
        }
        return jws.sign(payload, serialize_private_key(self.leaf_key), {"x5c": self.x5c}, "ES256")


def convert_to_milliseconds(time):
    return int(time.timestamp() * 1000)
