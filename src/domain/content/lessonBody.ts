import type { Lesson, Sample } from "./types";

export type LessonBlock =
  | { kind: "text"; markdown: string }
  | { kind: "sample"; sample: Sample }
  | { kind: "diagram"; svg: string; description: string };

const EMBED_LINE = /^(!\[.*\]\((?:sample|diagram):[a-z0-9-]+\))$/m;
const EMBED_PARTS = /^!\[(.*)\]\((sample|diagram):([a-z0-9-]+)\)$/;

type LessonBody = Pick<Lesson, "bodyMd" | "samples" | "diagrams">;

/** Splits `bodyMd` at each line of the form `![…](sample:0)` or `![…](diagram:id)`. */
export function splitLessonBody(lesson: LessonBody): LessonBlock[] {
  return lesson.bodyMd
    .split(EMBED_LINE)
    .map((part) => part.trim())
    .filter((part) => part !== "")
    .map((part) => resolveBlock(part, lesson));
}

function resolveBlock(part: string, lesson: LessonBody): LessonBlock {
  const [, description = "", kind, reference = ""] = EMBED_PARTS.exec(part) ?? [];
  if (kind === undefined) return { kind: "text", markdown: part };

  const sample = lesson.samples[Number(reference)];
  if (kind === "sample" && sample) return { kind, sample };
  const svg = lesson.diagrams[reference];
  if (kind === "diagram" && svg) return { kind, svg, description };
  throw new Error(`bodyMd refers to ${kind}:${reference}, which the lesson does not define`);
}
