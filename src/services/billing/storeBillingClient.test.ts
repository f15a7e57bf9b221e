import { Linking, Platform } from "react-native";

import { requireStoreBillingModule } from "../../../modules/store-billing";
import { createStoreBillingClient } from "./storeBillingClient";

jest.mock("../../../modules/store-billing");

function createClient(nativeModule = {}) {
  requireStoreBillingModule.mockReturnValue(nativeModule);
  return createStoreBillingClient();
}

it("names the platform's store", () => {
  expect(createClient().store).toBe({ ios: "apple", android: "google" }[Platform.OS]);
});

it("lists the products that the store returns, in plan order", async () => {
  const client = createClient({
    getProducts: async () => [
      { productId: "demitasse.lifetime", displayPrice: "39,99 €" },
      { productId: "demitasse.monthly", displayPrice: "2,99 €" },
    ],
  });

  expect(await client.getOffers()).toEqual([
    { plan: "monthly", displayPrice: "2,99 €" },
    { plan: "lifetime", displayPrice: "39,99 €" },
  ]);
});

it("purchases a plan by its product id", async () => {
  const purchaseProduct = jest.fn();

  await createClient({ purchaseProduct }).purchasePlan("yearly");

  expect(purchaseProduct).toHaveBeenCalledWith("demitasse.yearly");
});

it("opens the subscription page of the platform's store", async () => {
  await createClient().openSubscriptionManagement();

  const expectedHost = { ios: "apps.apple.com", android: "play.google.com" }[Platform.OS];
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
});

it("removes the native subscription with the listener", () => {
  const remove = jest.fn();
  const removeListener = createClient({ addListener: () => ({ remove }) }).addPurchaseListener(
    jest.fn(),
  );

  removeListener();

  expect(remove).toHaveBeenCalled();
});
