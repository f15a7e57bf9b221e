import MarkdownIt from "markdown-it";
import { parse as parseYamlText } from "yaml";
import { z } from "zod";

import { getErrorMessage } from "../../support/errors";

const MAX_CODE_LINE_LENGTH = 44;

export const idSchema = z
  .string()
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, "an id is lowercase words joined by hyphens");

export interface Fence {
  kind: "fence";
  /** The text after the opening backticks, such as `java run title="Sum"`. */
  info: string;
  content: string;
  source: string;
}

export type Block = Fence | { kind: "text"; source: string };

const markdownParser = new MarkdownIt();

export function parseWithSchema<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

/** Reads every scalar as a string, so that `returns: 1.50` keeps its spelling. */
export function parseYaml<Output>(schema: z.ZodType<Output>, text: string): Output {
  return parseWithSchema(schema, parseYamlText(text, { schema: "failsafe" }));
}

export function parseFrontMatter<Output>(
  schema: z.ZodType<Output>,
  text: string,
): { attributes: Output; body: string } {
  const [, yaml, body] = /^---\n(.*?)\n---\n(.*)$/s.exec(text) ?? [];
  if (yaml === undefined || body === undefined) {
    throw new Error("the file must start with front matter between two --- lines");
  }
  return { attributes: parseYaml(schema, yaml), body };
}

/** Splits `markdown` into its top-level fences and the text between them. */
export function splitBlocks(markdown: string): Block[] {
  const lines = markdown.split("\n");
  const blocks: Block[] = [];
  let lineIndex = 0;
  const readLinesUntil = (endIndex: number): string => {
    const source = lines.slice(lineIndex, endIndex).join("\n").trim();
    lineIndex = endIndex;
    return source;
  };

  for (const { type, level, map, info, content } of markdownParser.parse(markdown, {})) {
    if (type !== "fence" || level > 0 || map === null) continue;
    blocks.push({ kind: "text", source: readLinesUntil(map[0]) });
    blocks.push({ kind: "fence", info: info.trim(), content, source: readLinesUntil(map[1]) });
  }
  blocks.push({ kind: "text", source: readLinesUntil(lines.length) });

  validateCodeLines(
    blocks.map((block) => (isFence(block, /^java\b/) ? block.content : "")).join("\n"),
  );
  return blocks.filter((block) => block.source !== "");
}

export function isFence(block: Block | undefined, infoPattern: RegExp): block is Fence {
  return block?.kind === "fence" && infoPattern.test(block.info);
}

/** Joins the blocks that remain once a parser has consumed the fences that it knows. */
export function joinBlocks(blocks: Block[]): string {
  const unexpectedFence = blocks.find((block) =>
    isFence(block, /^(stdin|output|exception|compile-error|hint)$| /),
  );
  if (unexpectedFence) throw new Error(`unexpected fence:\n${unexpectedFence.source}`);
  return blocks.map((block) => block.source).join("\n\n");
}

export function validateCodeLines(code: string): void {
  const messages = code.split("\n").flatMap((line) => {
    if (line.includes("\t")) return [`a code line contains a tab: ${line}`];
    if (line.length <= MAX_CODE_LINE_LENGTH || line.startsWith("import ")) return [];
    return [`${line.length} characters, limit ${MAX_CODE_LINE_LENGTH}: ${line}`];
  });
  if (messages.length > 0) throw new Error(messages.join("\n"));
}

/** Prefixes the message of an error that `action` throws with `location`. */
export function runWithLocation<Result>(location: string, action: () => Result): Result {
  try {
    return action();
  } catch (cause) {
    throw new Error(`${location}: ${getErrorMessage(cause)}`, { cause });
  }
}
