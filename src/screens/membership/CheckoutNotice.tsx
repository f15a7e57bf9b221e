import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import type { CheckoutOutcome } from "../../state/purchases";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { ScreenFooter } from "../../ui/Screen";
import { CHECKOUT_MESSAGES } from "./checkoutMessages";

type CheckoutNoticeProps = { outcome: CheckoutOutcome; onRetry: () => void };

export function CheckoutNotice({ outcome, onRetry }: CheckoutNoticeProps): ReactElement | null {
  const notice = CHECKOUT_MESSAGES[outcome];

  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice.title);
  }, [notice]);

  if (!notice) return null;
  return (
    <ScreenFooter>
      <Notice {...notice}>
        {outcome === "unverified" && <Button label="Retry" onPress={onRetry} />}
      </Notice>
    </ScreenFooter>
  );
}
