import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, ScrollView, useWindowDimensions } from "react-native";

import type { CheckoutOutcome } from "../../state/purchases";
import { Button } from "../../ui/Button";
import { Notice } from "../../ui/Notice";
import { ScreenFooter } from "../../ui/Screen";
import { CHECKOUT_MESSAGES } from "./checkoutMessages";

const MAX_HEIGHT_RATIO = 0.35;

type CheckoutNoticeProps = { outcome: CheckoutOutcome; onRetry: () => void };

export function CheckoutNotice({ outcome, onRetry }: CheckoutNoticeProps): ReactElement | null {
  const notice = CHECKOUT_MESSAGES[outcome];
  // With large text, the notice scrolls and leaves room for the plans.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;

  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice.title);
  }, [notice]);

  if (!notice) return null;
  return (
    <ScreenFooter>
      <ScrollView alwaysBounceVertical={false} style={{ maxHeight }}>
        <Notice {...notice}>
          {outcome === "unverified" && <Button label="Retry" onPress={onRetry} />}
        </Notice>
      </ScrollView>
    </ScreenFooter>
  );
}
