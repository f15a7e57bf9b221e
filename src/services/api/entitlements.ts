import { type Entitlement, entitlementSchema } from "../../domain/entitlement";
import type { BillingClient } from "../billing/billingClient";
import { callApi } from "./client";

export async function requestVerification(
  store: BillingClient["store"],
  receipt: string,
): Promise<Entitlement> {
  const purchase = await callApi((client) =>
    client.POST("/entitlement/verify", { body: { store, receipt } }),
  );
  // lastVerifiedAt is compared with the device's clock, so it is read from that clock.
  return entitlementSchema.parse({
    ...purchase,
    receipt,
    lastVerifiedAt: new Date().toISOString(),
  });
}
