import logging
from datetime import UTC, datetime

from fastapi import APIRouter

from demitasse.dependencies import RateLimiterDependency, SessionDependency
from demitasse.entitlements.dependencies import VerifiersDependency
from demitasse.entitlements.errors import InvalidReceiptError, StoreUnavailableError
from demitasse.entitlements.purchases import link_install, save_purchase
from demitasse.entitlements.schemas import VerificationRequest, VerifiedPurchase
from demitasse.installs.identity import AddressId, InstallId
from demitasse.rate_limiter import RateLimit

logger = logging.getLogger(__name__)

# Each verification consumes the store's API quota.
INSTALL_RATE_LIMIT = RateLimit("verifications_per_install", max_count=30, window_seconds=60)
ADDRESS_RATE_LIMIT = RateLimit("verifications_per_address", max_count=120, window_seconds=60)

router = APIRouter(prefix="/entitlement", tags=["entitlements"])


@router.post("/verify")
async def verify_entitlement(
    verification: VerificationRequest,
    install_id: InstallId,
    address_id: AddressId,
    verifiers: VerifiersDependency,
    rate_limiter: RateLimiterDependency,
    session: SessionDependency,
) -> VerifiedPurchase:
    """Returns the purchase's current state in its store, and links it to the calling install."""
    await rate_limiter.count_request(INSTALL_RATE_LIMIT, install_id)
    await rate_limiter.count_request(ADDRESS_RATE_LIMIT, address_id)
    if verification.store not in verifiers:
        raise InvalidReceiptError(f"store: {verification.store!r} is not enabled on this server")

    try:
        state = await verifiers[verification.store].verify_receipt(verification.receipt)
    except StoreUnavailableError as error:
        logger.warning("receipt verification failed", extra={"reason": error.message})
        raise

    now = datetime.now(UTC)
    purchase = await save_purchase(session, verification.store, state, now)
    await link_install(session, purchase.id, install_id, now)
    return VerifiedPurchase(
        purchase_id=purchase.id,
        plan=state.plan,
        status=state.status,
        expires_at=state.expires_at,
        will_renew=state.will_renew,
    )
