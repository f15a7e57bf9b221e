import { callApi } from "./client";
import { ApiError, NetworkError } from "./errors";
import { readEventStream } from "./eventStream";
import type { components } from "./generated/schema";

// The response starts once the provider accepts the call, for which the server waits 30 seconds.
const RESPONSE_TIMEOUT_MS = 45_000;
// The server sends a keep-alive comment every 5 seconds.
const IDLE_TIMEOUT_MS = 20_000;

type AnswerEvent = components["schemas"]["AnswerEvent"];

export type QuestionRequest = components["schemas"]["QuestionRequest"];
export type AnswerReport = components["schemas"]["AnswerReport"];

export type AnswerFailure = "offline" | "connectionLost" | "quotaExceeded" | "busy" | "serverError";

export type AnswerResult =
  | ({ status: "done" } & components["schemas"]["AnswerDonePayload"])
  | { status: "aborted" }
  | { status: "failed"; failure: Exclude<AnswerFailure, "quotaExceeded"> }
  | { status: "failed"; failure: "quotaExceeded"; httpStatus: 402 | 429 };

/** Calls `onText` with each text delta of the answer. Never rejects. */
export async function streamAnswer(
  body: QuestionRequest,
  signal: AbortSignal,
  onText: (text: string) => void,
): Promise<AnswerResult> {
  let result: AnswerResult | undefined;
  let hasResponse = false;

  function handleEvent({ event, data }: AnswerEvent): void {
    if (event === "delta") onText(data.text);
    else if (event === "done") result = { status: "done", ...data };
    else if (event === "error") result = { status: "failed", failure: "serverError" };
  }

  try {
    const stream = await callApi(
      (client) => client.POST("/assistant", { body, parseAs: "stream" }),
      { signal, timeoutMs: RESPONSE_TIMEOUT_MS },
    );
    hasResponse = true;
    await readEventStream(stream, { idleTimeoutMs: IDLE_TIMEOUT_MS, onEvent: handleEvent });
  } catch (error) {
    if (!signal.aborted) result ??= convertError(error, hasResponse);
  }
  if (result) return result;
  return signal.aborted ? { status: "aborted" } : { status: "failed", failure: "connectionLost" };
}

function convertError(error: unknown, hasResponse: boolean): AnswerResult {
  if (error instanceof NetworkError) {
    return { status: "failed", failure: hasResponse ? "connectionLost" : "offline" };
  }
  const httpStatus = error instanceof ApiError ? error.status : undefined;
  if (httpStatus === 402 || httpStatus === 429) {
    return { status: "failed", failure: "quotaExceeded", httpStatus };
  }
  if (httpStatus === 503) return { status: "failed", failure: "busy" };
  console.warn("POST /assistant failed", error);
  return { status: "failed", failure: "serverError" };
}

export async function sendAnswerReport(body: AnswerReport): Promise<void> {
  await callApi((client) => client.POST("/assistant/reports", { body }));
}
