import { useIsFocused } from "expo-router";
import { type ComponentType, type ReactElement, useState } from "react";

/** Native tabs mount every tab at start-up. This keeps a tab's data unloaded until it is opened. */
export function deferUntilFocused(TabScreen: ComponentType): ComponentType {
  return function DeferredTabScreen(): ReactElement | null {
    const isFocused = useIsFocused();
    const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
    if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
    return hasBeenFocused ? <TabScreen /> : null;
  };
}
