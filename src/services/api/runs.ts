import { AppState } from "react-native";

import type { Program } from "../../domain/run/program";
import type { RunEvent } from "../../domain/run/stateMachine";
import { callApi } from "./client";
import { ApiError, NetworkError } from "./errors";
import { readEventStream } from "./eventStream";
import type { components } from "./generated/schema";

type ServerRunEvent = components["schemas"]["RunEvent"];

type FollowOptions = { signal: AbortSignal; onEvent: (event: RunEvent) => void };

const ACCEPT_TIMEOUT_MS = 8000;
/** The accept timeout grows with the upload, at the rate of a weak mobile connection. */
const UPLOAD_CHARACTERS_PER_MS = 100;
const IDLE_TIMEOUT_MS = 20_000;
/** One delay per consecutive reconnection that delivers no event. */
const RECONNECT_DELAYS_MS = [0, 500, 2000];

/** Submits `request` and returns the id of its run. */
export async function createRun(request: Program): Promise<string> {
  const characterCount = request.files.reduce((sum, file) => sum + file.content.length, 0);
  const { runId } = await callApi((client) => client.POST("/runs", { body: request }), {
    timeoutMs: ACCEPT_TIMEOUT_MS + characterCount / UPLOAD_CHARACTERS_PER_MS,
  });
  return runId;
}

export async function cancelRun(runId: string): Promise<void> {
  await callApi((client) => client.POST("/runs/{runId}/cancel", { params: { path: { runId } } }));
}

/**
 * Calls `onEvent` once for each event of the run, and resolves after "done" or an abort. A broken
 * stream resumes after its last event. Throws NetworkError when reconnecting keeps failing.
 */
export async function followRun(runId: string, { signal, onEvent }: FollowOptions): Promise<void> {
  let lastEventId: string | undefined;
  let isDone = false;
  let failureCount = 0;

  function handleEvent(event: ServerRunEvent, eventId: string | undefined): void {
    lastEventId = eventId ?? lastEventId;
    isDone = event.event === "done";
    failureCount = 0;
    onEvent(convertServerEvent(event));
  }

  while (!signal.aborted) {
    try {
      const body = await openEventStream(runId, lastEventId, signal);
      await readEventStream(body, { idleTimeoutMs: IDLE_TIMEOUT_MS, onEvent: handleEvent });
      if (isDone) return;
      throw new NetworkError(`the event stream of run ${runId} ended before "done"`);
    } catch (error) {
      if (isDone || signal.aborted) return;
      const delayMs = RECONNECT_DELAYS_MS[failureCount++];
      if (!isTransientError(error) || delayMs === undefined) throw error;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      await waitUntilForeground();
    }
  }
}

function openEventStream(
  runId: string,
  lastEventId: string | undefined,
  signal: AbortSignal,
): Promise<ReadableStream<Uint8Array> | null> {
  return callApi(
    (client) =>
      client.GET("/runs/{runId}/events", {
        params: { path: { runId } },
        headers: lastEventId === undefined ? {} : { "Last-Event-ID": lastEventId },
        parseAs: "stream",
      }),
    { timeoutMs: ACCEPT_TIMEOUT_MS, signal },
  );
}

function isTransientError(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && error.status >= 500);
}

/** The system can deny a backgrounded app the network, which would exhaust RECONNECT_DELAYS_MS. */
function waitUntilForeground(): Promise<void> {
  if (AppState.currentState !== "background") return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      subscription.remove();
      resolve();
    });
  });
}

function convertServerEvent({ event, data }: ServerRunEvent): RunEvent {
  switch (event) {
    case "phase":
      return { type: event, ...data };
    case "stdout":
    case "stderr":
      return { type: event, ...data };
    case "diagnostic":
      return { type: event, diagnostic: data };
    case "done":
      return { type: event, ...data };
  }
}
