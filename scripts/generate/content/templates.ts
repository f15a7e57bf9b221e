import { z } from "zod";

import { normalizeOutput } from "../../../src/domain/content/output";
import type { Template } from "../../../src/domain/content/types";
import { javaVersionSchema } from "../../../src/domain/javaVersion";
import type { FileContent } from "../../../src/domain/project";
import { idSchema, parseWithSchema, parseYaml, runWithLocation, validateCodeLines } from "./source";

const manifestSchema = z.strictObject({
  name: z.string().min(1),
  description: z.string().min(1),
  java: javaVersionSchema.default("8"),
  mainFile: z.string().default("Main.java"),
  args: z.string().default(""),
  stdin: z.string().default(""),
  output: z.string().transform(normalizeOutput),
});

/** `sourcePath` is `templates/<number>-<id>/template.yaml`. */
export function parseTemplate(
  sourcePath: string,
  manifest: string,
  files: FileContent[],
): Template {
  const id = /^templates\/\d+-([^/]+)\/template\.yaml$/.exec(sourcePath)?.[1];
  if (id === undefined) throw new Error("the directory must be templates/<number>-<id>");

  const { java, ...attributes } = parseYaml(manifestSchema, manifest);
  if (!files.some((file) => file.path === attributes.mainFile)) {
    throw new Error(`mainFile ${attributes.mainFile} does not exist`);
  }
  for (const file of files.filter(({ path }) => path.endsWith(".java"))) {
    runWithLocation(file.path, () => validateCodeLines(file.content));
  }
  return { id: parseWithSchema(idSchema, id), ...attributes, javaVersion: java, files };
}
