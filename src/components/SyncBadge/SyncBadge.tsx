import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";

import { getSyncState, isSyncOn } from "../../state/sync/syncStates";
import { Chip } from "../../ui/Chip";

const CHIPS = {
  local: { label: "Not synced", icon: "cloud-outline", tone: "neutral" },
  synced: { label: "Synced", icon: "cloud-done-outline", tone: "success" },
  conflict: { label: "Conflict", icon: "git-compare-outline", tone: "warning" },
} as const;

/** A project's sync state. While sync is off, only a conflict shows. */
export function SyncBadge({ projectId }: { projectId: string }): ReactElement | null {
  const syncState = useValue(() => getSyncState(projectId));
  const isOn = useValue(isSyncOn);
  if (!isOn && syncState !== "conflict") return null;
  return <Chip {...CHIPS[syncState]} />;
}
