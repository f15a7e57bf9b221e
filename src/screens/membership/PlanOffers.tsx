import type { ReactElement } from "react";

import { type Entitlement, PAID_PLANS } from "../../domain/entitlement";
import type { LimitReason } from "../../domain/limits";
import { Notice } from "../../ui/Notice";
import { BenefitList } from "./BenefitList";
import { ManageSubscriptionButton } from "./ManageSubscriptionButton";
import { MembershipHero } from "./MembershipHero";
import { describeInactiveEntitlement, FREE_PLAN_MESSAGE, LIMIT_MESSAGES } from "./membershipText";
import { PlanPicker } from "./PlanPicker";
import type { Checkout } from "./useCheckout";

type PlanOffersProps = {
  reason: LimitReason | undefined;
  /** The user's latest purchase, which is no longer active. */
  inactiveEntitlement: Entitlement | undefined;
  checkout: Checkout;
};

/** What a free user sees. */
export function PlanOffers({
  reason,
  inactiveEntitlement,
  checkout,
}: PlanOffersProps): ReactElement {
  // A subscription on hold can resume, and a second one would then charge the user twice.
  const isOnHold = inactiveEntitlement?.status === "onHold";
  return (
    <>
      <MembershipHero
        title={reason ? "Keep going" : "Membership"}
        message={reason ? LIMIT_MESSAGES[reason] : FREE_PLAN_MESSAGE}
      />
      <BenefitList />
      {inactiveEntitlement && (
        <Notice tone="warning" icon="time" {...describeInactiveEntitlement(inactiveEntitlement)} />
      )}
      {isOnHold && <ManageSubscriptionButton />}
      <PlanPicker plans={isOnHold ? ["lifetime"] : PAID_PLANS} checkout={checkout} />
    </>
  );
}
