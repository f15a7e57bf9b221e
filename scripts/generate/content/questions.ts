import { createHash } from "node:crypto";

import { z } from "zod";

import {
  type Choice,
  DIFFICULTIES,
  type Question,
  type Sample,
} from "../../../src/domain/content/types";
import { javaVersionSchema } from "../../../src/domain/javaVersion";
import { getErrorMessage } from "../../support/errors";
import { extractSamples } from "./samples";
import {
  idSchema,
  joinBlocks,
  parseFrontMatter,
  parseWithSchema,
  runWithLocation,
  splitBlocks,
} from "./source";

const CHOICE_LINE = /^- \[([ x])\] (.+)$/gm;

const frontMatterSchema = z.strictObject({ topic: z.string().min(1) });

const headingSchema = z.object({
  id: idSchema,
  difficulty: z.enum(DIFFICULTIES),
  java: javaVersionSchema.default("8"),
});

export function parseQuestions(text: string): Question[] {
  const { attributes, body } = parseFrontMatter(frontMatterSchema, text);
  const sections = body.split(/^## /m).slice(1);
  const messages: string[] = [];
  const questions = sections.flatMap((section) => {
    const [heading = "", ...lines] = section.split("\n");
    try {
      return runWithLocation(heading, () =>
        parseQuestion(attributes.topic, heading, lines.join("\n")),
      );
    } catch (error) {
      messages.push(getErrorMessage(error));
      return [];
    }
  });
  if (messages.length > 0) throw new Error(messages.join("\n"));
  return questions;
}

function parseQuestion(topic: string, heading: string, body: string): Question {
  const fields = /^(?<id>\S+) (?<difficulty>\S+)(?: java=(?<java>\S+))?$/.exec(heading)?.groups;
  if (!fields) throw new Error("the heading must be `## <id> <difficulty> [java=<version>]`");
  const { id, difficulty, java } = parseWithSchema(headingSchema, { ...fields });

  const [questionMd = "", answerMd] = body.split(/^### Answer$/m);
  if (!answerMd?.trim()) throw new Error("a question needs text under `### Answer`");

  const blocks = splitBlocks(questionMd.replace(CHOICE_LINE, ""));
  const { samples, remainingBlocks } = extractSamples(blocks, java, () => "");
  const [sample = null, ...otherSamples] = samples;
  if (otherSamples.length > 0) throw new Error("a question has at most one sample");
  const [prompt, ...details] = joinBlocks(remainingBlocks).trim().split("\n\n");
  if (!prompt || blocks[0]?.kind !== "text") throw new Error("a question starts with its prompt");

  const choices = [...questionMd.matchAll(CHOICE_LINE)].map(([, mark, textMd = ""]) => ({
    textMd,
    isCorrect: mark === "x",
  }));
  validateChoices(choices, sample);

  return {
    id,
    topic,
    difficulty,
    javaVersion: sample?.javaVersion ?? java,
    prompt: prompt.replaceAll("\n", " "),
    detailMd: details.join("\n\n").trim(),
    sample,
    choices: shuffleChoices(id, choices),
    answerMd: joinBlocks(splitBlocks(answerMd)),
  };
}

function validateChoices(choices: Choice[], sample: Sample | null): void {
  if (choices.length === 0) return;
  const [correctChoice, ...otherCorrectChoices] = choices.filter((choice) => choice.isCorrect);
  if (choices.length < 2 || choices.length > 6) throw new Error("expected 2 to 6 choices");
  if (!correctChoice || otherCorrectChoices.length > 0) {
    throw new Error("exactly one choice must be marked [x]");
  }
  if (new Set(choices.map((choice) => choice.textMd)).size < choices.length) {
    throw new Error("two choices have the same text");
  }
  if (sample && !describesResult(correctChoice.textMd, sample)) {
    throw new Error(`the choice "${correctChoice.textMd}" disagrees with the sample's result`);
  }
}

function describesResult(textMd: string, { output, error }: Sample): boolean {
  if (error?.kind === "compileError") return textMd.includes("not compile");
  if (error?.kind === "exception") {
    const exceptionName = /\w+(?=:|$)/.exec(error.message)?.[0] ?? error.message;
    return textMd.includes(exceptionName);
  }
  const codeSpans = [...textMd.matchAll(/`([^`]*)`/g)].map(([, code]) => code);
  if (codeSpans.length === 0 && textMd.startsWith("It compiles")) return true;
  return codeSpans.join("\n") === output;
}

/** Orders by a hash, so that the position of the correct choice carries no information. */
function shuffleChoices(questionId: string, choices: Choice[]): Choice[] {
  const getSortKey = ({ textMd }: Choice): number =>
    createHash("sha256").update(`${questionId}\n${textMd}`).digest().readUInt32BE();
  return [...choices].sort((first, second) => getSortKey(first) - getSortKey(second));
}
