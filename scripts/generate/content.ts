import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { buildContent } from "./content/buildContent";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../assets/content");

const { content, errors } = buildContent();
if (errors.length > 0) {
  console.error(errors.join("\n"));
  process.exit(1);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, items] of Object.entries(content)) {
  // One item a line keeps diffs readable without the size of indented JSON.
  const lines = items.map((item: unknown) => JSON.stringify(item));
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.json`), `[\n${lines.join(",\n")}\n]\n`);
  console.log(`${name}: ${items.length}`);
}
