import type { ExerciseCheck } from "../content/types";
import type { Program } from "../run/program";
import type { JavaVersion } from "../javaVersion";
import { CHECK_RUNNER_SOURCE } from "./checkRunnerSource";

export const EXERCISE_FILE_PATH = "Main.java";

const RUNNER_FILE_PATH = "ExerciseCheckRunner.java";

const IMPORTED_PACKAGES = [
  "java.io",
  "java.math",
  "java.nio.file",
  "java.time",
  "java.util",
  "java.util.concurrent",
  "java.util.concurrent.atomic",
  "java.util.function",
  "java.util.stream",
];

/** Builds the one program that runs all `checks` against `source`, the text of Main.java. */
export function buildCheckProgram(
  checks: ExerciseCheck[],
  source: string,
  javaVersion: JavaVersion,
): Program {
  return {
    javaVersion,
    files: [
      { path: EXERCISE_FILE_PATH, content: source },
      { path: "ExerciseChecks.java", content: buildChecksSource(checks) },
      { path: RUNNER_FILE_PATH, content: CHECK_RUNNER_SOURCE },
    ],
    mainFile: RUNNER_FILE_PATH,
    args: "",
    stdin: "",
  };
}

function buildChecksSource(checks: ExerciseCheck[]): string {
  // Every JSON string literal is also a Java string literal.
  const stdinLiterals = checks.map((check) => JSON.stringify(check.stdin));
  return [
    ...IMPORTED_PACKAGES.map((name) => `import ${name}.*;`),
    "public class ExerciseChecks {",
    `static final java.lang.String[] STDIN = {${stdinLiterals.join(", ")}};`,
    ...checks.map(buildCheckMethod),
    "}",
  ].join("\n");
}

function buildCheckMethod(check: ExerciseCheck, index: number): string {
  const call = check.call ?? "ExerciseCheckRunner.invokeMain()";
  return [
    `public static Object runCheck${index}() throws Throwable {`,
    check.setup,
    check.expectedKind === "returns" ? `return ${call};` : `${call};\nreturn "";`,
    "}",
  ].join("\n");
}
