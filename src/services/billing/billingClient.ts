import type { StorePurchase, StorePurchaseResult } from "../../../modules/store-billing";
import type { PaidPlan } from "../../domain/entitlement";

export type PlanOffer = { plan: PaidPlan; displayPrice: string };

/** The device's app store. `modules/store-billing` documents the calls that share its names. */
export type BillingClient = {
  store: "apple" | "google";
  /** The plans that the store sells to this buyer, in the order of `PAID_PLANS`. */
  getOffers(): Promise<PlanOffer[]>;
  purchasePlan(plan: PaidPlan): Promise<StorePurchaseResult>;
  getPurchases(): Promise<StorePurchase[]>;
  syncPurchases(): Promise<boolean>;
  finishPurchase(transactionId: string): Promise<void>;
  openSubscriptionManagement(): Promise<void>;
  /** Reports changes outside a `purchasePlan` call. Returns a function that removes `listener`. */
  addPurchaseListener(listener: () => void): () => void;
};

/** The product id is the same in App Store Connect, the Play Console and the server. */
export function getProductId(plan: PaidPlan): string {
  return `demitasse.${plan}`;
}
