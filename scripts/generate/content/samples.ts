import { z } from "zod";

import { normalizeOutput } from "../../../src/domain/content/output";
import type { Sample, SampleError } from "../../../src/domain/content/types";
import { type JavaVersion, javaVersionSchema } from "../../../src/domain/javaVersion";
import { hasMainMethod, removeImports, wrapSnippet } from "./snippet";
import { type Block, type Fence, isFence, parseWithSchema, runWithLocation } from "./source";

const SAMPLE_INFO = /^java run\b/;
const FILE_INFO = /^java file=/;
const ATTACHMENT_INFO = /^(java file=\S+|stdin|output|exception|compile-error)$/;

const attributesSchema = z.strictObject({
  title: z.string().max(24).default(""),
  java: javaVersionSchema.optional(),
  args: z.string().default(""),
  throws: z.literal("").optional(),
});

/** Replaces each sample of `blocks`, with the fences after it, by the text from `formatEmbed`. */
export function extractSamples(
  blocks: Block[],
  defaultJavaVersion: JavaVersion,
  formatEmbed: (sampleIndex: number) => string,
): { samples: Sample[]; remainingBlocks: Block[] } {
  const samples: Sample[] = [];
  const remainingBlocks: Block[] = [];
  const queue = [...blocks];
  for (let block = queue.shift(); block; block = queue.shift()) {
    if (!isFence(block, SAMPLE_INFO)) {
      remainingBlocks.push(block);
      continue;
    }
    const attachments: Fence[] = [];
    for (let next = queue[0]; isFence(next, ATTACHMENT_INFO); next = queue[0]) {
      attachments.push(next);
      queue.shift();
    }
    const fence = block;
    remainingBlocks.push({ kind: "text", source: formatEmbed(samples.length) });
    samples.push(
      runWithLocation(fence.info, () => parseSample(fence, attachments, defaultJavaVersion)),
    );
  }
  return { samples, remainingBlocks };
}

function parseSample(fence: Fence, attachments: Fence[], defaultJavaVersion: JavaVersion): Sample {
  const attributes = parseAttributes(fence.info.replace(SAMPLE_INFO, ""));
  const getContent = (info: string): string | undefined =>
    attachments.find((item) => item.info === info)?.content;
  const output = getContent("output");
  const error = parseError(getContent("exception"), getContent("compile-error"));
  if (output === undefined && error === null) {
    throw new Error("an output, exception or compile-error fence must follow the sample");
  }

  const isProgram = hasMainMethod(fence.content);
  const source = isProgram
    ? fence.content
    : wrapSnippet(fence.content, attributes.throws !== undefined);
  const mainFile = `${/^public (?:final )?class (\w+)/m.exec(source)?.[1] ?? "Main"}.java`;
  const otherFiles = attachments
    .filter(({ info }) => FILE_INFO.test(info))
    .map(({ info, content }) => ({ path: info.replace(FILE_INFO, ""), content }));

  return {
    title: attributes.title,
    code: isProgram ? fence.content.trimEnd() : removeImports(fence.content),
    javaVersion: attributes.java ?? defaultJavaVersion,
    files: [{ path: mainFile, content: source }, ...otherFiles],
    mainFile,
    args: attributes.args,
    stdin: getContent("stdin") ?? "",
    output: normalizeOutput(output ?? ""),
    error,
  };
}

function parseAttributes(text: string): z.infer<typeof attributesSchema> {
  const entries = [...text.matchAll(/([^\s=]+)(?:="([^"]*)"|=(\S+))?/g)].map(
    ([, name, quotedValue, plainValue]) => [name, quotedValue ?? plainValue ?? ""],
  );
  return parseWithSchema(attributesSchema, Object.fromEntries(entries));
}

function parseError(exception?: string, compileError?: string): SampleError | null {
  const message = (compileError ?? exception)?.trim();
  if (message === undefined) return null;
  if (message === "") throw new Error("an exception or compile-error fence must not be empty");
  return { kind: compileError === undefined ? "exception" : "compileError", message };
}
