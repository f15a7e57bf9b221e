import { mkdirSync, writeFileSync } from "node:fs";

import { test } from "@playwright/test";

import { enlargeText } from "./support/largeText";
import { captureStableScreenshot, COLOR_SCHEMES, loadScenes } from "./support/scenes";

const VIEWPORTS = {
  small: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(deviceName, () => {
    test.use({ viewport, deviceScaleFactor: deviceName === "phone" ? 2 : 1 });
    for (const scene of loadScenes()) {
      test(scene.name, async ({ page }) => {
        await scene.open(page);
        mkdirSync(`screenshots/${deviceName}`, { recursive: true });
        for (const colorScheme of COLOR_SCHEMES) {
          const screenshot = await captureStableScreenshot(page, colorScheme);
          writeFileSync(`screenshots/${deviceName}/${scene.name}.${colorScheme}.png`, screenshot);
        }
        if (deviceName !== "phone") return;
        await enlargeText(page);
        writeFileSync(
          `screenshots/phone/${scene.name}.large-text.png`,
          await captureStableScreenshot(page, "dark"),
        );
      });
    }
  });
}
