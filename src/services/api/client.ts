import createClient, { type Client } from "openapi-fetch";
import { z } from "zod";

import { getServices } from "../services";
import { ApiError, NetworkError } from "./errors";
import type { paths } from "./generated/schema";
import { getInstallToken } from "./installToken";

const DEFAULT_TIMEOUT_MS = 15_000;

// A proxy in front of the server can answer with a body of its own.
const errorBodySchema = z.object({ code: z.string(), message: z.string() });

type ApiResult<Data> = { data?: Data; error?: unknown; response: Response };

type CallOptions = {
  /** Covers the whole response or, with `parseAs: "stream"`, its headers. */
  timeoutMs?: number;
  /** Aborts the request, and a stream that it returned. Callers check `signal.aborted` first. */
  signal?: AbortSignal;
};

/**
 * Sends one request with the install token and returns its data.
 * Throws ApiError for an error status and NetworkError for any other failure.
 *
 * @example callApi((client) => client.POST("/runs", { body }))
 */
export async function callApi<Data>(
  sendRequest: (client: Client<paths>) => Promise<ApiResult<Data>>,
  { timeoutMs = DEFAULT_TIMEOUT_MS, signal }: CallOptions = {},
): Promise<Data> {
  const headers = { Authorization: `Bearer ${await getInstallToken()}` };
  const controller = new AbortController();
  if (signal?.aborted) controller.abort();
  const abortRequest = (): void => controller.abort();
  signal?.addEventListener("abort", abortRequest);
  const timer = setTimeout(abortRequest, timeoutMs);
  // Expo's global fetch streams response bodies; React Native's own does not.
  const client = createClient<paths>({
    baseUrl: getServices().apiBaseUrl,
    headers,
    signal: controller.signal,
  });

  const { data, error, response } = await sendRequest(client)
    .catch((cause: unknown) => {
      throw new NetworkError(
        controller.signal.aborted ? "request aborted" : "request failed",
        cause,
      );
    })
    .finally(() => clearTimeout(timer));

  // A stream is still to be read, and must stay abortable.
  if (response.bodyUsed) signal?.removeEventListener("abort", abortRequest);
  if (response.ok) return data as Data;
  const body = errorBodySchema.safeParse(error).data;
  throw new ApiError(
    response.status,
    body?.code ?? "unknown",
    body?.message ?? `HTTP ${response.status}`,
  );
}
