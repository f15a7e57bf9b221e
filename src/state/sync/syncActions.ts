import { observable } from "@legendapp/state";
import { getRandomValues } from "expo-crypto";
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

import {
  formatPairingCode,
  type PairingCodeError,
  parsePairingCode,
  SECRET_BYTE_COUNT,
} from "../../domain/sync/pairingCode";
import { INITIAL_CURSOR } from "../../domain/sync/syncContext";
import { getServices } from "../../services/services";
import { projectCorruptions } from "../../services/storage/projectRepository";
import { computeSha256 } from "../../services/sync/cryptography";
import {
  fileDeletions,
  findProject,
  projectDeletions,
  projectSaves,
} from "../projects/projectStore";
import { enqueueSyncTask, syncActivity$, SyncRunner } from "./syncRunner";
import { recordDeletions, removeLedger, syncPreference } from "./syncStore";

const SECRET_KEY = "syncPairingCode";

/** Null while sync is off. */
export const pairingCode$ = observable<string | null>(null);

let runner: SyncRunner | undefined;

/** Resolves when a sync that started after this call has ended. Does nothing while sync is off. */
export async function requestSync(): Promise<void> {
  await runner?.requestSync();
}

function startRunner(secret: Uint8Array, pairingCode: string): void {
  // Two joins can overlap, and a runner that is not stopped keeps retrying.
  runner?.stopSyncing();
  runner = new SyncRunner(secret);
  pairingCode$.set(pairingCode);
  void requestSync();
}

async function stopRunner(): Promise<void> {
  runner?.stopSyncing();
  runner = undefined;
  // Queued, so that a sync that is still ending does not write after it.
  await enqueueSyncTask(async () => {
    syncPreference.updateValue({ cursor: INITIAL_CURSOR, lastSyncedAt: null });
    syncActivity$.failure.set(null);
  });
}

async function enableSyncWithSecret(secret: Uint8Array): Promise<void> {
  const pairingCode = await formatPairingCode(secret, computeSha256);
  await getServices().secretStore.writeSecret(SECRET_KEY, pairingCode);
  await stopRunner();
  syncPreference.updateValue({ isEnabled: true });
  startRunner(secret, pairingCode);
}

export function enableSync(): Promise<void> {
  return enableSyncWithSecret(getRandomValues(new Uint8Array(SECRET_BYTE_COUNT)));
}

/** Syncs under another device's code from now on. Resolves with the error if `text` is not a valid pairing code. */
export async function joinSync(text: string): Promise<PairingCodeError | null> {
  const parsedCode = await parsePairingCode(text, computeSha256);
  if (parsedCode.error) return parsedCode.error;
  await enableSyncWithSecret(parsedCode.secret);
  return null;
}

/** Keeps the projects on this device and the copy on the server. */
export async function disableSync(): Promise<void> {
  await stopRunner();
  syncPreference.updateValue({ isEnabled: false });
  pairingCode$.set(null);
  await getServices().secretStore.removeSecret(SECRET_KEY);
}

/** Deletes the copy on the server and turns sync off. Sync stays on if the request fails. */
export async function deleteSyncedCopy(): Promise<void> {
  await runner?.deleteServerCopyAndStop();
  await disableSync();
}

/** Call at start-up. An unreadable secret leaves sync off, and the app still starts. */
export async function resumeSync(): Promise<void> {
  await syncPreference.loadValue();
  if (!syncPreference.value$.isEnabled.peek()) return;
  try {
    const pairingCode = (await getServices().secretStore.readSecret(SECRET_KEY)) ?? "";
    const { secret } = await parsePairingCode(pairingCode, computeSha256);
    if (secret) startRunner(secret, pairingCode);
  } catch (error) {
    console.warn("the sync secret is unreadable", error);
  }
}

function isSyncedKind(projectId: string): boolean {
  return findProject(projectId)?.kind === "project";
}

/** A deletion made while sync is off is not recorded, so it does not reach other devices. */
export function addSyncTriggers(): void {
  projectSaves.subscribe(() => runner?.scheduleUpload());
  fileDeletions.subscribe((files) => {
    const projectId = files[0]?.projectId;
    if (!runner || !projectId || !isSyncedKind(projectId)) return;
    recordDeletions(
      projectId,
      files.map((file) => file.id),
    );
  });
  projectDeletions.subscribe((project) => {
    if (!runner || project.kind !== "project") return;
    recordDeletions(project.id, [project.id]);
    runner.scheduleUpload();
  });
  // The older copy that replaces a corrupt file must not be treated as an edit.
  projectCorruptions.subscribe(async (projectId) => {
    await removeLedger(projectId);
    runner?.scheduleUpload();
  });
  // Leaving the foreground also syncs: it is the last chance to upload before the app is suspended.
  AppState.addEventListener("change", (state) => {
    if (state !== "inactive") void requestSync();
  });
  addNetworkStateListener(({ isConnected }) => {
    if (isConnected && syncActivity$.failure.peek() === "offline") void requestSync();
  });
}
