import { z } from "zod";

import { stripMarkdown } from "../search";
import { attachmentSchema } from "./attachment";
import { CODE_SUGGESTIONS, ERROR_QUESTION } from "./questionTexts";

export const MAX_QUESTION_LENGTH = 4000;
const MAX_THREAD_TITLE_LENGTH = 60;

const PREVIEW_LENGTH = 140;

export const threadSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** The start of the last message, stored here so that the thread list needs no transcript. */
  preview: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type ChatThread = z.infer<typeof threadSchema>;

const messageFields = { id: z.string(), text: z.string(), createdAt: z.iso.datetime() };

const questionSchema = z.object({
  ...messageFields,
  role: z.literal("user"),
  attachment: attachmentSchema.nullable(),
});

const answerSchema = z.object({
  ...messageFields,
  role: z.literal("assistant"),
  /** "stopped" by the user, or "truncated" at the model's output limit. */
  ending: z.enum(["complete", "stopped", "truncated"]),
  /** Null when the answer was stopped, since the name arrives with its last event. */
  modelName: z.string().nullable(),
  relatedLessonId: z.string().nullable(),
});

export type ChatQuestion = z.infer<typeof questionSchema>;
export type ChatAnswer = z.infer<typeof answerSchema>;
export type ChatMessage = ChatQuestion | ChatAnswer;

/** A thread's messages, under the thread's id. */
export const transcriptSchema = z.object({
  id: z.string(),
  messages: z.array(z.discriminatedUnion("role", [questionSchema, answerSchema])),
});

/** An unsent question, under its thread's id. The thread exists once a question is sent. */
export const draftSchema = z.object({
  id: z.string(),
  text: z.string(),
  attachment: attachmentSchema.nullable(),
  updatedAt: z.iso.datetime(),
});

export type Draft = z.infer<typeof draftSchema>;

/** A ready-made question is the same in many threads, so its title starts with `attachmentLabel`. */
export function createThreadTitle(questionText: string, attachmentLabel?: string): string {
  const isReadyMade = [ERROR_QUESTION, ...CODE_SUGGESTIONS].includes(questionText);
  const prefix = isReadyMade && attachmentLabel ? `${attachmentLabel} · ` : "";
  return abbreviateText(prefix + questionText, MAX_THREAD_TITLE_LENGTH);
}

/** Reduces Markdown to one short line of prose. */
export function createPreview(markdown: string): string {
  const prose = markdown
    .replace(/```[^]*?(```|$)/g, " ")
    .replace(/^(\||#+ ).*/gm, "")
    .replace(/\[([^\][]*)\]\(https?:[^)]*\)/g, "$1");
  return abbreviateText(stripMarkdown(prose), PREVIEW_LENGTH);
}

/** Returns the message to show under the title field, or null when `title` is valid. */
export function validateThreadTitle(title: string): string | null {
  const length = [...title.trim()].length;
  if (length === 0) return "Enter a name.";
  return length > MAX_THREAD_TITLE_LENGTH
    ? `Use at most ${MAX_THREAD_TITLE_LENGTH} characters.`
    : null;
}

function abbreviateText(text: string, maxLength: number): string {
  const characters = [...text.trim().replace(/\s+/g, " ")];
  if (characters.length <= maxLength) return characters.join("");
  const prefix = characters.slice(0, maxLength - 1).join("");
  return `${prefix.trimEnd()}…`;
}
