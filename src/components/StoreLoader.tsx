import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback, useState } from "react";

import type { LoadableStore } from "../state/lazyStore";
import { Button } from "../ui/Button";
import { EmptyState, LoadingState } from "../ui/EmptyState";

type StoreLoaderProps = {
  /** Must keep its identity between renders. */
  stores: readonly LoadableStore[];
  /** Shown until `stores` are loaded, on a screen whose header is part of `children`. */
  fallbackHeader?: ReactNode;
  children: ReactNode;
};

/**
 * Renders `children` once `stores` are loaded. Loading starts on focus and not on mount, because
 * native tabs mount every tab at start-up.
 */
export function StoreLoader({ stores, fallbackHeader, children }: StoreLoaderProps): ReactNode {
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">(() =>
    stores.every((store) => store.isLoaded()) ? "loaded" : "loading",
  );
  const loadStores = useCallback(() => {
    Promise.all(stores.map((store) => store.loadData())).then(
      () => setStatus("loaded"),
      (error: unknown) => {
        console.warn("a store was not loaded", error);
        setStatus("failed");
      },
    );
  }, [stores]);
  useFocusEffect(loadStores);

  if (status === "loaded") return children;
  return (
    <>
      {fallbackHeader}
      {status === "loading" ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="alert-circle"
          title="Could not load this"
          message="Your saved work could not be read from this device. Nothing was changed."
        >
          <Button label="Try again" onPress={loadStores} />
        </EmptyState>
      )}
    </>
  );
}
