import { once } from "node:events";
import { readFileSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";

import sirv from "sirv";

import { EXPO_CLI_PATH, REPOSITORY_ROOT, runCommand } from "./processes";
import { type RunningServer, startTestBackend } from "./testBackend";

const DEV_DIRECTORY = path.join(REPOSITORY_ROOT, "dev");
const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, "dist");

/** The preview listens here, and its API on the next port. */
const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8090);
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const PREVIEW_API_URL = `http://127.0.0.1:${PREVIEW_PORT + 1}`;

function exportPreview(): void {
  runCommand(process.execPath, [EXPO_CLI_PATH, "export", "--platform", "web"], DEV_DIRECTORY);
  const pagePath = path.join(OUTPUT_DIRECTORY, "index.html");
  const apiTag = `<meta name="api-url" content="${PREVIEW_API_URL}">`;
  writeFileSync(pagePath, readFileSync(pagePath, "utf8").replace("</head>", `${apiTag}</head>`));
}

/** Serves an optimized build of the browser preview, connected to a backend of its own. */
export async function startPreview(): Promise<RunningServer> {
  exportPreview();
  const backend = await startTestBackend(PREVIEW_PORT + 1);
  const server = createServer(sirv(OUTPUT_DIRECTORY, { single: true, dotfiles: true }));
  await once(server.listen(PREVIEW_PORT, "127.0.0.1"), "listening");
  return {
    url: PREVIEW_URL,
    async stop() {
      server.close();
      server.closeAllConnections();
      await backend.stop();
    },
  };
}
