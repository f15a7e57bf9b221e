import { observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import { useEffect, useId } from "react";
import type { ViewProps } from "react-native";

/** The ids of the open modal sheets, topmost last. */
const openSheetIds$ = observable<string[]>([]);

export function useIsAnySheetOpen(): boolean {
  return useValue(() => openSheetIds$.get().length > 0);
}

/** Keeps the calling sheet on the stack while `isOpen`. Returns whether another is above it. */
export function useSheetStack(isOpen: boolean): { isCovered: boolean } {
  const id = useId();
  useEffect(() => {
    if (!isOpen) return;
    openSheetIds$.set((ids) => [...ids, id]);
    return () => openSheetIds$.set((ids) => ids.filter((other) => other !== id));
  }, [id, isOpen]);
  return { isCovered: useValue(() => openSheetIds$.get().slice(0, -1).includes(id)) };
}

/**
 * Hides a view under a sheet from VoiceOver and TalkBack. `aria-modal` does not: it hides only the
 * sheet content's siblings on iOS, and nothing on Android.
 */
export function getCoveredViewProps(isCovered: boolean): ViewProps {
  return {
    collapsable: false,
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? "no-hide-descendants" : "auto",
  };
}
