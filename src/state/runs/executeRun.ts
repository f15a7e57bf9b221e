import { randomUUID } from "expo-crypto";

import { createRunRecord, type RunFailure, type RunRecord } from "../../domain/run/runRecord";
import type { Program } from "../../domain/run/program";
import { applyRunEvent, type RunEvent } from "../../domain/run/stateMachine";
import { ApiError, NetworkError } from "../../services/api/errors";
import { cancelRun, createRun, followRun } from "../../services/api/runs";

/** Output is reported at most this often, so that many events cost few renders. */
const OUTPUT_UPDATE_INTERVAL_MS = 80;
/** Output past its first block scrolls, and updating it less often leaves the frames to that. */
const LONG_OUTPUT_UPDATE_INTERVAL_MS = 250;

type ExecuteRunOptions = {
  projectId: string;
  projectUpdatedAt?: string;
  /** Aborting ends the run as cancelled at once, and asks the server to stop it. */
  signal?: AbortSignal;
  /** Called synchronously with the queued record, then after changes. The last call has the result. */
  onUpdate?: (record: RunRecord) => void;
};

/**
 * Runs `request` and resolves with the final record. Every failure is a record with the status
 * "failed". The run is neither counted against the daily limit nor stored.
 */
export async function executeRun(
  request: Program,
  {
    projectId,
    projectUpdatedAt,
    signal = new AbortController().signal,
    onUpdate,
  }: ExecuteRunOptions,
): Promise<RunRecord> {
  const startedAt = new Date();
  let record = createRunRecord({
    id: randomUUID(),
    projectId,
    projectUpdatedAt,
    javaVersion: request.javaVersion,
    startedAt: startedAt.toISOString(),
  });
  let updateTimer: ReturnType<typeof setTimeout> | undefined;

  function publishRecord(): void {
    clearTimeout(updateTimer);
    updateTimer = undefined;
    onUpdate?.(record);
  }

  function dispatchEvent(event: RunEvent): void {
    const previousRecord = record;
    record = applyRunEvent(record, event, request.files);
    if (record.status !== previousRecord.status) publishRecord();
    else if (record !== previousRecord)
      updateTimer ??= setTimeout(publishRecord, getUpdateIntervalMs(record));
  }

  publishRecord();
  await Promise.race([waitForAbort(signal), streamRun(request, signal, dispatchEvent)]);
  if (signal.aborted) dispatchEvent({ type: "stop", durationMs: Date.now() - startedAt.getTime() });
  return record;
}

function getUpdateIntervalMs({ output }: RunRecord): number {
  return output.length > 1 ? LONG_OUTPUT_UPDATE_INTERVAL_MS : OUTPUT_UPDATE_INTERVAL_MS;
}

function waitForAbort(signal: AbortSignal): Promise<void> {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve) => signal.addEventListener("abort", () => resolve()));
}

async function streamRun(
  request: Program,
  signal: AbortSignal,
  onEvent: (event: RunEvent) => void,
): Promise<void> {
  let runId: string | undefined;
  try {
    // Not aborted by `signal`: only the response names the run that has to be cancelled.
    runId = await createRun(request);
    await followRun(runId, { signal, onEvent });
    if (signal.aborted) await cancelRun(runId);
  } catch (error) {
    console.warn("run request failed", error);
    onEvent({ type: "failure", failure: classifyFailure(error, runId !== undefined) });
  }
}

function classifyFailure(error: unknown, isAccepted: boolean): RunFailure {
  if (error instanceof NetworkError) {
    return { reason: isAccepted ? "connectionLost" : "offline", message: null };
  }
  if (!(error instanceof ApiError)) return { reason: "serverError", message: null };
  switch (error.status) {
    case 429:
      return { reason: "busy", message: null };
    case 413:
    case 422:
      return { reason: "rejected", message: error.message };
    case 404:
      // The server has discarded the events of a run that the app did not come back to in time.
      return { reason: isAccepted ? "connectionLost" : "serverError", message: null };
    default:
      return { reason: "serverError", message: null };
  }
}
