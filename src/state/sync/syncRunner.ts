import { observable } from "@legendapp/state";
import { randomUUID } from "expo-crypto";

import { UploadRejectedError } from "../../domain/sync/syncContext";
import { findUnsyncedProjectIds, syncProjects } from "../../domain/sync/syncEngine";
import { createVersionIncrementer } from "../../domain/sync/versionVector";
import { NetworkError } from "../../services/api/errors";
import { createTaskQueue } from "../../services/createTaskQueue";
import { hashContent } from "../../services/sync/cryptography";
import {
  createSyncClient,
  type SyncClient,
  UnreadableRecordError,
} from "../../services/sync/syncClient";
import { listProjects } from "../projects/projectStore";
import { localProjects, ProjectSaveError } from "./localProjects";
import { loadLedgers, syncPreference, syncStore } from "./syncStore";

// Saves within this delay are batched into one upload.
const CHANGE_DELAY_MS = 2000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export type SyncFailure = "offline" | "quota" | "tooLarge" | "storage" | "unreadable" | "other";

export const syncActivity$ = observable<{ isSyncing: boolean; failure: SyncFailure | null }>({
  isSyncing: false,
  failure: null,
});

/** Orders syncs and the actions that must not overlap one. */
export const enqueueSyncTask = createTaskQueue();

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof NetworkError) return "offline";
  if (error instanceof ProjectSaveError) return "storage";
  if (error instanceof UnreadableRecordError) return "unreadable";
  if (error instanceof UploadRejectedError) return error.reason;
  return "other";
}

/** Schedules and runs the syncs of one pairing secret until `stopSyncing`. */
export class SyncRunner {
  // The last 48 bits of a UUID are random, and keep version vectors short.
  private readonly incrementVersion = createVersionIncrementer(randomUUID().slice(-12));
  private readonly abortController = new AbortController();
  private client: SyncClient | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private changeTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private queuedSync: Promise<void> | undefined;

  constructor(private readonly secret: Uint8Array) {}

  /** Never rejects: a failure is published in `syncActivity$` and retried. */
  requestSync(): Promise<void> {
    this.queuedSync ??= enqueueSyncTask(() => {
      this.queuedSync = undefined;
      return this.runSync();
    });
    return this.queuedSync;
  }

  /** Syncs after CHANGE_DELAY_MS, unless the change came from sync itself and leaves nothing to upload. */
  scheduleUpload(): void {
    this.changeTimer ??= setTimeout(() => {
      this.changeTimer = undefined;
      if (findUnsyncedProjectIds(syncStore, listProjects()).length > 0) void this.requestSync();
    }, CHANGE_DELAY_MS);
  }

  /** Stops within the same task, so that no queued sync uploads the copy again. */
  deleteServerCopyAndStop(): Promise<void> {
    return enqueueSyncTask(async () => {
      const client = await this.getClient();
      await client.deleteCopy();
      this.stopSyncing();
    });
  }

  stopSyncing(): void {
    this.abortController.abort();
    clearTimeout(this.retryTimer);
    clearTimeout(this.changeTimer);
  }

  private async getClient(): Promise<SyncClient> {
    if (!this.client) {
      await loadLedgers();
      this.client = await createSyncClient(this.secret, this.abortController.signal);
    }
    return this.client;
  }

  private async runSync(): Promise<void> {
    const { signal } = this.abortController;
    if (signal.aborted) return;
    clearTimeout(this.retryTimer);
    syncActivity$.isSyncing.set(true);
    let isComplete = false;
    let failure: SyncFailure | null = null;
    try {
      isComplete = await syncProjects({
        server: await this.getClient(),
        projects: localProjects,
        store: syncStore,
        hashContent,
        createId: randomUUID,
        incrementVersion: this.incrementVersion,
      });
    } catch (error) {
      failure = classifyFailure(error);
      if (failure !== "offline") console.warn("sync failed", error);
    }
    syncActivity$.set({ isSyncing: false, failure: signal.aborted ? null : failure });
    if (signal.aborted) return;

    if (isComplete) {
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      syncPreference.updateValue({ lastSyncedAt: new Date().toISOString() });
    } else {
      this.retryTimer = setTimeout(() => void this.requestSync(), this.retryDelayMs);
      this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }
}
