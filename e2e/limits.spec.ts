import { expect, test } from "@playwright/test";

import { getButton } from "./support/controls";
import { payWithTestCard, seedUsage } from "./support/membership";
import {
  createMainSource,
  createProject,
  getCodeArea,
  getConsole,
  getProjectCard,
  runProject,
  setCode,
} from "./support/projects";

async function createThreeProjects(page) {
  for (const name of ["One", "Two", "Three"]) await createProject(page, { name });
}

test("acceptance 12: a lifetime purchase shows the plan and lifts the project limit", async ({
  page,
}) => {
  test.slow();
  await createThreeProjects(page);
  await page.goto("/settings");
  await page.getByText("Membership: Free").click();

  await payWithTestCard(page, "Lifetime");

  await expect(page.getByText("Lifetime plan")).toBeVisible();
  await createProject(page, { name: "Four" });
  await page.goto("/");
  await expect(getProjectCard(page, "Four")).toBeVisible();
});

test("the 4th project opens Membership", async ({ page }) => {
  await createThreeProjects(page);
  await page.goto("/");

  await getButton(page, "New project").click();

  await expect(page.getByText("The free plan holds 3 projects")).toBeVisible();
});

test("the 31st run is the first to open Membership", async ({ page }) => {
  await seedUsage(page, { runs: 29 });
  await createProject(page);
  await expect(page.getByText("1 run left")).toBeVisible();
  await runProject(page);
  await expect(getConsole(page)).toContainText("Hello, World!");
  await expect(page.getByText("0 runs left")).toBeVisible();

  await runProject(page);

  await expect(page.getByText("You have used today's 30 runs")).toBeVisible();
});

test("a purchase at the run limit returns to the draft, which then runs", async ({ page }) => {
  await seedUsage(page, { runs: 30 });
  await createProject(page);
  await setCode(page, createMainSource('System.out.println("draft " + 6 * 7);'));
  await runProject(page);

  await payWithTestCard(page, "Monthly");

  await expect(getCodeArea(page)).toContainText("6 * 7");
  await runProject(page);
  await expect(getConsole(page)).toContainText("draft 42");
});
