// Lints, format-checks and type-checks the app and the server, and finds unused or stale code.
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";

import { getErrorMessage } from "./support/errors";
import { PYTHON_PATH, REPOSITORY_ROOT, runCommand, SERVER_DIRECTORY } from "./support/processes";

function hashProjectFiles(): Map<string, string> {
  const gitArgs = ["ls-files", "-z", "--cached", "--others", "--exclude-standard"];
  const output = execFileSync("git", gitArgs, { cwd: REPOSITORY_ROOT, encoding: "utf8" });
  const filePaths = output.split("\0").filter((filePath) => filePath && existsSync(filePath));
  return new Map(
    filePaths.map((filePath) => [
      filePath,
      createHash("sha1").update(readFileSync(filePath)).digest("hex"),
    ]),
  );
}

function checkGeneratedFiles(): void {
  const previousHashes = hashProjectFiles();
  runCommand("npm", ["run", "--silent", "generate"]);
  const stalePaths = [...hashProjectFiles()]
    .filter(([filePath, hash]) => previousHashes.get(filePath) !== hash)
    .map(([filePath]) => filePath);
  if (stalePaths.length > 0)
    throw new Error(`these were stale and are now regenerated: ${stalePaths.join(", ")}`);
}

function checkTypes(): void {
  // Writes the typed routes to .expo/types.
  runCommand("npx", ["expo", "customize", "tsconfig.json"]);
  runCommand("npx", ["tsc", "--noEmit"]);
}

function runPythonModule(...args: string[]): void {
  runCommand(PYTHON_PATH, ["-m", ...args], SERVER_DIRECTORY);
}

const CHECKS: Record<string, () => void> = {
  oxlint: () => runCommand("npx", ["oxlint", "--deny-warnings"]),
  oxfmt: () => runCommand("npx", ["oxfmt", "--check"]),
  tsc: checkTypes,
  knip: () => runCommand("npx", ["knip"]),
  "ruff check": () => runPythonModule("ruff", "check"),
  "ruff format": () => runPythonModule("ruff", "format", "--check"),
  mypy: () => runPythonModule("mypy"),
  vulture: () => runPythonModule("vulture"),
  "generated files": checkGeneratedFiles,
};

process.chdir(REPOSITORY_ROOT);
const failures: string[] = [];
for (const [name, runCheck] of Object.entries(CHECKS)) {
  console.log(`\n== ${name}`);
  try {
    runCheck();
  } catch (error) {
    failures.push(`${name}: ${getErrorMessage(error)}`);
  }
}
console.log(failures.length === 0 ? "\nAll checks passed." : `\nFailed:\n${failures.join("\n")}`);
process.exitCode = failures.length === 0 ? 0 : 1;
