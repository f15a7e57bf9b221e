import { expect } from "@playwright/test";

import type { Scene } from "../support/scenes";

export const scenes: Scene[] = [
  {
    name: "not-found",
    async open(page) {
      await page.goto("/no-such-page");
      await expect(page.getByRole("heading", { name: "Nothing here" })).toBeVisible();
    },
  },
];
