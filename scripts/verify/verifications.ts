import { normalizeOutput } from "../../src/domain/content/output";
import type { Content, Exercise, Sample } from "../../src/domain/content/types";
import type { Program } from "../../src/domain/run/program";
import { buildCheckProgram } from "../../src/domain/exercise/checkProgram";
import {
  describeActual,
  describeExpected,
  evaluateChecks,
} from "../../src/domain/exercise/checkResults";

export interface ProgramResult {
  /** The message of each compile error. The program ran only when this is empty. */
  compileErrors: string[];
  stdout: string;
  stderr: string;
  exitCode: number | null;
}

export interface Verification {
  name: string;
  program: Program;
  /** Returns a description of each difference between `result` and what the content states. */
  findMismatches: (result: ProgramResult) => string[];
}

/** Lists one run for each sample, template, code question, solution and starter. */
export function listVerifications(content: Content): Verification[] {
  return [
    ...content.lessons.flatMap(({ id, samples }) =>
      samples.map((sample) => createSampleVerification(`lesson ${id}: ${sample.title}`, sample)),
    ),
    ...content.questions.flatMap(({ id, sample }) =>
      sample ? [createSampleVerification(`question ${id}`, sample)] : [],
    ),
    ...content.templates.map((template) =>
      createSampleVerification(`template ${template.id}`, { ...template, error: null }),
    ),
    ...content.exercises.flatMap(createExerciseVerifications),
  ];
}

type ProgramExpectation = Program & Pick<Sample, "output" | "error">;

function createSampleVerification(name: string, sample: ProgramExpectation): Verification {
  const { javaVersion, files, mainFile, args, stdin } = sample;
  return {
    name,
    program: { javaVersion, files, mainFile, args, stdin },
    findMismatches: (result) => findSampleMismatches(sample, result),
  };
}

function findSampleMismatches(
  { output, error }: ProgramExpectation,
  result: ProgramResult,
): string[] {
  if (error?.kind === "compileError") {
    if (result.compileErrors.some((message) => message.includes(error.message))) return [];
    return [`expected the compile error "${error.message}"`, ...result.compileErrors];
  }
  if (result.compileErrors.length > 0) return result.compileErrors;

  const mismatches: string[] = [];
  const actualOutput = normalizeOutput(result.stdout);
  if (actualOutput !== output) mismatches.push(`expected:\n${output}\nactual:\n${actualOutput}`);
  const isExpectedExit = error
    ? result.exitCode === 1 && result.stderr.includes(error.message)
    : result.exitCode === 0;
  if (!isExpectedExit) {
    const expectedExit = error?.message ?? "exit code 0";
    mismatches.push(`expected ${expectedExit}; exit code ${result.exitCode}\n${result.stderr}`);
  }
  return mismatches;
}

function createExerciseVerifications(exercise: Exercise): Verification[] {
  const { id, checks, javaVersion } = exercise;
  const describeFailures = (stdout: string): string[] =>
    evaluateChecks(checks, stdout).flatMap((result, index) =>
      result.isPassed
        ? []
        : `check ${index + 1} expected:\n${describeExpected(result.check)}\nactual:\n${describeActual(result)}`,
    );
  return [
    {
      name: `exercise ${id}: solution`,
      program: buildCheckProgram(checks, exercise.solution, javaVersion),
      findMismatches: ({ compileErrors, stdout }) =>
        compileErrors.length > 0 ? compileErrors : describeFailures(stdout),
    },
    {
      name: `exercise ${id}: starter`,
      program: buildCheckProgram(checks, exercise.starter, javaVersion),
      findMismatches: ({ compileErrors, stdout }) => {
        if (compileErrors.length > 0) return compileErrors;
        const results = evaluateChecks(checks, stdout);
        if (results[0]?.execution === null) return ["no check ran"];
        return results.every((result) => result.isPassed) ? ["the starter passes every check"] : [];
      },
    },
  ];
}
