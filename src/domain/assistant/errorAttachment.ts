import { type Diagnostic, isError } from "../diagnostic";
import { getBaseName } from "../fileTree";
import type { JavaVersion } from "../javaVersion";
import type { FileContent } from "../project";
import { locateStackFrame, parseStackFrame, type SourceLocation } from "../run/stackTrace";
import { truncateUtf8 } from "../utf8";
import { type Attachment, createAttachment } from "./attachment";

const CONTEXT_LINE_COUNT = 15;
const MAX_LOCATION_COUNT = 5;
// A quarter of an attachment, so that a stack overflow's trace does not displace the code.
const MAX_ERROR_TEXT_BYTES = 4096;

export type RunError = { files: FileContent[]; diagnostics: Diagnostic[]; stderr: string };

type ErrorReport = { text: string; locations: Pick<SourceLocation, "path" | "line">[] };

/** Returns the compiler's errors, or else the stack trace, followed by the numbered code around them. */
export function createErrorAttachment(error: RunError, javaVersion: JavaVersion): Attachment {
  const compileErrors = error.diagnostics.filter(isError);
  const report =
    compileErrors.length > 0
      ? createCompileErrorReport(compileErrors)
      : createStackTraceReport(error);
  const locations = report.locations.slice(0, MAX_LOCATION_COUNT);

  // Without a location, as after a timeout, any line may be the cause.
  const excerpts =
    locations.length === 0
      ? error.files.filter(({ path }) => path.endsWith(".java")).map((file) => formatLines(file))
      : [...new Set(locations.map(({ path }) => path))].flatMap((path) => {
          const file = error.files.find((candidate) => candidate.path === path);
          const lines = locations.filter((other) => other.path === path).map(({ line }) => line);
          return file ? formatLines(file, lines) : [];
        });

  const [firstLocation] = locations;
  const label = firstLocation
    ? `Error · ${getBaseName(firstLocation.path)}:${firstLocation.line}`
    : "Error and code";
  const sections = [truncateUtf8(report.text, MAX_ERROR_TEXT_BYTES), ...excerpts];
  return createAttachment(label, sections.join("\n\n"), javaVersion);
}

function createCompileErrorReport(diagnostics: Diagnostic[]): ErrorReport {
  const messages = diagnostics
    .slice(0, MAX_LOCATION_COUNT)
    .map(({ file, line, message }) => `${line > 0 ? `${file}:${line}: ` : ""}error: ${message}`);
  return {
    text: messages.join("\n"),
    locations: diagnostics
      .filter(({ line }) => line > 0)
      .map(({ file, line }) => ({ path: file, line })),
  };
}

function createStackTraceReport({ files, stderr }: RunError): ErrorReport {
  const trace = stderr.slice(Math.max(0, stderr.lastIndexOf("Exception in thread "))).trim();
  const paths = files.map(({ path }) => path);
  const locations = trace.split("\n").flatMap((line) => {
    const frame = parseStackFrame(line);
    return (frame && locateStackFrame(frame, paths)) ?? [];
  });
  return {
    text: trace || "The program timed out or failed without an error message.",
    locations,
  };
}

/** Numbers the lines of `file` that are near one of `errorLines`, or all of them. */
function formatLines(file: FileContent, errorLines?: number[]): string {
  const numberedLines = file.content.split("\n").flatMap((text, index) => {
    const line = index + 1;
    const isNearError = errorLines?.some((other) => Math.abs(other - line) <= CONTEXT_LINE_COUNT);
    return (isNearError ?? true) ? `${line} | ${text}` : [];
  });
  return [`// ${file.path}`, ...numberedLines].join("\n");
}
