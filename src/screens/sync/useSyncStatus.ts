import { useValue } from "@legendapp/state/react";

import { formatCount } from "../../domain/formatCount";
import { listProjects } from "../../state/projects/projectStore";
import { syncActivity$ } from "../../state/sync/syncRunner";
import { getSyncState, listConflicts } from "../../state/sync/syncStates";
import { syncPreference } from "../../state/sync/syncStore";
import { useCurrentTime } from "../../state/useCurrentTime";
import type { IconName } from "../../ui/Icon";
import type { Tone } from "../../ui/tones";
import { describeLastSync, FAILURE_TEXTS } from "./syncText";

type StatusSummary = { title: string; message?: string; icon: IconName; tone: Tone };

function getStatusSummary(): StatusSummary {
  const { isSyncing, failure } = syncActivity$.get();
  // A failure stays visible during its retries, so that the status does not flicker.
  if (failure === "offline") {
    return { ...FAILURE_TEXTS.offline, icon: "cloud-offline", tone: "neutral" };
  }
  if (failure) return { ...FAILURE_TEXTS[failure], icon: "alert-circle", tone: "danger" };
  if (isSyncing) return { title: "Syncing", icon: "sync", tone: "accent" };

  const conflictCount = listConflicts().length;
  if (conflictCount > 0) {
    const title = `${formatCount(conflictCount, "conflict")} to review`;
    return { title, icon: "git-compare", tone: "warning" };
  }
  const isWaiting =
    syncPreference.value$.lastSyncedAt.get() === null ||
    listProjects().some((project) => getSyncState(project.id) === "local");
  if (isWaiting) return { title: "Waiting to sync", icon: "cloud-upload", tone: "accent" };
  return { title: "Up to date", icon: "cloud-done", tone: "success" };
}

export function useSyncStatus(): StatusSummary & { lastSyncText: string } {
  const summary = useValue(getStatusSummary);
  const lastSyncedAt = useValue(syncPreference.value$.lastSyncedAt);
  return { ...summary, lastSyncText: describeLastSync(lastSyncedAt, useCurrentTime()) };
}
