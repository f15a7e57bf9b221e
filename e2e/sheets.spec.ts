import { expect, test } from "@playwright/test";

import { getButton, getDialog } from "./support/controls";
import { createProject } from "./support/projects";

test.beforeEach(({ page }) => createProject(page));

test("a sheet reopens while it slides out", async ({ page }) => {
  const openButton = await getButton(page, "Files").elementHandle();
  await openButton.click();
  const closeButton = getDialog(page, "Files").getByRole("button", { name: "Close" });
  await closeButton.click({ trial: true });

  await closeButton.evaluate(async (button: HTMLElement, nextButton: HTMLElement) => {
    button.click();
    await new Promise(requestAnimationFrame);
    nextButton.click();
  }, openButton);

  await getButton(page, "Add file").last().click({ trial: true });
  await expect(getDialog(page, "Files")).toBeInViewport({ ratio: 1 });
});

test("a sheet closes before it has slid in", async ({ page }) => {
  await getButton(page, "Files").evaluate(async (openButton: HTMLElement) => {
    const findCloseButton = () => document.querySelector("[role=dialog] [aria-label=Close]");
    openButton.click();
    await new Promise((resolve) => {
      const observer = new MutationObserver(() => findCloseButton() && resolve(null));
      observer.observe(document.body, { childList: true, subtree: true });
    });
    findCloseButton().click();
  });

  await expect(getDialog(page, "Files")).toHaveCount(0);
});

test("a sheet reopens after a tap on its backdrop has closed it", async ({ page }) => {
  await getButton(page, "Files").click();
  await getButton(page, "Add file").click({ trial: true });
  await page.mouse.click(195, 200);
  await expect(getDialog(page, "Files")).toHaveCount(0);

  await getButton(page, "Files").click();

  await expect(getDialog(page, "Files")).toBeInViewport({ ratio: 1 });
});
