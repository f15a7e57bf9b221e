import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";

import { createUsage } from "../../src/domain/limits";
import { serializeRecord } from "../../src/services/storage/recordFormat";

export const TEST_CARDS = { paid: "4242", pending: "3333", declined: "0000" };

/** Sets an AsyncStorage item before the app starts, unless an earlier page load already has it. */
async function seedStorageItem(page: Page, key: string, value: string) {
  await page.addInitScript(
    (item) => {
      // The editor's sandboxed frame has no storage.
      if (window !== window.top || localStorage.getItem(item.key) !== null) return;
      localStorage.setItem(item.key, item.value);
    },
    { key, value },
  );
}

/** Call before the first `goto`. */
export function seedUsage(page: Page, counts: { runs?: number; aiQuestions?: number }) {
  return seedStorageItem(page, "usage", serializeRecord({ ...createUsage(new Date()), ...counts }));
}

/** Call before the first `goto`. The app finds the purchase at launch, unless `isOnDevice` is false. */
export function seedPurchase(page: Page, plan: string, overrides = {}) {
  const purchase = { id: randomUUID(), plan, paidAt: Date.now(), ...overrides };
  return seedStorageItem(page, "fakeStore", JSON.stringify({ purchases: [purchase] }));
}

export function seedStoreAvailability(page: Page, availability: "unavailable" | "unresponsive") {
  return seedStorageItem(page, "fakeStore", JSON.stringify({ availability }));
}

export async function startPurchase(page: Page, planName: "Monthly" | "Yearly" | "Lifetime") {
  await page.getByRole("radio", { name: planName }).click();
  await page.getByRole("button", { name: `Buy ${planName.toLowerCase()}` }).click();
  await expect(page.getByRole("dialog", { name: "Development store" })).toBeVisible();
}

export async function payWithTestCard(
  page: Page,
  planName: "Monthly" | "Yearly" | "Lifetime",
  card = TEST_CARDS.paid,
) {
  await startPurchase(page, planName);
  await page.getByRole("textbox", { name: "Test card" }).fill(card);
  await page.getByRole("button", { name: /^Pay \$/ }).click();
}
