from datetime import UTC, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st
from jose import jws

from demitasse.entitlements.apple.payloads import SignedPayload
from demitasse.entitlements.apple.signature import verify_signed_payload
from demitasse.entitlements.errors import InvalidReceiptError
from tests.entitlements.apple_signer import AppleSigner, convert_to_milliseconds

SIGNER = AppleSigner()
PAST_EXPIRY = datetime(2022, 1, 1, tzinfo=UTC)


def verify_token(token):
    return verify_signed_payload(token, SignedPayload, SIGNER.root)


def test_returns_a_payload_that_chains_to_the_root():
    assert verify_token(SIGNER.sign_payload(environment="Sandbox")).environment == "Sandbox"


def test_accepts_a_payload_signed_before_its_certificate_expired():
    signer = AppleSigner(SIGNER.root_key, leaf_not_after=PAST_EXPIRY)
    signed_at = datetime(2021, 1, 1, tzinfo=UTC)

    payload = verify_token(signer.sign_payload(signedDate=convert_to_milliseconds(signed_at)))

    assert payload.signed_date == signed_at


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"root_key": None}, id="another root with the same name"),
        pytest.param({"leaf_oid": None}, id="leaf without marker OID"),
        pytest.param({"intermediate_oid": None}, id="intermediate without marker OID"),
        pytest.param({"is_intermediate_ca": False}, id="intermediate that is not a CA"),
        pytest.param({"leaf_not_after": PAST_EXPIRY}, id="leaf expired at signedDate"),
    ],
)
def test_rejects_an_invalid_chain(overrides):
    signer = AppleSigner(**{"root_key": SIGNER.root_key, **overrides})

    with pytest.raises(InvalidReceiptError):
        verify_token(signer.sign_payload())


def test_rejects_a_modified_payload():
    header, _, signature = SIGNER.sign_payload(environment="Sandbox").split(".")
    _, payload, _ = SIGNER.sign_payload(environment="Production").split(".")

    with pytest.raises(InvalidReceiptError):
        verify_token(f"{header}.{payload}.{signature}")


def test_rejects_an_algorithm_other_than_es256():
    payload = jws.get_unverified_claims(SIGNER.sign_payload())

    with pytest.raises(InvalidReceiptError):
        verify_token(jws.sign(payload, "secret", {"x5c": SIGNER.x5c}, "HS256"))


@pytest.mark.parametrize("x5c", [None, [], SIGNER.x5c[:2], ["not base64"] * 3, ["AAAA"] * 3])
def test_rejects_a_malformed_x5c_header(x5c):
    signer = AppleSigner(SIGNER.root_key)
    signer.x5c = x5c

    with pytest.raises(InvalidReceiptError):
        verify_token(signer.sign_payload())


@given(st.lists(st.text(), max_size=4).map(".".join))
def test_rejects_arbitrary_text(token):
    with pytest.raises(InvalidReceiptError):
        verify_token(token)
