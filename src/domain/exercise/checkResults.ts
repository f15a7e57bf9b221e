import { z } from "zod";

import { normalizeOutput } from "../content/output";
import type { ExerciseCheck } from "../content/types";
import { CHECK_RESULT_PREFIX } from "./checkRunnerSource";

const outcomeSchema = z.enum(["returned", "threw", "timedOut", "exited"]);

/** What one check did, before it is compared with the expected result. */
export interface CheckExecution {
  outcome: z.infer<typeof outcomeSchema>;
  /** The returned value, or the exception's message. */
  value: string;
  /** Simple names of the exception's class and its superclasses, the most specific first. */
  exceptionNames: string[];
  /** Line of Main.java that threw. Zero when unknown. */
  line: number;
  stdout: string;
  stderr: string;
}

export interface CheckResult {
  check: ExerciseCheck;
  /** Null when the run ended before this check. */
  execution: CheckExecution | null;
  isPassed: boolean;
}

// URLEncoder writes only these characters, so a matching line always decodes.
const RESULT_LINE = new RegExp(
  `^${CHECK_RESULT_PREFIX}\\t(?:${outcomeSchema.options.join("|")})(?:\\t[\\w.*%-]*){5}\\n`,
  "gm",
);

/** Pairs `checks` with the result lines in `stdout`, the output of a check program. */
export function evaluateChecks(checks: ExerciseCheck[], stdout: string): CheckResult[] {
  const executions = (stdout.match(RESULT_LINE) ?? []).map(parseExecution);
  return checks.map((check, index) => {
    const execution = executions[index] ?? null;
    return {
      check,
      execution,
      isPassed: execution !== null && matchesExpectedResult(check, execution),
    };
  });
}

function parseExecution(resultLine: string): CheckExecution {
  const fields = resultLine.slice(0, -1).split("\t").map(decodeURIComponent);
  const [, outcome, value = "", exceptionNames = "", line, stdout = "", stderr = ""] = fields;
  return {
    outcome: outcomeSchema.parse(outcome),
    value,
    exceptionNames: exceptionNames.split(",").filter((name) => name !== ""),
    line: Number(line),
    stdout: normalizeOutput(stdout),
    stderr: normalizeOutput(stderr),
  };
}

function matchesExpectedResult(check: ExerciseCheck, execution: CheckExecution): boolean {
  switch (check.expectedKind) {
    case "throws":
      return execution.exceptionNames.includes(check.expected);
    case "returns":
      return execution.outcome === "returned" && execution.value === check.expected;
    case "output":
      return execution.outcome === "returned" && execution.stdout === check.expected;
  }
}

export function describeExpected(check: ExerciseCheck): string {
  return check.expectedKind === "throws" ? `Throws ${check.expected}` : check.expected;
}

export function describeActual({ check, execution }: CheckResult): string {
  if (execution === null) return "Did not run";
  switch (execution.outcome) {
    case "timedOut":
      return "Did not finish in time";
    case "exited":
      return "Stopped by System.exit. Use return instead.";
    case "threw":
      return describeException(execution);
    case "returned":
      if (check.expectedKind === "throws") return "No exception";
      return check.expectedKind === "returns" ? execution.value : execution.stdout;
  }
}

function describeException({ exceptionNames, value, line }: CheckExecution): string {
  const location = line > 0 ? ` on line ${line}` : "";
  const message = value === "" ? "" : `: ${value}`;
  return `Throws ${exceptionNames[0] ?? "an exception"}${location}${message}`;
}
