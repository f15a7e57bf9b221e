import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import openapiTS, { astToString } from "openapi-typescript";

const rootDirectory = path.resolve(__dirname, "../..");
const serverDirectory = path.join(rootDirectory, "server");
const outputDirectory = path.join(rootDirectory, "src/services/api/generated");

const HEADER = "// Generated from server/openapi.json by scripts/generate/apiTypes.ts.\n\n";

async function generateApiTypes(): Promise<void> {
  const document = execFileSync("poetry", ["run", "python", "-m", "demitasse.openapi"], {
    cwd: serverDirectory,
    encoding: "utf8",
  });
  writeFileSync(path.join(serverDirectory, "openapi.json"), document);

  // A request field that has a default stays optional.
  const types = await openapiTS(document, { defaultNonNullable: false });
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, "schema.ts"), HEADER + astToString(types));
}

void generateApiTypes();
