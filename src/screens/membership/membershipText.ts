import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

import type { Entitlement, PaidPlan } from "../../domain/entitlement";
import {
  FREE_DAILY_QUESTION_LIMIT,
  FREE_DAILY_RUN_LIMIT,
  FREE_PROJECT_LIMIT,
  getNextResetTime,
  type LimitReason,
  MEMBER_DAILY_QUESTION_LIMIT,
} from "../../domain/limits";
import { getServices } from "../../services/services";

export const PLAN_NAMES: Record<PaidPlan, string> = {
  monthly: "Monthly",
  yearly: "Yearly",
  lifetime: "Lifetime",
};

export const FREE_PLAN_MESSAGE = `You are on the free plan: ${FREE_PROJECT_LIMIT} projects, with ${FREE_DAILY_RUN_LIMIT} runs and ${FREE_DAILY_QUESTION_LIMIT} questions a day.`;

export const LIMIT_MESSAGES: Record<LimitReason, string> = {
  questions: `You have used today's ${FREE_DAILY_QUESTION_LIMIT} questions. Your draft is saved, and you get more at midnight.`,
  runs: `You have used today's ${FREE_DAILY_RUN_LIMIT} runs. Your code is saved, and you get more at midnight.`,
  projects: `The free plan holds ${FREE_PROJECT_LIMIT} projects. Become a member, or delete one to make room.`,
};

export function getStoreName(): string {
  return getServices().billing.store === "apple" ? "the App Store" : "Google Play";
}

function formatDate(isoDate: string): string {
  return format(isoDate, "d MMM yyyy");
}

export function describeQuestionCap(now: Date): string {
  const timeUntilReset = formatDistanceStrict(getNextResetTime(now), now);
  return `You have reached the fair-use limit of ${MEMBER_DAILY_QUESTION_LIMIT} questions a day. It resets at midnight, in ${timeUntilReset}. Your draft is saved.`;
}

export function describeActivePeriod({ expiresAt, status, willRenew }: Entitlement): string {
  if (expiresAt === null) return "Paid once, never expires";
  if (status === "gracePeriod") return `Payment due by ${formatDate(expiresAt)}`;
  return `${willRenew ? "Renews" : "Ends"} on ${formatDate(expiresAt)}`;
}

export function describeInactiveEntitlement({ plan, status, expiresAt }: Entitlement): {
  title: string;
  message: string;
} {
  if (status === "pending") {
    return { title: "Waiting for approval", message: "It starts as soon as the payment clears." };
  }
  if (status === "onHold") {
    return {
      title: `Your ${plan} plan is on hold`,
      message: `It is paused, or a payment did not go through. Resume it in ${getStoreName()}.`,
    };
  }
  const reassurance = "All your projects are still here.";
  if (status === "revoked")
    return { title: `Your ${plan} plan was refunded`, message: reassurance };
  const endDate = expiresAt === null ? "" : `It ended on ${formatDate(expiresAt)}. `;
  return { title: `Your ${plan} plan has expired`, message: endDate + reassurance };
}

export function describePaymentTerms(plan: PaidPlan, displayPrice: string): string {
  if (plan === "lifetime") {
    return `One payment of ${displayPrice} through ${getStoreName()}.`;
  }
  const period = plan === "monthly" ? "month" : "year";
  return `Renews automatically at ${displayPrice} a ${period} until you cancel in ${getStoreName()}, at least 24 hours before the renewal date.`;
}
