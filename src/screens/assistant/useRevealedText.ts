import { useValue } from "@legendapp/state/react";
import { useEffect, useEffectEvent, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { getNextVisibleLength } from "../../domain/assistant/textReveal";

const REVEAL_DELAY_MS = 40;

/**
 * Reveals what is appended to the observable `getText()` at a steady pace. Text that exists on mount
 * shows at once. The caller renders once per reveal step, not once per streamed token.
 */
export function useRevealedText(getText: () => string): string {
  const isMotionReduced = useReducedMotion();
  const [visibleLength, setVisibleLength] = useState(() => getText().length);
  const hasHiddenText = useValue(() => visibleLength < getText().length);
  const revealNext = useEffectEvent(() => {
    setVisibleLength(getNextVisibleLength(getText(), visibleLength));
  });

  // The delay starts after the previous step has rendered, so a slow device takes larger steps.
  useEffect(() => {
    if (!hasHiddenText) return undefined;
    const timer = setTimeout(revealNext, REVEAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasHiddenText, visibleLength]);

  return useValue(() => (isMotionReduced ? getText() : getText().slice(0, visibleLength)));
}
