import type { StorePurchase } from "../../modules/store-billing";
import { isEntitlementActive, type PaidPlan } from "../domain/entitlement";
import { ApiError } from "../services/api/errors";
import { getServices } from "../services/services";
import { isMember, verifyPurchase, verifyStorePurchases } from "./entitlements";

export type CheckoutOutcome =
  | "purchased"
  | "pending"
  | "cancelled"
  | "failed"
  /** The store took the payment, but the server has not verified it. */
  | "unverified"
  | "installLimitReached"
  | "restored"
  | "nothingToRestore"
  | "restoreCancelled"
  | "restoreFailed";

function isInstallLimitError(error: unknown): boolean {
  return error instanceof ApiError && error.code === "install_limit_reached";
}

async function completePurchase(purchase: StorePurchase): Promise<CheckoutOutcome> {
  try {
    const entitlement = await verifyPurchase(purchase);
    if (entitlement.status === "pending") return "pending";
    return isEntitlementActive(entitlement, new Date()) ? "purchased" : "unverified";
  } catch (error) {
    console.warn("Purchase verification failed", error);
    return isInstallLimitError(error) ? "installLimitReached" : "unverified";
  }
}

/** Never rejects: a failure is an outcome. */
export async function purchasePlan(plan: PaidPlan): Promise<CheckoutOutcome> {
  try {
    const result = await getServices().billing.purchasePlan(plan);
    return result.status === "purchased" ? await completePurchase(result.purchase) : result.status;
  } catch (error) {
    console.warn(`Purchase of plan ${plan} failed`, error);
    return "failed";
  }
}

/** Never rejects: a failure is an outcome. */
export async function restorePurchases(): Promise<CheckoutOutcome> {
  try {
    if (!(await getServices().billing.syncPurchases())) return "restoreCancelled";
    await verifyStorePurchases(true);
    return isMember() ? "restored" : "nothingToRestore";
  } catch (error) {
    console.warn("Restore failed", error);
    return isInstallLimitError(error) ? "installLimitReached" : "restoreFailed";
  }
}
