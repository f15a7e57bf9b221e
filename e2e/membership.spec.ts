import { expect, test } from "@playwright/test";

import {
  payWithTestCard,
  seedPurchase,
  seedStoreAvailability,
  seedUsage,
  TEST_CARDS,
} from "./support/membership";

test("a subscription shows its renewal date", async ({ page }) => {
  await page.goto("/membership");

  await payWithTestCard(page, "Monthly");

  await expect(page.getByText(/^Renews on \d+ \w+ \d{4}$/)).toBeVisible();
});

test("a declined card can be followed by a successful purchase", async ({ page }) => {
  await page.goto("/membership");
  await payWithTestCard(page, "Yearly", TEST_CARDS.declined);
  await expect(page.getByText("The purchase did not go through")).toBeVisible();

  await payWithTestCard(page, "Yearly");

  await expect(page.getByText("Yearly plan")).toBeVisible();
});

test("a pending purchase activates when it is approved", async ({ page }) => {
  await page.clock.install();
  await page.goto("/membership");
  await payWithTestCard(page, "Lifetime", TEST_CARDS.pending);
  await expect(page.getByText("Waiting for approval")).toBeVisible();

  await page.clock.fastForward("00:15");

  await expect(page.getByText("Lifetime plan")).toBeVisible();
  await expect(page.getByText("Waiting for approval")).toBeHidden();
});

test("a purchase that could not be verified activates at the next launch", async ({ page }) => {
  await page.route("**/entitlement/verify", (route) => route.abort(), { times: 1 });
  await page.goto("/membership");
  await payWithTestCard(page, "Lifetime");
  await expect(page.getByText("Your purchase is not confirmed yet")).toBeVisible();

  await page.goto("/settings");

  await expect(page.getByText("Membership: Lifetime")).toBeVisible();
});

test("a purchase from another device is restored", async ({ page }) => {
  await seedPurchase(page, "lifetime", { isOnDevice: false, isFinished: true });
  await page.goto("/membership");

  await page.getByRole("button", { name: "Restore purchases" }).click();

  await expect(page.getByText("Lifetime plan")).toBeVisible();
});

test("a member stays a member while the server is unreachable", async ({ page }) => {
  await page.goto("/membership");
  await payWithTestCard(page, "Yearly");
  await expect(page.getByText("Yearly plan")).toBeVisible();
  await page.route("**/entitlement/verify", (route) => route.abort());

  await page.reload();

  await expect(page.getByText("Yearly plan")).toBeVisible();
});

test("the plans load on Try again once the store is back", async ({ page }) => {
  await seedStoreAvailability(page, "unavailable");
  await page.goto("/membership");
  await expect(page.getByText("Plans are unavailable")).toBeVisible();
  await page.evaluate(() => localStorage.removeItem("fakeStore"));

  await page.getByRole("button", { name: "Try again" }).click();

  await expect(page.getByRole("button", { name: "Buy yearly for $17.99" })).toBeEnabled();
});

test("a member at the question cap is told the reset time and offered no plan", async ({
  page,
}) => {
  await seedPurchase(page, "monthly");
  await seedUsage(page, { aiQuestions: 200 });
  await page.goto("/settings");
  await expect(page.getByText("Membership: Monthly")).toBeVisible();

  await page.goto("/membership?reason=questions");

  await expect(page.getByText("It resets at midnight")).toBeVisible();
  await expect(page.getByRole("button", { name: /^Buy/ })).toBeHidden();
});
