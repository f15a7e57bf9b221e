import { createParser, type EventSourceMessage } from "eventsource-parser";

import { NetworkError } from "./errors";

type EventStreamOptions<Event> = {
  /** The stream fails when no byte, not even a keep-alive comment, arrives for this long. */
  idleTimeoutMs: number;
  onEvent: (event: Event, eventId: string | undefined) => void;
};

type StreamReader = ReadableStreamDefaultReader<Uint8Array>;

async function readChunk(reader: StreamReader, timeoutMs: number): Promise<Uint8Array | undefined> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`no data for ${timeoutMs} ms`)), timeoutMs);
  });
  try {
    return (await Promise.race([reader.read(), timeout])).value;
  } catch (cause) {
    throw new NetworkError("event stream failed", cause);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Calls `onEvent` with `{event, data}` for each server-sent event, with `data` parsed as JSON.
 * Resolves when the server closes the stream; throws NetworkError when it breaks or stalls.
 */
export async function readEventStream<Event extends { event: string; data: unknown }>(
  body: ReadableStream<Uint8Array> | null | undefined,
  { idleTimeoutMs, onEvent }: EventStreamOptions<Event>,
): Promise<void> {
  if (!body) throw new NetworkError("event stream has no body");
  const reader = body.getReader();
  const decoder = new TextDecoder();
  const parser = createParser({
    onEvent({ event, data, id }: EventSourceMessage) {
      onEvent({ event, data: JSON.parse(data) } as Event, id);
    },
  });
  try {
    for (;;) {
      const chunk = await readChunk(reader, idleTimeoutMs);
      if (chunk === undefined) return;
      parser.feed(decoder.decode(chunk, { stream: true }));
    }
  } finally {
    // Closes the connection. On a stream that already failed, cancel() rejects with that failure.
    await Promise.allSettled([reader.cancel()]);
  }
}
