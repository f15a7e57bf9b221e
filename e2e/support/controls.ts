import { expect, type Page } from "@playwright/test";

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function getDialog(page: Page, name: string | RegExp) {
  return page.getByRole("dialog", { name, exact: true });
}

export function selectOption(page: Page, name: string): Promise<void> {
  return page.getByRole("radio", { name, exact: true }).click();
}

export async function expectHeading(page: Page, name: string | RegExp): Promise<void> {
  await expect(page.getByRole("heading", { name, exact: true }).last()).toBeVisible();
}

export async function chooseMenuItem(page: Page, label: string) {
  const item = page.getByRole("dialog").getByText(label, { exact: true }).last();
  await item.click();
}

export async function submitPrompt(page: Page, value: string) {
  const field = page.getByRole("dialog").getByRole("textbox");
  await field.fill(value);
  await field.press("Enter");
}

export async function closeSheet(page: Page, title: string) {
  await getDialog(page, title).getByRole("button", { name: "Close" }).click();
  await expect(getDialog(page, title)).toBeHidden();
}

/** Scoped to the dialog with a Cancel button: a menu that is sliding out can have the same label. */
export async function confirmDialog(page: Page, label: string) {
  const dialog = page.getByRole("dialog").filter({ has: getButton(page, "Cancel") });
  await dialog.getByRole("button", { name: label, exact: true }).click();
}
