import AsyncStorage from "@react-native-async-storage/async-storage";

import { serializeRecord } from "../services/storage/recordFormat";
import { loadEntitlements } from "../state/entitlements";
import { installTestServices } from "./testServices";

export const LIFETIME_PURCHASE = {
  productId: "demitasse.lifetime",
  transactionId: "transaction-1",
  receipt: "receipt-1",
  isFinished: false,
};

export async function cacheEntitlements(entitlements) {
  await AsyncStorage.setItem("entitlements", serializeRecord({ entitlements }));
  await loadEntitlements();
}

/** Registers a store that owns nothing and sells `LIFETIME_PURCHASE`. */
export function installBillingMock() {
  const billing = {
    store: "apple",
    getPurchases: jest.fn().mockResolvedValue([]),
    purchasePlan: jest.fn().mockResolvedValue({ status: "purchased", purchase: LIFETIME_PURCHASE }),
    syncPurchases: jest.fn().mockResolvedValue(true),
    finishPurchase: jest.fn().mockResolvedValue(undefined),
    addPurchaseListener: jest.fn(),
  };
  installTestServices({ billing });
  return billing;
}
