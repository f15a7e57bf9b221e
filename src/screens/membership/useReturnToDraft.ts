import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

import type { PaidPlan } from "../../domain/entitlement";
import type { LimitReason } from "../../domain/limits";
import { navigateBack } from "../../ui/navigateBack";
import { showToast } from "../../ui/overlays/toasts";
import { PLAN_NAMES } from "./membershipText";

/** Closes the screen when a free user who reached a limit becomes a member, by any route. */
export function useReturnToDraft(
  reason: LimitReason | undefined,
  activePlan: PaidPlan | undefined,
): void {
  const shouldReturn = useRef(reason !== undefined && activePlan === undefined);

  useFocusEffect(
    useCallback(() => {
      if (!shouldReturn.current || activePlan === undefined) return;
      shouldReturn.current = false;
      navigateBack();
      showToast(`${PLAN_NAMES[activePlan]} plan is active`);
    }, [activePlan]),
  );
}
