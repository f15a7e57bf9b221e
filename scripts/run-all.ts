// Runs every script of a directory, or those named: tsx scripts/run-all.ts bench [name…]
import { readdirSync } from "node:fs";
import path from "node:path";

import { REPOSITORY_ROOT, runCommand } from "./support/processes";

const [directoryName = "", ...requestedNames] = process.argv.slice(2);
const directory = path.join(REPOSITORY_ROOT, "scripts", directoryName);
const allNames = readdirSync(directory)
  .filter((fileName) => fileName.endsWith(".ts") && !fileName.endsWith(".test.ts"))
  .map((fileName) => path.parse(fileName).name);

for (const name of requestedNames.length > 0 ? requestedNames : allNames) {
  if (!allNames.includes(name))
    throw new Error(`unknown name "${name}"; expected one of ${allNames.join(", ")}`);
  console.log(`\n== ${directoryName}: ${name}`);
  runCommand(process.execPath, ["--import", "tsx", path.join(directory, `${name}.ts`)]);
}
