import { expect, type Page, test as base } from "@playwright/test";

import { seedProjects } from "../scripts/support/seedProjects";
import { chooseMenuItem, confirmDialog, getButton } from "./support/controls";
import { createMainSource, getCodeArea, getProjectCard, setCode } from "./support/projects";
import {
  blockSync,
  joinSync,
  readPairingCode,
  relaunchAndSync,
  submitPairingCode,
  SYNC_URL_PATTERN,
  turnOnSync,
  unblockSync,
  waitForStatus,
} from "./support/sync";

const LAB = {
  name: "Lab",
  contentsByPath: { "Main.java": createMainSource('System.out.println("Grüße 世界");') },
};

const test = base.extend<{ phone: Page; tablet: Page }>({
  async phone({ page }, provide) {
    await seedProjects(page, [LAB]);
    await provide(page);
  },
  async tablet({ browser }, provide) {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

async function openProject(page: Page, name: string) {
  await page.goto("/");
  await getProjectCard(page, name).click();
  await expect(getCodeArea(page)).toBeVisible();
}

async function editLab(page: Page, statement: string) {
  await openProject(page, "Lab");
  await setCode(page, createMainSource(statement));
}

async function expectCode(page: Page, name: string, expectedText: string) {
  await openProject(page, name);
  await expect(getCodeArea(page)).toContainText(expectedText);
}

function waitForUpload(page: Page) {
  return page.waitForResponse((response) => response.request().method() === "PUT" && response.ok());
}

function recordSyncRequests(page: Page) {
  const requests = [];
  page.on("request", (request) => SYNC_URL_PATTERN.test(request.url()) && requests.push(request));
  return requests;
}

test("sync is off by default and makes no request", async ({ phone }) => {
  const requests = recordSyncRequests(phone);
  await editLab(phone, "int edited;");
  await phone.goto("/settings");
  await expect(phone.getByRole("switch", { name: "Sync projects" })).not.toBeChecked();
  expect(requests).toEqual([]);
});

test("a device that joins with the code from Settings gets the projects", async ({
  phone,
  tablet,
}) => {
  await phone.goto("/settings");
  await Promise.all([
    waitForUpload(phone),
    phone.getByRole("switch", { name: "Sync projects" }).click(),
  ]);
  await joinSync(tablet, (await readPairingCode(phone)).toLowerCase());
  await expectCode(tablet, "Lab", "Grüße 世界");
});

test("a code with a typo is refused", async ({ phone, tablet }) => {
  const pairingCode = await turnOnSync(phone);
  await submitPairingCode(tablet, (pairingCode[0] === "A" ? "B" : "A") + pairingCode.slice(1));
  await expect(tablet.getByText("This code has a typo.")).toBeVisible();
});

test("an upload holds no name, path or code", async ({ phone }) => {
  const [response] = await Promise.all([waitForUpload(phone), turnOnSync(phone)]);
  const { project, files } = response.request().postDataJSON();
  const sentBytes = [project, ...files].map((record) => atob(record.ciphertext)).join();
  expect(sentBytes + response.request().postData()).not.toMatch(/"Lab"|Main\.java|println/);
});

test("an unchanged sync costs one request", async ({ phone }) => {
  await turnOnSync(phone);
  // The Sync screen starts another sync in an effect when it regains focus.
  await phone.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
  await waitForStatus(phone, "Up to date");
  const requests = recordSyncRequests(phone);
  await Promise.all([
    phone.waitForResponse(SYNC_URL_PATTERN),
    getButton(phone, "Sync now").click(),
  ]);
  await waitForStatus(phone, "Up to date");
  expect(requests.map((request) => request.method())).toEqual(["GET"]);
});

test("altered ciphertext is reported and not applied", async ({ phone, tablet }) => {
  const pairingCode = await turnOnSync(phone);
  await tablet.route(SYNC_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    const changes = await response.json();
    changes.files[0].ciphertext = changes.projects[0].ciphertext;
    await route.fulfill({ response, json: changes });
  });
  await submitPairingCode(tablet, pairingCode);
  await waitForStatus(tablet, "The synced copy could not be read");
  await expect(tablet.getByText("No projects yet")).toBeVisible();
  // A retry can still be in the route handler when the page closes.
  await tablet.unrouteAll({ behavior: "ignoreErrors" });
});

test("deleting the synced copy leaves nothing for a device that joins", async ({
  phone,
  tablet,
}) => {
  const pairingCode = await turnOnSync(phone);
  await getButton(phone, "Delete the synced copy").click();
  await confirmDialog(phone, "Delete");
  await expect(getButton(phone, "Turn on sync")).toBeVisible();
  await joinSync(tablet, pairingCode);
  await expect(tablet.getByText("No projects yet")).toBeVisible();
});

test.describe("two paired devices", () => {
  // Each test launches the app up to ten times.
  test.slow();
  test.beforeEach(async ({ phone, tablet }) => joinSync(tablet, await turnOnSync(phone)));

  test("an edit reaches the other device's open editor on foreground", async ({
    phone,
    tablet,
  }) => {
    await openProject(phone, "Lab");
    await Promise.all([waitForUpload(tablet), editLab(tablet, "int fromTablet;")]);
    await phone.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    await expect(getCodeArea(phone)).toContainText("int fromTablet;");
  });

  test("an edit made offline is uploaded later", async ({ phone, tablet }) => {
    await blockSync(phone);
    await editLab(phone, "int offline;");
    await Promise.all([waitForUpload(phone), unblockSync(phone)]);
    await relaunchAndSync(tablet);
    await expectCode(tablet, "Lab", "int offline;");
  });

  test("a project deletion reaches the other device", async ({ phone, tablet }) => {
    await phone.goto("/");
    await getButton(phone, "Options for Lab").click();
    await chooseMenuItem(phone, "Delete");
    await Promise.all([waitForUpload(phone), confirmDialog(phone, "Delete")]);
    await relaunchAndSync(tablet);
    await expect(tablet.getByText("No projects yet")).toBeVisible();
  });

  test("a device that turns sync off keeps its projects", async ({ tablet }) => {
    await getButton(tablet, "Turn off sync").click();
    await confirmDialog(tablet, "Turn off");
    await expect(getButton(tablet, "Turn on sync")).toBeVisible();
    await expectCode(tablet, "Lab", "Grüße 世界");
  });

  test.describe("that edited the same file", () => {
    test.beforeEach(async ({ phone, tablet }) => {
      await blockSync(phone);
      await editLab(phone, "int fromPhone;");
      await Promise.all([waitForUpload(tablet), editLab(tablet, "int fromTablet;")]);
      await unblockSync(phone);
      await relaunchAndSync(phone, "1 conflict to review");
    });

    test("keep both edits on both devices", async ({ tablet }) => {
      await relaunchAndSync(tablet, "1 conflict to review");
      await expectCode(tablet, "Lab", "int fromPhone;");
      await expectCode(tablet, "Lab (other device)", "int fromTablet;");
    });

    test("end with the version that the user chooses", async ({ phone, tablet }) => {
      await phone.goto("/");
      await getButton(phone, /Compare versions/)
        .first()
        .click();
      await expect(phone.getByText("int fromTablet;")).toBeVisible();
      await getButton(phone, "Keep B").click();
      await confirmDialog(phone, "Keep only B");
      await expect(phone.getByText("Kept version B")).toBeVisible();
      await relaunchAndSync(phone);
      await relaunchAndSync(tablet);
      await expect(tablet.getByText("Lab (other device)")).toBeHidden();
      await expectCode(phone, "Lab", "int fromTablet;");
    });
  });
});
