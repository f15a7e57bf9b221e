import { expect, test } from "@playwright/test";

import { listVerifications } from "../scripts/verify/verifications";
import { DEFAULT_JAVA_VERSION, isJavaVersionAtLeast } from "../src/domain/javaVersion";
import { getOutputText } from "../src/domain/run/output";
import { getExercises, getLessons, getQuestions, getTemplates } from "../src/state/content";
import { runOnServer } from "./explanations/runner";

const content = {
  lessons: getLessons(),
  exercises: getExercises(),
  questions: getQuestions(),
  templates: getTemplates(),
};

// Everything but a question opens on the default version when that is newer than the stated one.
const defaultVersionVerifications = listVerifications({ ...content, questions: [] })
  .filter(({ program }) => !isJavaVersionAtLeast(program.javaVersion, DEFAULT_JAVA_VERSION))
  .map((item) => ({ ...item, program: { ...item.program, javaVersion: DEFAULT_JAVA_VERSION } }));

const verifications = [...listVerifications(content), ...defaultVersionVerifications];

for (const { name, program, findMismatches } of verifications) {
  test(`${name} does what it states on Java ${program.javaVersion}`, async ({ request }) => {
    const { status, diagnostics, output, exitCode } = await runOnServer(request, program);
    const errors = diagnostics.filter(({ severity }) => severity === "error");
    test.skip(
      !process.env.CI && errors[0]?.diagnosticCode === "demitasse.err.version.unavailable",
      `no JDK supports Java ${program.javaVersion}`,
    );

    expect(["succeeded", "compileError", "runtimeError"]).toContain(status);
    expect(
      findMismatches({
        compileErrors: errors.map(({ message }) => message),
        stdout: getOutputText(output, "stdout"),
        stderr: getOutputText(output, "stderr"),
        exitCode,
      }),
    ).toEqual([]);
  });
}
