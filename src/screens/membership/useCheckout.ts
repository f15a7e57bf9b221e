import { useState } from "react";

import type { PaidPlan } from "../../domain/entitlement";
import { type CheckoutOutcome, purchasePlan, restorePurchases } from "../../state/purchases";

type CheckoutState = {
  activity: "purchasing" | "restoring" | null;
  outcome: CheckoutOutcome | null;
};

export type Checkout = CheckoutState & {
  /** True when a payment is under way, so that another one would charge the user twice. */
  isAwaitingPurchase: boolean;
  buyPlan: (plan: PaidPlan) => void;
  restorePlan: () => void;
};

/** `activePlan` is the user's current plan. An outcome is dropped when that plan changes later. */
export function useCheckout(activePlan: PaidPlan | undefined): Checkout {
  const [state, setState] = useState<CheckoutState>({ activity: null, outcome: null });
  const [previousPlan, setPreviousPlan] = useState(activePlan);
  if (activePlan !== previousPlan) {
    setPreviousPlan(activePlan);
    setState({ activity: state.activity, outcome: null });
  }

  function showOutcome(outcome: CheckoutOutcome): void {
    setState({ activity: null, outcome });
  }

  return {
    ...state,
    isAwaitingPurchase: state.outcome === "pending" || state.outcome === "unverified",
    buyPlan(plan) {
      setState({ activity: "purchasing", outcome: null });
      void purchasePlan(plan).then(showOutcome);
    },
    restorePlan() {
      setState({ activity: "restoring", outcome: null });
      void restorePurchases().then(showOutcome);
    },
  };
}
