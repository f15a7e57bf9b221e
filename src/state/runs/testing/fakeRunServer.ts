type ServerEvent = [name: string, data: object];

export const RUNNING_EVENT: ServerEvent = ["phase", { phase: "running" }];

export function createDoneEvent(status = "succeeded"): ServerEvent {
  return ["done", { status, exitCode: 0, durationMs: 40, outputTruncated: false }];
}

/** Returns an event stream whose ids count from `firstId`. It stays open if `isOpenEnded`. */
export function createStreamResponse(
  events: ServerEvent[],
  { firstId = 1, isOpenEnded = false } = {},
) {
  const text = events
    .map(
      ([name, data], index) =>
        `id: ${firstId + index}\nevent: ${name}\ndata: ${JSON.stringify(data)}\n\n`,
    )
    .join("");
  return (request: Request) => {
    const chunks = [new TextEncoder().encode(text)];
    const read = () => {
      if (chunks.length > 0 || !isOpenEnded) return Promise.resolve({ value: chunks.shift() });
      return rejectOnAbort(request);
    };
    return {
      ok: true,
      status: 200,
      headers: new Headers(),
      body: { getReader: () => ({ read, cancel: async () => {} }) },
    };
  };
}

export function createJsonResponse(status: number, body: object) {
  return () => new Response(JSON.stringify(body), { status });
}

export function rejectAsOffline(): never {
  throw new TypeError("Network request failed");
}

export function rejectOnAbort({ signal }: Request): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener("abort", () => reject(new Error("aborted"))),
  );
}

/** Replaces `fetch`. Each of the returned mocks answers one endpoint and receives its Request. */
export function installFakeRunServer() {
  const server = {
    create: jest.fn(createJsonResponse(202, { runId: "run-1" })),
    events: jest.fn(
      createStreamResponse([RUNNING_EVENT, ["stdout", { text: "Hi\n" }], createDoneEvent()]),
    ),
    cancel: jest.fn(() => new Response(null, { status: 204 })),
  };
  globalThis.fetch = async (request) => {
    const endpoint = /\/(events|cancel)$/.exec(request.url)?.[1] ?? "create";
    return server[endpoint](request);
  };
  return server;
}
