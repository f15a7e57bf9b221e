import {
  locateStackFrame,
  parseUncaughtException,
  type JavaException,
  type SourceLocation,
} from "../run/stackTrace";
import { EXCEPTION_RULES } from "./exceptionRules";
import type { Explanation } from "./explanation";
import { applyRules } from "./rules";

export interface ExceptionExplanation extends Explanation {
  /** The exception's class name and message, as Java printed them. */
  javaMessage: string;
  /** The innermost frame in the project's own files. */
  location: SourceLocation | null;
  needsInput: boolean;
}

const END_OF_INPUT_EXPLANATION: Explanation = {
  title: "The program ran out of input",
  body: "It tried to read more than it was given. All input is sent when the run starts, so enter every line beforehand.",
  lessonId: "scanner-input",
};

/** Messages of these exceptions quote the user's data, which must be shown unchanged. */
const DATA_MESSAGE_PATTERN = /NumberFormat|File|DateTimeParse/;

/** Explains the root cause of the last uncaught exception in `stderr`, if there is one. */
export function explainException(stderr: string, paths: string[]): ExceptionExplanation | null {
  const causeChain = parseUncaughtException(stderr);
  const rootCause = causeChain.at(-1);
  if (!rootCause) return null;
  const locations = [...causeChain]
    .reverse()
    .flatMap(({ frames }) => frames.map((frame) => locateStackFrame(frame, paths)));
  const needsInput = isEndOfInput(rootCause);
  return {
    ...(needsInput ? END_OF_INPUT_EXPLANATION : explainByClassName(rootCause)),
    javaMessage: [rootCause.className, rootCause.message].filter(Boolean).join(": "),
    location: locations.find((location) => location !== null) ?? null,
    needsInput,
  };
}

function explainByClassName({ className, message }: JavaException): Explanation {
  const simpleName = className.split(/[.$]/).at(-1) ?? className;
  const explanation = applyRules(EXCEPTION_RULES, {
    key: className.startsWith("java.") ? simpleName : "",
    message: DATA_MESSAGE_PATTERN.test(simpleName) ? message : removePackageNames(message),
  });
  return (
    explanation ?? {
      title: `${simpleName} was not caught`,
      body: `The program threw \`${simpleName}\`, and no \`catch\` handled it. The stack trace lists the calls that led there.`,
      lessonId: "stack-traces",
    }
  );
}

/** Turns "java.lang.String" into "String". */
function removePackageNames(text: string): string {
  return text.replace(/(^|[^\w.])(?:[a-z]\w*\.)+(?=[A-Z])/g, "$1");
}

function isEndOfInput({ className, message, frames }: JavaException): boolean {
  if (className === "java.util.NoSuchElementException") {
    return frames[0]?.className === "java.util.Scanner";
  }
  // BufferedReader.readLine() and IO.readln() return null at the end of the input.
  return (
    className === "java.lang.NullPointerException" &&
    /\.(readLine|readln)\(.*" is null/.test(message)
  );
}
