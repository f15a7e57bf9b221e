import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "@playwright/test";

import { captureStableScreenshot, COLOR_SCHEMES, loadScenes } from "./support/scenes";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

for (const scene of loadScenes()) {
  test(`${scene.name} has no accessibility violation in either theme`, async ({ page }) => {
    await scene.open(page);
    for (const colorScheme of COLOR_SCHEMES) {
      await captureStableScreenshot(page, colorScheme);
      const axe = new AxeBuilder({ page });
      // The themes differ only in colour.
      const scan =
        colorScheme === "light" ? axe.withTags(WCAG_TAGS) : axe.withRules("color-contrast");
      const { violations } = await scan.analyze();
      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map(
          (node) => `${colorScheme} ${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
        ),
      );
      expect(findings).toEqual([]);
    }
    await page.unrouteAll({ behavior: "ignoreErrors" });
  });
}
