import { z } from "zod";

import { CATEGORY_IDS, type Lesson } from "../../../src/domain/content/types";
import { javaVersionSchema } from "../../../src/domain/javaVersion";
import { extractSamples } from "./samples";
import { idSchema, joinBlocks, parseFrontMatter, parseWithSchema, splitBlocks } from "./source";

const WORDS_PER_MINUTE = 160;
const MINUTES_PER_SAMPLE = 1;

const frontMatterSchema = z.strictObject({
  title: z.string().min(1),
  summary: z.string().min(1),
  java: javaVersionSchema.default("8"),
});

/** `sourcePath` is `lessons/<category>/<number>-<id>.md`. */
export function parseLesson(
  sourcePath: string,
  text: string,
  loadDiagram: (diagramId: string) => string,
): Lesson {
  const [, category, id] = /^lessons\/([^/]+)\/\d+-([^/]+)\.md$/.exec(sourcePath) ?? [];
  if (id === undefined) throw new Error("the path must be lessons/<category>/<number>-<id>.md");

  const { attributes, body } = parseFrontMatter(frontMatterSchema, text);
  const { samples, remainingBlocks } = extractSamples(
    splitBlocks(body),
    attributes.java,
    (sampleIndex) => `![](sample:${sampleIndex})`,
  );
  if (samples.length === 0) throw new Error("a lesson needs at least one `java run` sample");
  if (samples.some((sample) => sample.title === "")) throw new Error("a sample has no title");

  const bodyMd = joinBlocks(remainingBlocks);
  const diagramIds = bodyMd.match(/(?<=^!\[.+\]\(diagram:)[a-z0-9-]+(?=\)$)/gm) ?? [];
  if (diagramIds.length !== bodyMd.split("](diagram:").length - 1) {
    throw new Error("a diagram needs a description and a line of its own");
  }

  const wordCount = bodyMd.split(/\s+/).length;
  return {
    id: parseWithSchema(idSchema, id),
    category: parseWithSchema(z.enum(CATEGORY_IDS), category),
    title: attributes.title,
    summary: attributes.summary,
    minutes: Math.ceil(wordCount / WORDS_PER_MINUTE + samples.length * MINUTES_PER_SAMPLE),
    bodyMd,
    samples,
    diagrams: Object.fromEntries(diagramIds.map((name) => [name, loadDiagram(name)])),
  };
}
