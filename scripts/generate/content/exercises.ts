import path from "node:path";

import { z } from "zod";

import { normalizeOutput } from "../../../src/domain/content/output";
import type { Exercise, ExerciseCheck } from "../../../src/domain/content/types";
import { javaVersionSchema } from "../../../src/domain/javaVersion";
import {
  type Block,
  idSchema,
  isFence,
  joinBlocks,
  parseFrontMatter,
  parseWithSchema,
  parseYaml,
  splitBlocks,
} from "./source";

const EXERCISE_INFO = /^(java starter|java solution|hint|yaml checks)$/;
const EXPECTED_KINDS = ["output", "returns", "throws"] as const;

const frontMatterSchema = z.strictObject({
  title: z.string().min(1),
  lesson: idSchema,
  java: javaVersionSchema.default("8"),
  minutes: z.coerce.number().int().positive(),
});

const checkSchema = z.strictObject({
  name: z.string().optional(),
  stdin: z.string().default(""),
  setup: z.string().default(""),
  call: z.string().trim().optional(),
  output: z.string().transform(normalizeOutput).optional(),
  returns: z.string().optional(),
  throws: z.string().optional(),
});

export function parseExercise(sourcePath: string, text: string): Exercise {
  const { attributes, body } = parseFrontMatter(frontMatterSchema, text);
  const blocks = splitBlocks(body);
  const hintsMd = getFenceContents(blocks, "hint").map((hint) => hint.trim());
  if (hintsMd.length === 0) throw new Error("an exercise needs at least one hint fence");
  const checks = parseYaml(z.array(checkSchema).min(1), getSingleFence(blocks, "yaml checks"));

  return {
    id: parseWithSchema(idSchema, path.basename(sourcePath, ".md")),
    lessonId: attributes.lesson,
    title: attributes.title,
    minutes: attributes.minutes,
    javaVersion: attributes.java,
    taskMd: joinBlocks(blocks.filter((block) => !isFence(block, EXERCISE_INFO))),
    starter: getSingleFence(blocks, "java starter"),
    hintsMd,
    solution: getSingleFence(blocks, "java solution"),
    checks: checks.map(parseCheck),
  };
}

function parseCheck(check: z.infer<typeof checkSchema>, index: number): ExerciseCheck {
  const [expectedKind, ...otherKinds] = EXPECTED_KINDS.filter((kind) => kind in check);
  if (expectedKind === undefined || otherKinds.length > 0) {
    throw new Error(`check ${index + 1} needs exactly one of ${EXPECTED_KINDS.join(", ")}`);
  }
  if (expectedKind === "returns" && check.call === undefined) {
    throw new Error(`check ${index + 1} has returns but no call`);
  }
  return {
    name: check.name ?? null,
    stdin: check.stdin === "" || check.stdin.endsWith("\n") ? check.stdin : `${check.stdin}\n`,
    setup: check.setup.trim(),
    call: check.call ?? null,
    expectedKind,
    expected: check[expectedKind] ?? "",
  };
}

function getFenceContents(blocks: Block[], info: string): string[] {
  return blocks.flatMap((block) =>
    block.kind === "fence" && block.info === info ? [block.content] : [],
  );
}

function getSingleFence(blocks: Block[], info: string): string {
  const [content, ...duplicates] = getFenceContents(blocks, info);
  if (content === undefined || duplicates.length > 0) {
    throw new Error(`an exercise needs exactly one "${info}" fence`);
  }
  return content;
}
