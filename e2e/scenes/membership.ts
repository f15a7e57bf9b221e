import { expect, type Page } from "@playwright/test";

import {
  payWithTestCard,
  seedPurchase,
  seedStoreAvailability,
  seedUsage,
  startPurchase,
  TEST_CARDS,
} from "../support/membership";
import type { Scene } from "../support/scenes";

const VERIFY_URL = "**/entitlement/verify";

/** A scene that runs `setUp`, opens Membership, runs `act` and waits for `expectedText`. */
function createScene(
  name: string,
  expectedText: string,
  steps: {
    query?: string;
    setUp?: (page: Page) => Promise<unknown>;
    act?: (page: Page) => Promise<unknown>;
  } = {},
): Scene {
  return {
    name,
    async open(page) {
      await steps.setUp?.(page);
      await page.goto(`/membership${steps.query ?? ""}`);
      await steps.act?.(page);
      await expect(page.getByText(expectedText)).toBeVisible();
    },
  };
}

/** The fake verifier reports only active and expired purchases, so the others are substituted. */
async function seedSubscriptionStatus(page: Page, status: string) {
  await seedPurchase(page, "monthly");
  await page.route(VERIFY_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), status } });
  });
}

export const scenes: Scene[] = [
  createScene("plans", "Buy yearly"),
  createScene("question-limit", "Buy yearly", { query: "?reason=questions" }),
  createScene("run-limit", "Buy yearly", { query: "?reason=runs" }),
  createScene("project-limit", "Buy yearly", { query: "?reason=projects" }),
  createScene("loading", "Loading prices", {
    setUp: (page) => seedStoreAvailability(page, "unresponsive"),
  }),
  createScene("store-unavailable", "Plans are unavailable", {
    setUp: (page) => seedStoreAvailability(page, "unavailable"),
  }),
  createScene("purchasing", "Purchasing", {
    setUp: (page) => page.route(VERIFY_URL, () => {}),
    act: (page) => payWithTestCard(page, "Yearly"),
  }),
  createScene("pending", "Waiting for approval", {
    act: (page) => payWithTestCard(page, "Yearly", TEST_CARDS.pending),
  }),
  createScene("cancelled", "Purchase cancelled", {
    async act(page) {
      await startPurchase(page, "Yearly");
      await page.getByRole("button", { name: "Cancel" }).click();
    },
  }),
  createScene("failed", "The purchase did not go through", {
    act: (page) => payWithTestCard(page, "Yearly", TEST_CARDS.declined),
  }),
  createScene("unverified", "Your purchase is not confirmed yet", {
    setUp: (page) => page.route(VERIFY_URL, (route) => route.abort()),
    act: (page) => payWithTestCard(page, "Yearly"),
  }),
  createScene("nothing-to-restore", "Nothing to restore", {
    act: (page) => page.getByRole("button", { name: "Restore purchases" }).click(),
  }),
  createScene("subscriber", "Renews on", { setUp: (page) => seedPurchase(page, "yearly") }),
  createScene("lifetime", "Lifetime plan", { setUp: (page) => seedPurchase(page, "lifetime") }),
  createScene("lifetime-with-subscription", "Your subscription still renews", {
    setUp: (page) => seedPurchase(page, "monthly"),
    async act(page) {
      await expect(page.getByText("Monthly plan")).toBeVisible();
      await payWithTestCard(page, "Lifetime");
    },
  }),
  createScene("expired", "Your monthly plan has expired", {
    setUp: (page) => seedPurchase(page, "monthly", { paidAt: Date.parse("2026-03-01") }),
  }),
  createScene("grace-period", "Your last payment did not go through", {
    setUp: (page) => seedSubscriptionStatus(page, "gracePeriod"),
  }),
  createScene("on-hold", "Your monthly plan is on hold", {
    setUp: (page) => seedSubscriptionStatus(page, "onHold"),
  }),
  {
    name: "question-cap",
    async open(page) {
      await seedPurchase(page, "lifetime");
      await seedUsage(page, { aiQuestions: 200 });
      await page.goto("/membership");
      await expect(page.getByText("Lifetime plan")).toBeVisible();
      await page.goto("/membership?reason=questions");
      await expect(page.getByText("That's all for today")).toBeVisible();
    },
  },
];
