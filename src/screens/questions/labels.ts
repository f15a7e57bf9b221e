import type { Difficulty } from "../../domain/content/types";
import type { QuestionMark } from "../../domain/learn/progress";
import type { Tone } from "../../ui/tones";

export const DIFFICULTY_LABELS: Record<Difficulty, string> = {
  easy: "Easy",
  medium: "Medium",
  hard: "Hard",
};

export const DIFFICULTY_TONES: Record<Difficulty, Tone> = {
  easy: "success",
  medium: "warning",
  hard: "danger",
};

export const MARK_LABELS: Record<QuestionMark, string> = {
  none: "Unmarked",
  known: "Known",
  review: "To review",
};
