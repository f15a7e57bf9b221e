import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { startOfDay } from "date-fns/startOfDay";
import { z } from "zod";

export const FREE_DAILY_QUESTION_LIMIT = 5;
export const FREE_DAILY_RUN_LIMIT = 30;
export const FREE_PROJECT_LIMIT = 3;
export const MEMBER_DAILY_QUESTION_LIMIT = 200;

const MAX_VISIBLE_REMAINING_RUN_COUNT = 10;

export const limitReasonSchema = z.enum(["questions", "runs", "projects"]);

export type LimitReason = z.infer<typeof limitReasonSchema>;

export const usageSchema = z.object({
  /** The device's local date, as YYYY-MM-DD. */
  date: z.iso.date(),
  aiQuestions: z.number().int().nonnegative(),
  runs: z.number().int().nonnegative(),
});

export type Usage = z.infer<typeof usageSchema>;

export function createUsage(now: Date): Usage {
  return { date: format(now, "yyyy-MM-dd"), aiQuestions: 0, runs: 0 };
}

/** Returns `usage` when it belongs to the local date of `now`, and zero counts otherwise. */
export function getCurrentUsage(usage: Usage, now: Date): Usage {
  const emptyUsage = createUsage(now);
  return usage.date === emptyUsage.date ? usage : emptyUsage;
}

export function incrementUsage(usage: Usage, counter: "aiQuestions" | "runs", now: Date): Usage {
  const currentUsage = getCurrentUsage(usage, now);
  return { ...currentUsage, [counter]: currentUsage[counter] + 1 };
}

export function getNextResetTime(now: Date): Date {
  return startOfDay(addDays(now, 1));
}

export function getRemainingQuestionCount(usage: Usage, isMember: boolean, now: Date): number {
  const limit = isMember ? MEMBER_DAILY_QUESTION_LIMIT : FREE_DAILY_QUESTION_LIMIT;
  return Math.max(0, limit - getCurrentUsage(usage, now).aiQuestions);
}

/** Infinity for a member. */
export function getRemainingRunCount(usage: Usage, isMember: boolean, now: Date): number {
  if (isMember) return Infinity;
  return Math.max(0, FREE_DAILY_RUN_LIMIT - getCurrentUsage(usage, now).runs);
}

export function isRemainingRunCountVisible(remainingRunCount: number): boolean {
  return remainingRunCount <= MAX_VISIBLE_REMAINING_RUN_COUNT;
}

export function canAddProject(projectCount: number, isMember: boolean): boolean {
  return isMember || projectCount < FREE_PROJECT_LIMIT;
}
