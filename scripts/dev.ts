// Starts the API, the run worker and Expo. With --lan, a phone on the same network can connect.
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer } from "node:net";

import { DEV_API_PORT } from "../dev/apiAddress";
import {
  EXPO_CLI_PATH,
  PYTHON_PATH,
  REPOSITORY_ROOT,
  SERVER_DIRECTORY,
  startPythonModule,
  stopProcess,
  waitForStopSignal,
} from "./support/processes";

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function isPortFree(host: string, port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().once("error", () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

async function checkPrerequisites(host: string, lanArgs: string[]): Promise<void> {
  if (!existsSync(PYTHON_PATH))
    exitWithMessage("The server's packages are missing. Run: poetry -C server install");
  if (!(await isPortFree(host, DEV_API_PORT)))
    exitWithMessage(`Port ${DEV_API_PORT} is in use. Stop the program that holds it.`);
  // Prints one line for each missing prerequisite, then creates and migrates the database.
  const { status } = spawnSync(PYTHON_PATH, ["-m", "dev.prepare", ...lanArgs], {
    cwd: SERVER_DIRECTORY,
    stdio: "inherit",
  });
  if (status !== 0) process.exit(1);
}

async function main(): Promise<void> {
  const isLan = process.argv.includes("--lan");
  const host = isLan ? "0.0.0.0" : "127.0.0.1";
  const lanArgs = isLan ? ["--lan"] : [];
  await checkPrerequisites(host, lanArgs);

  const environment = { LOG_LEVEL: process.env.LOG_LEVEL ?? "WARNING" };
  const expoArgs = [
    "start",
    "dev",
    "--dev-client",
    "--scheme",
    "demitasse",
    isLan ? "--lan" : "--localhost",
  ];
  const children = [
    startPythonModule(["dev.api", "--host", host, "--port", String(DEV_API_PORT)], environment),
    startPythonModule(["dev.worker", ...lanArgs], environment),
    spawn(process.execPath, [EXPO_CLI_PATH, ...expoArgs], {
      cwd: REPOSITORY_ROOT,
      stdio: "inherit",
    }),
  ];

  // Expo reads Ctrl-C as a key and exits by itself, so the first exit stops the others too.
  await Promise.race([waitForStopSignal(), ...children.map((child) => once(child, "exit"))]);
  process.exitCode = children.some((child) => child.exitCode) ? 1 : 0;
  await Promise.all(children.map(stopProcess));
}

void main();
