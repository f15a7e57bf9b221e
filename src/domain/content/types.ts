import type { JavaVersion } from "../javaVersion";
import type { Program } from "../run/program";

export const CATEGORY_IDS = [
  "basics",
  "oop",
  "collections",
  "concurrency",
  "exceptions",
  "networking",
  "cases",
] as const;

export type CategoryId = (typeof CATEGORY_IDS)[number];

export const DIFFICULTIES = ["easy", "medium", "hard"] as const;

export type Difficulty = (typeof DIFFICULTIES)[number];

export interface SampleError {
  kind: "exception" | "compileError";
  /** Part of the first line of the exception or of javac's message. */
  message: string;
}

export interface Sample extends Program {
  title: string;
  /** The text on screen. For a snippet, `files` holds it wrapped in a `main` method. */
  code: string;
  output: string;
  error: SampleError | null;
}

export interface Lesson {
  id: string;
  category: CategoryId;
  title: string;
  summary: string;
  minutes: number;
  /** Refers to `samples` by index and to `diagrams` by id; see `splitLessonBody`. */
  bodyMd: string;
  samples: Sample[];
  /** SVG source by diagram id. */
  diagrams: Record<string, string>;
}

export interface ExerciseCheck {
  name: string | null;
  stdin: string;
  setup: string;
  /** A Java expression. Null runs `Main.main`. */
  call: string | null;
  expectedKind: "output" | "returns" | "throws";
  expected: string;
}

export interface Exercise {
  id: string;
  lessonId: string;
  title: string;
  minutes: number;
  javaVersion: JavaVersion;
  taskMd: string;
  starter: string;
  hintsMd: string[];
  solution: string;
  checks: ExerciseCheck[];
}

export interface Choice {
  textMd: string;
  isCorrect: boolean;
}

export interface Question {
  id: string;
  topic: string;
  difficulty: Difficulty;
  javaVersion: JavaVersion;
  /** One paragraph of inline Markdown. */
  prompt: string;
  detailMd: string;
  sample: Sample | null;
  choices: Choice[];
  answerMd: string;
}

export interface Template extends Program {
  id: string;
  name: string;
  description: string;
  output: string;
}

export interface Content {
  lessons: Lesson[];
  exercises: Exercise[];
  questions: Question[];
  templates: Template[];
}
