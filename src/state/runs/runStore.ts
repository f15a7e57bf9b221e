import { observable, ObservableHint, type OpaqueObject } from "@legendapp/state";

import { runRecordSchema, type RunRecord } from "../../domain/run/runRecord";
import { runSummarySchema, summarizeRun, type RunSummary } from "../../domain/run/runSummary";
import { createEmitter } from "../../services/createEmitter";
import { createRecordStore } from "../../services/storage/recordStore";

const recordStore = createRecordStore({
  directory: "runs",
  schema: runRecordSchema,
  label: "run output",
});
const summaryStore = createRecordStore({
  directory: "run-summaries",
  schema: runSummarySchema,
  label: "run result",
});

/** The current or last run by project id. Opaque, so that a change does not diff 1 MB of output. */
export const runRecords$ = observable<Record<string, OpaqueObject<RunRecord>>>({});

export const runSummaries$ = observable<Record<string, RunSummary>>({});

/** True for a project whose last Run was blocked because its main file has no main method. */
export const isRunBlocked$ = observable<Record<string, boolean>>({});

/** Emits the record of a project's run when it has its result. */
export const runCompletions = createEmitter<RunRecord>();

export function findRunRecord(projectId: string): RunRecord | undefined {
  return runRecords$[projectId]?.get();
}

export function setRunRecord(record: RunRecord): void {
  // opaque() marks its argument, so it gets a copy.
  runRecords$[record.projectId]?.set(ObservableHint.opaque({ ...record }));
  runSummaries$[record.projectId]?.set(summarizeRun(record));
}

export async function loadRunSummaries(): Promise<void> {
  const summaries = await summaryStore.loadAllRecords();
  runSummaries$.set(Object.fromEntries(summaries.map((summary) => [summary.projectId, summary])));
}

/** Reads the project's last run from storage, unless a newer one is in memory. */
export async function loadRunRecord(projectId: string): Promise<void> {
  if (findRunRecord(projectId)) return;
  const storedRecord = await recordStore.loadRecord(projectId);
  if (storedRecord && !findRunRecord(projectId)) setRunRecord(storedRecord);
}

export async function saveRunRecord(record: RunRecord): Promise<void> {
  await Promise.all([
    recordStore.saveRecord(record.projectId, record),
    summaryStore.saveRecord(record.projectId, summarizeRun(record)),
  ]);
}

export async function deleteRunRecord(projectId: string): Promise<void> {
  runRecords$[projectId]?.delete();
  runSummaries$[projectId]?.delete();
  isRunBlocked$[projectId]?.delete();
  await Promise.all([recordStore.removeRecord(projectId), summaryStore.removeRecord(projectId)]);
}
