import { expect, type Page } from "@playwright/test";

import { getButton } from "./controls";

export const SYNC_URL_PATTERN = /\/sync\/[0-9a-f]{64}/;

export async function waitForStatus(page: Page, title: string) {
  await expect(page.getByRole("status").filter({ hasText: title })).toBeVisible();
}

export async function readPairingCode(page: Page) {
  return page.getByTestId("pairing-code").innerText();
}

/** Turns sync on, leaves the Sync screen open and returns the pairing code. */
export async function turnOnSync(page: Page, expectedStatus = "Up to date") {
  await page.goto("/sync");
  await getButton(page, "Turn on sync").click();
  const pairingCode = await readPairingCode(page);
  await getButton(page, "Done").click();
  await waitForStatus(page, expectedStatus);
  return pairingCode;
}

export async function submitPairingCode(page: Page, pairingCode: string) {
  await page.goto("/sync/join");
  await page.getByRole("radio", { name: "Type" }).click();
  await page.getByRole("textbox", { name: "Sync code" }).fill(pairingCode);
  await getButton(page, "Join").click();
}

export async function joinSync(page: Page, pairingCode: string) {
  await submitPairingCode(page, pairingCode);
  await waitForStatus(page, "Up to date");
}

/** Launches the app on the Sync screen and waits until the server has answered and it is idle. */
export async function relaunchAndSync(page: Page, expectedStatus = "Up to date") {
  await Promise.all([page.waitForResponse(SYNC_URL_PATTERN), page.goto("/sync")]);
  await waitForStatus(page, expectedStatus);
}

export function blockSync(page: Page) {
  return page.route(SYNC_URL_PATTERN, (route) => route.abort("internetdisconnected"));
}

export function unblockSync(page: Page) {
  return page.unroute(SYNC_URL_PATTERN);
}
