from datetime import UTC, datetime
from typing import Annotated, cast

from fastapi import Depends, Request

from demitasse.entitlements.membership import MembershipChecker
from demitasse.entitlements.verifier import PurchaseVerifiers
from demitasse.installs.identity import InstallId


async def get_purchase_verifiers(request: Request) -> PurchaseVerifiers:
    return cast(PurchaseVerifiers, request.app.state.purchase_verifiers)


VerifiersDependency = Annotated[PurchaseVerifiers, Depends(get_purchase_verifiers)]


async def check_membership(
    request: Request, install_id: InstallId, verifiers: VerifiersDependency
) -> bool:
    checker = MembershipChecker(request.app.state.session_factory, verifiers)
    return await checker.is_member(install_id, datetime.now(UTC))


IsMember = Annotated[bool, Depends(check_membership)]
