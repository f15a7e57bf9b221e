import { getBaseName } from "../fileTree";

export interface StackFrame {
  className: string;
  methodName: string;
  fileName: string;
  line: number;
}

export interface JavaException {
  /** Fully qualified, such as "java.lang.ArithmeticException". */
  className: string;
  /** Empty when the exception has no detail message. */
  message: string;
  /** Innermost call first. Frames without a line number are left out. */
  frames: StackFrame[];
}

export interface SourceLocation {
  path: string;
  line: number;
  column: number;
}

// "\tat java.base/java.util.Scanner.next(Scanner.java:1594)"; the module prefix is optional.
const FRAME_PATTERN = /^\s+at (?:[^\s/(]*\/){0,2}([^\s/(]+)\.([^\s./(]+)\(([^():]+):(\d+)\)\s*$/;
const UNCAUGHT_PREFIX = 'Exception in thread "';
const UNCAUGHT_PATTERN = /^Exception in thread ".*?" ([^\s:]+)(?:: (.*))?$/;
const CAUSE_PATTERN = /^Caused by: ([^\s:]+)(?:: (.*))?$/;

export function parseStackFrame(line: string): StackFrame | null {
  const [, className, methodName, fileName, lineNumber] = FRAME_PATTERN.exec(line) ?? [];
  if (!className || !methodName || !fileName) return null;
  return { className, methodName, fileName, line: Number(lineNumber) };
}

/** Returns the position of `frame` in one of `paths`, or null for a frame of the JDK. */
export function locateStackFrame(frame: StackFrame, paths: string[]): SourceLocation | null {
  if (/^(java|javax|jdk|sun|com\.sun)\./.test(frame.className)) return null;
  const packagePath = [...frame.className.split(".").slice(0, -1), frame.fileName].join("/");
  // javac does not require a file's directory to match its package, so the name alone may decide.
  const sameNamePaths = paths.filter((path) => getBaseName(path) === frame.fileName);
  const path =
    sameNamePaths.find((candidate) => candidate === packagePath) ??
    sameNamePaths.find((candidate) => candidate.endsWith(`/${packagePath}`)) ??
    sameNamePaths[0];
  return path === undefined ? null : { path, line: frame.line, column: 1 };
}

/**
 * Returns the last uncaught exception in `stderr` followed by its causes, or an empty array.
 * Suppressed exceptions are skipped.
 */
export function parseUncaughtException(stderr: string): JavaException[] {
  const startIndex = stderr.lastIndexOf(UNCAUGHT_PREFIX);
  if (startIndex === -1) return [];
  const chain: JavaException[] = [];
  for (const line of stderr.slice(startIndex).split("\n")) {
    const headerPattern = chain.length === 0 ? UNCAUGHT_PATTERN : CAUSE_PATTERN;
    const [, className, message = ""] = headerPattern.exec(line) ?? [];
    if (className) chain.push({ className, message, frames: [] });
    const frame = line.startsWith("\tat ") ? parseStackFrame(line) : null;
    if (frame) chain.at(-1)?.frames.push(frame);
  }
  return chain;
}
