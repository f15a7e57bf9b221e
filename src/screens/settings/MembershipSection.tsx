import type { ReactElement } from "react";

import { useActiveEntitlement } from "../../state/entitlements";
import { openMembership } from "../../state/limits";
import { LinkCard } from "../../ui/LinkCard";
import { describeActivePeriod, PLAN_NAMES } from "../membership/membershipText";

export function MembershipSection(): ReactElement {
  const entitlement = useActiveEntitlement();
  return (
    <LinkCard
      icon="cafe"
      title={`Membership: ${entitlement ? PLAN_NAMES[entitlement.plan] : "Free"}`}
      subtitle={entitlement ? describeActivePeriod(entitlement) : "Get unlimited runs and projects"}
      onPress={() => openMembership()}
    />
  );
}
