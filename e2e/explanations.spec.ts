import { expect, test } from "@playwright/test";

import { EXCEPTION_RULES } from "../src/domain/explanations/exceptionRules";
import { DIAGNOSTIC_RULES, explainDiagnostic } from "../src/domain/explanations/explainDiagnostic";
import { explainException } from "../src/domain/explanations/explainException";
import type { Explanation, QuickFix } from "../src/domain/explanations/explanation";
import { getOutputText } from "../src/domain/run/output";
import type { Program } from "../src/domain/run/program";
import { applyTextEdits } from "../src/domain/textEdit";
import { findLesson } from "../src/state/content";
import { COMPILER_CASES } from "./explanations/compilerCases";
import { EXCEPTION_CASES, STATEMENT_LINE } from "./explanations/exceptionCases";
import { createRunRequest, runOnServer } from "./explanations/runner";

async function explainFirstError(request, run: Program) {
  const { diagnostics } = await runOnServer(request, run);
  const diagnostic = diagnostics.find(({ severity }) => severity === "error");
  expect(diagnostic, "the source must not compile").toBeDefined();
  return explainDiagnostic({
    diagnostic,
    diagnostics,
    files: run.files,
    javaVersion: run.javaVersion,
  });
}

function applyFix(run: Program, fix: QuickFix): Program {
  const [file] = run.files;
  switch (fix.kind) {
    case "editText":
      return { ...run, files: [{ ...file, content: applyTextEdits(file.content, fix.edits) }] };
    case "renameFile":
      return { ...run, files: [{ ...file, path: fix.newPath }], mainFile: fix.newPath };
    case "switchVersion":
      return { ...run, javaVersion: fix.javaVersion };
  }
}

function expectCompleteExplanation({ body, lessonId }: Explanation): void {
  expect(body, "every placeholder must be filled").not.toMatch(/\{\w+\}/);
  expect(findLesson(lessonId), `lesson ${lessonId} must exist`).toBeDefined();
}

for (const [
  index,
  { source, expectedTitle, expectedFixLabel, ...options },
] of COMPILER_CASES.entries()) {
  const run = createRunRequest(source, options);

  test(`compiler case ${index + 1} is explained as: ${expectedTitle}`, async ({ request }) => {
    const explanation = await explainFirstError(request, run);

    expect(explanation?.title).toBe(expectedTitle);
    expect(explanation.fix?.label).toBe(expectedFixLabel);
    expectCompleteExplanation(explanation);
  });

  if (expectedFixLabel === undefined) continue;

  test(`compiler case ${index + 1} runs after its fix: ${expectedFixLabel}`, async ({
    request,
  }) => {
    const { fix } = await explainFirstError(request, run);

    const record = await runOnServer(request, applyFix(run, fix));

    expect(record).toMatchObject({ status: "succeeded", diagnostics: [] });
  });
}

for (const [index, { source, expectedTitle, ...options }] of EXCEPTION_CASES.entries()) {
  test(`exception case ${index + 1} is explained as: ${expectedTitle}`, async ({ request }) => {
    const { output } = await runOnServer(request, createRunRequest(source, options));

    const explanation = explainException(getOutputText(output, "stderr"), ["Main.java"]);

    expect(explanation).toMatchObject({
      title: expectedTitle,
      location: { path: "Main.java", line: STATEMENT_LINE },
    });
    expectCompleteExplanation(explanation);
  });
}

test("every rule has a case", () => {
  const caseTitles = [...COMPILER_CASES, ...EXCEPTION_CASES].map(
    (testCase) => testCase.expectedTitle,
  );

  const untestedTitles = [...DIAGNOSTIC_RULES, ...EXCEPTION_RULES]
    .map((rule) => rule.title)
    .filter((title) => {
      const titlePattern = new RegExp(`^${title.replace(/\{\w+\}/g, ".+")}$`);
      return !caseTitles.some((caseTitle) => titlePattern.test(caseTitle));
    });

  expect(untestedTitles).toEqual([]);
});
