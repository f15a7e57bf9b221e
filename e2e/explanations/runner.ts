import { randomUUID } from "node:crypto";

import { type APIRequestContext, expect } from "@playwright/test";
import { createParser } from "eventsource-parser";

import { PREVIEW_API_URL } from "../../scripts/support/preview";
import type { Program } from "../../src/domain/run/program";
import { createRunRecord, type RunRecord } from "../../src/domain/run/runRecord";
import { applyRunEvent } from "../../src/domain/run/stateMachine";

/** Runs `run` on the real server and folds its events into a record, as the app does. */
export async function runOnServer(request: APIRequestContext, run: Program): Promise<RunRecord> {
  const headers = { Authorization: `Bearer ${randomUUID()}` };
  const creation = await request.post(`${PREVIEW_API_URL}/runs`, { headers, data: run });
  await expect(creation).toBeOK();
  const { runId } = await creation.json();
  const stream = await request.get(`${PREVIEW_API_URL}/runs/${runId}/events`, { headers });

  let record = createRunRecord({
    id: runId,
    projectId: "test",
    javaVersion: run.javaVersion,
    startedAt: new Date().toISOString(),
  });
  const parser = createParser({
    onEvent({ event, data }) {
      const payload = event === "diagnostic" ? { diagnostic: JSON.parse(data) } : JSON.parse(data);
      record = applyRunEvent(record, { type: event, ...payload }, run.files);
    },
  });
  parser.feed(await stream.text());
  return record;
}

export function createRunRequest(source: string, overrides: Partial<Program> = {}): Program {
  const { javaVersion = "21", stdin = "" } = overrides;
  return {
    javaVersion,
    files: [{ path: "Main.java", content: source }],
    mainFile: "Main.java",
    args: "",
    stdin,
  };
}
