import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import openapiTS, { astToString } from "openapi-typescript";

import { PYTHON_PATH, REPOSITORY_ROOT, SERVER_DIRECTORY } from "../support/processes";

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, "src/services/api/generated");

const HEADER = "// Generated from server/openapi.json by scripts/generate/apiTypes.ts.\n\n";

async function generateApiTypes(): Promise<void> {
  const document = execFileSync(PYTHON_PATH, ["-m", "demitasse.openapi"], {
    cwd: SERVER_DIRECTORY,
    encoding: "utf8",
  });
  writeFileSync(path.join(SERVER_DIRECTORY, "openapi.json"), document);

  // A request field that has a default stays optional.
  const types = await openapiTS(document, { defaultNonNullable: false });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, "schema.ts"), HEADER + astToString(types));
}

void generateApiTypes();
