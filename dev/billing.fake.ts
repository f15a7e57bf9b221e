import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import { z } from "zod";

import type { StorePurchase, StorePurchaseResult } from "../modules/store-billing";
import { PAID_PLANS, type PaidPlan } from "../src/domain/entitlement";
import { type BillingClient, getProductId } from "../src/services/billing/billingClient";
import { createEmitter } from "../src/services/createEmitter";
import { promptForText, showAlert } from "../src/ui/overlays/dialogs";

const STORAGE_KEY = "fakeStore";
const APPROVAL_DELAY_MS = 15_000;
const DISPLAY_PRICES = { monthly: "$2.99", yearly: "$17.99", lifetime: "$39.99" };
const TEST_CARDS = { paid: "4242", pending: "3333", declined: "0000" };

const fakePurchaseSchema = z.object({
  id: z.string(),
  plan: z.enum(PAID_PLANS),
  /** Unix time in milliseconds. It is in the future while the purchase awaits approval. */
  paidAt: z.number(),
  isFinished: z.boolean().default(false),
  /** False for a purchase from another device, which is listed only after `syncPurchases`. */
  isOnDevice: z.boolean().default(true),
});

const fakeStoreSchema = z.object({
  availability: z.enum(["available", "unavailable", "unresponsive"]).default("available"),
  purchases: z.array(fakePurchaseSchema).default([]),
});

type FakePurchase = z.infer<typeof fakePurchaseSchema>;

async function loadPurchases(): Promise<FakePurchase[]> {
  const json = (await AsyncStorage.getItem(STORAGE_KEY)) ?? "{}";
  const { availability, purchases } = fakeStoreSchema.parse(JSON.parse(json));
  if (availability === "available") return purchases;
  if (availability === "unresponsive") return new Promise(() => {});
  throw new Error(`The fake store's availability is "${availability}"`);
}

async function updatePurchases(
  update: (purchases: FakePurchase[]) => FakePurchase[],
): Promise<void> {
  const purchases = update(await loadPurchases());
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ purchases }));
}

/** Only the server's dev entry accepts this receipt format. */
function toStorePurchase({ id, plan, paidAt, isFinished }: FakePurchase): StorePurchase {
  const productId = getProductId(plan);
  const receipt = `fake/${productId}/${id}/${Math.floor(paidAt / 1000)}`;
  return { productId, transactionId: id, receipt, isFinished };
}

function promptForTestCard(plan: PaidPlan): Promise<string | null> {
  return promptForText({
    title: "Development store",
    label: "Test card",
    confirmLabel: `Pay ${DISPLAY_PRICES[plan]}`,
    initialValue: TEST_CARDS.paid,
    hint: `${TEST_CARDS.paid} pays, ${TEST_CARDS.pending} waits for approval, ${TEST_CARDS.declined} is declined. Nothing is charged.`,
    validate: (card) => (Object.values(TEST_CARDS).includes(card) ? null : "Use a test card."),
  });
}

export function createFakeBillingClient(): BillingClient {
  const purchaseChanges = createEmitter<void>();

  async function purchasePlan(plan: PaidPlan): Promise<StorePurchaseResult> {
    const card = await promptForTestCard(plan);
    if (card === null) return { status: "cancelled" };
    if (card === TEST_CARDS.declined) throw new Error(`Test card ${card} was declined`);

    const isPending = card === TEST_CARDS.pending;
    const paidAt = Date.now() + (isPending ? APPROVAL_DELAY_MS : 0);
    const purchase = fakePurchaseSchema.parse({ id: randomUUID(), plan, paidAt });
    await updatePurchases((purchases) => [...purchases, purchase]);
    if (!isPending) return { status: "purchased", purchase: toStorePurchase(purchase) };

    setTimeout(() => void purchaseChanges.emit(), APPROVAL_DELAY_MS);
    return { status: "pending" };
  }

  return {
    store: Platform.OS === "android" ? "google" : "apple",
    async getOffers() {
      await loadPurchases();
      return PAID_PLANS.map((plan) => ({ plan, displayPrice: DISPLAY_PRICES[plan] }));
    },
    purchasePlan,
    async getPurchases() {
      const purchases = await loadPurchases();
      return purchases
        .filter(({ isOnDevice, paidAt }) => isOnDevice && paidAt <= Date.now())
        .map(toStorePurchase);
    },
    async syncPurchases() {
      await updatePurchases((purchases) =>
        purchases.map((purchase) => ({ ...purchase, isOnDevice: true })),
      );
      return true;
    },
    finishPurchase: (transactionId) =>
      updatePurchases((purchases) =>
        purchases.map((purchase) =>
          purchase.id === transactionId ? { ...purchase, isFinished: true } : purchase,
        ),
      ),
    openSubscriptionManagement: () =>
      showAlert("Development store", "A release build opens the store's subscription page."),
    addPurchaseListener: purchaseChanges.subscribe,
  };
}
