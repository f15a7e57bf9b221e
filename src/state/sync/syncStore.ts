import { observable, ObservableHint } from "@legendapp/state";
import { z } from "zod";

import { type Ledger, ledgerSchema } from "../../domain/sync/ledger";
import { INITIAL_CURSOR, type SyncStore } from "../../domain/sync/syncContext";
import { createRecordStore } from "../../services/storage/recordStore";
import { createPreference } from "../createPreference";
import { savePendingChanges } from "../projects/autosave";
import { ProjectSaveError } from "./localProjects";

export const syncPreference = createPreference({
  key: "sync",
  label: "sync setting",
  schema: z.object({
    // The iOS Keychain outlives an uninstall, so the stored secret alone does not turn sync on.
    isEnabled: z.boolean(),
    cursor: z.object({ epoch: z.string().nullable(), revision: z.number().int() }),
    lastSyncedAt: z.iso.datetime().nullable(),
    deletedIds: z.record(z.string(), z.array(z.string())),
  }),
  defaultValue: { isEnabled: false, cursor: INITIAL_CURSOR, lastSyncedAt: null, deletedIds: {} },
});

// Ledgers persist while sync is disabled, so that rejoining has a merge base.
const ledgerStore = createRecordStore({
  directory: "sync-ledgers",
  schema: ledgerSchema,
  label: "sync record",
});

const ledgers$ = observable(ObservableHint.opaque({ byId: new Map<string, Ledger>() }));

function setLedgers(ledgers: Ledger[]): void {
  const byId = new Map(ledgers.map((ledger) => [ledger.id, ledger]));
  ledgers$.set(ObservableHint.opaque({ byId }));
}

export async function loadLedgers(): Promise<void> {
  setLedgers(await ledgerStore.loadAllRecords());
}

/** The project's next merge then has no base, so any difference from the server is a conflict. */
export async function removeLedger(projectId: string): Promise<void> {
  await ledgerStore.removeRecord(projectId);
  setLedgers([...ledgers$.peek().byId.values()].filter((ledger) => ledger.id !== projectId));
}

function setDeletedIds(projectId: string, ids: string[]): void {
  const deletedIds = { ...syncPreference.value$.deletedIds.peek(), [projectId]: ids };
  if (ids.length === 0) delete deletedIds[projectId];
  syncPreference.updateValue({ deletedIds });
}

/** `ids` are those of the project's deleted files, or the project's own. */
export function recordDeletions(projectId: string, ids: string[]): void {
  setDeletedIds(projectId, [...(syncStore.getDeletedIds()[projectId] ?? []), ...ids]);
}

/** The getters are observable. */
export const syncStore: SyncStore = {
  getCursor: () => syncPreference.value$.cursor.get(),
  saveCursor: async (cursor) => syncPreference.updateValue({ cursor }),
  getLedgers: () => ledgers$.get().byId,
  async saveLedger(ledger) {
    // If storage lacked content that the ledger describes, a restart would upload the older text.
    if (!(await savePendingChanges())) throw new ProjectSaveError();
    await ledgerStore.saveRecord(ledger.id, ledger);
    setLedgers([...ledgers$.peek().byId.values(), ledger]);
  },
  getDeletedIds: () => syncPreference.value$.deletedIds.get(),
  async removeDeletedIds(projectId, ids) {
    if (ids.length === 0) return;
    const recordedIds = syncStore.getDeletedIds()[projectId] ?? [];
    setDeletedIds(
      projectId,
      recordedIds.filter((id) => !ids.includes(id)),
    );
  },
};
