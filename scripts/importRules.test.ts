import { spawnSync } from "node:child_process";
import { copyFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { REPOSITORY_ROOT } from "./support/processes";

/** Lints a file at `filePath` that imports `specifier`, with the repository's configuration. */
function isImportRejected(filePath, specifier) {
  const directory = mkdtempSync(path.join(tmpdir(), "demitasse-lint-"));
  try {
    copyFileSync(
      path.join(REPOSITORY_ROOT, ".oxlintrc.json"),
      path.join(directory, ".oxlintrc.json"),
    );
    mkdirSync(path.join(directory, path.dirname(filePath)), { recursive: true });
    writeFileSync(path.join(directory, filePath), `export { value } from "${specifier}";\n`);
    const oxlintPath = path.join(REPOSITORY_ROOT, "node_modules/.bin/oxlint");
    const { stdout } = spawnSync(oxlintPath, [filePath], { cwd: directory, encoding: "utf8" });
    return stdout.includes("no-restricted-imports");
  } finally {
    rmSync(directory, { recursive: true });
  }
}

it.each([
  ["index.ts", "./dev/a"],
  ["src/app/a.ts", "../testing/a"],
  ["src/screens/home/a.ts", "../../app/a"],
  ["src/screens/home/a.ts", "../../registerApp"],
  ["src/components/a.ts", "../screens/a"],
  ["src/components/a.ts", "../../editor/a"],
  ["src/ui/a.ts", "../state/a"],
  ["src/ui/a.ts", "../domain/a"],
  ["src/state/a.ts", "../ui/a"],
  ["src/state/runs/a.ts", "./testing/a"],
  ["src/services/a.ts", "../state/a"],
  ["src/services/a.ts", "../state"],
  ["src/services/a.ts", "../../src/state/a"],
  ["src/services/a.ts", "../deviceServices"],
  ["src/domain/a.ts", "../services/a"],
  ["src/domain/a.ts", "../../modules/a"],
  ["src/domain/a.ts", "react-native"],
  ["editor/a.ts", "../src/state/a"],
  ["editor/a.ts", "react"],
  ["modules/billing/a.ts", "../../src/domain/a"],
])("rejects in %s an import of %s", (filePath, specifier) => {
  expect(isImportRejected(filePath, specifier)).toBe(true);
});

it.each([
  ["src/screens/home/a.ts", "../editor/a"],
  ["src/components/a.ts", "../state/a"],
  ["src/services/a.ts", "../../modules/a"],
  ["src/state/a.test.ts", "../testing/a"],
  ["editor/a.ts", "../src/domain/a"],
  ["editor/a.ts", "../src/components/CodeEditor/protocol"],
])("accepts in %s an import of %s", (filePath, specifier) => {
  expect(isImportRejected(filePath, specifier)).toBe(false);
});
