import type { ReactElement } from "react";

import { Button } from "../../ui/Button";
import { EmptyState, LoadingState } from "../../ui/EmptyState";

type HistoryFallbackProps = { status: "loading" | "failed"; onReload: () => void };

export function HistoryFallback({ status, onReload }: HistoryFallbackProps): ReactElement {
  if (status === "loading") return <LoadingState label="Loading conversations" />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Could not load your conversations"
      message="This device's storage did not respond. Nothing was deleted."
    >
      <Button label="Try again" onPress={onReload} />
    </EmptyState>
  );
}
