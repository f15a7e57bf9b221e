import { readdirSync } from "node:fs";
import path from "node:path";

import type { Page } from "@playwright/test";

/** A screen in one state. `open` starts from a fresh install and waits until the state shows. */
export type Scene = { name: string; open: (page: Page) => Promise<void> };

export const COLOR_SCHEMES = ["light", "dark"] as const;

const SCENES_DIRECTORY = path.join(__dirname, "../scenes");

/** Collects the `scenes` export of every file in e2e/scenes, named "<file>-<scene>". */
export function loadScenes(): Scene[] {
  return readdirSync(SCENES_DIRECTORY).flatMap((fileName) => {
    const { scenes } = require(path.join(SCENES_DIRECTORY, fileName));
    return scenes.map((scene) => ({
      ...scene,
      name: `${path.parse(fileName).name}-${scene.name}`,
    }));
  });
}

/** Switches the system theme and returns a screenshot once two in a row are equal. */
export async function captureStableScreenshot(page: Page, colorScheme: "light" | "dark") {
  await page.emulateMedia({ colorScheme });
  // Colours that are not in a style sheet follow a render later, and the editor's a message later.
  for (const frame of page.frames()) {
    await frame.evaluate(
      () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 })),
    );
  }
  let screenshot = Buffer.alloc(0);
  for (let attempt = 0; attempt < 10; attempt++) {
    const previousScreenshot = screenshot;
    screenshot = await page.screenshot({ animations: "disabled" });
    if (screenshot.equals(previousScreenshot)) break;
  }
  return screenshot;
}
