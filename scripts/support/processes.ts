import { type ChildProcess, spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const REPOSITORY_ROOT = path.resolve(__dirname, "../..");
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, "server");
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/python");
export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");

export type Environment = Record<string, string>;

/** Runs a command to its end with the terminal attached. Throws if it fails. */
export function runCommand(
  command: string,
  args: string[],
  cwd = REPOSITORY_ROOT,
  environment: Environment = {},
): void {
  const { status, error } = spawnSync(command, args, {
    cwd,
    env: { ...process.env, ...environment },
    stdio: "inherit",
  });
  if (error) throw error;
  if (status !== 0) throw new Error(`${[command, ...args].join(" ")} exited with status ${status}`);
}

/** Starts `python -m <args>` in the server's environment. */
export function startPythonModule(args: string[], environment: Environment = {}): ChildProcess {
  return spawn(PYTHON_PATH, ["-m", ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ["ignore", "inherit", "inherit"],
  });
}

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (hasExited(child)) return;
  child.kill("SIGTERM");
  await once(child, "exit");
}

/** Resolves at the first SIGINT, SIGTERM or SIGHUP. Later ones are ignored so that cleanup ends. */
export function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => resolve());
  });
}
