import { useValue } from "@legendapp/state/react";
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import { z } from "zod";

import type { StorePurchase } from "../../modules/store-billing";
import {
  type Entitlement,
  entitlementSchema,
  findActiveEntitlement,
  isEntitlementActive,
  needsVerification,
  upsertEntitlement,
} from "../domain/entitlement";
import { requestVerification } from "../services/api/entitlements";
import { getProductId } from "../services/billing/billingClient";
import { getServices } from "../services/services";
import { createPreference } from "./createPreference";
import { useCurrentTime } from "./useCurrentTime";

const entitlementCache = createPreference<{ entitlements: Entitlement[] }>({
  key: "entitlements",
  schema: z.object({ entitlements: z.array(entitlementSchema) }),
  defaultValue: { entitlements: [] },
  label: "membership",
});

/** In the order in which this install first verified them. */
export const entitlements$ = entitlementCache.value$.entitlements;
export const loadEntitlements = entitlementCache.loadValue;

export function isMember(): boolean {
  return findActiveEntitlement(entitlements$.peek(), new Date()) !== undefined;
}

export function useActiveEntitlement(): Entitlement | undefined {
  return findActiveEntitlement(useValue(entitlements$), useCurrentTime());
}

async function verifyReceipt(receipt: string): Promise<Entitlement> {
  const entitlement = await requestVerification(getServices().billing.store, receipt);
  entitlementCache.updateValue({
    entitlements: upsertEntitlement(entitlements$.peek(), entitlement),
  });
  return entitlement;
}

/** Finishes the purchase only once it is verified, so the store lists it again until then. */
export async function verifyPurchase(purchase: StorePurchase): Promise<Entitlement> {
  const entitlement = await verifyReceipt(purchase.receipt);
  if (!purchase.isFinished && entitlement.status !== "pending") {
    await getServices()
      .billing.finishPurchase(purchase.transactionId)
      .catch((error: unknown) => {
        console.warn("finishPurchase failed; the next refresh retries it", error);
      });
  }
  return entitlement;
}

function hasActiveEntitlement(productId: string): boolean {
  return entitlements$
    .peek()
    .some(
      (entitlement) =>
        getProductId(entitlement.plan) === productId &&
        isEntitlementActive(entitlement, new Date()),
    );
}

/** Waits for every task, then rejects with the first failure. */
async function waitForAllTasks(tasks: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}

async function verifyCachedEntitlements(isForced: boolean): Promise<void> {
  const entitlementsToVerify = entitlements$
    .peek()
    .filter((entitlement) => isForced || needsVerification(entitlement, new Date()));
  await waitForAllTasks(entitlementsToVerify.map(({ receipt }) => verifyReceipt(receipt)));
}

export async function verifyStorePurchases(isForced: boolean): Promise<void> {
  const purchases = await getServices().billing.getPurchases();
  const purchasesToVerify = purchases.filter(
    ({ isFinished, productId }) => isForced || !isFinished || !hasActiveEntitlement(productId),
  );
  await waitForAllTasks(purchasesToVerify.map(verifyPurchase));
}

/** Never rejects: after a failure the cache stays in use, and the next refresh retries. */
export async function refreshEntitlements({ isForced = false } = {}): Promise<void> {
  try {
    await waitForAllTasks([verifyCachedEntitlements(isForced), verifyStorePurchases(false)]);
  } catch (error) {
    console.warn("Entitlement refresh failed", error);
  }
}

/** Refreshes now, on foreground, on reconnection, and when the store reports a change. */
export function startEntitlementRefresh(): void {
  getServices().billing.addPurchaseListener(() => void refreshEntitlements({ isForced: true }));
  AppState.addEventListener("change", (state) => {
    if (state === "active") void refreshEntitlements();
  });
  addNetworkStateListener(({ isConnected }) => {
    if (isConnected) void refreshEntitlements();
  });
  void refreshEntitlements();
}
