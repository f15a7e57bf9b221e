import { useValue } from "@legendapp/state/react";
import { router } from "expo-router";
import { Keyboard } from "react-native";

import {
  canAddProject,
  createUsage,
  FREE_DAILY_QUESTION_LIMIT,
  getCurrentUsage,
  getRemainingQuestionCount,
  getRemainingRunCount,
  incrementUsage,
  isRemainingRunCountVisible,
  type LimitReason,
  MEMBER_DAILY_QUESTION_LIMIT,
  usageSchema,
} from "../domain/limits";
import { createPreference } from "./createPreference";
import { isMember, useActiveEntitlement } from "./entitlements";
import { useCurrentTime } from "./useCurrentTime";

const {
  value$: usage$,
  loadValue: loadUsage,
  updateValue: updateUsage,
} = createPreference({
  key: "usage",
  schema: usageSchema,
  defaultValue: createUsage(new Date()),
  label: "usage count",
});

export { loadUsage };

/** Opens above the current screen, which stays mounted with its draft. */
export function openMembership(reason?: LimitReason): void {
  Keyboard.dismiss();
  router.navigate({ pathname: "/membership", params: reason ? { reason } : {} });
}

/** Returns false, and opens Membership, when the daily run limit is reached. */
export function ensureRunAllowed(): boolean {
  const isAllowed = getRemainingRunCount(usage$.peek(), isMember(), new Date()) > 0;
  if (!isAllowed) openMembership("runs");
  return isAllowed;
}

/** Returns false, and opens Membership, when the daily question limit is reached. */
export function ensureQuestionAllowed(): boolean {
  const isAllowed = getRemainingQuestionCount(usage$.peek(), isMember(), new Date()) > 0;
  if (!isAllowed) openMembership("questions");
  return isAllowed;
}

/** Returns false, and opens Membership, when `projectCount` has reached the project limit. */
export function ensureProjectAllowed(projectCount: number): boolean {
  const isAllowed = canAddProject(projectCount, isMember());
  if (!isAllowed) openMembership("projects");
  return isAllowed;
}

export function recordRun(): void {
  updateUsage(incrementUsage(usage$.peek(), "runs", new Date()));
}

export function getTodayQuestionCount(): number {
  return getCurrentUsage(usage$.peek(), new Date()).aiQuestions;
}

export function recordQuestion(): void {
  updateUsage(incrementUsage(usage$.peek(), "aiQuestions", new Date()));
}

/** Raises the count to the limit that the server reported (402 free, 429 member); opens Membership. */
export function handleQuestionLimitStatus(status: 402 | 429): void {
  const limit = status === 402 ? FREE_DAILY_QUESTION_LIMIT : MEMBER_DAILY_QUESTION_LIMIT;
  const usage = getCurrentUsage(usage$.peek(), new Date());
  updateUsage({ ...usage, aiQuestions: Math.max(usage.aiQuestions, limit) });
  openMembership("questions");
}

function useRemainingCount(getRemainingCount: typeof getRemainingRunCount): {
  remainingCount: number;
  hasMembership: boolean;
} {
  const hasMembership = useActiveEntitlement() !== undefined;
  const remainingCount = getRemainingCount(useValue(usage$), hasMembership, useCurrentTime());
  return { remainingCount, hasMembership };
}

/** Null for a member, and while more than 10 runs remain. */
export function useRemainingRunCount(): number | null {
  const { remainingCount } = useRemainingCount(getRemainingRunCount);
  return isRemainingRunCountVisible(remainingCount) ? remainingCount : null;
}

/** Null for a member. */
export function useRemainingQuestionCount(): number | null {
  const { remainingCount, hasMembership } = useRemainingCount(getRemainingQuestionCount);
  return hasMembership ? null : remainingCount;
}

/** True for a member who has no question left today. */
export function useIsAtMemberQuestionLimit(): boolean {
  const { remainingCount, hasMembership } = useRemainingCount(getRemainingQuestionCount);
  return hasMembership && remainingCount === 0;
}
