import { expect } from "@playwright/test";

import { seedPurchase } from "../support/membership";
import type { Scene } from "../support/scenes";

function createPageScene(name: string, url: string, expectedText: string): Scene {
  return {
    name,
    async open(page) {
      await page.goto(url);
      await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
    },
  };
}

export const scenes: Scene[] = [
  createPageScene("free", "/settings", "Membership: Free"),
  {
    name: "member-with-large-wrapped-font",
    async open(page) {
      await seedPurchase(page, "yearly");
      await page.goto("/settings");
      await page.getByRole("switch", { name: "Wrap long lines" }).click();
      await page.getByRole("button", { name: "Larger font" }).click({ clickCount: 7, delay: 20 });
      await expect(page.getByText("Membership: Yearly")).toBeVisible();
    },
  },
  {
    name: "about",
    async open(page) {
      await page.goto("/settings");
      await page
        .getByText("not affiliated with Oracle")
        .evaluate((footer) => footer.scrollIntoView());
    },
  },
  createPageScene("privacy", "/privacy", "No account, no tracking"),
  createPageScene("terms", "/terms", "Your code is yours"),
  createPageScene("licenses", "/licenses", "JetBrains Mono"),
  createPageScene("license", "/license?name=react", "MIT"),
];
