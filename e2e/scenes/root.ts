import { expect } from "@playwright/test";

import type { Scene } from "../support/scenes";
import { failReadsAtStartUp } from "../support/storage";

export const scenes: Scene[] = [
  {
    name: "not-found",
    async open(page) {
      await page.goto("/no-such-page");
      await expect(page.getByRole("heading", { name: "Nothing here" })).toBeVisible();
    },
  },
  {
    name: "crash",
    async open(page) {
      await failReadsAtStartUp(page);
      await page.goto("/");
      await expect(page.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
    },
  },
];
