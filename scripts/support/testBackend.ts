import type { ChildProcess } from "node:child_process";
import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";

import {
  type Environment,
  hasExited,
  PYTHON_PATH,
  runCommand,
  SERVER_DIRECTORY,
  startPythonModule,
  stopProcess,
} from "./processes";

const READY_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 200;

// Tests and benchmarks create many installs and runs from one address.
const RAISED_LIMITS: Environment = {
  RUNS_PER_MINUTE_PER_INSTALL: "100000",
  ASSISTANT_NEW_INSTALLS_PER_DAY_PER_ADDRESS: "100000",
  ASSISTANT_REPORTS_PER_HOUR_PER_ADDRESS: "100000",
};

export type RunningServer = { url: string; stop: () => Promise<void> };

function createDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? "postgresql:///demitasse");
  url.pathname = `/${databaseName}`;
  return url.toString();
}

async function waitUntilReady(url: string, children: ChildProcess[]): Promise<void> {
  const deadline = Date.now() + READY_TIMEOUT_MS;
  while (Date.now() < deadline && !children.some(hasExited)) {
    const isReady = await fetch(`${url}/ready`).then(
      (response) => response.ok,
      () => false,
    );
    if (isReady) return;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`${url}/ready did not succeed; the server's output is above`);
}

/** Starts the dev API and a worker on a database and Redis key space of their own. */
export async function startTestBackend(
  port: number,
  overrides: Environment = {},
): Promise<RunningServer> {
  const name = `demitasse_e2e_${randomUUID().slice(0, 8)}`;
  const environment = {
    ...RAISED_LIMITS,
    DATABASE_URL: createDatabaseUrl(name),
    REDIS_KEY_PREFIX: `${name}:`,
    LOG_LEVEL: "WARNING",
    ...overrides,
  };
  runCommand(PYTHON_PATH, ["-m", "dev.prepare"], SERVER_DIRECTORY, environment);
  const children = [
    startPythonModule(["dev.api", "--host", "127.0.0.1", "--port", String(port)], environment),
    startPythonModule(["dev.worker"], environment),
  ];

  async function stopBackend(): Promise<void> {
    await Promise.all(children.map(stopProcess));
    runCommand(PYTHON_PATH, ["-m", "dev.drop_database"], SERVER_DIRECTORY, environment);
  }

  const url = `http://127.0.0.1:${port}`;
  try {
    await waitUntilReady(url, children);
  } catch (error) {
    await stopBackend();
    throw error;
  }
  return { url, stop: stopBackend };
}
