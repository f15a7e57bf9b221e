import { MAX_FILE_BYTES, type SourceFile } from "../project";
import { countUtf8Bytes } from "../utf8";
import { describeLineEndings, normalizeLineEndings, restoreLineEndings } from "./lineEndings";

const BOM = "\uFEFF";

/** The limit applies to text with LF endings, which CRLF and a BOM can make this large. */
export const MAX_ENCODED_FILE_BYTES = 2 * MAX_FILE_BYTES + 3;

export const OVERSIZED_REASON = `Larger than ${MAX_FILE_BYTES / 1024} KB.`;

export type SourceText = Pick<SourceFile, "content" | "lineEnding" | "hasBom">;

/** Returns the text, or the reason for refusing the file in the user's words. */
export function decodeSourceText(bytes: Uint8Array): SourceText | { reason: string } {
  let text: string;
  try {
    text = new TextDecoder("utf-8", { fatal: true, ignoreBOM: true }).decode(bytes);
  } catch {
    return { reason: "Not UTF-8 text. Save it as UTF-8, then import it again." };
  }
  if (text.includes("\0")) return { reason: "Not a text file: it contains NUL characters." };
  const hasBom = text.startsWith(BOM);
  const content = normalizeLineEndings(hasBom ? text.slice(1) : text);
  if (countUtf8Bytes(content) > MAX_FILE_BYTES) return { reason: OVERSIZED_REASON };
  return { content, lineEnding: describeLineEndings(text), hasBom };
}

export function encodeSourceText({ content, lineEnding, hasBom }: SourceText): Uint8Array {
  return new TextEncoder().encode((hasBom ? BOM : "") + restoreLineEndings(content, lineEnding));
}
