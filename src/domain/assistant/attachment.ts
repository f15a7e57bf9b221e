import { z } from "zod";

import { getBaseName } from "../fileTree";
import { type JavaVersion, javaVersionSchema } from "../javaVersion";
import { getLineNumber } from "../lineNumber";
import type { FileContent } from "../project";
import { truncateUtf8 } from "../utf8";

export const MAX_ATTACHMENT_BYTES = 16 * 1024;

export const attachmentSchema = z.object({
  /** Names the origin, such as "Login.java · 12–18". It stays on the device. */
  label: z.string(),
  code: z.string(),
  isTrimmed: z.boolean(),
  javaVersion: javaVersionSchema,
});

export type Attachment = z.infer<typeof attachmentSchema>;

/** UTF-16 offsets into a file's content; `to` is exclusive. */
type TextRange = { from: number; to: number };

export function createAttachment(
  label: string,
  text: string,
  javaVersion: JavaVersion,
): Attachment {
  const code = truncateUtf8(text, MAX_ATTACHMENT_BYTES);
  return { label, code, isTrimmed: code.length < text.length, javaVersion };
}

export function createFileAttachment(file: FileContent, javaVersion: JavaVersion): Attachment {
  return createAttachment(getBaseName(file.path), file.content, javaVersion);
}

export function createSelectionAttachment(
  file: FileContent,
  { from, to }: TextRange,
  javaVersion: JavaVersion,
): Attachment {
  const firstLine = getLineNumber(file.content, from);
  const lastLine = getLineNumber(file.content, Math.max(from, to - 1));
  const lineRange = firstLine === lastLine ? `${firstLine}` : `${firstLine}–${lastLine}`;
  return createAttachment(
    `${getBaseName(file.path)} · ${lineRange}`,
    file.content.slice(from, to),
    javaVersion,
  );
}
