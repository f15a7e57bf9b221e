import { addDays } from "date-fns/addDays";
import { isAfter } from "date-fns/isAfter";
import { z } from "zod";

export const PAID_PLANS = ["monthly", "yearly", "lifetime"] as const;

export type PaidPlan = (typeof PAID_PLANS)[number];

const STALE_AFTER_DAYS = 7;

/** One store purchase, as the server last verified it. A free user has no active entitlement. */
export const entitlementSchema = z.object({
  /** The server's id of the purchase. It is stable across renewals. */
  purchaseId: z.string(),
  plan: z.enum(PAID_PLANS),
  status: z.enum(["active", "gracePeriod", "pending", "onHold", "expired", "revoked"]),
  /** Null for the lifetime plan, and for a subscription whose first payment is pending. */
  expiresAt: z.iso.datetime().nullable(),
  willRenew: z.boolean(),
  lastVerifiedAt: z.iso.datetime(),
  /** Kept for re-verification, since the store stops listing a purchase after a refund. */
  receipt: z.string(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

function wasActiveWhenVerified({ status }: Entitlement): boolean {
  return status === "active" || status === "gracePeriod";
}

export function isEntitlementActive(entitlement: Entitlement, now: Date): boolean {
  if (!wasActiveWhenVerified(entitlement)) return false;
  if (entitlement.plan === "lifetime") return true;
  return entitlement.expiresAt !== null && isAfter(entitlement.expiresAt, now);
}

/** True when the entitlement is stale, or when its period ended after the last verification. */
export function needsVerification(entitlement: Entitlement, now: Date): boolean {
  if (!wasActiveWhenVerified(entitlement)) return false;
  const isStale = isAfter(now, addDays(entitlement.lastVerifiedAt, STALE_AFTER_DAYS));
  return isStale || !isEntitlementActive(entitlement, now);
}

function getEndTime({ plan, expiresAt }: Entitlement): number {
  if (plan === "lifetime") return Number.MAX_SAFE_INTEGER;
  return expiresAt === null ? 0 : Date.parse(expiresAt);
}

/** The active entitlement that lasts longest. */
export function findActiveEntitlement(
  entitlements: readonly Entitlement[],
  now: Date,
): Entitlement | undefined {
  return entitlements
    .filter((entitlement) => isEntitlementActive(entitlement, now))
    .sort((first, second) => getEndTime(second) - getEndTime(first))[0];
}

/** Replaces the entitlement with the same `purchaseId`, or appends a new one. */
export function upsertEntitlement(
  entitlements: readonly Entitlement[],
  verifiedEntitlement: Entitlement,
): Entitlement[] {
  const isKnown = entitlements.some(
    ({ purchaseId }) => purchaseId === verifiedEntitlement.purchaseId,
  );
  if (!isKnown) return [...entitlements, verifiedEntitlement];
  return entitlements.map((entitlement) =>
    entitlement.purchaseId === verifiedEntitlement.purchaseId ? verifiedEntitlement : entitlement,
  );
}
