import type { ExplanationRule } from "./rules";

/** Rules for the diagnostics that the runner raises itself. They have no source position. */
export const RUNNER_RULES: ExplanationRule[] = [
  {
    keys: ["demitasse.err.no.main.class"],
    title: "There is no main method to start",
    body: "Before Java 25, a program starts at exactly `public static void main(String[] args)`. Check that line in the main file.",
    lessonId: "hello-world",
  },
  {
    keys: [
      "demitasse.err.compile.timeout",
      "demitasse.err.compiler.crash",
      "demitasse.err.compile.too.large",
    ],
    title: "The compiler could not finish",
    body: "The code is too large or too deeply nested. Split very long expressions and deep blocks into smaller methods.",
    lessonId: "methods",
  },
];
