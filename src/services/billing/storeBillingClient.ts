import { Linking, Platform } from "react-native";

import { requireStoreBillingModule } from "../../../modules/store-billing";
import { PAID_PLANS } from "../../domain/entitlement";
import { type BillingClient, getProductId } from "./billingClient";

const SUBSCRIPTION_MANAGEMENT_URLS = {
  apple: "https://apps.apple.com/account/subscriptions",
  google: "https://play.google.com/store/account/subscriptions",
};

export function createStoreBillingClient(): BillingClient {
  const storeBilling = requireStoreBillingModule();
  const store = Platform.OS === "ios" ? "apple" : "google";

  return {
    store,
    async getOffers() {
      const products = await storeBilling.getProducts(PAID_PLANS.map(getProductId));
      return PAID_PLANS.flatMap((plan) => {
        const product = products.find(({ productId }) => productId === getProductId(plan));
        return product ? [{ plan, displayPrice: product.displayPrice }] : [];
      });
    },
    purchasePlan: (plan) => storeBilling.purchaseProduct(getProductId(plan)),
    getPurchases: () => storeBilling.getPurchases(),
    syncPurchases: () => storeBilling.syncPurchases(),
    finishPurchase: (transactionId) => storeBilling.finishPurchase(transactionId),
    openSubscriptionManagement: () => Linking.openURL(SUBSCRIPTION_MANAGEMENT_URLS[store]),
    addPurchaseListener(listener) {
      const subscription = storeBilling.addListener("onPurchasesChanged", listener);
      return () => subscription.remove();
    },
  };
}
