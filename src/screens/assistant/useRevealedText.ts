import { useEffect, useEffectEvent, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { getNextVisibleLength } from "../../domain/assistant/textReveal";

const REVEAL_INTERVAL_MS = 40;

/** Reveals what is appended to `text` at a steady pace. Text that exists on mount shows at once. */
export function useRevealedText(text: string): string {
  const isMotionReduced = useReducedMotion();
  const [visibleLength, setVisibleLength] = useState(text.length);
  const revealNext = useEffectEvent(() => {
    setVisibleLength((length) => getNextVisibleLength(text, length));
  });

  const hasHiddenText = visibleLength < text.length;
  useEffect(() => {
    if (!hasHiddenText) return undefined;
    const timer = setInterval(revealNext, REVEAL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasHiddenText]);

  return isMotionReduced ? text : text.slice(0, visibleLength);
}
